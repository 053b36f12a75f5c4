import { assessFeed, findBodyWeightNear, mayBeAnotherBaby } from './transfer';
import { formatTransfer } from '../format/feeds';
import { atAge, babyWith, BANDS, weightsAt } from '../tests/support/examples';

const assess = (grams, bands = BANDS) => assessFeed({ preG: 3000, postG: 3000 + grams }, bands);

test.each([
  [52, '52 g · 52 mL · 1.8 oz', 'typical'],
  [1, '1 g · 1 mL · 0.0 oz', 'low'],
  [19, '19 g · 19 mL · 0.7 oz', 'low'],
  [20, '20 g · 20 mL · 0.7 oz', 'typical'],
  [59, '59 g · 59 mL · 2.1 oz', 'typical'],
  [60, '60 g · 60 mL · 2.1 oz', 'good'],
  [0, 'No measurable transfer', 'low'],
  [-5, 'No measurable transfer', 'low'],
])('%i g reads %s, %s', (grams, label, band) => {
  const feed = assess(grams);
  expect([formatTransfer(feed.transferG).join(' · '), feed.band]).toEqual([label, band]);
});

test('bands follow the settings', () => {
  expect(assess(30, { lowBandMaxG: 10, goodBandMinG: 30 }).band).toBe('good');
});

test('a fall of over 20 g or a transfer over 250 g asks for a re-weigh, if it was weighed', () => {
  expect([-21, -20, 250, 251].map((grams) => assess(grams).needsReweigh)).toEqual([
    true,
    false,
    false,
    true,
  ]);
  expect(assessFeed({ transferG: 300, side: 'bottle' }, BANDS).needsReweigh).toBe(false);
});

test('a pre weight over 25% from a body weight of the last 7 days may be another baby’s', () => {
  const record = { patient: babyWith(), weights: weightsAt('10: 4000') };
  const near = (day) => findBodyWeightNear(record, atAge(day))?.weightG;
  expect([2, 9, 17, 17.001].map(near)).toEqual([3400, 4000, 4000, undefined]);
  expect([2999, 3000, 5000, 5001].map((preG) => mayBeAnotherBaby(preG, { weightG: 4000 }))).toEqual(
    [true, false, false, true],
  );
});
