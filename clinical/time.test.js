import * as fc from 'fast-check';

import { elapsed, isTimestamp, MINUTE, timestampAfter } from './time';
import { formatAge, formatCalendarDate } from '../format/dates';
import { toLocalTimestamp } from '../services/clock';
import { assessmentsWith, SEEDED } from '../tests/support/examples';

test('age is elapsed time across a clock change, not calendar days', () => {
  const [born, weighed] = ['2026-03-07T09:00', '2026-03-09T09:00'].map((time) =>
    toLocalTimestamp(new Date(time)),
  );
  expect([born, weighed]).toEqual(['2026-03-07T09:00-05:00', '2026-03-09T09:00-04:00']);
  expect(formatAge(elapsed(born, weighed))).toBe('1 d 23 h');
});

test('times are cut to the minute', () => {
  expect(toLocalTimestamp(new Date('2026-06-01T01:30:59.999'))).toBe('2026-06-01T01:30-04:00');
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
