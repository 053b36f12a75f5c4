// Each rule judges one weight by the weights before it, and returns its flag, or null. It is handed
// the weight's assessment so far and the baby's history.

import { getExpectedLimits, LOW_IS_A_WARNING_FROM } from './expectedRange';
import { CENTILE_SPACE } from './percentile';
import { HOUR } from './time';
import { getTrendFlag } from './trend';

const LOWEST_PERCENTILE = 2;
const FAST_LOSS = { tenths: 50, within: 24 * HOUR };
const OUTER_Z = 2 * CENTILE_SPACE;

const isNiceAge = ({ isNewborn, age, score }, { correction }) =>
  !isNewborn && age >= correction && score !== null;

// NICE NG75: the smaller a baby started, the smaller the fall that matters.
function getSpacesAllowed(z) {
  if (z < -OUTER_Z) return 1;
  return z > OUTER_Z ? 3 : 2;
}

/** A fall that reaches NICE's limit. Many large, healthy babies have one, so not each `isFlagged`. */
export function getPercentileFall(weight, history) {
  if (!isNiceAge(weight, history)) return null;
  const { baseline } = history;
  const spacesPast =
    (baseline.score.z - weight.score.z) / CENTILE_SPACE - getSpacesAllowed(baseline.score.z);
  if (spacesPast < 0) return null;
  return { baseline, isFlagged: weight.score.z < -OUTER_Z || spacesPast >= 1 };
}

function belowBirthWeight({ isNewborn, weightG }, { birthWeightG }) {
  return !isNewborn && weightG < birthWeightG ? { name: 'belowBirthWeight' } : null;
}

function belowExpectedRange({ isNewborn, age, weightG, fromBirth }, { birthWeightG }) {
  if (!isNewborn || age < LOW_IS_A_WARNING_FROM || fromBirth.level === 'red') return null;
  const { lowerG } = getExpectedLimits(birthWeightG, age);
  return weightG < lowerG ? { name: 'belowExpectedRange', lowerG } : null;
}

function percentileFall(weight, history) {
  const fall = getPercentileFall(weight, history);
  return fall?.isFlagged ? { name: 'percentileFall', ...fall } : null;
}

function belowSecondPercentile(weight, history) {
  const isBelow =
    isNiceAge(weight, history) && Number(weight.score.percentile.toFixed(1)) < LOWEST_PERCENTILE;
  return isBelow ? { name: 'belowSecondPercentile' } : null;
}

function fastEarlyLoss({ age, fromBirth: { isGain, tenths } }) {
  return age < FAST_LOSS.within && !isGain && tenths >= FAST_LOSS.tenths
    ? { name: 'fastEarlyLoss' }
    : null;
}

/** In the order they are shown. Each is worded under `finding.<name>`. */
const RULES = [
  getTrendFlag,
  belowBirthWeight,
  belowExpectedRange,
  percentileFall,
  belowSecondPercentile,
  fastEarlyLoss,
];

export const getFlags = (weight, history) =>
  RULES.map((rule) => rule(weight, history)).filter(Boolean);
