import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { assessHistory, assessWeight } from '../../clinical/assessment';
import { assessSitting, groupIntoSittings } from '../../clinical/sitting';
import GrowthChart from '../../components/chart/GrowthChart';
import RangeTable from '../../components/expected/RangeTable';
import RegainCard from '../../components/expected/RegainCard';
import SittingCard from '../../components/feeds/SittingCard';
import PatientHeader from '../../components/patients/PatientHeader';
import EmptyState from '../../components/ui/EmptyState';
import RowList from '../../components/ui/RowList';
import SegmentedControl from '../../components/ui/SegmentedControl';
import Text from '../../components/ui/Text';
import WeightRow from '../../components/weights/WeightRow';
import { formatClockTime } from '../../format/dates';
import { formatBandLimits } from '../../format/feeds';
import { getPercentileCaptions } from '../../format/weights';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useSettings } from '../../store/hooks';
import { getHistory, getLatestWeight } from '../../store/selectors';
import { space } from '../../theme';

function ExpectedRangeTab({ history }) {
  const now = useNow();
  const assessments = assessHistory(history);
  return (
    <View style={styles.stack}>
      <RegainCard assessments={assessments} now={now} />
      <RangeTable assessments={assessments} now={now} />
      <Text variant="caption" muted>
        {t('range.about', { time: formatClockTime(assessments[0].measuredAt) })}
      </Text>
    </View>
  );
}

function WeightsCaption({ history: { chartRef, correction } }) {
  return (
    <Text variant="caption" muted>
      {getPercentileCaptions(chartRef, correction > 0).join(' ')}
    </Text>
  );
}

function FeedsCaption({ record }) {
  const settings = useSettings();
  return record.feeds.length === 0 ? (
    <EmptyState icon="water-outline" title={t('feeds.empty')} hint={t('feeds.emptyHint')} />
  ) : (
    <Text variant="caption" muted>
      {formatBandLimits(settings)}
    </Text>
  );
}

// A long record assesses only the weights and sittings that come into view.
function AssessedWeightRow({ entry: { index }, history, onEdit, onDelete }) {
  return (
    <WeightRow assessment={assessWeight(history, index)} onEdit={onEdit} onDelete={onDelete} />
  );
}

function AssessedSitting({ entry: { feeds }, record, onEdit, onDelete }) {
  return (
    <SittingCard
      sitting={assessSitting(feeds, record.patient, useSettings())}
      onEdit={onEdit}
      onDelete={onDelete}
    />
  );
}

/** A tab is a `Row` for each of its entries, if it has any, and then its `Content`. */
const TABS = {
  chart: { Content: GrowthChart },
  weights: {
    getEntries: (_record, history) => history.entries.map(({ id }, index) => ({ id, index })),
    Row: AssessedWeightRow,
    Content: WeightsCaption,
  },
  expected: { Content: ExpectedRangeTab },
  feeds: {
    getEntries: (record) => groupIntoSittings(record).map((feeds) => ({ id: feeds[0].id, feeds })),
    Row: AssessedSitting,
    Content: FeedsCaption,
  },
};

const TAB_OPTIONS = Object.keys(TABS).map((name) => ({
  value: name,
  label: t(`tab.${name}`),
  testID: `tab-${name}`,
}));

/** The header and its four tabs. One list serves them all, so the header stays mounted and keeps focus. */
export default function PatientTabs({ record, tab, onTabChange, onShowDetails, onEdit, onDelete }) {
  const { chartRef } = useSettings();

  // The chart writes its zoom here, so that it outlasts a change of tab.
  const [savedZoom] = useState({});
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const history = useMemo(() => getHistory(record, chartRef), [record, chartRef]);
  const { getEntries, Row, Content } = TABS[tab];
  const entries = getEntries ? getEntries(record, history).reverse() : [];
  const room = tab === 'chart' ? listHeight - headerHeight - space.lg : 0;

  return (
    <RowList
      scrollToTopKey={`${record.weights.at(-1)?.id} ${record.feeds.at(-1)?.id}`}
      data={entries}
      renderItem={({ item }) => (
        <Row entry={item} record={record} history={history} onEdit={onEdit} onDelete={onDelete} />
      )}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <PatientHeader
            patient={record.patient}
            latest={getLatestWeight(record, chartRef)}
            onShowDetails={onShowDetails}
          />
          <SegmentedControl
            label={t('tab.label')}
            options={TAB_OPTIONS}
            value={tab}
            onChange={onTabChange}
          />
        </View>
      }
      ListFooterComponent={
        <Content record={record} history={history} savedZoom={savedZoom} room={room} />
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.row },
  header: { gap: space.row, marginBottom: space.row },
});
