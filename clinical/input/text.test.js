import { getSearchKey, isConfirmationWord, parseMrn, parseNote, patientWithLikeMrn } from './text';
import { formatError } from '../../format/errors';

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

test('a note holds 120 characters', () => {
  expect([parseNote('🍼'.repeat(120)).error, parseNote('x'.repeat(121)).error]).toEqual([
    undefined,
    'noteTooLong',
  ]);
});
