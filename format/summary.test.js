import { buildPdfFileName, buildSummary } from './summary';
import { buildSummaryHtml } from './summaryHtml';
import { atAge, babyWith, BANDS, feedsAt, weightsAt } from '../tests/support/examples';

const summaryWith = (fields) =>
  buildSummary({
    patient: babyWith(),
    weights: [],
    feeds: [],
    settings: { chartRef: 'WHO', ...BANDS },
    now: atAge(40),
    ...fields,
  });
const daily = (count, row) => Array.from({ length: count }, (_, index) => row(index + 1));

test('past 20 entries, the latest 20 are shown and the rest counted', () => {
  const [weights, feeds] = summaryWith({
    weights: weightsAt(daily(24, (day) => [day, 3400 + day])),
    feeds: feedsAt(daily(21, (day) => [day, 3400, 3400 + day])),
  }).tables;
  expect(weights.rows.map((row) => row.cells[1].main)).toEqual(
    daily(20, (index) => `3,4${String(index + 4).padStart(2, '0')} g`),
  );
  expect(weights.notes).toEqual(['5 earlier entries omitted']);
  expect(feeds.rows).toHaveLength(20);
  expect(feeds.notes[0]).toBe('1 earlier entry omitted');
});

test('exactly 20 omit nothing', () => {
  expect(
    summaryWith({ weights: weightsAt(daily(19, (day) => [day, 3400])) }).tables[0].notes,
  ).toEqual([]);
});

test('whatever is stored stays text in the HTML', () => {
  const patient = babyWith({ mrn: '<script>"&', birthWeightG: 1000 });
  const html = buildSummaryHtml(summaryWith({ patient }), '"><script>');
  expect(html).not.toContain('<script>');
  expect(html).toContain('&lt;script&gt;&quot;&amp;');
  expect(html).toContain('&lt;0.1');
});

test('the file name holds the date and time', () => {
  expect(buildPdfFileName('2026-06-20T09:05-04:00', 'k3a9')).toBe(
    'growth-summary-2026-06-20-0905-k3a9.pdf',
  );
});
