import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CalculatorFields, CalculatorFooter, FeedFormContext } from './CalculatorForm';
import useFeedDraft from './useFeedDraft';
import { currentDraft, findDraft, getTakenAt } from '../../clinical/feedDraft';
import { parseFeedValues } from '../../clinical/input/feed';
import { parseWeight } from '../../clinical/input/numbers';
import { parseNote } from '../../clinical/input/text';
import { validateEntryTime } from '../../clinical/input/times';
import { getContinuations } from '../../clinical/transfer';
import ContinueButtons from '../../components/feeds/ContinueButtons';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import Header from '../../components/ui/Header';
import PickerField from '../../components/ui/PickerField';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import Sheet from '../../components/ui/Sheet';
import { useShowToast } from '../../components/ui/Toast';
import { formatDraftTime, formatDraftWeight } from '../../format/feeds';
import { formatMrn } from '../../format/patients';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useRecordSnapshot } from '../../store/hooks';
import useFeedPreview from '../entries/useFeedPreview';
import PatientSearch from '../patientList/PatientSearch';

/** Asks which weight to use, when the patient chosen already has a different one waiting. */
function WeightConflictSheet({ state, send }) {
  const { t } = useTranslation();
  const { patient } = useRecordSnapshot(state.conflictId);
  const thisMinute = useNow();
  const waiting = findDraft(state.drafts, patient.id);
  const weights = {
    waiting: formatDraftWeight(waiting),
    typed: formatDraftWeight(currentDraft(state)),
  };
  return (
    <ConfirmSheet
      title={t('draft.conflict.title')}
      body={t('draft.conflict.body', {
        ...weights,
        mrn: patient.mrn,
        time: formatDraftTime(waiting, thisMinute),
      })}
      confirmLabel={t('draft.conflict.useWaiting', weights)}
      onConfirm={() => send('waitingWeightChosen')}
      alternative={{
        label: t('draft.conflict.useTyped', weights),
        onPress: () => send('typedWeightChosen'),
      }}
      onClose={() => send('conflictCancelled')}
    />
  );
}

function CalculatorLayout({ record, isLinked, hasDraft, sheet, send, onPickPatient }) {
  const { t } = useTranslation();
  const thisMinute = useNow();
  const patient = record?.patient;
  const continuations = record && !hasDraft && !isLinked && getContinuations(record, thisMinute);
  return (
    <Screen
      header={<Header title={t('feed.calculator')} subtitle={patient && formatMrn(patient)} />}
      footer={<CalculatorFooter hasPatient={patient !== undefined} />}
      sheet={sheet}
    >
      <ScrollBody>
        {!isLinked && (
          <PickerField
            testID="feed-patient"
            icon="person-outline"
            optional
            label={t('feed.patient')}
            text={patient ? formatMrn(patient) : t('feed.choosePatient')}
            onPress={onPickPatient}
          />
        )}
        {continuations && (
          <ContinueButtons onPress={(name) => send('sittingContinued', continuations[name])} />
        )}
        <CalculatorFields patient={patient} send={send} />
      </ScrollBody>
    </Screen>
  );
}

/** Linked to a patient by its route, or bare until one is picked. */
export default function CalculatorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId: linkedId, continueWith } = route.params ?? {};
  const { saveFeed } = useActions();
  const showToast = useShowToast();
  const thisMinute = useNow();
  const linked = useRecordSnapshot(linkedId);
  const { state, hasFailed, send } = useFeedDraft(
    linkedId,
    continueWith && getContinuations(linked, thisMinute)?.[continueWith],
  );
  const [isPicking, setPicking] = useState(false);
  const [wasRefused, setRefused] = useState(false);

  const { patientId } = state;
  const record = useRecordSnapshot(patientId);
  const patient = record?.patient;
  const birthAt = patient?.birthAt;
  const draft = currentDraft(state);
  const values = { ...state.values, at: state.values.at ?? getTakenAt(state) };
  const preview = useFeedPreview({ id: draft?.id, values, record });

  async function save() {
    const time = validateEntryTime(values.at ?? now(), { birthAt, now: now() });
    if (
      [time, parseWeight(values.pre), parseWeight(values.post), parseNote(values.note)].some(
        ({ error }) => error,
      )
    ) {
      Keyboard.dismiss();
      return setRefused(true);
    }
    if (!patient) return setPicking(true);
    const feed = {
      ...parseFeedValues(values),
      id: draft?.id ?? newId(),
      patientId,
      measuredAt: time.value,
    };
    await saveFeed(feed);
    send('saved', { feed });
    showToast(t('feed.saved'));
    return linkedId
      ? navigation.goBack()
      : navigation.replace('Patient', { patientId, tab: 'feeds' });
  }

  function pick(pickedId) {
    send('patientChanged', { patientId: pickedId });
    setPicking(false);
    setRefused(false);
  }

  function discard() {
    send('discarded');
    setRefused(false);
  }

  const sheet = isPicking ? (
    <Sheet height={Infinity} title={t('feed.choosePatient')} onClose={() => setPicking(false)}>
      <PatientSearch searchTestID="picker-search" onSelect={pick} />
    </Sheet>
  ) : (
    state.conflictId && <WeightConflictSheet state={state} send={send} />
  );

  const form = {
    values,
    draft,
    notice: state.notice,
    hasFailed,
    wasRefused,
    preview,
    discard,
    save,
  };
  return (
    <FeedFormContext value={form}>
      <CalculatorLayout
        record={record}
        isLinked={linkedId !== undefined}
        hasDraft={draft !== undefined}
        sheet={sheet}
        send={send}
        onPickPatient={() => setPicking(true)}
      />
    </FeedFormContext>
  );
}
