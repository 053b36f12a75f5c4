// A typed body weight is { unit, text, ounces }. With pounds as its unit, `text` holds the pounds.

import { normalizeNumber, parseWholeGrams } from './numbers';
import { gramsToOunces, OUNCES_PER_POUND, poundsToGrams } from '../units';

export const WEIGHT_UNITS = ['grams', 'kilograms', 'pounds'];

/** A weight of three digits is far more often cut short than real. */
export const MIN_USUAL_WEIGHT_G = 1000;

const WEIGHT_G = { min: 300, max: 20_000 };
const KILOGRAMS = /^(\d*)(?:[.,](\d*))?\s*(?:kgs?|kilo\w*)?$/;

function checkLimits(parsed, context) {
  if (parsed.value < WEIGHT_G.min) return { error: 'weightTooLow', context };
  return parsed.value > WEIGHT_G.max ? { error: 'weightTooHigh', context } : parsed;
}

export const parseWeight = (text) => checkLimits(parseWholeGrams(text, { isWeight: true }));

function parseKilograms(text) {
  const typed = normalizeNumber(text);

  const [, whole, fraction = ''] = KILOGRAMS.exec(typed) ?? [];
  if (!whole && !fraction) {
    const { error } = parseWholeGrams(text, { isWeight: true });
    if (['weightEmpty', 'weightNegative', 'weightImperial'].includes(error)) return { error };
    return { error: /\d\s*g/.test(typed) ? 'kilogramsGrams' : 'notDigits' };
  }
  if (Number(whole) >= 100) return { error: 'kilogramsGrams' };
  if (Number(fraction.slice(3)) > 0) return { error: 'kilogramsFraction' };
  return checkLimits({ value: Number(whole + fraction.padEnd(3, '0').slice(0, 3)) });
}

function parsePoundsAndOunces(poundsText, ouncesText) {
  const pounds = normalizeNumber(poundsText).replace(/\s*(lbs?|pounds?)\.?$/, '');
  const ounces = normalizeNumber(ouncesText)
    .replace(/\s*(oz|ounces?)\.?$/, '')
    .replace(',', '.');

  if (pounds + ounces === '') return { error: 'weightEmpty', context: 'pounds' };
  if (pounds === '') return { error: 'poundsEmpty' };
  if (/^\d*[.,]\d*$/.test(pounds)) return { error: 'poundsFraction' };
  if (!/^\d+$/.test(pounds)) return { error: 'notDigits' };
  if (!/^\d*\.?\d*$/.test(ounces)) return { error: 'ouncesNotNumber' };
  const ounceCount = Number(`0${ounces}`);
  if (ounceCount >= OUNCES_PER_POUND) return { error: 'ouncesTooHigh' };
  return checkLimits({ value: poundsToGrams(Number(pounds), ounceCount) }, 'pounds');
}

/** Whole grams. */
export function parseBodyWeight({ unit, text, ounces }) {
  if (unit === 'pounds') return parsePoundsAndOunces(text, ounces);
  const context = unit === 'kilograms' ? unit : 'withSwitch';
  // Refused pounds and ounces stay what they are until she types again: 9 lb 16 oz is not 9 kg.
  if (ounces) return { error: 'weightImperial', context };
  const parsed = unit === 'kilograms' ? parseKilograms(text) : parseWeight(text);
  return parsed.error ? { ...parsed, context } : parsed;
}

/** A stored weight opens in grams, and a new one empty in the unit last used. */
export const buildBodyWeight = (grams, unit) =>
  grams ? { unit: 'grams', text: String(grams), ounces: '' } : { unit, text: '', ounces: '' };

/** With the fewest decimals that give these grams back. Two always do. A bare "1" would seem unfinished. */
function toPoundsAndOunces(grams) {
  return [0, 1, 2]
    .map((decimals) => {
      const total = Number(gramsToOunces(grams).toFixed(decimals));
      const text = String(Math.floor(total / OUNCES_PER_POUND));
      return { unit: 'pounds', text, ounces: (total % OUNCES_PER_POUND).toFixed(decimals) };
    })
    .find(
      (weight) =>
        poundsToGrams(Number(weight.text), Number(weight.ounces)) === grams &&
        weight.ounces !== '1',
    );
}

/** A valid weight keeps its grams exactly. Anything else keeps its text. */
export function switchUnit(weight, unit) {
  const grams = parseBodyWeight(weight).value;
  if (!grams) return { ...weight, unit };
  if (unit === 'pounds') return toPoundsAndOunces(grams);
  const text = unit === 'grams' ? String(grams) : (grams / 1000).toFixed(grams % 10 === 0 ? 2 : 3);
  return { unit, text, ounces: '' };
}

/**
 * Whether a field that is being typed in may hold only the start of a weight. It may if another digit
 * could follow and it is under half of what is expected: by default, under 1,000 g.
 */
export function mayBeUnfinished({ unit, text, ounces }, expectedG = 2 * MIN_USUAL_WEIGHT_G) {
  // A scale gives at least two decimals.
  if (unit === 'kilograms') return !/[.,]\d\d|k/.test(normalizeNumber(text));
  // "1" may become 10 to 15.
  if (unit === 'pounds' && ['', '1'].includes(normalizeNumber(ounces))) return true;
  const grams = parseBodyWeight({ unit, text, ounces }).value;
  return grams * 10 <= WEIGHT_G.max && grams * 2 < expectedG;
}
