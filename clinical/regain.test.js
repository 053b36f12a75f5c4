import { assessHistory, buildHistory } from './assessment';
import { describeRegain } from '../format/regain';
import { assessmentsWith, atAge, babyWith } from '../tests/support/examples';

const UNKNOWN = 'Not enough data to project';

function regain(weights, today) {
  const assessments = assessmentsWith(weights);
  return describeRegain(assessments, today ?? assessments.at(-1).measuredAt);
}

test('3,100 g on day 3 and 3,200 g on day 5 project day 9, beside the target', () => {
  expect(regain('3: 3100; 5: 3200')).toEqual({
    target: 'Target: 15 Jun 2026 (2 weeks old)',
    outlook: 'Projected: 10 Jun 2026 (day 9)',
    detail: 'at +50 g/day since the lowest weight',
    tone: 'neutral',
  });
});

test.each([
  ['a birth entry alone', ''],
  ['no loss yet under 48 hours', '1.999: 3410'],
  ['a one-day-old back at birth weight', '12h: 3380; 1: 3400'],
  ['still falling', '2: 3200; 3: 3100'],
  ['a flat weight', '3: 3100; 5: 3100'],
  ['under 12 hours since the lowest', '3: 3100; 3.499: 3150'],
  ['dropping to a new low after regaining', '3: 3300; 8: 3400; 12: 3250'],
])('%s is not enough data', (_name, weights) => {
  expect(regain(weights).outlook).toBe(UNKNOWN);
});

test.each([
  ['3: 3100; 9: 3400; 12: 3500', 'Regained on 10 Jun 2026'],
  ['3: 3100; 8: 3410; 10: 3390; 12: 3450; 20: 3700', 'Regained on 13 Jun 2026'],
  ['1: 3350; 3: 3400', 'Regained on 4 Jun 2026'],
  ['2: 3450', 'Regained on 3 Jun 2026'],
  ['4: 3450', 'Regained on 5 Jun 2026'],
  ['6h: 3400; 10: 3450', 'Regained on 11 Jun 2026'],
  ['3: 3100; 3.5: 3150', 'Projected: 7 Jun 2026 (day 6)'],
  // From the earlier of two equal lows: 100 g in 4 days.
  ['3: 3100; 5: 3100; 7: 3200', 'Projected: 16 Jun 2026 (day 15)'],
  ['3: 3100; 6: 3210; 7: 3200', 'Projected: 16 Jun 2026 (day 15)'],
  ['3: 3100; 300: 3101', 'Not projected within 12 months'],
  ['3: 3100; 124: 3200', 'Not projected within 12 months'],
  ['2: 3100; 123: 3200', 'Projected: 1 Jun 2027 (day 365)'],
])('%s reads %s', (weights, outlook) => {
  expect(regain(weights).outlook).toBe(outlook);
});

test.each([
  ['3: 3100; 7: 3420; 10: 3305', '115 g under the day 7 weight'],
  ['3: 3100; 8: 3400; 13: 3300', '100 g under the day 8 weight'],
  ['3: 3100; 5: 3200; 7: 3200', 'No gain since the day 5 weight'],
  ['3: 3200; 5: 3150', '50 g under the day 3 weight'],
])('%s has lost again: %s', (weights, warning) => {
  expect(regain(weights)).toMatchObject({ outlook: UNKNOWN, detail: undefined, warning });
});

test('only a projection beyond day 21 is amber', () => {
  expect(regain('3: 3100; 9: 3200')).toMatchObject({
    outlook: expect.stringContaining('day 21'),
    tone: 'neutral',
  });
  expect(regain('4: 3100; 10: 3200')).toMatchObject({
    tone: 'amber',
    warning: 'Later than day 21',
  });
});

test('a projection within day 14 stands beside the target, and is never "on target"', () => {
  // Day 14 runs from 09:00 on 15 June. This projection is for 03:00 on the 16th.
  expect(regain('2.75: 3100; 6.75: 3200')).toMatchObject({
    outlook: 'Projected: 16 Jun 2026 (day 14)',
    target: 'Target: 15 Jun 2026 (2 weeks old)',
  });
});

test('a projected date that has passed says so, and asks for a weight', () => {
  expect(regain('3: 3100; 5: 3200', '2026-06-10T23:59-04:00').tone).toBe('neutral');
  expect(regain('3: 3100; 5: 3200', '2026-06-10T21:00-07:00')).toMatchObject({
    outlook: 'Projected date has passed: 10 Jun 2026 (day 9)',
    warning: 'No newer weight. Weigh again.',
    tone: 'amber',
  });
});

test('a gap of over two days before "Regained on" is given', () => {
  expect(regain('3: 3300; 5: 3400').detail).toBeUndefined();
  expect(regain('3: 3300; 5.001: 3400').detail).toBe(
    'May have regained sooner: the weighing before was 3,300 g on 4 Jun 2026 (day 3)',
  );
});

test('"Regained on" gives the weight’s own date', () => {
  const weights = [{ id: 'w', measuredAt: '2026-06-10T01:00+09:00', weightG: 3450 }];
  const { outlook } = describeRegain(
    assessHistory(buildHistory(babyWith(), weights, 'WHO')),
    atAge(10),
  );
  expect(outlook).toBe('Regained on 10 Jun 2026');
});

test('"Regained on" is green only while nothing is wrong', () => {
  expect(['10: 3450', '10: 3450; 30: 3500'].map((weights) => regain(weights).tone)).toEqual([
    'green',
    'neutral',
  ]);
});
