// Each rule judges one weight by the weights before it, and returns the figures behind its flag, or
// null. It is handed the weight's assessment so far and the baby's history.
import { bisector } from 'd3-array';

import { expectedGain, GAIN_TABLE_DAYS } from './expectedGain';
import { limitsAt, LOW_IS_A_WARNING_FROM } from './expectedRange';
import { FULL_TERM } from './gestation';
import { REGAIN_TARGET_DAY, SCALE_TOLERANCE_G, SHORTEST_TREND } from './loss';
import { CENTILE_SPACE } from './percentile';
import { roundedRatio } from './rounding';
import { DAY, getWholeDays, HOUR, WEEK } from './time';

// Until then a weight may still be falling, so it is nothing to measure gain from.
const LOSS_ENDS = 72 * HOUR;
const GAIN_EXPECTED_FROM = 5 * DAY;
const SHORTEST_GAIN_INTERVAL = 7 * DAY;
// A smaller baby cannot be expected to gain at a term baby's rate.
const TERM_GAIN_FROM_PMA = 34 * WEEK;
const LOWEST_CENTILE = 2;
const FAST_LOSS = { tenths: 50, within: 24 * HOUR };

const byAge = bisector((entry) => entry.age);
const latestUpTo = (entries, age) => entries[byAge.right(entries, age) - 1];

const isNiceAge = ({ isNewborn, age, score }, { correction }) =>
  !isNewborn && age >= correction && score !== null;

function downSinceLast({ age, weightG }, { entries }) {
  if (age < GAIN_EXPECTED_FROM) return null;
  const earlier = latestUpTo(entries, age - SHORTEST_TREND);
  const underG = earlier.weightG - weightG;
  if (earlier.age < LOSS_ENDS || underG <= SCALE_TOLERANCE_G) return null;
  return { underG, day: getWholeDays(earlier.age), toleranceG: SCALE_TOLERANCE_G };
}

function belowBirthWeight({ isNewborn, age, weightG }, { birthWeightG }) {
  if (isNewborn || weightG >= birthWeightG) return null;
  return { underG: birthWeightG - weightG, day: getWholeDays(age) };
}

function belowExpectedRange({ isNewborn, age, weightG }, { birthWeightG }) {
  if (!isNewborn || age < LOW_IS_A_WARNING_FROM) return null;
  const { lowerG } = limitsAt(birthWeightG, age);
  return weightG < lowerG ? { underG: lowerG - weightG, lowerG } : null;
}

// NICE NG75: the smaller a baby started, the smaller the fall that matters.
function spacesAllowedFrom(z) {
  if (z < -2 * CENTILE_SPACE) return 1;
  return z > 2 * CENTILE_SPACE ? 3 : 2;
}

function centileFall(weight, history) {
  if (!isNiceAge(weight, history)) return null;
  const { baseline } = history;
  const spaces = (baseline.z - weight.score.z) / CENTILE_SPACE;
  const limit = spacesAllowedFrom(baseline.z);
  return spaces >= limit ? { from: baseline, to: weight.score, spaces, limit } : null;
}

function belowSecondCentile(weight, history) {
  if (!isNiceAge(weight, history)) return null;
  return Number(weight.score.percentile.toFixed(1)) < LOWEST_CENTILE ? { to: weight.score } : null;
}

/** The weight to measure gain from. At a first consult it is birth weight, as if on day 14. */
function getGainStart({ age }, { entries, correction, birthWeightG }) {
  const earliest = Math.max(LOSS_ENDS, correction - FULL_TERM + TERM_GAIN_FROM_PMA);
  const latest = age - SHORTEST_GAIN_INTERVAL;
  const earlier = latestUpTo(entries, latest);
  if (earlier?.age >= earliest) return earlier;
  const assumed = { age: REGAIN_TARGET_DAY * DAY, weightG: birthWeightG, isAssumed: true };
  return assumed.age <= latest && age >= earliest ? assumed : null;
}

function slowGain(weight, history) {
  const correctedDay = ({ age }) => (age - history.correction) / DAY;
  const start = correctedDay(weight) <= GAIN_TABLE_DAYS && getGainStart(weight, history);
  if (!start || downSinceLast(weight, history)) return null;
  const gainG = weight.weightG - start.weightG;
  const { p5G, p50G } = expectedGain(history.sex, correctedDay(start), correctedDay(weight));
  if (gainG >= p5G) return null;
  const gap = weight.age - start.age;
  return {
    gainG,
    isSinceBirth: Boolean(start.isAssumed),
    days: roundedRatio(gap, DAY),
    gramsPerDay: roundedRatio(gainG * DAY, gap),
    medianPerDay: Math.round((p50G * DAY) / gap),
  };
}

function fastEarlyLoss({ age, fromBirth: { isGain, tenths } }) {
  if (age >= FAST_LOSS.within || isGain || tenths < FAST_LOSS.tenths) return null;
  return { tenths, hours: Math.floor(age / HOUR) };
}

/** In the order they are shown. Each is worded under `flag.<name>`. */
const RULES = Object.entries({
  downSinceLast,
  belowBirthWeight,
  belowExpectedRange,
  centileFall,
  belowSecondCentile,
  slowGain,
  fastEarlyLoss,
});

/** The flags that a weight raises, each as its name and figures. */
export function getFlags(weight, history) {
  const flags = [];
  for (const [name, rule] of RULES) {
    const figures = rule(weight, history);
    if (figures) flags.push({ name, ...figures });
  }
  return flags;
}
