import { getAgeTicks } from './ageTicks';

test.each([
  [0, 1, 'hours'],
  [200, 201, 'daysAndHours'],
  [0, 7, 'days'],
  [0, 56, 'weeks'],
  [0, 183, 'months'],
])('days %i to %i read in %s', (from, to, unit) => {
  const ticks = getAgeTicks({ from, to }, 236);
  expect(ticks.length).toBeGreaterThan(1);
  expect(ticks[0].unit).toBe(unit);
});
