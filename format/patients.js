import { ageCorrectionOf, FULL_TERM } from '../clinical/gestation';
import { elapsed } from '../clinical/time';
import { t } from '../i18n';
import { ageText, daysAndHoursText, isAgeInWeeks, weeksAndDays } from './dates';
import { joinParts } from './quantities';

export const mrnText = ({ mrn }) => t('patient.mrnIs', { mrn });

export const sexText = ({ sex }) => t(`sex.${sex}`);

export const gestationText = ({ note }) => note && t('patient.gestationIs', { note });

export const sexAndAgeText = (patient, now) =>
  joinParts(sexText(patient), ageText(elapsed(patient.birthAt, now)));

/** With days and hours beside an age that reads in weeks. */
export function sexAndFullAgeText(patient, now) {
  const age = elapsed(patient.birthAt, now);
  const text = sexAndAgeText(patient, now);
  return isAgeInWeeks(age) ? `${text} (${daysAndHoursText(age)})` : text;
}

/** For a preterm baby: postmenstrual age before the due date, and corrected age from then on. */
export function correctedAgeText(patient, now) {
  const correction = ageCorrectionOf(patient);
  if (correction === 0) return undefined;
  const corrected = elapsed(patient.birthAt, now) - correction;
  return corrected < 0
    ? t('patient.postmenstrualAge', weeksAndDays(FULL_TERM + corrected))
    : t('patient.correctedAge', { age: ageText(corrected) });
}
