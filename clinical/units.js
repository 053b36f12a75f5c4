import { roundedRatio } from './rounding';

const CENTIGRAMS_PER_OUNCE = 2835;
const GRAMS_PER_POUND = 453.59237;
export const OUNCES_PER_POUND = 16;
const OUNCE_TENTHS_PER_POUND = 10 * OUNCES_PER_POUND;

export const poundsToGrams = (pounds, ounces) =>
  Math.round((pounds + ounces / OUNCES_PER_POUND) * GRAMS_PER_POUND);

export const ounceTenths = (grams) => roundedRatio(grams * 1000, CENTIGRAMS_PER_OUNCE);

/** Rounds before splitting, so 16.0 oz carries into the pounds. */
export function splitPoundsAndOunces(grams) {
  const tenths = ounceTenths(grams);
  return {
    pounds: Math.floor(tenths / OUNCE_TENTHS_PER_POUND),
    ounceTenths: tenths % OUNCE_TENTHS_PER_POUND,
  };
}

/** Unrounded. */
export const gramsToOunces = (grams) => (grams * OUNCES_PER_POUND) / GRAMS_PER_POUND;
