import { StyleSheet, View } from 'react-native';

import { assessWeight, assessWeights, buildHistory } from '../../clinical/assessment';
import { getAgeCorrection } from '../../clinical/gestation';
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
import { formatBandLimits } from '../../format/feeds';
import { formatMrn } from '../../format/patients';
import { getPercentileCaptions } from '../../format/weights';
import { t } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { getLatestWeight } from '../../store/selectors';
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
      {getPercentileCaptions(settings.chartRef, getAgeCorrection(record.patient) > 0).join(' ')}
    </Text>
  );
}

function FeedsCaption({ record, settings }) {
  return record.feeds.length === 0 ? (
    <EmptyState icon="water-outline" title={t('feeds.empty')} hint={t('feeds.emptyHint')} />
  ) : (
    <Text variant="caption" muted>
      {formatBandLimits(settings)}
    </Text>
  );
}

/** A long record assesses only the weights that come into view. */
function AssessedWeightRow({ entry: { history, index }, onEdit, onDelete }) {
  return <WeightRow entry={assessWeight(history, index)} onEdit={onEdit} onDelete={onDelete} />;
}

function AssessedSitting({ entry: { feeds, patient }, onEdit, onDelete }) {
  return (
    <SittingCard
      sitting={assessSitting(feeds, patient, useSettings())}
      onEdit={onEdit}
      onDelete={onDelete}
    />
  );
}

/** A tab is a `Row` for each of its entries, if it has any, and then its `Content`. */
const TABS = {
  chart: { Content: ChartTab },
  weights: {
    getEntries(record, { chartRef }) {
      const history = buildHistory(record.patient, record.weights, chartRef);
      return history.entries.map(({ id }, index) => ({ id, history, index }));
    },
    Row: AssessedWeightRow,
    Content: WeightsCaption,
  },
  expected: { Content: ExpectedRangeTab },
  feeds: {
    getEntries: (record) =>
      groupIntoSittings(record).map((feeds) => ({
        id: feeds[0].id,
        feeds,
        patient: record.patient,
      })),
    Row: AssessedSitting,
    Content: FeedsCaption,
  },
};

const TAB_OPTIONS = Object.keys(TABS).map((name) => ({
  value: name,
  label: t(`tab.${name}`),
  testID: `tab-${name}`,
}));

function Summary({ record, chartRef }) {
  return <PatientHeader patient={record.patient} latest={getLatestWeight(record, chartRef)} />;
}

/** The header and its four tabs. One list serves them all, so the header stays mounted and keeps focus. */
export default function PatientTabs({ record, tab, onTabChange, onEdit, onDelete }) {
  const settings = useSettings();
  const { getEntries, Row, Content } = TABS[tab];
  return (
    <RowList
      pinnedTitle={formatMrn(record.patient)}
      scrollToTopKey={`${record.weights.at(-1)?.id} ${record.feeds.at(-1)?.id}`}
      // A usual record is drawn whole, so that its first scroll meets no blank.
      initialNumToRender={7}
      // By id, so that a save builds one row and leaves the others as they are.
      keyExtractor={({ id }) => id}
      data={getEntries ? getEntries(record, settings).reverse() : []}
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
