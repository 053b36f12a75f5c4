import * as fc from 'fast-check';

import { describeChange, describeLargeChange, formatStep } from '../format/weights';
import { assessmentsWith, SEEDED } from '../tests/support/examples';

function latest(pairs, fields) {
  const assessment = assessmentsWith(pairs, fields).at(-1);
  return { change: describeChange(assessment), step: formatStep(assessment) };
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
        // WHO has no percentile for this baby yet, so no check can take the green away.
        const { figure, direction, tone } = latest([[2, grams]], {
          birthWeightG,
          note: '30+0',
        }).change;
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
