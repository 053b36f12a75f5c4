import { elapsed, sortByTime, isTimestamp } from '../time';

// A year such as 0027 or 1927 is a slip of the finger.
export const EARLIEST_BIRTH = '2000-01-01T00:00+00:00';

export function validateEntryTime(at, { birthAt, now }) {
  if (!isTimestamp(at)) return { error: 'timeIncomplete' };
  if (elapsed(at, now) < 0) return { error: 'timeFuture' };
  if (birthAt && elapsed(birthAt, at) < 0) return { error: 'timeBeforeBirth', at: birthAt };
  return { value: at };
}

/** A birth cannot move past a weight or feed; the error names the earliest one in the way. */
export function validateBirthTime(at, { weights, feeds, now }) {
  if (!at) return { error: 'birthTimeMissing' };
  const parsed = validateEntryTime(at, { now });
  if (parsed.error) return parsed;
  if (elapsed(EARLIEST_BIRTH, at) < 0) return { error: 'birthYear' };
  const [first] = sortByTime([...weights, ...feeds], at);
  if (!first || first.age >= 0) return parsed;
  return first.weightG
    ? { error: 'birthAfterWeight', at: first.measuredAt, grams: first.weightG }
    : { error: 'birthAfterFeed', at: first.measuredAt };
}
