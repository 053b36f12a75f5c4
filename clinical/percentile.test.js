import * as fc from 'fast-check';

import { curvesBetween } from './curves';
import { CHART_REFS, lmsAt, SEXES } from './lms';
import { gramsAtZ, zScore } from './percentile';
import { describeWeight, percentileFigure } from '../format/weights';
import { assessmentsWith, SEEDED } from '../tests/support/examples';

const percentileOf = (chartRef, sex, days, grams) =>
  describeWeight(assessmentsWith([[days, grams]], { chartRef, sex })[1]).percentile;

test.each([
  ['WHO', 'male', 0, 3346, '50.0', undefined],
  ['WHO', 'female', 0, 3400, '64.1', undefined],
  ['WHO', 'female', 2.5, 3050, '35.6', undefined],
  ['WHO', 'male', 14, 3500, '31.2', undefined],
  ['WHO', 'male', 28, 2000, '<0.1', 'Check entry'],
  ['WHO', 'male', 0, 5100, '>99.9', 'Check entry'],
  ['UKWHO', 'female', 0, 3400, '48.8', undefined],
  ['UKWHO', 'male', 14, 3753, '50.0', undefined],
  ['WHO', 'male', 366, 9000, 'Over 12 months', undefined],
])('%s %s at %d days weighing %i g is %s', (chartRef, sex, days, grams, figure, check) => {
  expect(percentileOf(chartRef, sex, days, grams)).toMatchObject({ figure, check });
});

test('day 365 has a percentile to its last minute', () => {
  expect(percentileOf('WHO', 'female', 366 - 1 / 1440, 8954).figure).toBe('50.0');
});

test('the extremes are decided on the unrounded value', () => {
  const figures = [0.096, 0.1, 99.9, 99.904].map((percentile) => percentileFigure({ percentile }));
  expect(figures).toEqual(['<0.1', '0.1', '99.9', '>99.9']);
});

test('only a baby born under 37 weeks is marked as not corrected', () => {
  const caveatOf = (note) => describeWeight(assessmentsWith([], { note })[0]).percentile.caveat;
  expect(['36+6', '37+0', undefined].map(caveatOf)).toEqual([
    'Not corrected for prematurity',
    undefined,
    undefined,
  ]);
});

test('loss leads under 14 days, and the percentile from then on', () => {
  expect(
    assessmentsWith([
      [13.99, 3400],
      [14, 3400],
    ]).map(({ lossLeads }) => lossLeads),
  ).toEqual([true, true, false]);
});

test('z uses the logarithm when L is 0', () => {
  expect(zScore(3000 * Math.exp(0.2), { L: 0, M: 3, S: 0.1 })).toBeCloseTo(2, 9);
});

test('a weight on a curve has that curve’s z', () => {
  const ages = fc.double({ min: 0, max: 365.99, noNaN: true });
  const scores = fc.double({ min: -4, max: 4, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...CHART_REFS),
      fc.constantFrom(...SEXES),
      ages,
      scores,
      (chartRef, sex, days, z) => {
        const lms = lmsAt(chartRef, sex, days);
        expect(zScore(gramsAtZ(z, lms), lms)).toBeCloseTo(z, 6);
      },
    ),
    SEEDED,
  );
});

describe('curves', () => {
  const startsOf = (curves, run) => curves.map(({ runs }) => Math.round(runs[run][0][1]));

  test('WHO boys on day 0', () => {
    expect(startsOf(curvesBetween('WHO', 'male', 0, 30), 0)).toEqual([
      2507, 2865, 3346, 3878, 4350,
    ]);
  });

  test('UK-WHO boys break at day 14, from UK90 at 42 weeks to WHO', () => {
    const curves = curvesBetween('UKWHO', 'male', 0, 30);
    expect(startsOf(curves, 1)).toEqual([2524, 2798, 3093, 3411, 3753, 4119, 4512, 4931, 5378]);
    expect(curves[4].runs[0].at(-1)).toEqual([14, expect.closeTo(3870.2)]);
  });
});
