import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FeedButtons from './FeedButtons';
import PatientSheet from './PatientSheet';
import { ExpectedRangeTab, FeedsTabFooter, WeightsTabFooter } from './tabs';
import { assessWeights } from '../../clinical/assessment';
import { assessFeeds } from '../../clinical/transfer';
import GrowthChart from '../../components/chart/GrowthChart';
import FeedRow from '../../components/feeds/FeedRow';
import PatientHeader from '../../components/patients/PatientHeader';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import RowList from '../../components/ui/RowList';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import WeightRow from '../../components/weights/WeightRow';
import { mrnText } from '../../format/patients';
import { t } from '../../i18n';
import { exportStatusOf } from '../../store/exportStatus';
import { useRecord, useSettings } from '../../store/hooks';
import { space } from '../../theme';

const TABS = ['chart', 'weights', 'expected', 'feeds'].map((name) => ({
  value: name,
  label: t(`tab.${name}`),
  testID: `tab-${name}`,
}));

const newestFirst = (entries) => [...entries].reverse();

function PatientDetail({ navigation, record, firstTab = 'weights' }) {
  const { patient, weights, feeds } = record;
  const patientId = patient.id;
  const settings = useSettings();
  const [tab, setTab] = useState(firstTab);
  // { type, entryId }, or null.
  const [sheet, setSheet] = useState(null);
  const assessments = assessWeights(patient, weights, settings.chartRef);
  let rows = [];
  if (tab === 'weights') rows = assessments;
  if (tab === 'feeds') rows = assessFeeds(patient, feeds, settings);

  const editPatient = () => navigation.navigate('PatientForm', { patientId });
  // The birth entry has the patient's id, and changes only with the patient.
  const editWeight = (entryId) =>
    entryId === patientId ? editPatient() : setSheet({ type: 'weight', entryId });
  const deleteWeight = (entryId) => setSheet({ type: 'deleteWeight', entryId });
  const editFeed = (entryId) => setSheet({ type: 'feed', entryId });
  const deleteFeed = (entryId) => setSheet({ type: 'deleteFeed', entryId });

  const toolbar = (
    <Header>
      <IconButton
        testID="patient-delete"
        icon="trash-outline"
        label={t('patient.delete')}
        onPress={() => setSheet({ type: 'deletePatient' })}
      />
      <IconButton
        testID="patient-edit"
        icon="create-outline"
        label={t('patient.edit')}
        onPress={editPatient}
      />
      <Button
        testID="export-pdf"
        kind="tile"
        label={t('pdf.export')}
        onPress={() => navigation.navigate('PdfPreview', { patientId })}
      />
    </Header>
  );

  const footer =
    tab === 'feeds' ? (
      <FeedButtons record={record} />
    ) : (
      <Button
        testID="weight-add"
        icon="add"
        label={t('weight.add')}
        onPress={() => setSheet({ type: 'weight' })}
      />
    );

  // One list serves every tab, so that the header and the tabs stay mounted and keep their focus.
  return (
    <Screen
      header={toolbar}
      footer={footer}
      sheet={sheet && <PatientSheet {...sheet} record={record} onClose={() => setSheet(null)} />}
    >
      <RowList
        pinnedTitle={mrnText(patient)}
        scrollToTopKey={`${weights.at(-1)?.id} ${feeds.at(-1)?.id}`}
        data={newestFirst(rows)}
        renderItem={({ item }) =>
          tab === 'weights' ? (
            <WeightRow assessment={item} onEdit={editWeight} onDelete={deleteWeight} />
          ) : (
            <FeedRow feed={item} onEdit={editFeed} onDelete={deleteFeed} />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <PatientHeader
              patient={patient}
              latest={assessments.at(-1)}
              exportStatus={exportStatusOf(record)}
            />
            <SegmentedControl label={t('tab.label')} options={TABS} value={tab} onChange={setTab} />
          </View>
        }
        ListFooterComponent={
          <>
            {tab === 'chart' && <GrowthChart patient={patient} assessments={assessments} />}
            {tab === 'weights' && (
              <WeightsTabFooter patient={patient} chartRef={settings.chartRef} />
            )}
            {tab === 'expected' && <ExpectedRangeTab patient={patient} assessments={assessments} />}
            {tab === 'feeds' && <FeedsTabFooter isEmpty={feeds.length === 0} bands={settings} />}
          </>
        }
      />
    </Screen>
  );
}

export default function PatientDetailScreen({ navigation, route: { params } }) {
  const record = useRecord(params.patientId);
  // A patient just deleted is gone before the screen has slid away.
  if (!record) return <Screen />;
  return <PatientDetail navigation={navigation} record={record} firstTab={params.tab} />;
}

const styles = StyleSheet.create({
  header: { gap: space.row, marginBottom: space.row },
});
