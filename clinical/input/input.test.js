import * as fc from 'fast-check';

import {
  checkBandOrder,
  mayBeUnfinished,
  parseBandLimit,
  parseGestationDays,
  parseGestationWeeks,
  parsePoundsAndOunces,
  ouncesMayBeUnfinished,
  parseWeight,
} from './numbers';
import { isConfirmationWord, parseMrn, parseNote, patientWithLikeMrn, getSearchKey } from './text';
import { validateBirthTime, validateEntryTime } from './times';
import { formatError } from '../../format/errors';
import { formatPounds } from '../../format/quantities';
import { atAge, BIRTH_AT, feedsAt, SEEDED, weightsAt } from '../../tests/support/examples';

describe('grams', () => {
  test.each([
    '3400',
    ' 3400 ',
    '3,400',
    '3 400',
    '3.400',
    '3400 g',
    '3400G',
    '3\u202f400',
    '3\u00a0400 grams',
    '3’400',
    '３４００',
    '٣٤٠٠',
    '٣٬٤٠٠',
    '۳۴۰۰',
    '३४००',
    '৩৪০০',
    '\u200e3400\u200f',
    '\u206634\u00ad00\u2069',
    '03400',
    '3400.0',
    '3400\n',
  ])('%j is 3,400 g', (typed) => {
    expect(parseWeight(typed)).toEqual({ value: 3400 });
  });

  test.each([
    ...[
      '3.4',
      '3,4',
      '3,45',
      '7.8',
      '٣٫٤',
      '3.45',
      '.85',
      '3.4 kg',
      '3kg',
      '1.2345',
      '3.400 kg',
    ].map((typed) => [typed, 'kilograms']),
    ...['3400.5', '3,400.5', '3400,5'].map((typed) => [typed, 'whole grams']),
    ...['7 lb 8', '7lbs', '120 oz'].map((typed) => [typed, 'pounds or ounces']),
    ...['1e3', '0x800', '34 00', '34O0', 'Infinity'].map((typed) => [typed, 'digits only']),
    ['-3400', 'negative'],
    ['299', 'Too low'],
    ['20001', 'Too high'],
    ['9'.repeat(400), 'Too high'],
    ['', 'Enter the weight'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(formatError(parseWeight(typed))).toContain(cause);
  });

  test('any weight in range reads the same however its thousands are grouped', () => {
    const separators = fc.constantFrom('', ',', '.', ' ', "'");
    fc.assert(
      fc.property(
        fc.integer({ min: 300, max: 20_000 }),
        separators,
        fc.constantFrom('', 'g', ' g '),
        (grams, separator, unit) => {
          expect(parseWeight(grams.toLocaleString('en-US').replace(',', separator) + unit)).toEqual(
            {
              value: grams,
            },
          );
        },
      ),
      SEEDED,
    );
  });

  test('any text gives a weight in range or a worded error', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- gke') }), (typed) => {
        const read = parseWeight(typed);
        expect(
          read.error
            ? /^[A-Z].* .*\.$/.test(formatError(read))
            : read.value >= 300 && read.value <= 20_000,
        ).toBe(true);
      }),
      SEEDED,
    );
  });

  test('a verdict waits on three digits, and on four when five are likelier', () => {
    expect([mayBeUnfinished(315, 3400), mayBeUnfinished(3150, 3400)]).toEqual([true, false]);
    expect([mayBeUnfinished(1050, 9800), mayBeUnfinished(1050, 3400)]).toEqual([true, false]);
  });

  test('the 300 g floor is not for band limits', () => {
    expect(parseBandLimit(' 15 g')).toEqual({ value: 15 });
    expect(formatError(parseBandLimit('0'))).toBe('Enter 1 to 500 g.');
  });

  test('pounds and ounces carry at 16', () => {
    expect([3402, 3628].map(formatPounds)).toEqual(['7 lb 8.0 oz', '8 lb 0.0 oz']);
  });
});

describe('pounds and ounces', () => {
  test.each([
    ['7', '8', 3402],
    ['7', '8.5', 3416],
    ['7 lb', '8,5 oz', 3416],
    ['٧', '٨٫٥', 3416],
    ['8', '', 3629],
    ['8', '.', 3629],
    ['7', '15.9', 3626],
    ['0', '12', 340],
  ])('%j lb %j oz is %i g', (pounds, ounces, value) => {
    expect(parsePoundsAndOunces(pounds, ounces)).toEqual({ value });
  });

  test.each([
    ['7', '16', 'ounces', 'under 16'],
    ['7', '-1', 'ounces', 'as a number'],
    ['7', '8½', 'ounces', 'as a number'],
    ['7.5', '', 'pounds', 'whole pounds'],
    ['', '8', 'pounds', 'pounds as well'],
    ['7 8', '', 'pounds', 'digits only'],
    ['45', '', 'pounds', 'Too high'],
    ['0', '10', 'pounds', 'Too low'],
  ])('%j lb %j oz is refused in %s: %s', (pounds, ounces, field, cause) => {
    const parsed = parsePoundsAndOunces(pounds, ounces);
    expect([parsed.field, formatError(parsed)]).toEqual([field, expect.stringContaining(cause)]);
  });

  test('a verdict waits for the ounces', () => {
    expect(['', '1', '0', '15'].map(ouncesMayBeUnfinished)).toEqual([true, true, false, false]);
  });
});

test('the confirmation word needs no capitals', () => {
  expect(
    ['DELETE', 'delete ', 'DELET', ''].map((text) => isConfirmationWord(text, 'DELETE')),
  ).toEqual([true, true, false, false]);
});

describe('MRN', () => {
  test.each(['943 476 5919', ' 943\u00a0476\u00a05919 ', '९४३ ४७६ ५९१९'])(
    '%j is 9434765919',
    (typed) => {
      expect(parseMrn(typed).value).toBe('9434765919');
    },
  );

  test('one that differs only in hyphens is like another', () => {
    const like = (mrn) => patientWithLikeMrn(mrn, [{ mrn: 'A-100' }])?.mrn;
    expect(['a100', 'A-10-0', 'a-100', 'A101'].map(like)).toEqual([
      'A-100',
      'A-100',
      undefined,
      undefined,
    ]);
  });

  test.each(['A-100', ' a-100 ', 'A–100', '\u200bA-100\n'])('%j already exists', (typed) => {
    expect(formatError(parseMrn(typed, [{ mrn: 'A-100' }]))).toBe('MRN already exists');
  });

  test('leading zeros are kept and count', () => {
    expect(parseMrn('00123', [{ mrn: '123' }]).value).toBe('00123');
  });

  test.each([
    ['', 'Enter the MRN'],
    ['Jane Doe', 'Names are not allowed'],
    ['A/1', 'hyphens only'],
    ['é1', 'hyphens only'],
    ['1'.repeat(31), 'at most 30'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(formatError(parseMrn(typed))).toContain(cause);
  });

  test('one with no digit is warned about but accepted', () => {
    expect(parseMrn('Jane-Doe')).toEqual({ value: 'Jane-Doe', looksLikeName: true });
    expect(parseMrn('1'.repeat(30)).looksLikeName).toBe(false);
  });

  test('a search ignores case, spaces and hyphens', () => {
    expect([' a 100', 'a100', 'A-100'].map(getSearchKey)).toEqual(['A100', 'A100', 'A100']);
  });
});

test('gestation is 22 to 44 weeks and 0 to 6 days', () => {
  expect(
    ['21', '22', '44', '45', '35.5'].map((typed) => parseGestationWeeks(typed, '').value),
  ).toEqual([undefined, 22, 44, undefined, undefined]);
  expect(['0', '6', '7', ''].map((typed) => parseGestationDays(typed).value)).toEqual([
    0,
    6,
    undefined,
    null,
  ]);
});

test('a note holds 120 characters', () => {
  expect([parseNote('🍼'.repeat(120)).error, parseNote('x'.repeat(121)).error]).toEqual([
    undefined,
    'noteTooLong',
  ]);
});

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

test.each(
  'arab arabext deva beng guru gujr orya tamldec telu knda mlym thai laoo tibt mymr khmr'.split(
    ' ',
  ),
)('digits in the %s script are read', (numberingSystem) => {
  expect(parseWeight((3409).toLocaleString('en', { numberingSystem }))).toEqual({ value: 3409 });
});

test.each([
  [999, 0, true],
  [1000, 0, false],
  [1000, 5500, false],
  [1000, 5501, true],
  [2000, 15_000, true],
  [2001, 15_000, false],
])('%i g, where %i g is expected, may lack a digit: %s', (grams, expectedG, mayLack) => {
  expect(mayBeUnfinished(grams, expectedG)).toBe(mayLack);
});

test('equal band limits are refused', () => {
  expect([checkBandOrder(59, 60), checkBandOrder(60, 60)]).toEqual([{}, { error: 'bandOrder' }]);
});

test('the first minute of 2000 is the earliest birth', () => {
  const errorAt = (at) => validateBirthTime(at, { weights: [], feeds: [], now: BIRTH_AT }).error;
  expect(['2000-01-01T00:00+00:00', '1999-12-31T23:59+00:00'].map(errorAt)).toEqual([
    undefined,
    'birthYear',
  ]);
});
