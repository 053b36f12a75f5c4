import { wallClockOf } from '../../clinical/time';
import { localStamp, now } from '../../services/clock';

/** Pickers work in the phone's zone, so they are handed the stamp's own clock reading. */
export const pickerDateOf = (stamp) => new Date(wallClockOf(stamp ?? now()));

/** A time that reads as it did before keeps its stamp, and so its offset. */
export function stampOfPick(date, ...unchanged) {
  const picked = localStamp(date);
  return unchanged.find((stamp) => stamp && wallClockOf(stamp) === wallClockOf(picked)) ?? picked;
}

/** The picker throws if its minimum passes its maximum, as a change of zone or clock can make it. */
export function pickerBounds(earliest) {
  const [minimumDate, maximumDate] = [new Date(earliest), pickerDateOf(null)];
  return minimumDate <= maximumDate ? { minimumDate, maximumDate } : { maximumDate };
}
