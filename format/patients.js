import { getAgeCorrection, FULL_TERM } from '../clinical/gestation';
import { elapsed } from '../clinical/time';
import { t } from '../i18n';
import { formatAge, formatDaysAndHours, isAgeInWeeks, weeksAndDays } from './dates';
import { joinParts } from './quantities';

export const formatMrn = ({ mrn }) => t('patient.mrnIs', { mrn });

export const formatSex = ({ sex }) => t(`sex.${sex}`);

export const formatGestation = ({ note }) => note && t('patient.gestationIs', { note });

export const formatSexAndAge = (patient, now) =>
  joinParts(formatSex(patient), formatAge(elapsed(patient.birthAt, now)));

/** With days and hours beside an age that reads in weeks. */
export function formatSexAndFullAge(patient, now) {
  const age = elapsed(patient.birthAt, now);
  const text = formatSexAndAge(patient, now);
  return isAgeInWeeks(age) ? `${text} (${formatDaysAndHours(age)})` : text;
}

/** For a preterm baby: postmenstrual age before the due date, and corrected age from then on. */
export function formatCorrectedAge(patient, now) {
  const correction = getAgeCorrection(patient);
  if (correction === 0) return undefined;
  const corrected = elapsed(patient.birthAt, now) - correction;
  return corrected < 0
    ? t('patient.postmenstrualAge', weeksAndDays(FULL_TERM + corrected))
    : t('patient.correctedAge', { age: formatAge(corrected) });
}
