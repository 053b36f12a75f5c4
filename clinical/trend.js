// Each rule is handed a weight and its history. If it fits, it returns its name and the earlier weight
// that it measures `from`.

import { bisector } from 'd3-array';

import { getExpectedGain, GAIN_TABLE_DAYS } from './expectedGain';
import { FULL_TERM } from './gestation';
import { getChangeBetween, REGAIN_TARGET_DAY, SHORTEST_TREND } from './loss';
import { DAY, HOUR, WEEK } from './time';

// Until then a weight may still be falling, so it is nothing to measure from.
const LOSS_ENDS = 72 * HOUR;
// A smaller baby cannot be expected to gain at a term baby's rate.
const TERM_GAIN_FROM_PMA = 34 * WEEK;
// Less may be a feed or a diaper.
const DROP_PERCENT = 2;
const LATE_GAIN = { grams: 100, over: 56 * DAY };

const byAge = bisector((entry) => entry.age);
const findIndexUpTo = (entries, age) => byAge.right(entries, age) - 1;

/** The latest weight taken between two ages, if any. */
function findLatest(entries, fromAge, toAge) {
  const entry = entries[findIndexUpTo(entries, toAge)];
  return entry?.age >= fromAge ? entry : undefined;
}

/** The age at 34 weeks' postmenstrual age, before which no rule judges a gain. */
export const getTermGainAge = ({ correction }) => correction - FULL_TERM + TERM_GAIN_FROM_PMA;
const getCorrectedDay = ({ age }, { correction }) => (age - correction) / DAY;

function drop({ age, weightG }, { entries }) {
  if (age < 5 * DAY) return null;
  const latest = findIndexUpTo(entries, age - SHORTEST_TREND);
  let from = entries[latest];
  if (from.age < LOSS_ENDS) return null;
  for (let index = latest - 1; entries[index].age >= 5 * DAY; index -= 1) {
    if (entries[index].weightG > from.weightG) from = entries[index];
  }
  return (from.weightG - weightG) * 100 > from.weightG * DROP_PERCENT
    ? { rule: 'drop', from }
    : null;
}

function notRising({ age, weightG, index }, history) {
  const { entries, birthWeightG } = history;
  if (weightG >= birthWeightG) return null;
  const earliest = Math.max(age >= 10 * DAY ? 48 * HOUR : LOSS_ENDS, getTermGainAge(history));
  const from = findLatest(entries, earliest, age - 2 * DAY);
  const isLowest =
    from && entries.slice(entries.indexOf(from), index).every((entry) => weightG <= entry.weightG);
  return isLowest ? { rule: 'notRising', from } : null;
}

function findGainStart({ age, weightG }, history) {
  const { entries, birthWeightG } = history;
  const earliest = Math.max(LOSS_ENDS, getTermGainAge(history));
  const earlier =
    (age >= 28 * DAY && findLatest(entries, earliest, age - 2 * WEEK)) ||
    findLatest(entries, earliest, age - WEEK);
  if (earlier || age < Math.max(21 * DAY, earliest) || weightG < birthWeightG) return earlier;
  // At a first consult, birth weight stands in as if it had been regained on time.
  return { age: REGAIN_TARGET_DAY * DAY, weightG: birthWeightG, isBirth: true };
}

function velocity(weight, history) {
  const toDay = getCorrectedDay(weight, history);
  const isBackEarly = weight.isNewborn && weight.weightG >= history.birthWeightG;
  const from = toDay <= GAIN_TABLE_DAYS && !isBackEarly && findGainStart(weight, history);
  if (!from) return null;
  const { p5G, p50G } = getExpectedGain(history.sex, getCorrectedDay(from, history), toDay);
  const usualPerDay = Math.round((p50G * DAY) / (weight.age - from.age));
  return weight.weightG - from.weightG < p5G ? { rule: 'velocity', from, usualPerDay } : null;
}

function lateGain(weight, history) {
  if (getCorrectedDay(weight, history) <= GAIN_TABLE_DAYS) return null;
  const from = findLatest(history.entries, LOSS_ENDS, weight.age - LATE_GAIN.over);
  return from && weight.weightG - from.weightG < LATE_GAIN.grams
    ? { rule: 'lateGain', from }
    : null;
}

/** "Weight down" or "Slow gain", by the first rule that fits, or null. */
export function getTrendFlag(weight, history) {
  const fit =
    drop(weight, history) ??
    notRising(weight, history) ??
    velocity(weight, history) ??
    lateGain(weight, history);
  if (!fit) return null;
  const change = getChangeBetween(fit.from, weight);
  return {
    name: change.grams < 0 ? 'weightDown' : 'slowGain',
    rule: fit.rule,
    change,
    usualPerDay: fit.usualPerDay,
  };
}
