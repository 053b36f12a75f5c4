import { wallClockOf } from '../../clinical/time';
import { localTimestamp, now } from '../../services/clock';

/** Pickers work in the phone's zone, so they are handed the timestamp's own clock reading. */
export const pickerDateOf = (timestamp) => new Date(wallClockOf(timestamp ?? now()));

/** A time that reads as it did before keeps its timestamp, and so its offset. */
export function stampOfPick(date, ...unchanged) {
  const picked = localTimestamp(date);
  return (
    unchanged.find((timestamp) => timestamp && wallClockOf(timestamp) === wallClockOf(picked)) ??
    picked
  );
}

/** The picker throws if its minimum passes its maximum, as a change of zone or clock can make it. */
export function pickerBounds(earliest) {
  const [minimumDate, maximumDate] = [new Date(earliest), pickerDateOf(null)];
  return minimumDate <= maximumDate ? { minimumDate, maximumDate } : { maximumDate };
}
