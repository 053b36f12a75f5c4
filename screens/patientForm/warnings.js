// What the patient form points out while it is filled in. None of it blocks Save.
import { buildHistory } from '../../clinical/assessment';
import { parseMrn, patientWithLikeMrn } from '../../clinical/input/text';
import { MIN_USUAL_WEIGHT_G } from '../../clinical/input/weight';
import { CHARTED_DAYS, SEXES } from '../../clinical/lms';
import { elapsed, getWholeDays } from '../../clinical/time';
import { formatFindingLine } from '../../format/findings';
import { t } from '../../i18n';

const LONGEST_MRN_PREFIX = 4;

export function getMrnWarning({ value: text, isTyping }, otherPatients) {
  const { value, looksLikeName } = parseMrn(text);
  const like = value && patientWithLikeMrn(value, otherPatients);
  if (like) return t('patient.mrnLike', { mrn: like.mrn });
  // Many MRNs start with a few letters.
  const mayBePrefix = isTyping && text.length <= LONGEST_MRN_PREFIX;
  return looksLikeName && !mayBePrefix ? t('patient.mrnLikeName') : undefined;
}

export const getBirthTimeWarning = (birthAt, now) =>
  getWholeDays(elapsed(birthAt, now)) >= CHARTED_DAYS ? t('patient.birthLongAgo') : undefined;

/** Until the sex is chosen, it speaks only of a weight that is doubtful for both. */
export function getBirthWeightWarning(patient, weights, chartRef) {
  if (!patient.birthWeightG) return undefined;
  const sexes = patient.sex ? [patient.sex] : SEXES;
  const checks = sexes.map(
    (sex) => buildHistory({ ...patient, sex }, weights, chartRef).birthWeightCheck,
  );
  if (!checks.every(Boolean)) return undefined;
  const hint = patient.birthWeightG < MIN_USUAL_WEIGHT_G ? t('weight.threeDigits') : '';
  return `${t('finding.checkBirthWeight.label')}. ${formatFindingLine(checks[0])}. ${hint}`.trim();
}
