import { StyleSheet, View } from 'react-native';

import { assessWeight, assessWeights, historyOf } from '../../clinical/assessment';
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
import { t } from '../../i18n';
import { exportStatusOf } from '../../store/exportStatus';
import { useSettings } from '../../store/hooks';
import { latestWeightOf } from '../../store/selectors';
import { space } from '../../theme';

function ChartTab({ record: { patient, weights }, settings: { chartRef } }) {
  return <GrowthChart patient={patient} assessments={assessWeights(patient, weights, chartRef)} />;
}

function ExpectedRangeTab({ record: { patient, weights }, settings: { chartRef } }) {
  const assessments = assessWeights(patient, weights, chartRef);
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

function WeightsCaption({ record, settings }) {
  return (
    <Text variant="caption" muted>
      {percentileCaptions(settings.chartRef, ageCorrectionOf(record.patient) > 0).join(' ')}
    </Text>
  );
}

function FeedsCaption({ record, settings }) {
  return record.feeds.length === 0 ? (
    <EmptyState icon="water-outline" title={t('feeds.empty')} hint={t('feeds.emptyHint')} />
  ) : (
    <Text variant="caption" muted>
      {bandLimitsText(settings)}
    </Text>
  );
}

/** A long record assesses only the weights that come into view. */
function AssessedWeightRow({ entry: { history, index }, onEdit, onDelete }) {
  return <WeightRow entry={assessWeight(history, index)} onEdit={onEdit} onDelete={onDelete} />;
}

/** A tab is a `Row` for each of its entries, if it has any, and then its `Content`. */
const TABS = {
  chart: { Content: ChartTab },
  weights: {
    entriesOf(record, { chartRef }) {
      const history = historyOf(record.patient, record.weights, chartRef);
      return history.entries.map(({ id }, index) => ({ id, history, index }));
    },
    Row: AssessedWeightRow,
    Content: WeightsCaption,
  },
  expected: { Content: ExpectedRangeTab },
  feeds: {
    entriesOf: ({ patient, feeds }, settings) => assessFeeds(patient, feeds, settings),
    Row: FeedRow,
    Content: FeedsCaption,
  },
};

const TAB_OPTIONS = Object.keys(TABS).map((name) => ({
  value: name,
  label: t(`tab.${name}`),
  testID: `tab-${name}`,
}));

function Summary({ record, chartRef }) {
  return (
    <PatientHeader
      patient={record.patient}
      latest={latestWeightOf(record, chartRef)}
      exportStatus={exportStatusOf(record)}
    />
  );
}

/** The header and its four tabs. One list serves them all, so the header stays mounted and keeps focus. */
export default function PatientTabs({ record, tab, onTabChange, onEdit, onDelete }) {
  const settings = useSettings();
  const { entriesOf, Row, Content } = TABS[tab];
  return (
    <RowList
      pinnedTitle={mrnText(record.patient)}
      scrollToTopKey={`${record.weights.at(-1)?.id} ${record.feeds.at(-1)?.id}`}
      // A usual record is drawn whole, so that its first scroll meets no blank.
      initialNumToRender={7}
      // By id, so that a save builds one row and leaves the others as they are.
      keyExtractor={({ id }) => id}
      data={entriesOf ? entriesOf(record, settings).reverse() : []}
      renderItem={({ item }) => <Row entry={item} onEdit={onEdit} onDelete={onDelete} />}
      ListHeaderComponent={
        <>
          <Summary record={record} chartRef={settings.chartRef} />
          <SegmentedControl
            label={t('tab.label')}
            options={TAB_OPTIONS}
            value={tab}
            onChange={onTabChange}
          />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<Content record={record} settings={settings} />}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.row },
  header: { gap: space.row, marginBottom: space.row },
});
