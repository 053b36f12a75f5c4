// A check says that a number may be mistyped.

import { getLms, UK90_STARTS_AT_DAY } from './lms';
import { getChangeBetween } from './loss';
import { getZScore } from './percentile';
import { DAY, getWholeDays, WEEK } from './time';

const PLAUSIBLE_Z = 3;
const PLAUSIBLE_RISE_PERCENT = 5;

/** 'high' or 'low' if a weight is beyond 3 SD. */
function getExtreme({ age, weightG }, { chartRef, sex, correction }) {
  // Only UK90 has data before the due date. A baby younger than its first week is held to that week.
  const day = Math.max((age - correction) / DAY, UK90_STARTS_AT_DAY);
  const z = getZScore(weightG, getLms(day < 0 ? 'UKWHO' : chartRef, sex, day));
  if (Math.abs(z) <= PLAUSIBLE_Z) return undefined;
  return z > 0 ? 'high' : 'low';
}

export function getEntryCheck(weight, history) {
  const extreme = !weight.isBirth && weight.isCharted && getExtreme(weight, history);
  return extreme ? { name: 'checkEntry', extreme } : null;
}

export function getBirthWeightCheck(history) {
  const birth = history.entries[0];
  const birthWeightG = birth.weightG;
  const firstWeek = history.entries.filter(({ age, isBirth }) => age < WEEK && !isBirth);
  const extreme = getExtreme(birth, history);
  const confirms = (entry) => !getChangeBetween(birth, entry).isLarge;
  if (extreme && !firstWeek.some(confirms))
    return { name: 'checkBirthWeight', birthWeightG, extreme };
  const over = firstWeek.find(
    ({ age, weightG }) =>
      (weightG - birthWeightG) * 100 > birthWeightG * (PLAUSIBLE_RISE_PERCENT + getWholeDays(age)),
  );
  return over ? { name: 'checkBirthWeight', birthWeightG, over } : null;
}
