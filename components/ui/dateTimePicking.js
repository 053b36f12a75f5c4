// What the three DateTimeFields share. Each takes `value` (a timestamp, or null for none chosen),
// `original` (the stored timestamp, when editing) and `earliest`.
import { dateOf, elapsed, MINUTE, offsetOf, wallClockOf } from '../../clinical/time';
import { localTimestampsOf, now } from '../../services/clock';

/** The moment meant by a clock reading that was picked. */
export function timestampOfPick(wallClock, { value, original, earliest }) {
  // A correction after a flight must not move an entry by the difference in zones.
  if (original && dateOf(original) === dateOf(wallClock)) return wallClock + offsetOf(original);
  if (value && wallClockOf(value) === wallClock) return value;
  const moments = localTimestampsOf(wallClock);
  return moments.find((moment) => elapsed(earliest, moment) >= 0) ?? moments[0];
}

/**
 * Runs a native picker in the fixed offset of `shown`. Left to itself it follows the phone into a new
 * zone, while Hermes keeps the old one until the app restarts.
 */
export function fixedOffsetPicker(shown, earliest) {
  const dateOfClock = (timestamp) => new Date(wallClockOf(timestamp) + offsetOf(shown));
  const offsetMs = Date.parse(`${wallClockOf(shown)}Z`) - Date.parse(shown);
  // Bounds are as wide as either reading of them allows; the form checks the result.
  const minimumDate = new Date(Math.min(Date.parse(earliest), dateOfClock(earliest)));
  const maximumDate = new Date(Math.max(Date.parse(now()), dateOfClock(now())));
  return {
    dateOfClock,
    wallClockOfDate: (date) => wallClockOf(new Date(date.getTime() + offsetMs).toISOString()),
    // iOS takes an offset of 0 for none given.
    zone: offsetMs === 0 ? { timeZoneName: 'UTC' } : { timeZoneOffsetInMinutes: offsetMs / MINUTE },
    // The picker throws if its minimum passes its maximum, as a clock set back can make it.
    bounds: minimumDate <= maximumDate ? { minimumDate, maximumDate } : { maximumDate },
  };
}
