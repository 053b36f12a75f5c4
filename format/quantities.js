import { ounceTenths, splitPoundsAndOunces } from '../clinical/units';
import { t } from '../i18n';

// Intl differs between phones, and a figure must read the same on each and in the PDF.
export const formatInteger = (value) =>
  String(value)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');

export const formatTenths = (tenths) => (tenths / 10).toFixed(1);

export const formatSigned = (value) => (value > 0 ? '+' : '') + formatInteger(value);

export const formatGrams = (grams) => t('unit.grams', { value: formatInteger(grams) });

export const formatGramsRange = ({ lowerG, upperG }) =>
  t('unit.gramsRange', { from: formatInteger(lowerG), to: formatInteger(upperG) });

export const formatOunces = (grams) =>
  t('unit.ounces', { value: formatTenths(ounceTenths(grams)) });

export function formatPounds(grams) {
  const parts = splitPoundsAndOunces(grams);
  return t('unit.pounds', { pounds: parts.pounds, ounces: formatTenths(parts.ounceTenths) });
}

/** Joins the parts that are present into one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
