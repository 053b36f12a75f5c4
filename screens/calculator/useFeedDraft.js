import { useEffect, useReducer, useState } from 'react';

import { feedDraftReducer, initialDraftState } from '../../clinical/feedDraft';
import { now, subscribeToClock } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useGetState } from '../../store/hooks';

const eventOf = (type, fields) => ({ type, id: newId(), now: now(), ...fields });

/**
 * Runs the calculator's reducer on the clock, and stores its drafts as they change. `continuation`
 * is the { preG, side } to start from, for "Other side" or "Top-up".
 */
export default function useFeedDraft(patientId, continuation) {
  const { saveDrafts } = useActions();
  const getState = useGetState();
  const [state, dispatch] = useReducer(feedDraftReducer, null, () => {
    const opened = initialDraftState({ drafts: getState().drafts, patientId, now: now() });
    return continuation
      ? feedDraftReducer(opened, eventOf('sittingContinued', continuation))
      : opened;
  });
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => subscribeToClock(() => dispatch(eventOf('timePassed'))), []);

  useEffect(() => {
    saveDrafts(state.drafts).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }, [state.drafts, saveDrafts]);

  return { state, hasFailed, send: (type, fields) => dispatch(eventOf(type, fields)) };
}
