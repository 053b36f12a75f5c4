import { ounceTenths, poundsAndOunces } from '../clinical/units';
import { t } from '../i18n';

// Intl differs between phones, and a figure must read the same on each and in the PDF.
export const wholeNumber = (value) =>
  String(value)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');

export const oneDecimal = (tenths) => (tenths / 10).toFixed(1);

export const signed = (value) => (value > 0 ? '+' : '') + wholeNumber(value);

export const gramsText = (grams) => t('unit.grams', { value: wholeNumber(grams) });

export const gramsRangeText = ({ lowerG, upperG }) =>
  t('unit.gramsRange', { from: wholeNumber(lowerG), to: wholeNumber(upperG) });

export const ouncesText = (grams) => t('unit.ounces', { value: oneDecimal(ounceTenths(grams)) });

export function poundsText(grams) {
  const parts = poundsAndOunces(grams);
  return t('unit.pounds', { pounds: parts.pounds, ounces: oneDecimal(parts.ounceTenths) });
}

/** Joins the parts that are present into one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
