import { assessSitting, getOtherSide, groupIntoSittings } from './sitting';
import { describeSitting } from '../format/feeds';
import { atAge, babyWith, BANDS, feedsAt } from '../tests/support/examples';

const minutes = (count) => count / 1440;
const buildRecord = (rows, note) => ({ patient: babyWith({ note }), feeds: feedsAt(rows) });

function describeAll(rows, note, bands = BANDS) {
  const record = buildRecord(rows, note);
  return groupIntoSittings(record).map((feeds) =>
    describeSitting(assessSitting(feeds, record.patient, bands)),
  );
}

const LEFT = [5, 3210, 3238, 'left'];
const RIGHT = [5.01, 3238, 3256, 'right'];

test.each([
  [1.25, 12, 'both', 'Within the usual 5–15 mL', 'green'],
  [42, 26, undefined, 'Under the usual 50–90 mL', 'amber'],
  [3, 120, 'both', 'Over the usual 30–60 mL', 'neutral'],
  [42, 251, 'both', 'Check the weighings', 'amber'],
  [42, -21, 'left', 'Check the weighings', 'amber'],
  [42, 0, 'left', 'No measurable transfer', 'amber'],
  [0, 1, 'both', 'Under the usual 2–10 mL', 'amber'],
  [0, 2, 'both', 'Within the usual 2–10 mL', 'green'],
  [2, 30, 'left', 'Within the usual 15–30 mL', 'green'],
  [2, 31, 'both', 'Over the usual 15–30 mL', 'neutral'],
  [3.999, 29, 'both', 'Under the usual 30–60 mL', 'amber'],
  [1, 3, 'left', 'One side; a usual feed is 5–15 mL', 'neutral'],
  [4, 29, 'both', 'Under the usual 45–70 mL', 'amber'],
  [29.999, 30, 'both', 'Under the usual 45–70 mL', 'neutral'],
  [30, 50, 'both', 'Within the usual 50–90 mL', 'green'],
  [183.999, 90, 'both', 'Within the usual 50–90 mL', 'green'],
  [184, 19, 'both', 'Low', 'amber'],
  [184, 20, 'left', 'Typical', 'neutral'],
  [184, 60, 'both', 'Good', 'green'],
])('on day %d, %i mL from %s is "%s" in %s', (day, grams, side, label, tone) => {
  expect(describeAll([[day, 3000, 3000 + grams, side]])[0].verdict).toEqual({ label, tone });
});

test.each([
  [41.999, 'Low'],
  [42, 'Under the usual 45–70 mL'],
  [72, 'Under the usual 50–90 mL'],
])('born at 34+0, 10 mL on day %d is "%s"', (day, label) => {
  expect(describeAll([[day, 3000, 3010]], '34+0')[0].verdict.label).toBe(label);
});

test('a total in the low band is amber even from 30 mL', () => {
  expect(
    describeAll([[42, 4000, 4035]], undefined, { ...BANDS, lowBandMaxG: 40 })[0].verdict.tone,
  ).toBe('amber');
});

test.each([
  [[LEFT, RIGHT], '46 mL from the breast', undefined],
  [[LEFT, RIGHT, [5.02, 3256, 3286, 'bottle']], '46 mL from the breast', '76 mL in all'],
  [[LEFT, [5.01, 3238, 3235, 'right']], '25 mL from the breast', undefined],
  [
    [
      [5, 3210, 3200, 'left'],
      [5.01, 3200, 3230, 'bottle'],
    ],
    '0 mL from the breast',
    '30 mL in all',
  ],
  [[[5, 3210, 3230, 'bottle']], '20 mL from a bottle', undefined],
])('%j is %s, and %s', (rows, lead, total) => {
  const [sitting] = describeAll(rows);
  expect([sitting.lead.text, sitting.total?.text]).toEqual([lead, total]);
  expect(sitting.verdict === undefined).toBe(lead.includes('bottle'));
});

test('it lasts 90 minutes from its first feed, whatever the weights', () => {
  const sizes = (last) =>
    groupIntoSittings(buildRecord([LEFT, [5.05, 3100, 3120], [5 + minutes(last), 3300, 3310]])).map(
      ({ length }) => length,
    );
  expect([sizes(90), sizes(91)]).toEqual([[3], [2, 1]]);
});

test('"Other side" starts from the last post weight while the sitting lasts', () => {
  const otherSide = (elapsed, ...rows) =>
    getOtherSide(buildRecord(rows), atAge(5 + minutes(elapsed)));
  expect(otherSide(90, LEFT)).toEqual({ preG: 3238, side: 'right' });
  expect(otherSide(60, LEFT, RIGHT, [5.02, 3256, 3286, 'bottle'])).toEqual({
    preG: 3286,
    side: 'left',
  });
  expect([otherSide(91, LEFT, RIGHT), otherSide(0)]).toEqual([null, null]);
});
