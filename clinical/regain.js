import { REGAIN_TARGET_DAY } from './assessment';
import { CHARTED_DAYS } from './lms';
import { SHORTEST_TREND } from './loss';
import { roundedRatio } from './rounding';
import { DAY, dayOf, timestampAfter } from './time';

const LOSS_EXPECTED_WITHIN = 4 * DAY;
const LATE_AFTER_DAY = 21;
const UNKNOWN = { kind: 'unknown' };

function regained([birth, ...followUps]) {
  const lastUnder = followUps.map(({ weightG }) => weightG < birth.weightG).lastIndexOf(true);
  if (lastUnder < 0 && followUps.at(-1).age < LOSS_EXPECTED_WITHIN) return UNKNOWN;
  const { age } = followUps[lastUnder + 1];
  return { kind: 'regained', at: timestampAfter(birth.measuredAt, age), day: dayOf(age) };
}

function projected(assessments) {
  const [birth] = assessments;
  const latest = assessments.at(-1);
  const lowest = assessments.reduce((low, next) => (next.weightG < low.weightG ? next : low));
  const gained = latest.weightG - lowest.weightG;
  const gap = latest.age - lowest.age;
  if (gained <= 0 || gap < SHORTEST_TREND) return UNKNOWN;

  const age = latest.age + Math.floor(((birth.weightG - latest.weightG) * gap) / gained);
  const day = dayOf(age);
  const trend = { slopeTenths: roundedRatio(gained * DAY * 10, gap), isLate: day > LATE_AFTER_DAY };
  if (day >= CHARTED_DAYS) return { kind: 'beyondChart', ...trend };
  return { kind: 'projected', at: timestampAfter(birth.measuredAt, age), day, ...trend };
}

/** The day-14 target, and whether birth weight is regained, projected or not yet known. */
export function regainOf(assessments) {
  const [birth] = assessments;
  const targetAt = timestampAfter(birth.measuredAt, REGAIN_TARGET_DAY * DAY);
  if (assessments.length === 1) return { targetAt, ...UNKNOWN };
  const isBack = assessments.at(-1).weightG >= birth.weightG;
  return { targetAt, ...(isBack ? regained(assessments) : projected(assessments)) };
}
