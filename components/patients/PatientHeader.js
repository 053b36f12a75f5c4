import { StyleSheet, View } from 'react-native';

import { agoText, dateTimeText } from '../../format/dates';
import { correctedAgeText, gestationText, mrnText, sexAndFullAgeText } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { describeAlerts } from '../../format/weights';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { space } from '../../theme';
import Card from '../ui/Card';
import Text from '../ui/Text';
import AlertList from '../weights/AlertList';
import WeightStats from '../weights/WeightStats';

export default function PatientHeader({ patient, latest, exportStatus }) {
  const now = useNow();
  const correctedAge = correctedAgeText(patient, now);
  const born = t('patient.born', { time: dateTimeText(patient.birthAt) });
  return (
    <Card testID="patient-header" style={styles.card}>
      <View>
        <Text variant="title" heading={1}>
          {mrnText(patient)}
        </Text>
        <Text variant="strong">{sexAndFullAgeText(patient, now)}</Text>
        {correctedAge && <Text variant="tag">{correctedAge}</Text>}
        <Text variant="caption" muted>
          {[born, gestationText(patient)].join(' ').trim()}
        </Text>
        <Text testID="export-status" variant="caption" muted>
          {joinParts(
            t(`exportStatus.${exportStatus}`),
            patient.exportedAt && t('patient.exported', { time: dateTimeText(patient.exportedAt) }),
          )}
        </Text>
      </View>
      <AlertList alerts={describeAlerts(latest, patient)} />
      <WeightStats
        assessment={latest}
        withWeight
        note={
          latest.isBirth
            ? undefined
            : t('patient.weighed', { ago: agoText(latest.measuredAt, now) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
