import { differenceInMonths } from 'date-fns/differenceInMonths';

import { formatAge, formatDaysAndHours, isAgeInWeeks, toWeeksAndDays } from './dates';
import { joinParts } from './quantities';
import { FULL_TERM, getAgeCorrection } from '../clinical/gestation';
import { DAY, elapsed, getWallClock, HOUR, timestampAfter } from '../clinical/time';
import { t } from '../i18n';

const IN_MONTHS_FROM = 3;
const HOURS_BESIDE_UP_TO = 5 * DAY;

export const formatMrn = ({ mrn }) => t('patient.mrnIs', { mrn });

export const formatSex = ({ sex }) => t(`sex.${sex}`);

export const formatGestation = ({ note }) => note && t('patient.gestationIs', { note });

/** From three months, in whole calendar months on the clock of the birth. */
function formatAgeNow({ birthAt }, now) {
  const age = elapsed(birthAt, now);
  const [born, today] = [birthAt, timestampAfter(birthAt, age)].map(
    (at) => new Date(getWallClock(at)),
  );
  const months = differenceInMonths(today, born);
  return months >= IN_MONTHS_FROM ? t('unit.months', { months }) : formatAge(age);
}

export const formatSexAndAge = (patient, now) =>
  joinParts(formatSex(patient), formatAgeNow(patient, now));

/** With the exact age beside it: in hours over the first days, and in days and hours from day 14. */
export function formatSexAndFullAge(patient, now) {
  const age = elapsed(patient.birthAt, now);
  const text = formatSexAndAge(patient, now);
  if (isAgeInWeeks(age)) return `${text} (${formatDaysAndHours(age)})`;
  const hours = t('duration.hours', { value: Math.floor(age / HOUR) });
  return age >= DAY && age < HOURS_BESIDE_UP_TO ? `${text} (${hours})` : text;
}

/** For a preterm baby: postmenstrual age before the due date, and corrected age from then on. */
export function formatCorrectedAge(patient, now) {
  const correction = getAgeCorrection(patient);
  if (correction === 0) return undefined;
  const corrected = elapsed(patient.birthAt, now) - correction;
  return corrected < 0
    ? t('patient.postmenstrualAge', toWeeksAndDays(FULL_TERM + corrected))
    : t('patient.correctedAge', { age: formatAge(corrected) });
}
