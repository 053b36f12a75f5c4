import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DeletePatientSheet from './DeletePatientSheet';
import PatientTabs from './PatientTabs';
import { findDraft, isWaiting } from '../../clinical/feedDraft';
import { getContinuations } from '../../clinical/transfer';
import ContinueButtons from '../../components/feeds/ContinueButtons';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Message from '../../components/ui/Message';
import Screen from '../../components/ui/Screen';
import { formatDraft } from '../../format/feeds';
import { useNow } from '../../services/clock';
import { useStateWhileFocused, useRecord, useRecordSnapshot } from '../../store/hooks';
import DeleteEntrySheet from '../entries/DeleteEntrySheet';
import FeedSheet from '../entries/FeedSheet';
import WeightSheet from '../entries/WeightSheet';

/** `type` is 'addWeight', 'editEntry', 'deleteEntry' or 'deletePatient'. */
function PatientSheet({ type, entryId, patientId, onClose }) {
  const navigation = useNavigation();
  const record = useRecordSnapshot(patientId);
  if (type === 'addWeight') return <WeightSheet record={record} onClose={onClose} />;
  if (type === 'deletePatient') {
    return (
      <DeletePatientSheet
        patient={record.patient}
        onDeleted={() => navigation.popToTop()}
        onClose={onClose}
      />
    );
  }
  const entry = record.weights.concat(record.feeds).find(({ id }) => id === entryId);
  if (type === 'deleteEntry')
    return <DeleteEntrySheet entry={entry} onDeleted={onClose} onClose={onClose} />;
  const EditSheet = entry.weightG ? WeightSheet : FeedSheet;
  return <EditSheet record={record} entry={entry} onClose={onClose} />;
}

function Toolbar({ onDelete, onEdit, onExport }) {
  const { t } = useTranslation();
  return (
    <Header>
      <IconButton
        testID="patient-delete"
        icon="trash-outline"
        label={t('patient.delete')}
        onPress={onDelete}
      />
      <IconButton
        testID="patient-edit"
        icon="create-outline"
        label={t('patient.edit')}
        onPress={onEdit}
      />
      <Button testID="export-pdf" kind="tile" label={t('pdf.export')} onPress={onExport} />
    </Header>
  );
}

function FeedButtons({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patientId = record.patient.id;
  const draft = findDraft(useStateWhileFocused().drafts, patientId);
  const now = useNow();
  const hasDraft = isWaiting(draft, now);
  const weigh = (continueWith) => navigation.navigate('Calculator', { patientId, continueWith });
  return (
    <>
      {hasDraft && <Message tone="neutral" text={formatDraft(draft, now, 'waiting')} />}
      {draft && !hasDraft && <Message tone="amber" text={t('draft.lapsed')} />}
      {!hasDraft && getContinuations(record, now) && <ContinueButtons onPress={weigh} />}
      <Button
        testID="feed-new"
        icon={hasDraft ? 'time-outline' : 'add'}
        label={t(hasDraft ? 'feeds.resume' : 'feeds.new')}
        onPress={() => weigh()}
      />
    </>
  );
}

export default function PatientDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const record = useRecord(patientId);
  const [tab, setTab] = useState(route.params.tab ?? 'weights');
  // { type, entryId? }, or null.
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);
  const addWeight = () => setSheet({ type: 'addWeight' });
  const editPatient = () => navigation.navigate('PatientForm', { patientId });
  // The birth entry has the patient's id, and changes only with the patient.
  const editEntry = (entryId) =>
    entryId === patientId ? editPatient() : setSheet({ type: 'editEntry', entryId });
  const deleteEntry = (entryId) => setSheet({ type: 'deleteEntry', entryId });
  const toolbar = (
    <Toolbar
      onDelete={() => setSheet({ type: 'deletePatient' })}
      onEdit={editPatient}
      onExport={() => navigation.navigate('PdfPreview', { patientId })}
    />
  );
  const addButton = (
    <Button testID="weight-add" icon="add" label={t('weight.add')} onPress={addWeight} />
  );

  // A patient just deleted is gone before the screen has slid away.
  if (!record) return <Screen />;
  return (
    <Screen
      header={toolbar}
      footer={tab === 'feeds' ? <FeedButtons record={record} /> : addButton}
      sheet={sheet && <PatientSheet {...sheet} patientId={patientId} onClose={closeSheet} />}
    >
      <PatientTabs
        record={record}
        tab={tab}
        onTabChange={setTab}
        onEdit={editEntry}
        onDelete={deleteEntry}
      />
    </Screen>
  );
}
