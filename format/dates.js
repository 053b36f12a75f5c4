import { format } from 'date-fns/format';

import { DAY, dayOf, HOUR } from '../clinical/time';
import { t } from '../i18n';
import { uses24HourClock } from '../i18n/region';

// A timestamp is shown in its own offset. date-fns formats in the phone's zone, so it is handed the
// timestamp's date at noon and its time on a day in January, where no clock change can shift either.
export const dateText = (timestamp) =>
  format(new Date(`${timestamp.slice(0, 10)}T12:00`), 'd MMM yyyy');

export const timeText = (timestamp) =>
  format(new Date(`2001-01-10T${timestamp.slice(11, 16)}`), uses24HourClock ? 'HH:mm' : 'h:mm a');

export const dateTimeText = (timestamp) => `${dateText(timestamp)}, ${timeText(timestamp)}`;

export function ageText(age) {
  // Only a phone whose clock is wrong puts a birth in the future.
  if (age < 0) return t('unit.ageAhead');
  return t('unit.age', { days: dayOf(age), hours: Math.floor((age % DAY) / HOUR) });
}
