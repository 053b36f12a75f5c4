import * as fc from 'fast-check';

import { elapsed, isTimestamp, MINUTE, timestampAfter } from './time';
import { getPickedTimestamp } from '../components/ui/dateTimePicking';
import { formatAge, formatTimeAgo, formatCalendarDate, formatDateTime } from '../format/dates';
import { localTimestamp } from '../services/clock';
import { assessmentsWith, SEEDED } from '../tests/support/examples';

test('age is elapsed time across a clock change, not calendar days', () => {
  const [born, weighed] = ['2026-03-07T09:00', '2026-03-09T09:00'].map((time) =>
    localTimestamp(new Date(time)),
  );
  expect([born, weighed]).toEqual(['2026-03-07T09:00-05:00', '2026-03-09T09:00-04:00']);
  expect(formatAge(elapsed(born, weighed))).toBe('1 d 23 h');
});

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
  [
    'a correction after a flight',
    '2026-06-01T01:35',
    { original: '2026-06-01T01:30-07:00' },
    '-07:00',
  ],
  ['a move to another date', '2026-01-31T01:30', { original: '2026-06-01T01:30-07:00' }, '-07:00'],
  [
    'the day the clocks change',
    '2026-03-08T01:00',
    { original: '2026-03-08T04:00-04:00' },
    '-05:00',
  ],
  ['the repeated hour', '2026-11-01T01:30', {}, '-04:00'],
  [
    'the repeated hour, at the birth',
    '2026-11-01T01:30',
    { earliest: '2026-11-01T01:30-04:00' },
    '-04:00',
  ],
  [
    'the repeated hour, after a birth in it',
    '2026-11-01T01:30',
    { earliest: '2026-11-01T01:31-04:00' },
    '-05:00',
  ],
  [
    'the repeated hour, left as it was',
    '2026-11-01T01:30',
    { value: '2026-11-01T01:30-05:00' },
    '-05:00',
  ],
  ['after the repeated hour', '2026-11-01T02:00', {}, '-05:00'],
])('a time picked for %s', (_name, wallClock, field, offset) => {
  expect(getPickedTimestamp(wallClock, { earliest: '2026-01-01T00:00-05:00', ...field })).toBe(
    wallClock + offset,
  );
});

test('times are cut to the minute', () => {
  expect(localTimestamp(new Date('2026-06-01T01:30:59.999'))).toBe('2026-06-01T01:30-04:00');
});

test.each([
  ['2026-06-01T01:30+09:00', '1 Jun 2026, 1:30 AM'],
  ['2026-06-01T23:30-07:00', '1 Jun 2026, 11:30 PM'],
  // This time does not exist in New York, where the test runs.
  ['2026-03-08T02:30+00:00', '8 Mar 2026, 2:30 AM'],
])('%s is shown in its own offset, with the month spelled', (timestamp, shown) => {
  expect(formatDateTime(timestamp)).toBe(shown);
});

test('a derived date uses the offset of the birth', () => {
  expect(formatCalendarDate(timestampAfter('2026-06-01T01:30+09:00', 14 * 24 * 60 * MINUTE))).toBe(
    '15 Jun 2026',
  );
});

test('a derived timestamp is valid and as far on as asked', () => {
  const offsets = fc.constantFrom('+00:00', '-05:00', '+05:45', '+14:00', '-03:30');
  fc.assert(
    fc.property(offsets, fc.nat(600_000), (offset, minutes) => {
      const from = `2027-12-31T23:59${offset}`;
      const later = timestampAfter(from, minutes * MINUTE);
      expect([isTimestamp(later), elapsed(from, later)]).toEqual([true, minutes * MINUTE]);
    }),
    SEEDED,
  );
});

test('entries are in time order with birth first, and two in one minute are both kept', () => {
  const assessments = assessmentsWith([
    [3, 3100],
    [0, 3390],
    [1, 3300],
    [1, 3310],
  ]);
  expect(assessments.map(({ weightG }) => weightG)).toEqual([3400, 3390, 3300, 3310, 3100]);
});
