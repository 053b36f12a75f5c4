import uk90 from '../data/uk90-lms.json';
import who from '../data/who-lms.json';

export const CHART_REFS = ['WHO', 'UKWHO'];
export const SEXES = ['male', 'female'];
export const CREDITS = { WHO: [who.credit], UKWHO: [uk90.credit, who.credit] };

/** "12 months" ends with day 365. */
export const CHARTED_DAYS = 366;
const UK90_ENDS_AT_DAY = 14;
export const UK90_STARTS_AT_DAY = uk90.rows[0].ageDays;

function buildSection({ rows }, fromDay, toDay) {
  const [male, female] = SEXES.map((sex) => rows.filter((row) => row.sex === sex));
  return { fromDay, toDay, stepDays: male[1].ageDays - male[0].ageDays, male, female };
}

/** Each reference's spans, in days of corrected age. UK-WHO has two, which are never blended. */
export const SECTIONS = {
  WHO: [buildSection(who, 0, CHARTED_DAYS)],
  UKWHO: [
    buildSection(uk90, UK90_STARTS_AT_DAY, UK90_ENDS_AT_DAY),
    buildSection(who, UK90_ENDS_AT_DAY, CHARTED_DAYS),
  ],
};

export function interpolateLms(section, sex, ageDays) {
  const { stepDays, [sex]: rows } = section;
  const position = (ageDays - rows[0].ageDays) / stepDays;
  const index = Math.min(Math.floor(position), rows.length - 2);
  const share = position - index;
  const between = (name) => rows[index][name] + (rows[index + 1][name] - rows[index][name]) * share;
  return { L: between('L'), M: between('M'), S: between('S') };
}

/** L, M and S at a fractional age, or null where the reference has no data. */
export function getLms(chartRef, sex, ageDays) {
  const found = SECTIONS[chartRef].find((s) => ageDays >= s.fromDay && ageDays < s.toDay);
  return found ? interpolateLms(found, sex, ageDays) : null;
}
