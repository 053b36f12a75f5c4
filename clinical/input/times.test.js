import { validateBirthTime, validateEntryTime } from './times';
import { formatError } from '../../format/errors';
import { atAge, BIRTH_AT, feedsAt, weightsAt } from '../../tests/support/examples';

describe('times', () => {
  const now = atAge(10);

  test('an entry may be in the birth minute or this one, and no further', () => {
    const errorAt = (days) => validateEntryTime(atAge(days), { birthAt: BIRTH_AT, now }).error;
    expect([-1 / 1440, 0, 10, 10 + 1 / 1440].map(errorAt)).toEqual([
      'timeBeforeBirth',
      undefined,
      undefined,
      'timeFuture',
    ]);
    expect(validateEntryTime('', { now }).error).toBe('timeIncomplete');
  });

  test('a birth moved past an entry names the first one in the way', () => {
    const entries = { weights: weightsAt([[3, 3100]]), feeds: feedsAt([[2, 3200, 3220]]), now };
    expect(formatError(validateBirthTime(atAge(4), entries))).toContain(
      'feed of 3 Jun 2026, 9:00 AM',
    );
    expect(validateBirthTime(atAge(2), entries)).toEqual({ value: atAge(2) });
    expect(validateBirthTime('0026-06-01T09:00-04:00', entries).error).toBe('birthYear');
  });
});

test('the first minute of 2000 is the earliest birth', () => {
  const errorAt = (at) => validateBirthTime(at, { weights: [], feeds: [], now: BIRTH_AT }).error;
  expect(['2000-01-01T00:00+00:00', '1999-12-31T23:59+00:00'].map(errorAt)).toEqual([
    undefined,
    'birthYear',
  ]);
});
