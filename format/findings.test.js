import { describeFindings, describeHeadline, describeStatus } from './findings';
import { assessLatest, boy, girl } from '../tests/support/examples';

const MEDIAN_48 = 'Median at 48 h: 7.1%; 8.0% after a C-section';
const SLOW_GAINER = '4: 3289; 14: 3515; 28: 3714; 42: 3912';

// prettier-ignore
test.each([
  [girl(), '', 'neutral', 'Birth weight only', undefined],
  [girl(), '2: 3300', 'green', '2.9% loss · Under 7%', MEDIAN_48],
  [girl(), '47h: 3150', 'amber', '7.4% loss · Monitor', MEDIAN_48],
  [girl(), '4: 3020', 'red', '11.2% loss · Assess', '380 g under birth weight at 4 d 0 h'],
  [girl(), '3: 3200; 5: 3020', 'red', '11.2% loss · Assess · Weight down', '380 g under birth weight at 5 d 0 h'],
  [girl(), '3: 3200; 5: 3150', 'amber', 'Weight down · 7.4% loss · Monitor', '50 g under the day 3 weight'],
  [girl(), '3: 3220; 5: 3220', 'amber', 'Slow gain', 'No gain since the day 3 weight'],
  [boy(3600), SLOW_GAINER, 'amber', 'Slow gain · Percentile fall', '+14 g/day for 14 days; usual is about 36'],
  [girl(), '21: 3410', 'amber', 'Slow gain', '+10 g since birth; usual is about 31 g/day from day 14'],
  [boy(3400), '183: 8165; 244: 8200', 'amber', 'Slow gain', '+35 g in 61 days; at least +100 g is expected'],
  [girl(), '14: 3350', 'amber', 'Below birth weight', '50 g under at 2 wk; the target is 2 weeks'],
  [girl(), '10: 3240', 'amber', 'Below expected range', '9 g under the lower limit, 3,249 g'],
  [girl(), '20h: 3170', 'amber', 'Fast early loss', '6.8% loss at 20 h'],
  [girl(), '3: 3850', 'amber', 'Check birth weight', '3,850 g on day 3 is far over 3,400 g at birth'],
  [girl(), '10: 5600', 'amber', 'Check entry', '5,600 g is unusually high for this age'],
  [{ hasGaps: true }, '2: 3150', 'amber', '7.4% loss · Monitor · History may be incomplete', MEDIAN_48],
  [boy(4000), '14: 4050; 56: 5300', 'neutral', 'Percentile 89.6 at birth, 43.2 now', '+1,250 g in 42 days'],
  [boy(3346), '14: 3500', 'neutral', 'WHO percentile 31.2 · +11 g/day', '+154 g in 14 days'],
  [girl(), '5: 3230', 'green', '5.0% loss · Under 7%', '−170 g from birth at 5 d 0 h'],
  [girl(), '1: 3450', 'green', '1.5% gain', 'Median loss at 24 h: 4.2%; 4.9% after a C-section'],
  [girl(1200, '28+0'), '14: 1228', 'neutral', 'Before due date · +2 g/day', 'Gain is not judged before 34 weeks'],
])('%j with %s is %s: %s', (baby, weights, tone, title, line) => {
  const headline = describeHeadline(assessLatest(baby, weights));
  expect([headline.tone, headline.title, headline.lines[0]]).toEqual([tone, title, line]);
});

test.each([
  [girl(), '17.9h', undefined],
  [girl(), '18h', '24 h: 4.2%; 4.9%'],
  [girl(), '37h', '48 h: 7.1%; 8.0%'],
  [girl(), '84h', '72 h: 6.4%; 8.6%'],
  [girl(), '84.1h', undefined],
  [girl(3400, '36+6'), '48h', undefined],
])('%j at %s is told the median at %s', (baby, age, median) => {
  const [line] = describeHeadline(assessLatest(baby, `${age}: 3300`)).lines;
  expect(/^Median at (.*) after/.exec(line)?.[1]).toBe(median);
});

test('the details give each finding’s source, and a note after them', () => {
  expect(describeFindings(assessLatest(girl(), '21: 3300'))).toMatchObject([
    {
      tone: 'amber',
      label: 'Below birth weight',
      source: expect.stringContaining('day 14 target'),
    },
    {
      tone: 'neutral',
      line: expect.stringMatching(/^Percentile 64\.1 at birth/),
      source: expect.stringContaining('NICE'),
    },
  ]);
});

test('a row has one badge, and keeps a loss of 7% or a check beside it', () => {
  expect(describeStatus(assessLatest(girl(), '3: 3850; 5: 3150'))).toMatchObject({
    badge: { tone: 'amber', label: 'Weight down +2 more' },
    change: { tone: 'amber', label: '7.4% loss · Monitor' },
    checks: ['Check birth weight'],
  });
});

test('from day 14 a gain from birth is plain text, with no badge', () => {
  const { badge, change } = describeStatus(assessLatest(girl(), '14: 3500'));
  expect([badge, change.tone, change.label]).toEqual([undefined, 'neutral', '2.9% gain']);
});
