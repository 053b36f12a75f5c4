import who from '../data/who-gain.json';

export const GAIN_CREDIT = who.credit;
export const GAIN_TABLE_DAYS = who.rows.at(-1).toDay;

/** WHO's 5th and 50th centiles of gain between two corrected ages, each interval spread evenly. */
export function getExpectedGain(sex, fromDay, toDay) {
  const gain = { p5G: 0, p50G: 0 };
  for (const interval of who.rows) {
    // Days before the due date take the first interval's rate.
    const start = interval.fromDay === 0 ? fromDay : Math.max(fromDay, interval.fromDay);
    const days = Math.min(toDay, interval.toDay) - start;
    if (interval.sex !== sex || days <= 0) continue;
    const length = interval.toDay - interval.fromDay;
    gain.p5G += (interval.p5G * days) / length;
    gain.p50G += (interval.p50G * days) / length;
  }
  return gain;
}
