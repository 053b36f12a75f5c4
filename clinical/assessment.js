// The one place a weight is interpreted. Every screen and the PDF print these results.
import { getFlags } from './flags';
import { getAgeCorrection } from './gestation';
import { CHARTED_DAYS, lmsAt } from './lms';
import { changeBetween, changeFromBirth, REGAIN_TARGET_DAY } from './loss';
import { getPercentile } from './percentile';
import { upsertById } from './records';
import { DAY, sortByTime, WEEK } from './time';

const isCharted = (age) => age < CHARTED_DAYS * DAY;

function getScore({ age, weightG }, { chartRef, sex }, correction) {
  return isCharted(age) ? getPercentile(chartRef, sex, (age - correction) / DAY, weightG) : null;
}

/** A baby's weights in time order, birth first, with what is needed to judge any of them. */
export function buildHistory(patient, weights, chartRef) {
  const { id, sex, birthAt, birthWeightG, hasGaps } = patient;
  const birth = { id, measuredAt: birthAt, weightG: birthWeightG, isBirth: true, age: 0 };
  const entries = [birth, ...sortByTime(weights, birthAt)];
  const correction = getAgeCorrection(patient);
  const reference = { chartRef, sex };
  const birthScore = getScore(birth, reference, correction);
  const firstFromDueDate = entries.find(({ age }) => age >= correction);
  const isFarOverBirth = (entry) =>
    entry.age < WEEK && entry.weightG > birthWeightG && changeBetween(birth, entry).isLarge;
  return {
    chartRef,
    sex,
    birthWeightG,
    hasGaps,
    correction,
    entries,
    baseline:
      firstFromDueDate === birth
        ? birthScore
        : firstFromDueDate && getScore(firstFromDueDate, reference, correction),
    isBirthWeightDoubtful: Boolean(birthScore?.needsCheck) || entries.some(isFarOverBirth),
  };
}

/** `tone` is the weight's status as a whole, and `changeTone` that of its change from birth. */
function getTones({ isBirth, isNewborn, fromBirth: { level }, flags, checks }, { hasGaps }) {
  if (level !== 'green') return { tone: level, changeTone: level };
  if (flags.length > 0 || checks.length > 0) return { tone: 'amber', changeTone: 'neutral' };
  // Green says that nothing is wrong, and only about the newborn loss.
  const tone = isNewborn && !isBirth && !hasGaps ? 'green' : 'neutral';
  return { tone, changeTone: tone };
}

/** The assessment of one entry of a history: by default, the latest. */
export function assessWeight(history, index = history.entries.length - 1) {
  const { entries, correction } = history;
  const entry = entries[index];
  const score = getScore(entry, history, correction);
  const weight = {
    ...entry,
    chartRef: history.chartRef,
    isCharted: isCharted(entry.age),
    isNewborn: entry.age < REGAIN_TARGET_DAY * DAY,
    score,
    uncorrectedScore: correction > 0 ? getScore(entry, history, 0) : null,
    fromBirth: changeFromBirth(history.birthWeightG, entry.weightG),
    fromPrevious: index === 0 ? null : changeBetween(entries[index - 1], entry),
    checks: [],
  };
  if (score?.needsCheck && !entry.isBirth) weight.checks.push('entry');
  if (history.isBirthWeightDoubtful) weight.checks.push('birthWeight');
  weight.flags = getFlags(weight, history);
  return Object.assign(weight, getTones(weight, history));
}

export function assessWeights(patient, weights, chartRef) {
  const history = buildHistory(patient, weights, chartRef);
  return history.entries.map((_, index) => assessWeight(history, index));
}

/** How a new or edited weight would be assessed if it were saved. */
export function previewWeight({ patient, weights }, weight, chartRef) {
  const history = buildHistory(patient, upsertById(weights, weight), chartRef);
  return assessWeight(
    history,
    history.entries.findIndex(({ id }) => id === weight.id),
  );
}

export const needsAttention = ({ tone }) => tone === 'amber' || tone === 'red';

/** Roughly what a follow-up should weigh: the previous weight, or the median at its corrected age if more. */
export function getExpectedGrams({ age, fromPrevious }, patient) {
  const day = Math.min((age - getAgeCorrection(patient)) / DAY, CHARTED_DAYS - 1);
  return Math.max(1000 * (lmsAt('UKWHO', patient.sex, day)?.M ?? 0), fromPrevious.fromG);
}
