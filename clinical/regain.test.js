import { regainOf } from './regain';
import { describeRegain } from '../format/regain';
import { assessmentsWith } from '../tests/support/examples';

const regain = (pairs) => describeRegain(regainOf(assessmentsWith(pairs)));

test('3,100 g on day 3 and 3,200 g on day 5 project day 9, beside the target', () => {
  expect(
    regain([
      [3, 3100],
      [5, 3200],
    ]),
  ).toEqual({
    target: 'Target: 15 Jun 2026 (day 14)',
    outlook: 'Projected: 10 Jun 2026 (day 9)',
    slope: 'at +50 g/day since the lowest weight',
    tone: 'neutral',
  });
});

test.each([
  ['a birth entry alone', []],
  ['no loss yet under 96 hours', [[3.99, 3410]]],
  [
    'still falling',
    [
      [2, 3200],
      [3, 3100],
    ],
  ],
  [
    'a flat weight',
    [
      [3, 3100],
      [5, 3100],
    ],
  ],
  [
    'under 12 hours since the lowest',
    [
      [3, 3100],
      [3.49, 3150],
    ],
  ],
  [
    'dropping to a new low after regaining',
    [
      [3, 3300],
      [8, 3400],
      [12, 3250],
    ],
  ],
])('%s is not enough data', (_name, pairs) => {
  expect(regain(pairs).outlook).toBe('Not enough data to project');
});

test.each([
  [
    [
      [3, 3100],
      [9, 3400],
      [12, 3500],
    ],
    'Regained on 10 Jun 2026',
  ],
  [
    [
      [3, 3100],
      [8, 3410],
      [10, 3390],
      [12, 3450],
      [20, 3700],
    ],
    'Regained on 13 Jun 2026',
  ],
  [
    [
      [1, 3350],
      [3, 3400],
    ],
    'Regained on 4 Jun 2026',
  ],
  [[[4, 3450]], 'Regained on 5 Jun 2026'],
  // From the earlier of two equal lows: 100 g in 4 days.
  [
    [
      [3, 3100],
      [5, 3100],
      [7, 3200],
    ],
    'Projected: 16 Jun 2026 (day 15)',
  ],
  [
    [
      [3, 3100],
      [8, 3400],
      [13, 3300],
    ],
    'Projected: 19 Jun 2026 (day 18)',
  ],
  [
    [
      [3, 3100],
      [300, 3101],
    ],
    'Not projected within 12 months',
  ],
])('%j reads %s', (pairs, outlook) => {
  expect(regain(pairs).outlook).toBe(outlook);
});

test('only a projection beyond day 21 is amber', () => {
  expect(
    regain([
      [3, 3100],
      [9, 3200],
    ]),
  ).toMatchObject({ outlook: expect.stringContaining('day 21'), tone: 'neutral' });
  expect(
    regain([
      [4, 3100],
      [10, 3200],
    ]),
  ).toMatchObject({ tone: 'amber', late: 'Later than day 21' });
});
