import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FeedButtons from './FeedButtons';
import { tabContents } from './tabContents';
import usePatientSheets from './usePatientSheets';
import { assessWeights } from '../../clinical/assessment';
import { feedResultsOf } from '../../clinical/transfer';
import PatientHeader from '../../components/patients/PatientHeader';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import RowList from '../../components/ui/RowList';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useNow } from '../../services/clock';
import { useFeeds, usePatient, useSettings, useWeights } from '../../store/hooks';
import { space } from '../../theme';

const drawBlock = ({ item }) => item;

const PatientToolbar = memo(function PatientToolbar({ open }) {
  const { t } = useTranslation();
  return (
    <Header>
      <IconButton
        testID="patient-delete"
        icon="trash-outline"
        label={t('patient.delete')}
        onPress={open.deletePatient}
      />
      <IconButton
        testID="patient-edit"
        icon="create-outline"
        label={t('patient.edit')}
        onPress={open.editPatient}
      />
      <Button testID="export-pdf" kind="tile" label={t('pdf.export')} onPress={open.exportPdf} />
    </Header>
  );
});

const PatientTabs = memo(function PatientTabs({ tab, onChange }) {
  const { t } = useTranslation();
  const options = Object.keys(tabContents).map((name) => ({
    value: name,
    label: t(`tab.${name}`),
    testID: `tab-${name}`,
  }));
  return (
    <SegmentedControl label={t('tab.label')} options={options} value={tab} onChange={onChange} />
  );
});

function PatientRecord({ patient, firstTab = 'weights' }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(firstTab);
  const [sheet, open] = usePatientSheets(patient);
  const settings = useSettings();
  const weights = useWeights(patient.id);
  const feeds = useFeeds(patient.id);
  const now = useNow();

  const assessments = useMemo(
    () => assessWeights(patient, weights, settings.chartRef),
    [patient, weights, settings.chartRef],
  );
  const feedResults = useMemo(
    () => feedResultsOf(patient, feeds, settings),
    [patient, feeds, settings],
  );
  const blocks = useMemo(
    () =>
      tabContents[tab]({ patient, assessments, feedResults, settings, ...open }).filter(Boolean),
    [tab, patient, assessments, feedResults, settings, open],
  );

  const lastAdded = [weights, feeds].map((entries) => entries.at(-1)?.id).join();

  const summary = (
    <View style={styles.summary}>
      <PatientHeader patient={patient} assessments={assessments} now={now} />
      <PatientTabs tab={tab} onChange={setTab} />
    </View>
  );

  const footer =
    tab === 'feeds' ? (
      <FeedButtons patientId={patient.id} feedResults={feedResults} />
    ) : (
      <Button testID="weight-add" icon="add" label={t('weight.add')} onPress={open.addWeight} />
    );

  return (
    <Screen header={<PatientToolbar open={open} />} footer={footer} sheet={sheet}>
      <RowList
        topKey={lastAdded}
        data={blocks}
        renderItem={drawBlock}
        ListHeaderComponent={summary}
      />
    </Screen>
  );
}

export default function PatientDetailScreen({ route: { params } }) {
  const patient = usePatient(params.patientId);
  // A patient just deleted is gone before the screen has slid away.
  return patient ? <PatientRecord patient={patient} firstTab={params.tab} /> : <Screen />;
}

const styles = StyleSheet.create({
  summary: { gap: space.row },
});
