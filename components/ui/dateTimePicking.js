// What the three DateTimeFields share. Each takes `value` (a timestamp, or null for none chosen),
// `automatic` (what stands in until one is chosen), `original` (the stored one, when editing) and `earliest`.
import { elapsed, getOffset, getWallClock, MINUTE } from '../../clinical/time';
import { formatDateTime } from '../../format/dates';
import { t } from '../../i18n';
import { getLocalTimestamps, now, toLocalTimestamp } from '../../services/clock';

/** What the field reads on a phone. */
export const formatFieldText = (shown, required) =>
  shown ? formatDateTime(shown) : t(required ? 'entry.choose' : 'entry.now');

/** The moment meant by a clock reading that was picked. */
export function getPickedTimestamp(wallClock, { value, original, earliest }) {
  // A correction after a flight must not move an entry by the difference in zones.
  if (original && toLocalTimestamp(Date.parse(original)) !== original)
    return wallClock + getOffset(original);
  if (value && getWallClock(value) === wallClock) return value;
  const moments = getLocalTimestamps(wallClock);
  return moments.find((moment) => elapsed(earliest, moment) >= 0) ?? moments[0];
}

/**
 * Runs a native picker in the fixed offset of `shown`. Left to itself it follows the phone into a new
 * zone, while Hermes keeps the old one until the app restarts.
 */
export function buildFixedOffsetPicker(shown, earliest) {
  const toPickerDate = (timestamp) => new Date(getWallClock(timestamp) + getOffset(shown));
  const offsetMs = Date.parse(`${getWallClock(shown)}Z`) - Date.parse(shown);
  // Bounds are as wide as either reading of them allows; the form checks the result.
  const minimumDate = new Date(Math.min(Date.parse(earliest), toPickerDate(earliest)));
  const maximumDate = new Date(Math.max(Date.parse(now()), toPickerDate(now())));
  return {
    toPickerDate,
    toWallClock: (date) => getWallClock(new Date(date.getTime() + offsetMs).toISOString()),
    // iOS takes an offset of 0 for none given.
    zone: offsetMs === 0 ? { timeZoneName: 'UTC' } : { timeZoneOffsetInMinutes: offsetMs / MINUTE },
    // The picker throws if its minimum passes its maximum, as a clock set back can make it.
    bounds: minimumDate <= maximumDate ? { minimumDate, maximumDate } : { maximumDate },
  };
}
