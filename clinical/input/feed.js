// A feed form's values are its texts `pre`, `post` and `note`, and its `side` and `at`, or null.
import { parseNote } from './text';
import { parseWeight } from './weight';

export const getFeedValues = (feed) => ({
  pre: String(feed?.preG ?? ''),
  post: String(feed?.postG ?? ''),
  side: feed?.side ?? null,
  at: feed?.measuredAt ?? null,
  note: feed?.note ?? '',
});

/** Whatever is empty or invalid is left undefined. */
export const parseFeedValues = ({ pre, post, side, at, note }) => ({
  measuredAt: at || undefined,
  preG: parseWeight(pre).value,
  postG: parseWeight(post).value,
  side: side ?? undefined,
  note: parseNote(note).value,
});

/** The form's values alone, from a draft. */
export const pickFeedValues = ({ pre, post, side, at, note }) => ({ pre, post, side, at, note });

export const hasSameValues = (a, b) =>
  Object.keys(pickFeedValues(a)).every((name) => a[name] === b[name]);
