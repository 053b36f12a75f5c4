import * as fc from 'fast-check';

import { describeWeight, flagTexts, surpriseText } from '../format/weights';
import { assessmentsWith, SEEDED } from '../tests/support/examples';

const latest = (pairs, fields) => describeWeight(assessmentsWith(pairs, fields).at(-1));

test.each([
  [3164, '6.9% loss · Under 7%', 'green'],
  [3163, '7.0% loss · Monitor', 'amber'],
  [3150, '7.4% loss · Monitor', 'amber'],
  [3062, '9.9% loss · Monitor', 'amber'],
  [3061, '10.0% loss · Assess', 'red'],
  [3050, '10.3% loss · Assess', 'red'],
  [3400, '0.0% loss · Under 7%', 'green'],
  [3401, '0.0% gain', 'green'],
  [3740, '10.0% gain', 'green'],
])('%i g reads %s', (grams, label, tone) => {
  expect(latest([[2, grams]]).change).toMatchObject({ label, tone });
});

test('an exact half rounds away from zero', () => {
  const labels = [1861, 2139].map(
    (grams) => latest([[2, grams]], { birthWeightG: 2000 }).change.label,
  );
  expect(labels).toEqual(['7.0% loss · Monitor', '7.0% gain']);
});

test('the colour follows the printed figure, which is within half a tenth of the truth', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 500, max: 6000 }),
      fc.integer({ min: 850, max: 1100 }),
      (birthWeightG, perMille) => {
        const grams = Math.round((birthWeightG * perMille) / 1000);
        const { figure, direction, tone } = latest([[2, grams]], { birthWeightG }).change;
        const loss = parseFloat(figure) * (direction === 'gain' ? -1 : 1);
        expect(figure).toMatch(/^\d+\.\d%$/);
        expect(Math.abs(loss - (100 * (birthWeightG - grams)) / birthWeightG)).toBeLessThan(
          0.0500001,
        );
        expect(tone).toBe(['green', 'amber', 'red'][Number(loss >= 7) + Number(loss >= 10)]);
      },
    ),
    SEEDED,
  );
});

test('a rate needs 12 hours', () => {
  expect(
    latest([
      [5, 3200],
      [5 + 2 / 24, 3230],
    ]).step,
  ).toBe('+30 g');
  expect(
    latest([
      [5, 3200],
      [5.5, 3230],
    ]).step,
  ).toBe('+30 g, +60 g/day');
});

test.each([
  [
    [
      [21, 3350],
      [10, 3100],
    ],
    ['Below birth weight'],
  ],
  [
    [
      [14, 3399],
      [10, 3100],
    ],
    ['Below birth weight'],
  ],
  [
    [
      [13.99, 3350],
      [10, 3100],
    ],
    [],
  ],
  [[[14, 3400]], []],
  [
    [
      [56, 5000],
      [84, 4400],
    ],
    ['Down since last weight'],
  ],
  [
    [
      [56, 5000],
      [84, 4400],
      [84.1, 4410],
    ],
    ['Down since last weight'],
  ],
  [
    [
      [3, 3200],
      [4.99, 3150],
    ],
    [],
  ],
  [
    [
      [3, 3200],
      [5, 3150],
    ],
    ['Down since last weight'],
  ],
  [
    [
      [4, 3100],
      [6, 3200],
      [6.1, 3190],
    ],
    [],
  ],
])('%j is flagged %j', (pairs, flags) => {
  expect(flagTexts(assessmentsWith(pairs), {})).toEqual(flags);
});

test('an implausible birth weight is flagged beside the gain it produces', () => {
  const flagsFor = (fields) => flagTexts(assessmentsWith([[3, 3100]], fields), {});
  expect(flagsFor({ birthWeightG: 340 })).toEqual(['Check birth weight']);
  expect(flagsFor({ birthWeightG: 900, note: '27+0' })).toEqual([]);
});

test('the 15% warning compares with the entry before it in time', () => {
  const warningOn = (grams) =>
    surpriseText(
      assessmentsWith([
        [60, 6000],
        [10, 4000],
        [20, grams],
      ])[2],
    );
  expect([4600, 3400].map(warningOn)).toEqual([undefined, undefined]);
  expect(warningOn(4601)).toContain('4,000 g');
  expect(warningOn(3399)).toContain('4,000 g');
});
