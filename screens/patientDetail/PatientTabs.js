import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { assessWeights } from '../../clinical/assessment';
import { ageCorrectionOf } from '../../clinical/gestation';
import { assessFeeds } from '../../clinical/transfer';
import GrowthChart from '../../components/chart/GrowthChart';
import RangeTable from '../../components/expected/RangeTable';
import RegainCard from '../../components/expected/RegainCard';
import FeedRow from '../../components/feeds/FeedRow';
import PatientHeader from '../../components/patients/PatientHeader';
import EmptyState from '../../components/ui/EmptyState';
import RowList from '../../components/ui/RowList';
import SegmentedControl from '../../components/ui/SegmentedControl';
import Text from '../../components/ui/Text';
import WeightRow from '../../components/weights/WeightRow';
import { bandLimitsText } from '../../format/feeds';
import { mrnText } from '../../format/patients';
import { percentileCaptions } from '../../format/weights';
import { exportStatusOf } from '../../store/exportStatus';
import { useSettings } from '../../store/hooks';
import { space } from '../../theme';

const TAB_NAMES = ['chart', 'weights', 'expected', 'feeds'];

function ExpectedRangeTab({ patient, assessments }) {
  const { t } = useTranslation();
  return (
    <View style={styles.stack}>
      <RegainCard patient={patient} assessments={assessments} />
      <RangeTable assessments={assessments} />
      <Text variant="caption" muted>
        {t('range.about')}
      </Text>
    </View>
  );
}

function WeightsCaption({ patient, chartRef }) {
  return (
    <Text variant="caption" muted>
      {percentileCaptions(chartRef, ageCorrectionOf(patient) > 0).join(' ')}
    </Text>
  );
}

function FeedsCaption({ isEmpty, bands }) {
  const { t } = useTranslation();
  return isEmpty ? (
    <EmptyState icon="water-outline" title={t('feeds.empty')} hint={t('feeds.emptyHint')} />
  ) : (
    <Text variant="caption" muted>
      {bandLimitsText(bands)}
    </Text>
  );
}

function TabBar({ tab, onChange }) {
  const { t } = useTranslation();
  const options = TAB_NAMES.map((name) => ({
    value: name,
    label: t(`tab.${name}`),
    testID: `tab-${name}`,
  }));
  return (
    <SegmentedControl label={t('tab.label')} options={options} value={tab} onChange={onChange} />
  );
}

function TabList({ record, assessments, settings, tab, onTabChange, onEdit, onDelete }) {
  const { patient, weights, feeds } = record;
  let rows = [];
  if (tab === 'weights') rows = assessments;
  if (tab === 'feeds') rows = assessFeeds(patient, feeds, settings);
  const header = (
    <PatientHeader
      patient={patient}
      latest={assessments.at(-1)}
      exportStatus={exportStatusOf(record)}
    />
  );
  return (
    <RowList
      pinnedTitle={mrnText(patient)}
      scrollToTopKey={`${weights.at(-1)?.id} ${feeds.at(-1)?.id}`}

      data={[...rows].reverse()}
      renderItem={({ item }) =>
        item.transfer ? (
          <FeedRow feed={item} onEdit={onEdit} onDelete={onDelete} />
        ) : (
          <WeightRow assessment={item} onEdit={onEdit} onDelete={onDelete} />
        )
      }
      ListHeaderComponent={
        <View style={[styles.stack, styles.header]}>
          {header}
          <TabBar tab={tab} onChange={onTabChange} />
        </View>
      }
      ListFooterComponent={
        <>
          {tab === 'chart' && <GrowthChart patient={patient} assessments={assessments} />}
          {tab === 'weights' && <WeightsCaption patient={patient} chartRef={settings.chartRef} />}
          {tab === 'expected' && <ExpectedRangeTab patient={patient} assessments={assessments} />}
          {tab === 'feeds' && <FeedsCaption isEmpty={feeds.length === 0} bands={settings} />}
        </>
      }
    />
  );
}

/** The header and its four tabs. One list serves them all, so the header stays mounted and keeps focus. */
export default function PatientTabs({ record, ...rest }) {
  const settings = useSettings();
  const assessments = assessWeights(record.patient, record.weights, settings.chartRef);
  return <TabList record={record} assessments={assessments} settings={settings} {...rest} />;
}

const styles = StyleSheet.create({
  stack: { gap: space.row },
  header: { marginBottom: space.row },
});
