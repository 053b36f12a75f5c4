import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ageCorrectionOf } from '../../clinical/gestation';
import RangeTable from '../../components/expected/RangeTable';
import RegainCard from '../../components/expected/RegainCard';
import EmptyState from '../../components/ui/EmptyState';
import Text from '../../components/ui/Text';
import { bandLimitsText } from '../../format/feeds';
import { percentileCaptions } from '../../format/weights';
import { space } from '../../theme';

export function ExpectedRangeTab({ patient, assessments }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tab}>
      <RegainCard patient={patient} assessments={assessments} />
      <RangeTable assessments={assessments} />
      <Text variant="caption" muted>
        {t('range.about')}
      </Text>
    </View>
  );
}

export function WeightsTabFooter({ patient, chartRef }) {
  return (
    <Text variant="caption" muted>
      {percentileCaptions(chartRef, ageCorrectionOf(patient) > 0).join(' ')}
    </Text>
  );
}

export function FeedsTabFooter({ isEmpty, bands }) {
  const { t } = useTranslation();
  return isEmpty ? (
    <EmptyState icon="water-outline" title={t('feeds.empty')} hint={t('feeds.emptyHint')} />
  ) : (
    <Text variant="caption" muted>
      {bandLimitsText(bands)}
    </Text>
  );
}

const styles = StyleSheet.create({
  tab: { gap: space.row },
});
