import { errorFunction } from 'simple-statistics';

import { getLms } from './lms';

/** The distance between two curves of the UK-WHO chart, in SD. */
export const CENTILE_SPACE = 2 / 3;

export function getZScore(grams, { L, M, S }) {
  const ratio = grams / 1000 / M;
  return L === 0 ? Math.log(ratio) / S : (ratio ** L - 1) / (L * S);
}

export function getGramsAtZ(z, { L, M, S }) {
  return 1000 * M * (L === 0 ? Math.exp(S * z) : (1 + L * S * z) ** (1 / L));
}

/** A weight's z-score and percentile, unrounded, or null where the reference has no data. */
export function getPercentile(chartRef, sex, ageDays, grams) {
  const lms = getLms(chartRef, sex, ageDays);
  if (!lms) return null;
  const z = getZScore(grams, lms);
  return { z, percentile: 50 * (1 + errorFunction(z / Math.SQRT2)) };
}
