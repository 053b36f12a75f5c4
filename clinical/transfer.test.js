import {
  assessFeeds,
  assessTransfer,
  bodyWeightNear,
  getContinuations,
  mayBeAnotherBaby,
  nextInSitting,
} from './transfer';
import { describeTotal, describeTransfer } from '../format/feeds';
import { atAge, babyWith, BANDS, feedsAt, weightsAt } from '../tests/support/examples';

const hours = (count) => count / 24;
const transfer = (grams, bands = BANDS) => describeTransfer(assessTransfer(grams, { bands }));
const getResults = (rows, note) => assessFeeds(babyWith({ note }), feedsAt(rows), BANDS);
const feedOn = (day, grams, side, note) =>
  describeTransfer(getResults([[day, 3000, 3000 + grams, side]], note)[0].transfer);

test.each([
  [52, '52 g · 52 mL · 1.8 oz', 'Typical', 'neutral'],
  [1, '1 g · 1 mL · 0.0 oz', 'Low', 'amber'],
  [19, '19 g · 19 mL · 0.7 oz', 'Low', 'amber'],
  [20, '20 g · 20 mL · 0.7 oz', 'Typical', 'neutral'],
  [59, '59 g · 59 mL · 2.1 oz', 'Typical', 'neutral'],
  [60, '60 g · 60 mL · 2.1 oz', 'Good', 'green'],
  [251, '251 g · 251 mL · 8.9 oz', 'Good', 'neutral'],
  [0, 'No measurable transfer', 'Low', 'amber'],
  [-5, 'No measurable transfer', 'Low', 'amber'],
])('%i g reads %s, %s', (grams, label, band, tone) => {
  expect(transfer(grams)).toMatchObject({ label, band: { label: band, tone } });
});

test('bands follow the settings', () => {
  expect(transfer(30, { lowBandMaxG: 10, goodBandMinG: 30 }).band.label).toBe('Good');
});

test('a fall of over 20 g or a transfer over 250 g asks for a re-weigh', () => {
  expect([-21, -20, 250, 251].map((grams) => Boolean(transfer(grams).reweigh))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

describe('judged for age', () => {
  test.each([
    [hours(30), 12, 'Within the usual 5–15 mL', 'green', 'Low'],
    [hours(90), 20, 'Under the usual 30–60 mL', 'amber', 'Typical'],
    [0, 1, 'Under the usual 2–10 mL', 'amber', 'Low'],
    [0, 2, 'Within the usual 2–10 mL', 'green', 'Low'],
    [2, 30, 'Within the usual 15–30 mL', 'green', 'Typical'],
    [2, 31, 'Over the usual 15–30 mL', 'green', 'Typical'],
    [3.999, 61, 'Over the usual 30–60 mL', 'green', 'Good'],
  ])('on day %d, %i mL is %s', (day, grams, label, tone, band) => {
    expect(feedOn(day, grams, 'both')).toMatchObject({
      verdict: { label, tone },
      band: { label: band, tone: 'neutral' },
      usual: undefined,
    });
  });

  test.each([
    [1, 0, 'bottle', undefined, undefined, 'amber'],
    [1, 70, 'bottle', undefined, undefined, 'neutral'],
    [1, 3, 'left', undefined, '5–15 mL', 'neutral'],
    [10, 70, 'right', undefined, 'about 45–70 mL', 'neutral'],
    [4, 10, 'both', undefined, 'about 45–70 mL', 'amber'],
    [29.999, 70, undefined, undefined, 'about 45–70 mL', 'green'],
    [30, 30, 'both', undefined, 'about 50–90 mL', 'neutral'],
    [183.999, 70, 'both', undefined, 'about 50–90 mL', 'green'],
    [184, 70, 'both', undefined, undefined, 'green'],
    [41.999, 10, 'both', '34+0', undefined, 'amber'],
    [42, 10, 'both', '34+0', 'about 45–70 mL', 'amber'],
    [71, 10, 'both', '34+0', 'about 45–70 mL', 'amber'],
  ])(
    'on day %d, %i mL from %s (born at %s) shows %s and a %s band',
    (day, grams, side, note, usual, tone) => {
      expect(feedOn(day, grams, side, note)).toMatchObject({
        verdict: undefined,
        usual: usual && `Usual at this age: ${usual} a feed`,
        band: { tone },
      });
    },
  );
});

describe('a sitting', () => {
  const left = [5, 3210, 3238, 'left'];
  const right = [5.01, 3238, 3256, 'right'];
  const getTotals = (...rows) => getResults(rows).map(({ total }) => total && describeTotal(total));

  test('shows one breast total with its band, then any bottle', () => {
    const breast = { sum: '28 + 18 = 46 g', band: { label: 'Typical' } };
    expect(getTotals(left, right)).toMatchObject([undefined, { breast, withBottle: undefined }]);
    expect(getTotals(left, right, [5.02, 3256, 3286, 'bottle'])).toMatchObject([
      undefined,
      undefined,
      { breast, withBottle: '46 breast + 30 bottle = 76 mL' },
    ]);
  });

  test('has its total judged for age, and a fall counts against it', () => {
    expect(getTotals([3, 3210, 3238, 'left'], [3.01, 3238, 3235, 'right'])[1].breast).toMatchObject(
      {
        sum: '28 − 3 = 25 g',
        verdict: { label: 'Under the usual 30–60 mL', tone: 'amber' },
      },
    );
  });

  test('never gives a total under nothing', () => {
    expect(getTotals([5, 3210, 3200, 'left'], [5.01, 3200, 3230, 'bottle'])[1]).toMatchObject({
      breast: { sum: 'No measurable transfer', band: { label: 'Low', tone: 'amber' } },
      withBottle: '0 breast + 30 bottle = 30 mL',
    });
  });

  test('of bottles alone has no band', () => {
    expect(getTotals([5, 3210, 3230, 'bottle'], [5.01, 3230, 3240, 'bottle'])[1]).toEqual({
      withBottle: '0 breast + 30 bottle = 30 mL',
    });
  });

  test.each([
    [5 + hours(2), 3238, true],
    [5.001 + hours(2), 3238, false],
    [5.01, 3243, true],
    [5.01, 3233, true],
    [5.01, 3244, false],
    [5.01, 3232, false],
  ])('on day %d from %i g goes on: %s', (day, preG, goesOn) => {
    expect(getTotals(left, [day, preG, 3260])[1] !== undefined).toBe(goesOn);
    expect(nextInSitting(babyWith(), feedsAt([left, [day, preG, 3260]]), 'f0')?.id).toBe(
      goesOn ? 'f1' : undefined,
    );
  });

  test('lasts 2 hours from its first feed, not its latest', () => {
    expect(getTotals(left, [5.06, 3238, 3256], [5.1, 3256, 3260]).map(Boolean)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('can go on from the last post weight after a breast feed', () => {
    const continuations = (day, ...rows) =>
      getContinuations({ patient: babyWith(), feeds: feedsAt(rows) }, atAge(day));
    expect(continuations(5 + hours(2), left)).toEqual({
      otherSide: { preG: 3238, side: 'right' },
      topUp: { preG: 3238, side: 'bottle' },
    });
    expect(continuations(5.02, left, right).otherSide).toEqual({ preG: 3256, side: 'left' });
    expect(continuations(5.001 + hours(2), left, right)).toBeNull();
    expect(continuations(5, [5, 3210, 3238, 'bottle'])).toBeNull();
    expect(continuations(5)).toBeNull();
  });
});

test('a pre weight over 25% from a body weight of the last 7 days may be another baby’s', () => {
  const near = (day) => bodyWeightNear(babyWith(), weightsAt('10: 4000'), atAge(day))?.weightG;
  expect([2, 9, 17, 17.001].map(near)).toEqual([3400, 4000, 4000, undefined]);
  expect([2999, 3000, 5000, 5001].map((preG) => mayBeAnotherBaby(preG, { weightG: 4000 }))).toEqual(
    [true, false, false, true],
  );
});
