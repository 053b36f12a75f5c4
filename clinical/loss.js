import { roundedRatio } from './rounding';
import { DAY, HOUR } from './time';

const AMBER_FROM_TENTHS = 70;
const RED_FROM_TENTHS = 100;
const LARGE_CHANGE_PERCENT = 15;
const MOST_USUAL_GAIN_PER_DAY = 60;

/** The shares of birth weight that are left at the amber and the red threshold. */
export const THRESHOLD_SHARES = [AMBER_FROM_TENTHS, RED_FROM_TENTHS].map(
  (tenths) => (1000 - tenths) / 1000,
);

/** Birth weight should be regained by this day, which ends the newborn loss. */
export const REGAIN_TARGET_DAY = 14;

/** Over a shorter gap, a feed or a wet diaper outweighs growth. */
export const SHORTEST_TREND = 12 * HOUR;

// In tenths of a percent, for breastfed term babies: Flaherman 2015.
const MEDIAN_LOSS = [
  { hours: 24, tenths: 42, cesareanTenths: 49 },
  { hours: 48, tenths: 71, cesareanTenths: 80 },
  { hours: 72, tenths: 64, cesareanTenths: 86 },
];

/** The median loss at the nearest of those ages, from 18 to 84 hours. */
export function getMedianLoss(age) {
  if (age < 18 * HOUR || age > 84 * HOUR) return undefined;
  return MEDIAN_LOSS[Math.min(Math.round(age / DAY), MEDIAN_LOSS.length) - 1];
}

function getLevel(lossTenths) {
  if (lossTenths >= RED_FROM_TENTHS) return 'red';
  return lossTenths >= AMBER_FROM_TENTHS ? 'amber' : 'green';
}

/** Change from birth in tenths of a percent. The level follows that rounded, printed figure. */
export function getChangeFromBirth(birthWeightG, weightG) {
  const lossTenths = roundedRatio((birthWeightG - weightG) * 1000, birthWeightG);
  return {
    grams: weightG - birthWeightG,
    tenths: Math.abs(lossTenths),
    isGain: weightG > birthWeightG,
    level: getLevel(lossTenths),
  };
}

export function getChangeBetween(earlier, later) {
  const grams = later.weightG - earlier.weightG;
  const gap = later.age - earlier.age;
  const isLarge = Math.abs(grams) * 100 > earlier.weightG * LARGE_CHANGE_PERCENT;
  return {
    grams,
    gramsPerDay: gap >= SHORTEST_TREND ? roundedRatio(grams * DAY, gap) : null,
    from: earlier,
    gap,
    isLarge,
    // Weeks of normal growth also pass 15%.
    needsCheck: isLarge && (grams < 0 || grams * DAY > MOST_USUAL_GAIN_PER_DAY * gap),
  };
}
