import {
  checkBandOrder,
  parseBandLimit,
  parseGestationDays,
  parseGestationWeeks,
  parseTopUp,
} from './numbers';
import { formatError } from '../../format/errors';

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

test('equal band limits are refused', () => {
  expect([checkBandOrder(59, 60), checkBandOrder(60, 60)]).toEqual([{}, { error: 'bandOrder' }]);
});

test('the 300 g floor is not for band limits', () => {
  expect(parseBandLimit(' 15 g')).toEqual({ value: 15 });
  expect(formatError(parseBandLimit('0'))).toBe('Enter 1 to 500 g.');
});

test('a top-up is 1 to 300 whole millilitres', () => {
  const parse = (text) => parseTopUp(text).value;
  expect(['1', '300', ' 30 mL', '30.0', '٣٠'].map(parse)).toEqual([1, 300, 30, 30, 30]);
  expect(['', '0', '301', '1.5', '2 oz', '-30', '1,000'].filter(parse)).toEqual([]);
});
