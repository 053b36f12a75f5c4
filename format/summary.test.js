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
  expect(weights.rows.map((row) => row[2][0].text)).toEqual(
    daily(20, (index) => `3,4${String(index + 4).padStart(2, '0')} g`),
  );
  expect(weights.note).toBe('5 earlier entries omitted');
  expect(feeds.rows).toHaveLength(20);
  expect(feeds.note).toBe('1 earlier entry omitted');
});

test('exactly 20 omit nothing', () => {
  expect(summaryWith({ weights: weightsAt(daily(19, (day) => [day, 3400])) }).tables[0].note).toBe(
    '',
  );
});

const formatRow = (cells) => cells.map((parts) => parts.map(({ text }) => text).join(' · '));

test('a red loss is the headline, and each column has one meaning', () => {
  const { headline, tables } = summaryWith({ weights: weightsAt('2: 3200; 3: 1900') });
  expect(headline).toMatchObject({
    tone: 'red',
    lines: [{ label: '44.1% loss · Assess' }, { label: 'Check entry' }],
  });
  expect(formatRow(tables[0].rows[2]).slice(4)).toEqual([
    '44.1% loss',
    '−1,300 g/day',
    '<0.1',
    '10% or more · Assess +1 more · Check entry',
  ]);
});

test('a sitting that is cut short by the limit keeps its whole total', () => {
  const sitting = [
    [1, 3210, 3215, 'left'],
    [1.01, 3215, 3222, 'right'],
  ];
  const feeds = feedsAt([...sitting, ...daily(19, (day) => [day + 1, 3400, 3450])]);
  expect(formatRow(summaryWith({ feeds }).tables[1].rows[0]).at(-1)).toBe(
    '12 mL from the breast · Within the usual 5–15 mL',
  );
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
