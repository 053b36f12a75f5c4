import { greatest, least } from 'd3-array';

import { CHARTED_DAYS } from './lms';
import { REGAIN_TARGET_DAY, SCALE_TOLERANCE_G, SHORTEST_TREND } from './loss';
import { roundedRatio } from './rounding';
import { DAY, getCalendarDate, getWholeDays, elapsed, timestampAfter } from './time';

const LOSS_EXPECTED_WITHIN = 4 * DAY;
const LONG_GAP = 2 * DAY;
const LATE_AFTER_DAY = 21;
const UNKNOWN = { kind: 'unknown' };

/** The lowest weight, birth included; between equals, the earlier. */
export const getLowest = (assessments) => least(assessments, ({ weightG }) => weightG);

function regained(assessments) {
  const [birth] = assessments;
  const lastUnder = assessments.map(({ weightG }) => weightG < birth.weightG).lastIndexOf(true);
  // With no loss recorded, an early weight may only mean that the loss had not begun.
  const index =
    lastUnder < 0 ? assessments.findIndex(({ age }) => age >= LOSS_EXPECTED_WITHIN) : lastUnder + 1;
  if (index < 0) return UNKNOWN;
  const [before, first] = assessments.slice(index - 1);
  return {
    kind: 'regained',
    at: first.measuredAt,
    weighingBefore: first.age - before.age > LONG_GAP ? before : undefined,
  };
}

function getRelapse(sinceLowest) {
  const latest = sinceLowest.at(-1);
  const highest = greatest(sinceLowest, ({ weightG }) => weightG);
  const underG = highest.weightG - latest.weightG;
  if (underG > SCALE_TOLERANCE_G) return { underG, day: getWholeDays(highest.age) };
  return latest.flags.find(({ name }) => name === 'downSinceLast');
}

function projected(assessments, now) {
  const [birth] = assessments;
  const latest = assessments.at(-1);
  const lowest = getLowest(assessments);
  const relapse = getRelapse(assessments.slice(assessments.indexOf(lowest)));
  const gained = latest.weightG - lowest.weightG;
  const gap = latest.age - lowest.age;
  if (relapse || gained <= 0 || gap < SHORTEST_TREND) return { ...UNKNOWN, relapse };

  const age = latest.age + Math.floor(((birth.weightG - latest.weightG) * gap) / gained);
  const day = getWholeDays(age);
  const trend = { slopeTenths: roundedRatio(gained * DAY * 10, gap), isLate: day > LATE_AFTER_DAY };
  if (day >= CHARTED_DAYS) return { kind: 'beyondChart', ...trend };

  const at = timestampAfter(birth.measuredAt, age);
  const today = getCalendarDate(timestampAfter(at, elapsed(at, now)));
  const projection = { at, day, ...trend };
  if (today > getCalendarDate(at)) return { kind: 'passed', ...projection };
  return { kind: day === REGAIN_TARGET_DAY ? 'onTarget' : 'projected', ...projection };
}

/** The day-14 target, and whether birth weight is regained, projected or not yet known. */
export function getRegain(assessments, now) {
  const [birth] = assessments;
  const targetAt = timestampAfter(birth.measuredAt, REGAIN_TARGET_DAY * DAY);
  const isBack = assessments.at(-1).weightG >= birth.weightG;
  return { targetAt, ...(isBack ? regained(assessments) : projected(assessments, now)) };
}
