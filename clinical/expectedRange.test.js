import { buildExpectedDays } from './expectedRange';
import { assessmentsWith } from '../tests/support/examples';

const judged = (days, grams) =>
  buildExpectedDays(assessmentsWith([[days, grams]]))[Math.floor(days)].weights.at(-1);

test('limits for days 0 to 14', () => {
  const days = buildExpectedDays(assessmentsWith([]));
  const shown = [0, 1, 2, 3, 5, 6, 14].map((day) => days[day].limits);
  expect(days).toHaveLength(15);
  expect(shown.map(({ lowerG }) => lowerG)).toEqual([3400, 3287, 3173, 3060, 3060, 3098, 3400]);
  expect(shown.map(({ upperG }) => upperG)).toEqual([3400, 3366, 3332, 3298, 3347, 3372, 3570]);
});

test('a weight is judged at its exact age', () => {
  expect(judged(0.75, 3340)).toMatchObject({
    position: 'within',
    limits: { lowerG: 3315, upperG: 3375 },
  });
});

test.each([
  [2, 3173, 'within', false],
  [2, 3172, 'below', false],
  [2.99, 3000, 'below', false],
  [3, 3059, 'below', true],
  [3, 3060, 'within', false],
  [3, 3298, 'within', false],
  [3, 3299, 'above', false],
  [14.9, 3400, 'within', false],
  [14.9, 3571, 'above', false],
])('day %d at %i g is %s', (days, grams, position, isWarning) => {
  expect(judged(days, grams)).toMatchObject({ position, isWarning });
});
