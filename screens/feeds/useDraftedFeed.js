import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasLapsed, isWaiting } from '../../clinical/transfer';
import { feedOfValues, valuesOfFeed } from '../../components/feeds/feedValues';
import { now, watchClock } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useGetState } from '../../store/hooks';
import { draftOf } from '../../store/selectors';

/**
 * The form for a new feed, stored as a draft from the moment it has a pre-feed weight. It opens on
 * the draft of `linkedId`, and is stored for `patientId` once there is one. `status` is undefined,
 * 'kept', 'leftOver', 'notKept' or 'lapsed'.
 */
export default function useDraftedFeed(linkedId, patientId) {
  const { saveDraft, discardDraft } = useActions();
  const readState = useGetState();
  function waitingFor(ownerId) {
    const draft = draftOf(readState(), ownerId);
    return isWaiting(draft, now()) ? draft : undefined;
  }

  const [restored] = useState(() => waitingFor(linkedId));
  const [id] = useState(() => restored?.id ?? newId());
  const [takenAt, setTakenAt] = useState(restored?.takenAt);
  const [status, setStatus] = useState(restored && (linkedId ? 'kept' : 'leftOver'));
  const form = useForm({ defaultValues: valuesOfFeed(restored) });

  function discard(nextStatus) {
    setTakenAt(undefined);
    setStatus(nextStatus);
    // A draft that stays behind is shown with its time, and lapses.
    discardDraft(id).catch(() => {});
  }

  function clear(nextStatus) {
    form.reset(valuesOfFeed());
    discard(nextStatus);
  }

  /** Stores the form for a patient, unless that would replace a draft of their own. */
  function store(ownerId, changedField) {
    const values = form.getValues();
    const fields = feedOfValues(values);
    if (!fields.preG) {
      if (takenAt && values.pre === '' && !fields.postG) discard();
      return;
    }
    if (status === 'leftOver' && changedField !== 'pre') return;

    // Once there is a post weight, a new pre weight is a correction rather than a new weighing.
    const isNewWeighing =
      !takenAt || (changedField === 'pre' && (!fields.postG || status === 'leftOver'));
    // Without a patient only the weight is kept, so nothing else can pass to the next baby.
    const bare = { id, preG: fields.preG, takenAt: isNewWeighing ? now() : takenAt };
    const isOwned = ownerId && (waitingFor(ownerId)?.id ?? id) === id;
    setTakenAt(bare.takenAt);
    saveDraft(isOwned ? { ...fields, ...bare, patientId: ownerId } : bare).then(
      () => setStatus('kept'),
      () => setStatus('notKept'),
    );
  }

  const onEdit = useEffectEvent(({ name }) => name && store(patientId, name));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (event) => onEdit(event) }),
    [form],
  );

  // A feed with both weights on screen is finished, and only waits to be saved.
  const lapseIfStale = useEffectEvent((timestamp) => {
    const isFinished = feedOfValues(form.getValues()).postG;
    if (takenAt && !isFinished && hasLapsed({ takenAt }, timestamp)) clear('lapsed');
  });
  useEffect(() => watchClock((timestamp) => lapseIfStale(timestamp)), []);

  return { form, id, takenAt, status, waitingFor, storeFor: store, clear: () => clear() };
}
