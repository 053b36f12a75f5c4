import { StyleSheet, View } from 'react-native';

import SaveButton from '../../components/forms/SaveButton';
import Badge from '../../components/ui/Badge';
import ScrollBody from '../../components/ui/ScrollBody';
import Sheet from '../../components/ui/Sheet';
import Text from '../../components/ui/Text';
import { formatDateTime } from '../../format/dates';
import { describeFindings } from '../../format/findings';
import { formatMrn } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { formatWeightAtAge } from '../../format/weights';
import { t } from '../../i18n';
import { useActions, useSettings } from '../../store/hooks';
import { getLatestWeight } from '../../store/selectors';
import { space } from '../../theme';

/** The figures and source of each finding on the latest weight. */
export default function HeadlineSheet({ record, onClose }) {
  const { markComplete } = useActions();
  const latest = getLatestWeight(record, useSettings().chartRef);
  const { patient } = record;
  return (
    <Sheet
      title={formatWeightAtAge(latest)}
      subtitle={joinParts(formatMrn(patient), formatDateTime(latest.measuredAt))}
      onClose={onClose}
    >
      <ScrollBody testID="headline-details">
        {describeFindings(latest).map(({ tone, label, line, source }) => (
          <View key={label} style={styles.finding}>
            <Badge tone={tone} label={label} />
            <Text>{line}</Text>
            <Text variant="caption" muted>
              {t('headline.source', { source })}
            </Text>
          </View>
        ))}
        {patient.hasGaps && (
          <SaveButton
            testID="mark-complete"
            label={t('headline.markComplete')}
            onSave={() => markComplete(patient.id).then(onClose)}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: 'flex-start', gap: space.xs },
});
