// The one place a weight is interpreted. Every screen and the PDF print these results.

import { getBirthWeightCheck, getEntryCheck } from './checks';
import { getFlags, getPercentileFall } from './flags';
import { getAgeCorrection } from './gestation';
import { CHARTED_DAYS, getLms } from './lms';
import {
  getChangeBetween,
  getChangeFromBirth,
  getMedianLoss,
  REGAIN_TARGET_DAY,
  SHORTEST_TREND,
} from './loss';
import { getPercentile } from './percentile';
import { upsertById } from './records';
import { DAY, sortByTime } from './time';
import { getTermGainAge } from './trend';

export const isCharted = (age) => age < CHARTED_DAYS * DAY;

function getScore({ age, weightG }, { chartRef, sex }, correction) {
  return isCharted(age) ? getPercentile(chartRef, sex, (age - correction) / DAY, weightG) : null;
}

/** A baby's weights in time order, birth first, with what is needed to judge any of them. */
export function buildHistory(patient, weights, chartRef) {
  const { id, sex, birthAt, birthWeightG, hasGaps } = patient;
  const birth = { id, measuredAt: birthAt, weightG: birthWeightG, isBirth: true, age: 0 };
  const entries = [birth, ...sortByTime(weights, birthAt)];
  const correction = getAgeCorrection(patient);
  const history = { chartRef, sex, birthWeightG, hasGaps, correction, entries };
  const baseline = entries.find(({ age }) => age >= correction);
  history.baseline = baseline && {
    age: baseline.age,
    score: getScore(baseline, history, correction),
  };
  history.birthWeightCheck = getBirthWeightCheck(history);
  return history;
}

/** Since the latest weight at least 12 hours earlier, so that a re-weigh keeps its rate, or else since birth. */
function getRecentChange(entries, index) {
  let from = index - 1;
  while (from > 0 && entries[index].age - entries[from].age < SHORTEST_TREND) from -= 1;
  return getChangeBetween(entries[from], entries[index]);
}

/** All that is wrong with a weight, the most urgent first. */
function getFindings(weight, history) {
  const { level } = weight.fromBirth;
  return [
    level === 'red' && { name: 'loss' },
    ...weight.flags,
    level === 'amber' && { name: 'loss' },
    getEntryCheck(weight, history),
    history.birthWeightCheck,
    history.hasGaps && { name: 'incomplete' },
  ].filter(Boolean);
}

function getTone({ findings, fromBirth, isNewborn, isBirth }) {
  if (findings.length > 0) return fromBirth.level === 'red' ? 'red' : 'amber';
  // Green says that nothing is wrong, and only about the newborn loss.
  return isNewborn && !isBirth ? 'green' : 'neutral';
}

/** A weight with its `findings` and `tone`: all that counting who needs attention takes. */
export function judgeWeight(history, index = history.entries.length - 1) {
  // Named one by one: every patient is judged at launch, and a spread is slow on Hermes.
  const { id, measuredAt, weightG, note, age, isBirth } = history.entries[index];
  const weight = {
    id,
    measuredAt,
    weightG,
    note,
    age,
    isBirth,
    index,
    isCharted: isCharted(age),
    isNewborn: age < REGAIN_TARGET_DAY * DAY,
    score: getScore({ age, weightG }, history, history.correction),
    fromBirth: getChangeFromBirth(history.birthWeightG, weightG),
  };
  weight.flags = getFlags(weight, history);
  weight.findings = getFindings(weight, history);
  weight.tone = getTone(weight);
  return weight;
}

/** The assessment of one entry of a history: by default, the latest. */
export function assessWeight(history, index = history.entries.length - 1) {
  const { entries, correction, chartRef } = history;
  const weight = judgeWeight(history, index);
  const fall = getPercentileFall(weight, history);
  const isOrdinary = correction === 0 && weight.flags.length === 0 && weight.tone !== 'red';
  return Object.assign(weight, {
    chartRef,
    isTooPretermForGain: weight.age < getTermGainAge(history),
    uncorrectedScore: correction > 0 ? getScore(weight, history, 0) : null,
    fromPrevious: index === 0 ? null : getChangeBetween(entries[index - 1], weight),
    recentChange: index === 0 ? null : getRecentChange(entries, index),
    percentileNote: fall?.isFlagged ? null : fall,
    medianLoss: isOrdinary ? getMedianLoss(weight.age) : undefined,
  });
}

export const assessHistory = (history) =>
  history.entries.map((_, index) => assessWeight(history, index));

/** How a new or edited weight would be assessed if it were saved. */
export function previewWeight({ patient, weights }, weight, chartRef) {
  const history = buildHistory(patient, upsertById(weights, weight), chartRef);
  return assessWeight(
    history,
    history.entries.findIndex(({ id }) => id === weight.id),
  );
}

export const needsAttention = ({ findings }) => findings.length > 0;

/** Roughly what a follow-up should weigh: the previous weight, or the median at its corrected age if more. */
export function getExpectedGrams({ age, fromPrevious }, patient) {
  const day = Math.min((age - getAgeCorrection(patient)) / DAY, CHARTED_DAYS - 1);
  return Math.max(1000 * (getLms('UKWHO', patient.sex, day)?.M ?? 0), fromPrevious.from.weightG);
}
