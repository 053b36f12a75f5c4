// A draft is an unsaved feed: the feed form's values as typed, with
//   patientId  whose it is; the home calculator's has none
//   saveTo     the patient that the home calculator names
//   takenAt    when the pre weight last changed while the post weight was empty
//   touchedAt  when anything last changed

import { getFeedValues, hasSameValues } from './input/feed';
import { parseWeight } from './input/weight';
import { elapsed, HOUR } from './time';
import { isWeighed } from './transfer';

const OLD_AFTER = 2 * HOUR;

const isTyped = (text) => text.trim() !== '';

/** A patient's draft, or the home calculator's when there is no patient. */
export const findDraft = (drafts, patientId) =>
  drafts.find((draft) => draft.patientId === patientId);

export const hasAnyWeight = ({ pre, post }) => isTyped(pre) || isTyped(post);
export const hasBothWeights = ({ pre, post }) => isTyped(pre) && isTyped(post);

/** A clock that was set back must not make a draft seem fresh. */
export const isOld = (draft, now) => Math.abs(elapsed(draft.touchedAt, now)) >= OLD_AFTER;

export const isWaiting = (draft, now) =>
  draft !== undefined && (hasBothWeights(draft) || !isOld(draft, now));

/** Whether saving a new feed clears a draft. A twin's stays, even at the same weight. */
export const isSavedBy = (draft, feed) =>
  draft.id === feed.id ||
  (isWeighed(feed) &&
    draft.patientId === feed.patientId &&
    parseWeight(draft.pre).value === feed.preG);

/** The draft with these values, or undefined once every field is empty. */
export function updateDraft(draft, values, now) {
  const next = { ...draft, ...values, touchedAt: now };
  if (next.pre !== draft.pre && !isTyped(next.post)) next.takenAt = now;
  return hasSameValues(next, getFeedValues()) ? undefined : next;
}

const namesAnotherSide = (typed, own) => Boolean(typed.side && own.side) && typed.side !== own.side;

/** Whether moving the home calculator's draft would change the weights, side or time of a patient's `own`. */
export const isConflicting = (typed, own) =>
  hasAnyWeight(typed) || typed.at !== null || namesAnotherSide(typed, own);

/** What their draft becomes when it is moved. */
export function mergeDrafts({ saveTo, ...typed }, own) {
  if (!own || isTyped(typed.pre)) return typed;
  return {
    ...own,
    touchedAt: typed.touchedAt,
    post: isTyped(typed.post) ? typed.post : own.post,
    side: typed.side ?? own.side,
    at: typed.at ?? own.at,
    note: [own.note, typed.note].filter(isTyped).join(' '),
  };
}
