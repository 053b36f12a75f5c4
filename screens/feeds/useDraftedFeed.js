import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasLapsed } from '../../clinical/transfer';
import { feedOfValues, valuesOfFeed } from '../../components/feeds/feedValues';
import { now, watchClock } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useStateReader } from '../../store/hooks';
import { draftOf } from '../../store/selectors';

/**
 * The form for a new feed, stored as a draft from the moment it has a pre-feed weight.
 * `status` is undefined, 'kept', 'leftOver', 'notKept' or 'lapsed'.
 */
export default function useDraftedFeed(patientId) {
  const { saveDraft, discardDraft } = useActions();
  const readState = useStateReader();
  const [restored] = useState(() => {
    const draft = draftOf(readState(), patientId);
    return draft && !hasLapsed(draft, now()) ? draft : undefined;
  });
  const [id] = useState(() => restored?.id ?? newId());
  const [takenAt, setTakenAt] = useState(restored?.takenAt);
  const [status, setStatus] = useState(restored && (patientId ? 'kept' : 'leftOver'));
  const form = useForm({ defaultValues: valuesOfFeed(restored) });

  function forget(nextStatus) {
    setStatus(nextStatus);
    // A draft that stays behind is shown with its time, and lapses.
    discardDraft(id).catch(() => {});
  }

  function discard(nextStatus) {
    form.reset(valuesOfFeed());
    setTakenAt(undefined);
    forget(nextStatus);
  }

  const store = useEffectEvent(({ name, values }) => {
    if (!name) return;
    const fields = feedOfValues(values);
    if (!fields.preG) return forget();
    // Once there is a post weight, a new pre weight is a correction rather than a new weighing.
    const isNewWeighing = !takenAt || (name === 'pre' && !fields.postG);
    const draft = { ...fields, id, patientId, takenAt: isNewWeighing ? now() : takenAt };
    setTakenAt(draft.takenAt);
    const stored = status === 'leftOver' && name !== 'pre' ? 'leftOver' : 'kept';
    // The bare calculator never greets the next baby with the last one's result.
    saveDraft(patientId ? draft : { ...draft, postG: undefined }).then(
      () => setStatus(stored),
      () => setStatus('notKept'),
    );
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (event) => store(event) }),
    [form],
  );

  const lapseIfStale = useEffectEvent((stamp) => {
    if (takenAt && hasLapsed({ takenAt }, stamp)) discard('lapsed');
  });
  useEffect(() => watchClock((stamp) => lapseIfStale(stamp)), []);

  return { form, id, takenAt, status, discard: () => discard() };
}
