import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import FeedButtons from './FeedButtons';
import HeadlineSheet from './HeadlineSheet';
import PatientTabs from './PatientTabs';
import { findDraft } from '../../clinical/feedDraft';
import { getFeedValues } from '../../clinical/input/feed';
import { isWeighed } from '../../clinical/transfer';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import { formatMrn, formatSexAndFullAge } from '../../format/patients';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useActions, useGetState, useRecord, useRecordSnapshot } from '../../store/hooks';
import DeleteEntrySheet from '../entries/DeleteEntrySheet';
import FeedSheet from '../entries/FeedSheet';
import TopUpSheet from '../entries/TopUpSheet';
import WeightSheet from '../entries/WeightSheet';

/** `type` is 'headline', 'addWeight', 'topUp', 'editEntry' or 'deleteEntry'. */
function PatientSheet({ type, entryId, patientId, onWeigh, onClose }) {
  const record = useRecordSnapshot(patientId);
  if (type === 'headline') return <HeadlineSheet record={record} onClose={onClose} />;
  if (type === 'addWeight') return <WeightSheet record={record} onClose={onClose} />;
  if (type === 'topUp') return <TopUpSheet record={record} onWeigh={onWeigh} onClose={onClose} />;

  const entry = record.weights.concat(record.feeds).find(({ id }) => id === entryId);
  if (type === 'deleteEntry')
    return <DeleteEntrySheet entry={entry} onDeleted={onClose} onClose={onClose} />;
  if (entry.weightG) return <WeightSheet record={record} entry={entry} onClose={onClose} />;
  const EditSheet = isWeighed(entry) ? FeedSheet : TopUpSheet;
  return <EditSheet record={record} entry={entry} onClose={onClose} />;
}

function Toolbar({ patient, onEdit, onExport }) {
  return (
    <Header title={formatMrn(patient)} subtitle={formatSexAndFullAge(patient, useNow())}>
      <IconButton
        testID="patient-edit"
        guarded
        icon="create-outline"
        label={t('patient.edit')}
        onPress={onEdit}
      />
      <Button
        testID="export-pdf"
        kind="tile"
        guarded
        label={t('pdf.short')}
        aria-label={t('pdf.export')}
        onPress={onExport}
      />
    </Header>
  );
}

function PatientDetail({ patientId, tab: firstTab = 'weights' }) {
  const navigation = useNavigation();
  const { editDraft } = useActions();
  const getState = useGetState();
  const record = useRecord(patientId);
  const [tab, setTab] = useState(firstTab);
  // { type, entryId? }, or null.
  const [sheet, setSheet] = useState(null);

  // A slow save must not close a sheet that she has opened since.
  const closeSheet = () => setSheet((open) => (open === sheet ? null : open));
  const editPatient = () => navigation.navigate('PatientForm', { patientId });
  // The birth entry has the patient's id, and changes only with the patient.
  const editEntry = (entryId) =>
    entryId === patientId ? editPatient() : setSheet({ type: 'editEntry', entryId });
  const deleteEntry = (entryId) => setSheet({ type: 'deleteEntry', entryId });

  function weigh(feed) {
    setSheet(null);
    // An unsaved feed is never replaced unasked: the calculator offers it.
    const isBlocked = Boolean(feed && findDraft(getState().drafts, patientId));
    if (feed && !isBlocked) editDraft(patientId, getFeedValues(feed));
    navigation.navigate('Calculator', { patientId, offersSitting: isBlocked });
  }

  // A patient just deleted is gone before the screen has slid away.
  if (!record) return <Screen />;

  return (
    <Screen
      header={
        <Toolbar
          patient={record.patient}
          onEdit={editPatient}
          onExport={() => navigation.navigate('PdfPreview', { patientId })}
        />
      }
      footer={
        tab === 'feeds' ? (
          <FeedButtons
            record={record}
            onWeigh={weigh}
            onTopUp={() => setSheet({ type: 'topUp' })}
          />
        ) : (
          <Button
            testID="weight-add"
            guarded
            icon="add"
            label={t('weight.add')}
            onPress={() => setSheet({ type: 'addWeight' })}
          />
        )
      }
      sheet={
        sheet && (
          <PatientSheet {...sheet} patientId={patientId} onWeigh={weigh} onClose={closeSheet} />
        )
      }
    >
      <PatientTabs
        record={record}
        tab={tab}
        onTabChange={setTab}
        onShowDetails={() => setSheet({ type: 'headline' })}
        onEdit={editEntry}
        onDelete={deleteEntry}
      />
    </Screen>
  );
}

/** Keyed by patient, since saving a twin's feed returns to this screen with the twin's id. */
export default function PatientDetailScreen({ route: { params } }) {
  return <PatientDetail key={params.patientId} {...params} />;
}
