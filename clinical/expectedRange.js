import { REGAIN_TARGET_DAY } from './loss';
import { roundedRatio } from './rounding';
import { DAY, getWholeDays, MINUTE } from './time';

export const LOW_IS_A_WARNING_FROM = 3 * DAY;

// The corners of each limit, as [day, percent of birth weight], joined by straight lines.
// prettier-ignore
const LOWER = [[0, 100], [3, 90], [5, 90], [REGAIN_TARGET_DAY, 100]];
// prettier-ignore
const UPPER = [[0, 100], [3, 97], [REGAIN_TARGET_DAY, 105]];

function interpolateGrams(corners, birthWeightG, age) {
  const next = corners.findIndex(([day], index) => index > 0 && age <= day * DAY);
  const [[fromDay, fromPercent], [toDay, toPercent]] = corners.slice(next - 1);
  const span = ((toDay - fromDay) * DAY) / MINUTE;
  const into = (age - fromDay * DAY) / MINUTE;
  const percentTimesSpan = fromPercent * span + (toPercent - fromPercent) * into;
  return roundedRatio(birthWeightG * percentTimesSpan, 100 * span);
}

/** Whole-gram limits at an exact age. During day 14 they stay at their day-14 values. */
export function getExpectedLimits(birthWeightG, age) {
  const capped = Math.min(age, REGAIN_TARGET_DAY * DAY);
  return {
    lowerG: interpolateGrams(LOWER, birthWeightG, capped),
    upperG: interpolateGrams(UPPER, birthWeightG, capped),
  };
}

function judge(birthWeightG, assessment) {
  const limits = getExpectedLimits(birthWeightG, assessment.age);
  let position = 'within';
  if (assessment.weightG < limits.lowerG) position = 'below';
  if (assessment.weightG > limits.upperG) position = 'above';
  const isWarning = position === 'below' && assessment.age >= LOW_IS_A_WARNING_FROM;
  return { assessment, limits, position, isWarning };
}

/** Days 0 to 14, each with its limits and its weights judged at their exact ages. */
export function buildExpectedDays(assessments) {
  const birthWeightG = assessments[0].weightG;
  return Array.from({ length: REGAIN_TARGET_DAY + 1 }, (_, day) => ({
    day,
    limits: getExpectedLimits(birthWeightG, day * DAY),
    weights: assessments
      .filter(({ age }) => getWholeDays(age) === day)
      .map((assessment) => judge(birthWeightG, assessment)),
  }));
}
