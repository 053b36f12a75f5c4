// The calculator as a pure reducer. Its state is:
//   drafts     every kept feed, one for each patient and one with no patient; these are what is stored
//   patientId  whose feed is on screen
//   values     the form as typed, which may be ahead of that patient's draft
//   notice     'leftOver' or 'lapsed'
//   conflictId a patient who was chosen, but has a different weight waiting
// Every event carries `now`, and an `id` for any draft that it starts.
import { parseFeedValues, getFeedValues } from './input/feed';
import { mayBeUnfinished, parseWeight, MIN_USUAL_WEIGHT_G } from './input/numbers';
import { parseNote } from './input/text';
import { validateEntryTime } from './input/times';
import { elapsed, HOUR } from './time';

const LAPSES_AFTER = 2 * HOUR;
const LARGEST_CORRECTION_G = 100;

/** A patient's draft, or the bare calculator's when there is no patient. */
export const findDraft = (drafts, patientId) =>
  drafts.find((draft) => draft.patientId === patientId);

/** A finished feed never lapses. */
export const hasLapsed = (draft, now) =>
  !draft.postG && elapsed(draft.takenAt, now) >= LAPSES_AFTER;

export const isWaiting = (draft, now) => draft !== undefined && !hasLapsed(draft, now);

/** Whether saving a new feed clears a draft. A twin's stays, even at the same weight. */
export const isSavedBy = (draft, feed) =>
  draft.id === feed.id ||
  (draft.preG === feed.preG && (!draft.patientId || draft.patientId === feed.patientId));

const isCorrection = (draft, preG) => Math.abs(preG - draft.preG) <= LARGEST_CORRECTION_G;

export const currentDraft = ({ drafts, patientId }) => findDraft(drafts, patientId);

/** When the pre weight on screen was taken, or null if it has not been kept. */
export function getTakenAt(state) {
  const draft = currentDraft(state);
  const preG = parseWeight(state.values.pre).value;
  return draft && (!preG || isCorrection(draft, preG)) ? draft.takenAt : null;
}

const withValues = (state, values) => ({ ...state, values: { ...state.values, ...values } });

const withoutDraft = (state, patientId) => ({
  ...state,
  drafts: state.drafts.filter((draft) => draft.patientId !== patientId),
});

/** Makes this the draft of the patient on screen. */
function keep(state, draft) {
  const { drafts, patientId } = withoutDraft(state, state.patientId);
  return { ...state, drafts: [...drafts, { ...draft, patientId }] };
}

function updateDraft(state, field, value) {
  const draft = currentDraft(state);
  return draft && draft[field] !== value ? keep(state, { ...draft, [field]: value }) : state;
}

function clear(state, notice) {
  const { drafts, patientId } = withoutDraft(state, state.patientId);
  return { drafts, patientId, values: getFeedValues(), notice };
}

function lapse(state, now) {
  const draft = currentDraft(state);
  return draft && hasLapsed(draft, now) ? clear(state, 'lapsed') : state;
}

/** Puts a patient's own draft, or an empty form, on screen. */
function show({ drafts }, patientId, now) {
  const draft = findDraft(drafts, patientId);
  const notice = draft && (!patientId || draft.isLeftOver) ? 'leftOver' : undefined;
  return lapse({ drafts, patientId, values: getFeedValues(draft), notice }, now);
}

/** The weight in a field, unless it is invalid or seems to have a digit too few or too many. */
function finishedWeight(text, expectedG, isTyping) {
  const grams = parseWeight(text).value;
  if (!grams || expectedG < MIN_USUAL_WEIGHT_G) return grams;
  const hasStrayDigit = grams > expectedG * 5;
  if (hasStrayDigit) return undefined;
  if (!mayBeUnfinished(grams, expectedG)) return grams;
  const hasLostDigits = String(grams).length < String(expectedG ?? '').length;
  return isTyping || hasLostDigits ? undefined : grams;
}

const isErased = (text) => text.trim() === '';

function keepPost(state, isTyping) {
  const postG = finishedWeight(state.values.post, currentDraft(state)?.preG, isTyping);
  return postG && !isErased(state.values.pre) ? updateDraft(state, 'postG', postG) : state;
}

/** The draft with a corrected pre weight, or null if that weight is a new weighing. */
function correctedDraft(state, preG, now) {
  const draft = currentDraft(state);
  if (!draft || !isCorrection(draft, preG)) return null;
  if (!isErased(state.values.post)) return { ...draft, preG };
  // An erased post weight, perhaps a twin's, must not come back, unless the feed would lapse without it.
  const unfinished = { ...draft, preG, postG: undefined };
  if (!hasLapsed(unfinished, now)) return unfinished;
  return state.notice === 'leftOver' && preG !== draft.preG ? null : { ...draft, preG };
}

function keepPre(state, isTyping, { id, now }) {
  const draft = currentDraft(state);
  const preG = finishedWeight(state.values.pre, draft?.preG, isTyping);
  if (!preG) return state;
  const corrected = correctedDraft(state, preG, now);
  if (corrected) return updateDraft(updateDraft(state, 'preG', preG), 'postG', corrected.postG);

  // A new weighing. What was left from earlier may be another baby's, so none of it carries over.
  const stale = state.notice === 'leftOver' ? getFeedValues() : { post: '', at: null };
  const next = withValues(state, draft && { ...stale, pre: state.values.pre });
  const { side, note, measuredAt } = parseFeedValues(next.values);
  const weighing = { id: draft?.id ?? id, takenAt: now, measuredAt, preG, side, note };
  return keepPost(keep({ ...next, notice: undefined }, weighing), false);
}

const leaveField = (state, event) => keepPost(keepPre(state, false, event), false);

/** Hands the weight typed with no patient to one, in place of any draft of theirs. */
const giveTo = (state, patientId, draft) =>
  keep(
    { ...withoutDraft(state, undefined), patientId, conflictId: undefined },
    { ...draft, isLeftOver: state.notice === 'leftOver' || undefined },
  );

/** With no pre weight typed, a post weight goes with the pre weight that the patient has waiting. */
function resume(state, patientId, now) {
  const shown = show(state, patientId, now);
  const { post } = state.values;
  const isNew = parseWeight(post).value !== currentDraft(state)?.postG;
  const isForThisFeed = isNew && currentDraft(shown) && shown.values.post === '';
  return isForThisFeed ? keepPost(withValues(shown, { post }), false) : shown;
}

function changePatient(state, { patientId, now }) {
  if (patientId === state.patientId) return state;
  // A weight typed for one baby never moves to another.
  if (state.patientId) return show(state, patientId, now);

  const typed = currentDraft(state);
  const own = findDraft(state.drafts, patientId);
  if (!typed && !own) return { ...state, patientId, notice: undefined };
  if (!typed || isErased(state.values.pre)) return resume(state, patientId, now);
  if (!isWaiting(own, now)) return giveTo(state, patientId, typed);

  const postG = own.postG ?? typed.postG;
  const isSame = own.preG === typed.preG && postG === (typed.postG ?? postG);
  if (!isSame) return { ...state, conflictId: patientId };
  const merged = { ...own, postG, side: own.side ?? typed.side, note: own.note ?? typed.note };
  return show(giveTo(state, patientId, merged), patientId, now);
}

const EVENTS = {
  preTyped: (state, event) => keepPre(withValues(state, { pre: event.text }), true, event),
  postTyped: (state, { text }) => keepPost(withValues(state, { post: text }), true),
  fieldLeft: leaveField,
  sideChosen: (state, { side }) =>
    updateDraft(withValues(state, { side }), 'side', side ?? undefined),

  timeChosen(state, { at, birthAt, now }) {
    const next = withValues(state, { at });
    const isValid = at === null || !validateEntryTime(at, { birthAt, now }).error;
    return isValid ? updateDraft(next, 'measuredAt', at ?? undefined) : next;
  },

  noteTyped(state, { text }) {
    const next = withValues(state, { note: text });
    const { error, value } = parseNote(text);
    return error ? next : updateDraft(next, 'note', value);
  },

  patientChanged: (state, event) => changePatient(leaveField(state, event), event),
  // The question is gone if the typed weight has lapsed. If that weight is not chosen, it stays kept.
  waitingWeightChosen: (state, { now }) =>
    state.conflictId ? show(state, state.conflictId, now) : state,
  typedWeightChosen: (state) =>
    state.conflictId ? giveTo(state, state.conflictId, currentDraft(state)) : state,
  conflictCancelled: (state) => ({ ...state, conflictId: undefined }),

  /** "Other side" or "Top-up". A feed that is already waiting is left as it is. */
  sittingContinued(state, { preG, side, id, now }) {
    if (currentDraft(state)) return state;
    return show(keep(state, { id, takenAt: now, preG, side }), state.patientId, now);
  },

  timePassed: (state) => state,
  discarded: (state) => clear(state),
  saved: (state, { feed }) =>
    clear({ ...state, drafts: state.drafts.filter((draft) => !isSavedBy(draft, feed)) }),
};

export const initialDraftState = ({ drafts, patientId, now }) => show({ drafts }, patientId, now);

/** Timers stop while the app is away, so every event first checks the time. */
export const feedDraftReducer = (state, event) =>
  EVENTS[event.type](lapse(state, event.now), event);
