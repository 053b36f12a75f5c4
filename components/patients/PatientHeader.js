import { StyleSheet } from 'react-native';

import { needsAttention } from '../../clinical/assessment';
import { formatTimeAgo } from '../../format/dates';
import { describeHeadline } from '../../format/findings';
import { formatCorrectedAge, formatGestation } from '../../format/patients';
import { formatGrams, formatPounds, joinParts } from '../../format/quantities';
import {
  describeChange,
  describePercentile,
  describePercentileFigure,
  describeRecentChange,
} from '../../format/weights';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { space } from '../../theme';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import StatRow from '../ui/StatRow';
import Text from '../ui/Text';

/** One headline for the latest weight, and three figures. */
export default function PatientHeader({ patient, latest, onShowDetails }) {
  const now = useNow();
  const { isBirth, weightG } = latest;
  const figures = [
    { value: formatGrams(weightG), caption: formatPounds(weightG) },
    ...(isBirth ? [] : [describeRecentChange(latest)]),
    describePercentileFigure(latest),
  ];
  const change = describeChange(latest);
  const weighed = joinParts(
    t('patient.born', {
      birth: formatGrams(patient.birthWeightG),
    }),
    // The headline has it otherwise.
    !isBirth && change.tone === 'neutral' && change.text,
    !isBirth && t('patient.weighed', { ago: formatTimeAgo(latest.measuredAt, now) }),
  );
  const { uncorrected } = describePercentile(latest);
  const gestation = patient.note && t('patient.born', { birth: formatGestation(patient) });
  const lines = [
    weighed,
    joinParts(
      gestation,
      formatCorrectedAge(patient, now),
      uncorrected && t('percentile.uncorrectedInFull', { uncorrected }),
    ),
  ];
  const hasDetails = needsAttention(latest) || latest.percentileNote || latest.medianLoss;

  return (
    <Card testID="patient-header" compact style={styles.card}>
      <Banner
        testID="headline"
        {...describeHeadline(latest)}
        onPress={hasDetails ? onShowDetails : undefined}
      />
      <StatRow items={figures} />
      <Text variant="caption" muted centered>
        {lines.filter(Boolean).join('\n')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
});
