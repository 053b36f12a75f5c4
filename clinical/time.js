// A timestamp is cut to the minute and keeps the UTC offset it was taken in: 2026-03-07T09:00-05:00.
// An age is elapsed milliseconds, so clock changes and travel cannot alter it.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

const TIMESTAMP =
  /^\d\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d[+-][01]\d:[0-5]\d$/;
const WALL_CLOCK_LENGTH = 16;

export const isTimestamp = (value) => typeof value === 'string' && TIMESTAMP.test(value);

export const getCalendarDate = (timestamp) => timestamp.slice(0, 10);

export const getWallClock = (timestamp) => timestamp.slice(0, WALL_CLOCK_LENGTH);

/** Such as "-05:00". */
export const getOffset = (timestamp) => timestamp.slice(WALL_CLOCK_LENGTH);

export const elapsed = (from, to) => Date.parse(to) - Date.parse(from);

export const getWholeDays = (age) => Math.floor(age / DAY);

/** The timestamp of a later moment, in the offset of the one it is derived from. */
export function timestampAfter(timestamp, duration) {
  const wallClock = new Date(Date.parse(`${getWallClock(timestamp)}Z`) + duration).toISOString();
  return getWallClock(wallClock) + getOffset(timestamp);
}

/** Oldest first, each with its age. Entries of one minute keep the order they were saved in. */
export function sortByTime(entries, birthAt) {
  const birth = Date.parse(birthAt);
  return entries
    .map((entry, position) => ({ ...entry, position, age: Date.parse(entry.measuredAt) - birth }))
    .sort((a, b) => a.age - b.age || a.position - b.position);
}
