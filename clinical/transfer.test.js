import { feedResultsOf, hasLapsed, otherSideOf, transferOf } from './transfer';
import { describeFeed, describeTransfer } from '../format/feeds';
import { atAge, babyWith, BANDS, feedsAt } from '../tests/support/examples';

const HOUR_IN_DAYS = 1 / 24;
const transfer = (grams, bands = BANDS) =>
  describeTransfer(transferOf({ preG: 4000, postG: 4000 + grams }, bands));
const resultsOf = (rows) => feedResultsOf(babyWith(), feedsAt(rows), BANDS);

test.each([
  [52, '52 g · 52 mL · 1.8 oz', 'Typical'],
  [19, '19 g · 19 mL · 0.7 oz', 'Low'],
  [20, '20 g · 20 mL · 0.7 oz', 'Typical'],
  [59, '59 g · 59 mL · 2.1 oz', 'Typical'],
  [60, '60 g · 60 mL · 2.1 oz', 'Good'],
  [0, 'No measurable transfer', 'Low'],
  [-5, 'No measurable transfer', 'Low'],
])('%i g reads %s, %s', (grams, label, band) => {
  expect(transfer(grams)).toMatchObject({ label, band: { label: band } });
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

test('the usual intake is given under 96 hours only', () => {
  const usual = resultsOf([0, 1, 2, 3.99, 4].map((days) => [days, 3000, 3010])).map(
    (feed) => describeFeed(feed).usual?.match(/\d+–\d+ mL/)[0],
  );
  expect(usual).toEqual(['2–10 mL', '5–15 mL', '15–30 mL', '30–60 mL', undefined]);
});

describe('both sides', () => {
  const first = [5, 3210, 3238, 'left'];

  test('a pair shows its total and the total’s band', () => {
    const [, second] = resultsOf([first, [5 + 2 * HOUR_IN_DAYS, 3238, 3256, 'right']]);
    expect(describeFeed(second).pair).toMatchObject({
      sum: 'Both sides: 28 + 18 = 46 g',
      band: { label: 'Typical' },
    });
  });

  test.each([
    ['the same side', [5.01, 3238, 3256, 'left']],
    ['no side', [5.01, 3238, 3256]],
    ['another pre weight', [5.01, 3239, 3256, 'right']],
    ['over 2 hours later', [5 + 2.1 * HOUR_IN_DAYS, 3238, 3256, 'right']],
  ])('%s makes no pair', (_name, second) => {
    expect(resultsOf([first, second])[1].pair).toBeNull();
  });

  test('a feed is counted in one pair only', () => {
    const results = resultsOf([first, [5.01, 3238, 3256, 'right'], [5.02, 3256, 3260, 'left']]);
    expect(results.map(({ pair }) => pair?.total.grams)).toEqual([undefined, 46, undefined]);
  });

  test('the other side starts from the last post weight, for 2 hours', () => {
    expect(otherSideOf(resultsOf([first]), atAge(5.05))).toEqual({ preG: 3238, side: 'right' });
    expect(otherSideOf(resultsOf([first]), atAge(5.1))).toBeNull();
    expect(otherSideOf(resultsOf([[5, 3210, 3238, 'bottle']]), atAge(5))).toBeNull();
  });
});

test('a draft lapses after 2 hours', () => {
  expect(
    [119, 120].map((minutes) => hasLapsed({ takenAt: atAge(0) }, atAge(minutes / 1440))),
  ).toEqual([false, true]);
});
