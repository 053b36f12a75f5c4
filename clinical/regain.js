import { least } from 'd3-array';

import { CHARTED_DAYS } from './lms';
import { REGAIN_TARGET_DAY, SHORTEST_TREND } from './loss';
import { roundedRatio } from './rounding';
import { DAY, elapsed, getCalendarDate, getWholeDays, timestampAfter } from './time';

// An earlier weight may only mean that the loss had not begun.
const REGAIN_COUNTS_FROM = 2 * DAY;
const LONG_GAP = 2 * DAY;
const LATE_AFTER_DAY = 21;
const UNKNOWN = { kind: 'unknown' };

/** The lowest weight, birth included; between equals, the earlier. */
export const getLowest = (assessments) => least(assessments, ({ weightG }) => weightG);

function regained(assessments) {
  const [birth] = assessments;
  const lastUnder = assessments.map(({ weightG }) => weightG < birth.weightG).lastIndexOf(true);
  const index = assessments.findIndex(({ age }, at) => at > lastUnder && age >= REGAIN_COUNTS_FROM);
  if (index < 0) return UNKNOWN;
  const [before, first] = assessments.slice(index - 1);
  return {
    kind: 'regained',
    at: first.measuredAt,
    weighingBefore: first.age - before.age > LONG_GAP ? before : undefined,
  };
}

function projected(assessments, now) {
  const [birth] = assessments;
  const latest = assessments.at(-1);
  const lowest = getLowest(assessments);
  const relapse = latest.findings.find(({ rule }) => rule === 'drop' || rule === 'notRising');
  const gained = latest.weightG - lowest.weightG;
  const gap = latest.age - lowest.age;
  if (relapse || gained <= 0 || gap < SHORTEST_TREND) return { ...UNKNOWN, relapse };

  const age = latest.age + Math.floor(((birth.weightG - latest.weightG) * gap) / gained);
  const day = getWholeDays(age);
  const trend = { slopeTenths: roundedRatio(gained * DAY * 10, gap), isLate: day > LATE_AFTER_DAY };
  if (day >= CHARTED_DAYS) return { kind: 'beyondChart', ...trend };

  const at = timestampAfter(birth.measuredAt, age);
  const today = getCalendarDate(timestampAfter(at, elapsed(at, now)));
  return { kind: today > getCalendarDate(at) ? 'passed' : 'projected', at, day, ...trend };
}

/** The day-14 target, and whether birth weight is regained, projected or not yet known. */
export function getRegain(assessments, now) {
  const [birth] = assessments;
  const targetAt = timestampAfter(birth.measuredAt, REGAIN_TARGET_DAY * DAY);
  const isBack = assessments.at(-1).weightG >= birth.weightG;
  return { targetAt, ...(isBack ? regained(assessments) : projected(assessments, now)) };
}
