// Each parser returns { value } or { error }, where the error names the cause.
import { normalizeInput } from './normalize';
import { poundsToGrams, OUNCES_PER_POUND } from '../units';

const WEIGHT_G = { min: 300, max: 20_000 };
/** A weight of three digits is far more often cut short than real. */
export const MIN_USUAL_WEIGHT_G = 1000;
const BAND_LIMIT_G = { min: 1, max: 500 };
const GESTATION_WEEKS = { min: 22, max: 44 };
const GESTATION_DAYS = { min: 0, max: 6 };

const GRAM_SUFFIX = /\s*(g|gm|gms|gr|grams?)\.?$/;
const GROUPED_THOUSANDS = /^([1-9]\d{0,2})[,.'’ ](\d{3})(?!\d)/;

const normalize = (text) => normalizeInput(text).toLowerCase();

function parseWholeGrams(text, { isBodyWeight }) {
  const typed = normalize(text);
  if (typed === '') return { error: 'gramsEmpty' };
  if (/^-\s*\d/.test(typed)) return { error: 'gramsNegative' };
  if (/\d\s*(lb|pound|oz|ounce|#)/.test(typed)) return { error: 'gramsImperial' };
  if (/\d\s*(kg|kilo)/.test(typed)) return { error: 'gramsKilograms' };

  const number = typed.replace(GRAM_SUFFIX, '').replace(GROUPED_THOUSANDS, '$1$2');
  if (isBodyWeight && /^\d{0,2}[.,]\d+$/.test(number)) return { error: 'gramsKilograms' };
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(number) ?? [];
  if (!whole) return { error: 'notDigits' };
  return Number(fraction) > 0 ? { error: 'gramsFraction' } : { value: Number(whole) };
}

function withinWeightLimits(parsed) {
  if (parsed.value < WEIGHT_G.min) return { error: 'weightTooLow' };
  return parsed.value > WEIGHT_G.max ? { error: 'weightTooHigh' } : parsed;
}

export const parseWeight = (text) =>
  withinWeightLimits(parseWholeGrams(text, { isBodyWeight: true }));

/** Whole grams from whole pounds and optional ounces. A error names its `field`. */
export function parsePoundsAndOunces(poundsText, ouncesText) {
  const pounds = normalize(poundsText).replace(/\s*(lbs?|pounds?)\.?$/, '');
  const ounces = normalize(ouncesText)
    .replace(/\s*(oz|ounces?)\.?$/, '')
    .replace(',', '.');
  const inPounds = (error) => ({ ...error, field: 'pounds' });
  if (pounds === '') return inPounds({ error: 'poundsEmpty' });
  if (/^\d*[.,]\d*$/.test(pounds)) return inPounds({ error: 'poundsFraction' });
  if (!/^\d+$/.test(pounds)) return inPounds({ error: 'notDigits' });
  if (!/^\d*\.?\d*$/.test(ounces)) return { error: 'ouncesNotNumber', field: 'ounces' };
  const ounceCount = Number(`0${ounces}`);
  if (ounceCount >= OUNCES_PER_POUND) return { error: 'ouncesTooHigh', field: 'ounces' };
  const parsed = withinWeightLimits({ value: poundsToGrams(Number(pounds), ounceCount) });
  return parsed.error ? inPounds(parsed) : parsed;
}

/** Ounces not yet typed may follow the pounds, and "1" may become 10 to 15. */
export const ouncesMayBeUnfinished = (text) => ['', '1'].includes(normalize(text));

/**
 * Whether a weight in a field still being typed may lack its last digit: always with three digits,
 * and with four when a fifth would bring it nearer to the weight expected.
 */
export function mayBeUnfinished(grams, expectedG = 0) {
  const longer = grams * 10;
  return (
    grams < MIN_USUAL_WEIGHT_G || (longer <= WEIGHT_G.max && longer - expectedG < expectedG - grams)
  );
}

const within = (value, { min, max }) => value >= min && value <= max;

export function parseBandLimit(text) {
  const parsed = parseWholeGrams(text, { isBodyWeight: false });
  return parsed.error || within(parsed.value, BAND_LIMIT_G)
    ? parsed
    : { error: 'bandRange', ...BAND_LIMIT_G };
}

export const checkBandOrder = (lowG, goodG) => (lowG >= goodG ? { error: 'bandOrder' } : {});

function parseOptionalCount(text, limits, error) {
  const typed = normalize(text);
  if (typed === '') return { value: null };
  return /^\d+$/.test(typed) && within(Number(typed), limits)
    ? { value: Number(typed) }
    : { error, ...limits };
}

export const parseGestationDays = (text) =>
  parseOptionalCount(text, GESTATION_DAYS, 'gestationDays');

export function parseGestationWeeks(text, daysText) {
  const parsed = parseOptionalCount(text, GESTATION_WEEKS, 'gestationWeeks');
  return parsed.value === null && normalize(daysText) !== ''
    ? { error: 'gestationNoWeeks' }
    : parsed;
}
