import { format } from 'date-fns/format';

import { REGAIN_TARGET_DAY } from '../clinical/loss';
import { getCalendarDate, DAY, getWholeDays, elapsed, HOUR, MINUTE } from '../clinical/time';
import { t } from '../i18n';
import { uses24HourClock } from '../i18n/region';

const HOURS_SHOWN_UP_TO = 2 * DAY;

// A timestamp is shown in its own offset. date-fns formats in the phone's zone, so it is handed the
// date at noon and the time on a day in January, where no clock change can shift either.
export const formatCalendarDate = (timestamp) =>
  format(new Date(`${getCalendarDate(timestamp)}T12:00`), 'd MMM yyyy');

export const formatClockTime = (timestamp) =>
  format(new Date(`2001-01-10T${timestamp.slice(11, 16)}`), uses24HourClock ? 'HH:mm' : 'h:mm a');

export const formatDateTime = (timestamp) =>
  `${formatCalendarDate(timestamp)}, ${formatClockTime(timestamp)}`;

export const toWeeksAndDays = (age) => ({
  weeks: Math.floor(getWholeDays(age) / 7),
  days: getWholeDays(age) % 7,
});

export const formatDaysAndHours = (age) =>
  t('unit.daysAndHours', { days: getWholeDays(age), hours: Math.floor((age % DAY) / HOUR) });

export const isAgeInWeeks = (age) => getWholeDays(age) >= REGAIN_TARGET_DAY;

export function formatAge(age) {
  // Only a phone whose clock is wrong puts a birth in the future.
  if (age < 0) return t('unit.ageAhead');
  if (!isAgeInWeeks(age)) return formatDaysAndHours(age);
  const parts = toWeeksAndDays(age);
  return t(parts.days === 0 ? 'unit.weeks' : 'unit.weeksAndDays', parts);
}

export function formatElapsed(time) {
  if (time < HOUR) return t('duration.minutes', { value: time / MINUTE });
  if (time < HOURS_SHOWN_UP_TO) return t('duration.hours', { value: Math.floor(time / HOUR) });
  return t('duration.days', { value: getWholeDays(time) });
}

export function formatTimeAgo(timestamp, now) {
  const time = elapsed(timestamp, now);
  // Only a phone whose clock is wrong puts an entry in the future.
  if (time < 0) return formatCalendarDate(timestamp);
  return time === 0 ? t('duration.now') : t('duration.ago', { duration: formatElapsed(time) });
}
