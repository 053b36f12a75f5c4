import * as fc from 'fast-check';

import { getChangeFromBirth } from './loss';
import { describeChange, describeLargeChange, formatRecentChange } from '../format/weights';
import { assessmentsWith, SEEDED } from '../tests/support/examples';

function latest(pairs, fields) {
  const assessment = assessmentsWith(pairs, fields).at(-1);
  return { change: describeChange(assessment), step: formatRecentChange(assessment) };
}

test.each([
  [3164, '6.9% loss · Under 7%', 'green'],
  [3163, '7.0% loss · Monitor', 'amber'],
  [3150, '7.4% loss · Monitor', 'amber'],
  [3062, '9.9% loss · Monitor', 'amber'],
  [3061, '10.0% loss · Assess', 'red'],
  [3050, '10.3% loss · Assess', 'red'],
  [3400, '0.0% loss · Under 7%', 'green'],
  [3401, '0.0% gain', 'green'],
  [3570, '5.0% gain', 'green'],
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
        const fromBirth = getChangeFromBirth(birthWeightG, grams);
        const { figure, direction, tone } = describeChange({ fromBirth, tone: fromBirth.level });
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

test.each([
  ['3: 3100; 5: 3200; 122h: 3230', '+130 g · +62 g/day'],
  ['5: 3200; 5.5: 3230', '+30 g · +60 g/day'],
  ['2h: 3390; 11.9h: 3340', '−60 g'],
])('%s is %s since a weight at least 12 hours earlier, or else birth', (weights, step) => {
  expect(latest(weights).step).toBe(step);
});

test.each([
  ['13.999: 3500', '2.9% gain', 'green'],
  ['14: 3500', '2.9% gain', 'neutral'],
  ['14: 3400', '0.0% loss', 'neutral'],
  ['14: 3350', '1.5% loss', 'neutral'],
  ['14: 3150', '7.4% loss · Monitor', 'amber'],
  ['14: 3050', '10.3% loss · Assess', 'red'],
  ['3: 3300; 5: 3250', '4.4% loss', 'neutral'],
])('%s reads %s in %s', (weights, label, tone) => {
  expect(latest(weights).change).toMatchObject({ label, tone });
});

test('the 15% warning compares with the entry before it in time', () => {
  const warningOn = (grams) =>
    describeLargeChange(
      assessmentsWith([
        [60, 6000],
        [10, 4000],
        [20, grams],
      ])[2],
    );
  expect([4600, 3400].map(warningOn)).toEqual([{}, {}]);
  expect(warningOn(4601).warning).toContain('Check the scale');
  expect(warningOn(3399).warning).toContain('4,000 g, taken 10 days earlier');
});

test('a gain of over 15% at up to 60 g/day is neutral, and asks for no check', () => {
  const describeOn = (grams) => describeLargeChange(assessmentsWith([[30, grams]])[1]);
  expect(describeOn(5200)).toEqual({
    hint: 'More than 15% from the previous weight, 3,400 g, taken 30 days earlier.',
  });
  expect(describeOn(5201).warning).toContain('Check the scale');
});

test('a rate that rounds to nothing is not negative', () => {
  expect(assessmentsWith([[10, 3399]])[1].fromPrevious.gramsPerDay).toBe(0);
});
