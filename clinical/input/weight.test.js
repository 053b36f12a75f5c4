import * as fc from 'fast-check';

import {
  buildBodyWeight,
  mayBeUnfinished,
  parseBodyWeight,
  parseWeight,
  switchUnit,
} from './weight';
import { formatError } from '../../format/errors';
import { formatPounds } from '../../format/quantities';
import { SEEDED } from '../../tests/support/examples';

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
    expect(parseBodyWeight({ unit: 'pounds', text: pounds, ounces })).toEqual({ value });
  });

  test.each([
    ['7', '16', 'under 16'],
    ['7', '-1', 'as a number'],
    ['7', '8½', 'as a number'],
    ['7.5', '', 'whole pounds'],
    ['', '8', 'pounds as well'],
    ['7 8', '', 'digits only'],
    ['45', '', 'Too high'],
    ['0', '10', 'Too low'],
  ])('%j lb %j oz is refused: %s', (text, ounces, cause) => {
    expect(formatError(parseBodyWeight({ unit: 'pounds', text, ounces }))).toContain(cause);
  });
});

test.each(
  'arab arabext deva beng guru gujr orya tamldec telu knda mlym thai laoo tibt mymr khmr'.split(
    ' ',
  ),
)('digits in the %s script are read', (numberingSystem) => {
  expect(parseWeight((3409).toLocaleString('en', { numberingSystem }))).toEqual({ value: 3409 });
});

describe('kilograms', () => {
  const parse = (text) => parseBodyWeight({ unit: 'kilograms', text });

  test.each([
    ...['3.26', '3,26', '3.260', ' 3.26 KG', '٣٫٢٦', '3.2600'].map((text) => [text, 3260]),
    ['3', 3000],
    ['3.', 3000],
    ['.85', 850],
    ['1.005', 1005],
  ])('%j is %i g', (text, value) => {
    expect(parse(text)).toEqual({ value });
  });

  test.each([
    ['3260', 'looks like grams'],
    ['3,260 g', 'looks like grams'],
    ['3.2655', 'three decimals'],
    ['7 lb', 'pounds or ounces'],
    ['-3.2', 'negative'],
    ['3.2.6', 'digits only'],
    ['0.299', 'Too low'],
    ['20.001', 'Too high'],
    ['', 'in kilograms'],
  ])('%j is refused: %s', (text, cause) => {
    expect(formatError(parse(text))).toContain(cause);
  });
});

test('switching unit keeps every valid weight’s grams exactly, and any other text', () => {
  const changed = [];
  for (let grams = 300; grams <= 20_000; grams += 1) {
    const switched = ['pounds', 'kilograms', 'grams'].reduce(switchUnit, buildBodyWeight(grams));
    if (switched.text !== String(grams)) changed.push(grams);
  }
  expect(changed).toEqual([]);
  expect(switchUnit(buildBodyWeight(3402), 'pounds')).toEqual({
    unit: 'pounds',
    text: '7',
    ounces: '8',
  });
  const refused = { unit: 'pounds', text: '9', ounces: '16' };
  expect(['kilograms', 'pounds'].reduce(switchUnit, refused)).toEqual(refused);
  expect(switchUnit({ unit: 'grams', text: '3.26' }, 'kilograms').text).toBe('3.26');
});

test.each([
  [{ text: '999' }, undefined, true],
  [{ text: '1000' }, undefined, false],
  [{ text: '315' }, 3400, true],
  [{ text: '3150' }, 3400, false],
  [{ text: '1025' }, 3400, true],
  [{ text: '1025' }, 1100, false],
  [{ text: '988' }, 980, false],
  [{ text: '2000' }, 15_000, true],
  [{ text: '2001' }, 15_000, false],
  ...['3', '3.', '3,2'].map((text) => [{ unit: 'kilograms', text }, 3400, true]),
  [{ unit: 'pounds', text: '1', ounces: '2' }, 4100, true],
  [{ unit: 'kilograms', text: '3.20' }, 3400, false],
  ...['', '1'].map((ounces) => [{ unit: 'pounds', text: '7', ounces }, 3400, true]),
  ...['0', '15'].map((ounces) => [{ unit: 'pounds', text: '7', ounces }, 3400, false]),
])('%j, where %s g is expected, may be unfinished: %s', (weight, expectedG, isUnfinished) => {
  expect(mayBeUnfinished(weight, expectedG)).toBe(isUnfinished);
});
