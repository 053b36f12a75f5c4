import { formatAge, formatDateTime, formatTimeAgo } from './dates';
import { MINUTE, timestampAfter } from '../clinical/time';

test('an age reads in weeks and days from day 14', () => {
  expect([13.99, 14, 122].map((days) => formatAge(days * 1440 * MINUTE))).toEqual([
    '13 d 23 h',
    '2 wk',
    '17 wk 3 d',
  ]);
});

test('how long ago reads in minutes, hours up to two days, then days', () => {
  const then = '2026-06-01T09:00-04:00';
  expect(
    [-1, 0, 59, 60, 2879, 2880].map((minutes) =>
      formatTimeAgo(then, timestampAfter(then, minutes * MINUTE)),
    ),
  ).toEqual(['1 Jun 2026', 'just now', '59 min ago', '1 h ago', '47 h ago', '2 days ago']);
});

test.each([
  ['2026-06-01T01:30+09:00', '1 Jun 2026, 1:30 AM'],
  ['2026-06-01T23:30-07:00', '1 Jun 2026, 11:30 PM'],
  // This time does not exist in New York, where the test runs.
  ['2026-03-08T02:30+00:00', '8 Mar 2026, 2:30 AM'],
])('%s is shown in its own offset, with the month spelled', (timestamp, shown) => {
  expect(formatDateTime(timestamp)).toBe(shown);
});
