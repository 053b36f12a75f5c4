import { StyleSheet, View } from 'react-native';

import { formatDateTime, formatTimeAgo } from '../../format/dates';
import {
  formatCorrectedAge,
  formatGestation,
  formatMrn,
  formatSexAndFullAge,
} from '../../format/patients';
import { describeAlerts } from '../../format/weights';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { space } from '../../theme';
import Card from '../ui/Card';
import Text from '../ui/Text';
import AlertList from '../weights/AlertList';
import WeightStats from '../weights/WeightStats';

export default function PatientHeader({ patient, latest }) {
  const now = useNow();
  const correctedAge = formatCorrectedAge(patient, now);
  const born = t('patient.born', { time: formatDateTime(patient.birthAt) });
  return (
    <Card testID="patient-header" style={styles.card}>
      <View>
        <Text variant="title" heading={1}>
          {formatMrn(patient)}
        </Text>
        <Text variant="strong">{formatSexAndFullAge(patient, now)}</Text>
        {correctedAge && <Text variant="tag">{correctedAge}</Text>}
        <Text variant="caption" muted>
          {[born, formatGestation(patient)].join(' ').trim()}
        </Text>
      </View>
      <AlertList alerts={describeAlerts(latest, patient)} />
      <WeightStats
        assessment={latest}
        withWeight
        note={
          latest.isBirth
            ? undefined
            : t('patient.weighed', { ago: formatTimeAgo(latest.measuredAt, now) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
