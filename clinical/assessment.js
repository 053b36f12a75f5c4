import { isPreterm } from './gestation';
import { CHARTED_DAYS, lmsAt } from './lms';
import { changeBetween, changeFromBirth, SHORTEST_TREND } from './loss';
import { percentileOf } from './percentile';
import { DAY, sortByTime } from './time';

export const REGAIN_TARGET_DAY = 14;
const GAIN_EXPECTED_FROM_DAY = 5;

const birthEntryOf = (patient) => ({
  id: patient.id,
  patientId: patient.id,
  measuredAt: patient.birthAt,
  weightG: patient.birthWeightG,
  isBirth: true,
  age: 0,
});

/**
 * The one place a weight is interpreted: birth first, then the follow-ups in time order.
 * Every screen and the PDF print these results.
 */
export function assessWeights(patient, weights, chartRef) {
  const entries = [birthEntryOf(patient), ...sortByTime(weights, patient.birthAt)];
  const isUncorrected = isPreterm(patient);
  return entries.map((entry, index) => ({
    ...entry,
    chartRef,
    isUncorrected,
    // Neither reference models the normal loss of the first two weeks.
    lossLeads: entry.age < REGAIN_TARGET_DAY * DAY,
    standing: percentileOf(chartRef, patient.sex, entry.age / DAY, entry.weightG),
    fromBirth: changeFromBirth(patient.birthWeightG, entry.weightG),
    fromPrevious: index === 0 ? null : changeBetween(entries[index - 1], entry),
  }));
}

/** Roughly what a follow-up should weigh: the median for its age, or the previous weight if more. */
export function expectedGrams({ age, fromPrevious }, { sex }) {
  const { M } = lmsAt('WHO', sex, Math.min(age / DAY, CHARTED_DAYS - 1));
  return Math.max(1000 * M, fromPrevious.fromG);
}

/** What a green change from birth would hide about the latest weight. */
export function flagsOf(assessments) {
  const [birth] = assessments;
  const latest = assessments.at(-1);
  const earlier = assessments.filter(({ age }) => latest.age - age >= SHORTEST_TREND).at(-1);
  const flags = [];
  if (latest.age >= REGAIN_TARGET_DAY * DAY && latest.weightG < birth.weightG) {
    flags.push('belowBirthWeight');
  }
  if (latest.age >= GAIN_EXPECTED_FROM_DAY * DAY && latest.weightG < earlier.weightG) {
    flags.push('downSinceLast');
  }
  // Every loss figure rests on the birth weight. A preterm baby's is off the chart by nature.
  if (latest !== birth && birth.standing.needsCheck && !birth.isUncorrected)
    flags.push('checkBirthWeight');
  return flags;
}
