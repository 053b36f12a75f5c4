import * as fc from 'fast-check';

import { buildCurves } from './curves';
import { CHART_REFS, getLms, SEXES } from './lms';
import { getGramsAtZ, getZScore } from './percentile';
import { listFindingLabels } from '../format/findings';
import { formatCorrectedAge } from '../format/patients';
import { describePercentile, formatPercentile } from '../format/weights';
import { assessmentsWith, atAge, babyWith, SEEDED } from '../tests/support/examples';

function getPercentile(chartRef, sex, days, grams, note) {
  const assessment = assessmentsWith([[days, grams]], { chartRef, sex, note })[1];
  const check = listFindingLabels(assessment).find((label) => label === 'Check entry');
  return { ...describePercentile(assessment), check };
}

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
  expect(getPercentile(chartRef, sex, days, grams)).toMatchObject({ figure, check });
});

test('day 365 has a percentile to its last minute', () => {
  expect(getPercentile('WHO', 'female', 366 - 1 / 1440, 8954).figure).toBe('50.0');
});

test('the extremes are decided on the unrounded value', () => {
  const figures = [0.096, 0.1, 99.9, 99.904].map((percentile) => formatPercentile({ percentile }));
  expect(figures).toEqual(['<0.1', '0.1', '99.9', '>99.9']);
});

test.each([
  ['WHO', 'female', '29+0', 122, 4450, '35.7', '0.1'],
  ['UKWHO', 'female', '29+0', 122, 4450, '35.7', '0.1'],
  ['WHO', 'male', '34+0', 42, 3346, '50.0', '0.2'],
  ['WHO', 'male', '35+2', 21, 2780, 'Before due date', '0.4'],
  ['UKWHO', 'male', '35+2', 21, 2780, '15.5', '0.4'],
  ['UKWHO', 'male', '35+2', 0, 2450, '40.2', '0.6'],
  ['UKWHO', 'male', '34+0', 56, 3753, '50.0', '0.2'],
  ['UKWHO', 'female', '37+0', 0, 2900, '10.5', undefined],
  ['WHO', 'female', '36+6', 0, 3400, 'Before due date', '64.1'],
  ['UKWHO', 'male', '22+6', 0, 500, 'Before due date', '<0.1'],
  ['UKWHO', 'male', '22+6', 1, 614, '49.8', '<0.1'],
  ['WHO', 'male', '29+0', 366, 9000, 'Over 12 months', undefined],
])(
  '%s %s born at %s, on day %i at %i g, is %s and uncorrected %s',
  (chartRef, sex, note, days, grams, figure, uncorrected) => {
    expect(getPercentile(chartRef, sex, days, grams, note)).toMatchObject({
      figure,
      uncorrected,
      check: undefined,
    });
  },
);

test('"Check entry" is past 3 SD', () => {
  // WHO prints −3 SD for boys at birth as 2,080 g.
  expect([2075, 2085].map((grams) => getPercentile('WHO', 'male', 0, grams).check)).toEqual([
    'Check entry',
    undefined,
  ]);
});

test('the header gives postmenstrual age before the due date, and corrected age from then on', () => {
  const textOn = (day, note = '35+2') => formatCorrectedAge(babyWith({ note }), atAge(day));
  expect([textOn(21), textOn(33), textOn(78), textOn(21, '37+0')]).toEqual([
    'Postmenstrual age 38+2 weeks',
    'Corrected age 0 d 0 h',
    'Corrected age 6 wk 3 d',
    undefined,
  ]);
});

test('loss leads under 14 days, and the percentile from then on', () => {
  expect(
    assessmentsWith([
      [13.99, 3400],
      [14, 3400],
    ]).map(({ isNewborn }) => isNewborn),
  ).toEqual([true, true, false]);
});

test('z uses the logarithm when L is 0', () => {
  expect(getZScore(3000 * Math.exp(0.2), { L: 0, M: 3, S: 0.1 })).toBeCloseTo(2, 9);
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
        const lms = getLms(chartRef, sex, days);
        expect(getZScore(getGramsAtZ(z, lms), lms)).toBeCloseTo(z, 6);
      },
    ),
    SEEDED,
  );
});

describe('curves', () => {
  const getStarts = (curves, run) => curves.map(({ runs }) => Math.round(runs[run][0][1]));

  test('WHO boys on day 0', () => {
    expect(getStarts(buildCurves('WHO', 'male', 0, 30), 0)).toEqual([2507, 2865, 3346, 3878, 4350]);
  });

  test('a correction moves them right, and WHO has none before the due date', () => {
    expect(buildCurves('WHO', 'male', 0, 60, 42)[2].runs[0][0]).toEqual([
      42,
      expect.closeTo(3346.4),
    ]);
    expect(buildCurves('UKWHO', 'male', 0, 60, 42)[4].runs[0][0]).toEqual([
      0,
      expect.closeTo(2247.2),
    ]);
    expect(buildCurves('WHO', 'male', 0, 42, 42)).toEqual([]);
  });

  test('UK-WHO boys break at day 14, from UK90 at 42 weeks to WHO', () => {
    const curves = buildCurves('UKWHO', 'male', 0, 30);
    expect(getStarts(curves, 1)).toEqual([2524, 2798, 3093, 3411, 3753, 4119, 4512, 4931, 5378]);
    expect(curves[4].runs[0].at(-1)).toEqual([14, expect.closeTo(3870.2)]);
  });
});

test.each([
  ['WHO', [3, 15, 50, 85, 97]],
  ['UKWHO', [0.4, 2, 9, 25, 50, 75, 91, 98, 99.6]],
])('%s draws its own centiles, unbroken from day 14', (chartRef, centiles) => {
  const curves = buildCurves(chartRef, 'male', 14, 16);
  expect(curves.map(({ centile }) => centile)).toEqual(centiles);
  expect(curves[0].runs.map((run) => run.map(([day]) => day))).toEqual([[14, 15, 16]]);
});
