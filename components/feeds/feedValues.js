import { parseWeight } from '../../clinical/input/numbers';
import { parseNote } from '../../clinical/input/text';

/** A feed or a draft as the feed form's values. */
export const valuesOfFeed = (feed) => ({
  pre: String(feed?.preG ?? ''),
  post: String(feed?.postG ?? ''),
  side: feed?.side ?? null,
  at: feed?.measuredAt ?? null,
  note: feed?.note ?? '',
});

/** The form's values as a feed's fields. Whatever is empty or invalid is left undefined. */
export const feedOfValues = ({ pre, post, side, at, note }) => ({
  measuredAt: at || undefined,
  preG: parseWeight(pre).value,
  postG: parseWeight(post).value,
  side: side ?? undefined,
  note: parseNote(note).value,
});
