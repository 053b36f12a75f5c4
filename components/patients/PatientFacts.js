import { StyleSheet, View } from 'react-native';

import { readingsOf } from '../../clinical/readings';
import { sexAndAgeText } from '../../format/patients';
import { gramsText } from '../../format/quantities';
import { describeChange, flagTexts } from '../../format/readings';
import { space } from '../../theme';
import Badge from '../ui/Badge';
import Flags from '../ui/Flags';
import IconTile from '../ui/IconTile';
import Line from '../ui/Line';
import Text from '../ui/Text';

/** The inside of a patient's row, on the list and in the calculator's picker. */
export default function PatientFacts({ patient, weights, chartRef, now }) {
  const readings = readingsOf(patient, weights, chartRef);
  const latest = readings.at(-1);
  const { tone, label } = describeChange(latest);
  return (
    <>
      <IconTile name={`${patient.sex}-outline`} />
      <View style={styles.facts}>
        <Line spread>
          <Text variant="label">{patient.mrn}</Text>
          <Text variant="label" figures>
            {gramsText(latest.weightG)}
          </Text>
        </Line>
        <Text variant="caption" muted>
          {sexAndAgeText(patient, now)}
        </Text>
        <Line>
          <Badge tone={tone} label={label} />
          <Flags texts={flagTexts(readings, patient)} />
        </Line>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, gap: space.xs },
});
