import { getPickedTimestamp } from './dateTimePicking';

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
