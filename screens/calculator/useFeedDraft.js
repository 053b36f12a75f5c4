import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { feedDraftReducer, initialDraftState } from '../../clinical/feedDraft';
import { now, subscribeToClock } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useGetState } from '../../store/hooks';

const reduce = (state, type, fields) =>
  feedDraftReducer(state, { type, id: newId(), now: now(), ...fields });

/**
 * Runs the calculator's reducer on the clock, and stores its drafts as they change. `continuation`
 * is the { preG, side } to start from, for "Other side" or "Top-up".
 */
export default function useFeedDraft(patientId, continuation) {
  const { saveDrafts } = useActions();
  const getState = useGetState();
  const [state, setState] = useState(() => {
    const opened = initialDraftState({ drafts: getState().drafts, patientId, now: now() });
    return continuation ? reduce(opened, 'sittingContinued', continuation) : opened;
  });
  const [hasFailed, setFailed] = useState(false);
  // Not useReducer, which drops an event that is sent as the screen closes.
  const latest = useRef({ state, sentDrafts: null });

  function send(type, fields) {
    const next = reduce(latest.current.state, type, fields);
    if (next.drafts !== latest.current.sentDrafts) {
      saveDrafts(next.drafts).then(
        () => setFailed(false),
        () => setFailed(true),
      );
    }
    latest.current = { state: next, sentDrafts: next.drafts };
    setState(next);
  }

  const report = useEffectEvent((type) => send(type));
  useEffect(() => {
    report('timePassed');
    const unsubscribe = subscribeToClock(() => report('timePassed'));
    return () => {
      unsubscribe();
      // Going back does not leave the field first.
      report('fieldLeft');
    };
  }, []);

  return { state, hasFailed, send };
}
