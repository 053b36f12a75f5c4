// A feed form's values are its texts `pre`, `post` and `note`, and its `side` and `at`, or null.
import { parseWeight } from './numbers';
import { parseNote } from './text';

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
