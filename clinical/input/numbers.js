// Each reader returns { value } or { problem }, where the problem names the cause.

const WEIGHT_G = { min: 300, max: 20_000 };
const BAND_LIMIT_G = { min: 1, max: 500 };
const GESTATION_WEEKS = { min: 22, max: 44 };
const GESTATION_DAYS = { min: 0, max: 6 };

const GRAM_SUFFIX = /\s*(g|gm|gms|gr|grams?)\.?$/;
const GROUPED_THOUSANDS = /^([1-9]\d{0,2})[,.'’ ](\d{3})(?!\d)/;

const tidy = (text) => text.normalize('NFKC').trim().toLowerCase();

function parseWholeGrams(text, { isBodyWeight }) {
  const typed = tidy(text);
  if (typed === '') return { problem: 'gramsEmpty' };
  if (/^[-−–]\s*\d/.test(typed)) return { problem: 'gramsNegative' };
  if (/\d\s*(lb|pound|oz|ounce|#)/.test(typed)) return { problem: 'gramsImperial' };
  if (/\d\s*(kg|kilo)/.test(typed)) return { problem: 'gramsKilograms' };

  const number = typed.replace(GRAM_SUFFIX, '').replace(GROUPED_THOUSANDS, '$1$2');
  if (isBodyWeight && /^\d{0,2}[.,]\d+$/.test(number)) return { problem: 'gramsKilograms' };
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(number) ?? [];
  if (!whole) return { problem: 'gramsNotDigits' };
  return Number(fraction) > 0 ? { problem: 'gramsFraction' } : { value: Number(whole) };
}

export function parseWeight(text) {
  const read = parseWholeGrams(text, { isBodyWeight: true });
  if (read.value < WEIGHT_G.min) return { problem: 'weightTooLow' };
  return read.value > WEIGHT_G.max ? { problem: 'weightTooHigh' } : read;
}

/**
 * Whether a weight in a field still being typed may lack its last digit: always with three digits,
 * and with four when a fifth would bring it nearer to the weight expected.
 */
export function mayBeUnfinished(grams, expectedG = 0) {
  const longer = grams * 10;
  return grams < 1000 || (longer <= WEIGHT_G.max && longer - expectedG < expectedG - grams);
}

const within = (value, { min, max }) => value >= min && value <= max;

export function parseBandLimit(text) {
  const read = parseWholeGrams(text, { isBodyWeight: false });
  return read.problem || within(read.value, BAND_LIMIT_G)
    ? read
    : { problem: 'bandRange', ...BAND_LIMIT_G };
}

export const checkBandOrder = (lowG, goodG) => (lowG >= goodG ? { problem: 'bandOrder' } : {});

function readOptionalCount(text, limits, problem) {
  const typed = tidy(text);
  if (typed === '') return { value: null };
  return /^\d+$/.test(typed) && within(Number(typed), limits)
    ? { value: Number(typed) }
    : { problem, ...limits };
}

export const parseGestationDays = (text) =>
  readOptionalCount(text, GESTATION_DAYS, 'gestationDays');

export function parseGestationWeeks(text, daysText) {
  const read = readOptionalCount(text, GESTATION_WEEKS, 'gestationWeeks');
  return read.value === null && tidy(daysText) !== '' ? { problem: 'gestationNoWeeks' } : read;
}
