// Each parser returns { value } or { error }, where the error names the cause.
import { normalizeInput } from './normalize';

const TOP_UP_ML = { min: 1, max: 300 };
const BAND_LIMIT_G = { min: 1, max: 500 };
const GESTATION_WEEKS = { min: 22, max: 44 };
const GESTATION_DAYS = { min: 0, max: 6 };

const GRAM_SUFFIX = /\s*(g|gm|gms|gr|grams?)\.?$/;
const GROUPED_THOUSANDS = /^([1-9]\d{0,2})[,.'’ ](\d{3})(?!\d)/;

export const normalizeNumber = (text) => normalizeInput(text).toLowerCase();

export function parseWholeGrams(text, { isWeight }) {
  const typed = normalizeNumber(text);
  if (typed === '') return { error: 'weightEmpty' };
  if (/^-\s*\d/.test(typed)) return { error: 'weightNegative' };
  if (/\d\s*(lb|pound|oz|ounce|#)/.test(typed)) return { error: 'weightImperial' };
  if (/\d\s*(kg|kilo)/.test(typed)) return { error: 'gramsKilograms' };

  const number = typed.replace(GRAM_SUFFIX, '').replace(GROUPED_THOUSANDS, '$1$2');
  if (isWeight && /^\d{0,2}[.,]\d+$/.test(number)) return { error: 'gramsKilograms' };
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(number) ?? [];
  if (!whole) return { error: 'notDigits' };
  return Number(fraction) > 0 ? { error: 'gramsFraction' } : { value: Number(whole) };
}

const within = (value, { min, max }) => value >= min && value <= max;

export function parseBandLimit(text) {
  const parsed = parseWholeGrams(text, { isWeight: false });
  const isMistyped = parsed.error && parsed.error !== 'weightEmpty';
  return isMistyped || within(parsed.value, BAND_LIMIT_G)
    ? parsed
    : { error: 'bandRange', ...BAND_LIMIT_G };
}

export function parseTopUp(text) {
  const typed = normalizeNumber(text).replace(/(?:[.,]0?)?\s*(?:mls?|cc)?$/, '');
  if (typed === '') return { error: 'topUpEmpty' };
  return parseOptionalCount(typed, TOP_UP_ML, 'topUpRange');
}

export const checkBandOrder = (lowG, goodG) => (lowG >= goodG ? { error: 'bandOrder' } : {});

function parseOptionalCount(text, limits, error) {
  const typed = normalizeNumber(text);
  if (typed === '') return { value: null };
  return /^\d+$/.test(typed) && within(Number(typed), limits)
    ? { value: Number(typed) }
    : { error, ...limits };
}

export const parseGestationDays = (text) =>
  parseOptionalCount(text, GESTATION_DAYS, 'gestationDays');

export function parseGestationWeeks(text, daysText) {
  const parsed = parseOptionalCount(text, GESTATION_WEEKS, 'gestationWeeks');
  return parsed.value === null && normalizeNumber(daysText) !== ''
    ? { error: 'gestationNoWeeks' }
    : parsed;
}
