import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import DraftConflictSheet from './DraftConflictSheet';
import DraftForm from './DraftForm';
import DraftOffer from './DraftOffer';
import {
  findDraft,
  hasAnyWeight,
  hasBothWeights,
  isConflicting,
  isOld,
  isWaiting,
} from '../../clinical/feedDraft';
import { getFeedValues } from '../../clinical/input/feed';
import { getOtherSide } from '../../clinical/sitting';
import ContinueButtons from '../../components/feeds/ContinueButtons';
import Field from '../../components/ui/Field';
import Header from '../../components/ui/Header';
import Icon from '../../components/ui/Icon';
import PickerField from '../../components/ui/PickerField';
import RowCard from '../../components/ui/RowCard';
import Screen from '../../components/ui/Screen';
import Sheet from '../../components/ui/Sheet';
import Text from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import useIsMounted from '../../components/ui/useIsMounted';
import { formatDraft } from '../../format/feeds';
import { formatMrn } from '../../format/patients';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useActions, useDraft, useRecord, useStoreSelector } from '../../store/hooks';
import { colors } from '../../theme';
import TopUpSheet from '../entries/TopUpSheet';
import PatientSearch from '../shared/PatientSearch';

function WaitingFeed({ draft, now, onPress }) {
  const { patient } = useRecord(draft.patientId);
  return (
    <RowCard testID="draft-waiting" guarded across compact onPress={() => onPress(patient.id)}>
      <Icon name="time-outline" />
      <Text variant="strong" style={styles.waiting}>
        {t('draft.waitingFor', { mrn: patient.mrn })}
        <Text variant="caption" muted>{`\n${formatDraft(draft, now)}`}</Text>
      </Text>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </RowCard>
  );
}

/** A patient's calculator, or the home calculator when there is no `patientId`. */
function Calculator({ patientId, offersSitting }) {
  const navigation = useNavigation();
  const { saveFeed, editDraft, moveDraft } = useActions();
  const showToast = useShowToast();
  const isMounted = useIsMounted();
  const now = useNow();
  const drafts = useStoreSelector((state) => state.drafts);
  const draft = useDraft(patientId);
  const draftId = draft?.id;
  const [leftOverId, setLeftOverId] = useState(patientId ? null : draftId);
  // { type: 'picker' | 'topUp' | 'conflict', patientId? }, or null.
  const [sheet, setSheet] = useState(null);
  const [startCount, setStartCount] = useState(0);

  const isOffered = draft !== undefined && (draft.id === leftOverId || isOld(draft, now));
  // Only what is on screen in the home calculator can go to a patient.
  const typed = patientId || isOffered ? undefined : draft;
  const record = useRecord(patientId ?? typed?.saveTo);
  const mrn = record && formatMrn(record.patient);
  const waiting = drafts.filter(
    (other) => other.patientId && other !== draft && isWaiting(other, now),
  );
  const hasWaiting = waiting.length > 0;
  // A patient's Feeds tab has offered these already.
  const otherSide = offersSitting && !draft && startCount === 0 && getOtherSide(record, now);

  const closeSheet = () => setSheet(null);
  const open = (id) => navigation.setParams({ patientId: id, offersSitting: true });
  const showFeeds = () =>
    isMounted() && navigation.popTo('Patient', { patientId: record?.patient.id, tab: 'feeds' });

  function moveTo(id) {
    moveDraft(id);
    open(id);
  }

  function switchTo(id) {
    const own = findDraft(drafts, id);
    // An old feed is offered as it was, with no side or note of today's.
    const staysHome =
      !typed || hasBothWeights(typed) || (own && isOld(own, now) && !hasAnyWeight(typed));
    if (staysHome) open(id);
    else if (own && isConflicting(typed, own)) setSheet({ type: 'conflict', patientId: id });
    else moveTo(id);
  }

  function pick(id) {
    closeSheet();
    if (typed && hasBothWeights(typed)) editDraft(undefined, { saveTo: id });
    else switchTo(id);
  }

  function startFeed(feed) {
    closeSheet();
    editDraft(patientId, getFeedValues(feed));
    setStartCount(startCount + 1);
  }

  function continueDraft() {
    setLeftOverId(null);
    editDraft(patientId, {});
  }

  async function save(fields) {
    if (!record) return setSheet({ type: 'picker' });
    await saveFeed({ id: draftId, patientId: record.patient.id, ...fields });
    showToast(t('feed.saved'));
    return showFeeds();
  }

  const openSheet =
    (sheet?.type === 'picker' && (
      <Sheet height={Infinity} title={t('feed.choosePatient')} onClose={closeSheet}>
        <PatientSearch searchTestID="picker-search" onSelect={pick} />
      </Sheet>
    )) ||
    (sheet?.type === 'topUp' && (
      <TopUpSheet record={record} onWeigh={startFeed} onSaved={showFeeds} onClose={closeSheet} />
    )) ||
    (sheet?.type === 'conflict' && typed && (
      <DraftConflictSheet
        patientId={sheet.patientId}
        typed={typed}
        onConfirm={moveTo}
        onClose={closeSheet}
      />
    ));
  const header = (
    <>
      <PickerField
        testID="feed-patient"
        icon="person-outline"
        aria-label={t('feed.patient')}
        text={mrn ?? t('feed.choosePatient')}
        guarded
        onPress={() => setSheet({ type: 'picker' })}
      />
      {hasWaiting && (
        <Field>
          {waiting.map((other) => (
            <WaitingFeed key={other.id} draft={other} now={now} onPress={switchTo} />
          ))}
        </Field>
      )}
      {otherSide && (
        <ContinueButtons
          onOtherSide={() => startFeed(otherSide)}
          onTopUp={() => setSheet({ type: 'topUp' })}
        />
      )}
    </>
  );

  return (
    <Screen header={<Header title={t('feed.calculator')} subtitle={mrn} />} sheet={openSheet}>
      {isOffered ? (
        <DraftOffer draft={draft} header={header} onContinue={continueDraft} />
      ) : (
        <DraftForm
          key={startCount}
          patientId={patientId}
          draft={draft}
          record={record}
          hasChoice={Boolean(otherSide) || (!patientId && hasWaiting)}
          header={header}
          onSave={save}
        />
      )}
    </Screen>
  );
}

/** Keyed by patient, so that nothing on screen can pass to the next baby. */
export default function CalculatorScreen({ route: { params } }) {
  return <Calculator key={params?.patientId} {...params} />;
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
});
