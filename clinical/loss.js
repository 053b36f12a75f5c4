import { roundedRatio } from './rounding';
import { DAY, HOUR } from './time';

const AMBER_FROM_TENTHS = 70;
const RED_FROM_TENTHS = 100;
const LARGE_CHANGE_PERCENT = 15;
const MOST_USUAL_GAIN_PER_DAY = 60;

/** Birth weight should be regained by this day, which ends the newborn loss. */
export const REGAIN_TARGET_DAY = 14;

/** A fall of up to this many grams is within what a scale can tell. */
export const SCALE_TOLERANCE_G = 10;

/** Over a shorter gap, a feed or a wet diaper outweighs growth. */
export const SHORTEST_TREND = 12 * HOUR;

function getLevel(lossTenths) {
  if (lossTenths >= RED_FROM_TENTHS) return 'red';
  return lossTenths >= AMBER_FROM_TENTHS ? 'amber' : 'green';
}

/** Change from birth in tenths of a percent. The level follows that rounded, printed figure. */
export function changeFromBirth(birthWeightG, weightG) {
  const lossTenths = roundedRatio((birthWeightG - weightG) * 1000, birthWeightG);
  return {
    tenths: Math.abs(lossTenths),
    isGain: weightG > birthWeightG,
    level: getLevel(lossTenths),
  };
}

export function changeBetween(earlier, later) {
  const grams = later.weightG - earlier.weightG;
  const gap = later.age - earlier.age;
  const isLarge = Math.abs(grams) * 100 > earlier.weightG * LARGE_CHANGE_PERCENT;
  return {
    grams,
    gramsPerDay: gap >= SHORTEST_TREND ? roundedRatio(grams * DAY, gap) : null,
    fromG: earlier.weightG,
    gap,
    isLarge,
    // Weeks of normal growth also pass 15%.
    needsCheck: isLarge && (grams < 0 || grams * DAY > MOST_USUAL_GAIN_PER_DAY * gap),
  };
}
