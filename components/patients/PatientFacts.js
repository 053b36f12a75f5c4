import { StyleSheet, View } from 'react-native';

import { assessWeights } from '../../clinical/assessment';
import { sexAndAgeText } from '../../format/patients';
import { gramsText } from '../../format/quantities';
import { describeChange, flagTexts } from '../../format/weights';
import { space } from '../../theme';
import Badge from '../ui/Badge';
import Flags from '../ui/Flags';
import IconTile from '../ui/IconTile';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/** The inside of a patient's row, on the list and in the calculator's picker. */
export default function PatientFacts({ patient, weights, chartRef, now }) {
  const assessments = assessWeights(patient, weights, chartRef);
  const latest = assessments.at(-1);
  const { tone, label } = describeChange(latest);
  return (
    <>
      <IconTile name={`${patient.sex}-outline`} />
      <View style={styles.facts}>
        <Inline spread>
          <Text variant="label">{patient.mrn}</Text>
          <Text variant="label" figures>
            {gramsText(latest.weightG)}
          </Text>
        </Inline>
        <Text variant="caption" muted>
          {sexAndAgeText(patient, now)}
        </Text>
        <Inline>
          <Badge tone={tone} label={label} />
          <Flags texts={flagTexts(assessments, patient)} />
        </Inline>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, gap: space.xs },
});
