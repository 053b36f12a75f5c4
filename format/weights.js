import { formatAge, formatElapsed } from './dates';
import { formatGrams, formatSigned, formatTenths, joinParts } from './quantities';
import { t } from '../i18n';

const LOWEST_SHOWN = 0.1;
const HIGHEST_SHOWN = 99.9;

export function formatPercentile({ percentile }) {
  if (percentile < LOWEST_SHOWN) return `<${LOWEST_SHOWN}`;
  if (percentile > HIGHEST_SHOWN) return `>${HIGHEST_SHOWN}`;
  return percentile.toFixed(1);
}

/** The leading percentile, or why there is none, then a preterm baby's uncorrected one. */
export function describePercentile({ score, uncorrectedScore, isCharted, chartRef }) {
  const reference = t(`reference.${chartRef}.name`);
  const uncorrected = uncorrectedScore ? formatPercentile(uncorrectedScore) : undefined;
  if (!score) {
    const figure = t(isCharted ? 'percentile.beforeDueDate' : 'percentile.overTwelveMonths');
    const second = uncorrected && t('percentile.uncorrectedOn', { reference, uncorrected });
    return { figure, label: figure, uncorrected, second };
  }
  const figure = formatPercentile(score);
  const name = t(uncorrected ? 'percentile.corrected' : 'percentile.on', { reference });
  const second = uncorrected && t('percentile.uncorrected', { uncorrected });
  return { figure, name, label: `${name} ${figure}`, uncorrected, second };
}

/** Change from birth. Only a loss of 7% or more, or a newborn with no finding, has a colour. */
export function describeChange({ tone: weightTone, fromBirth: { tenths, isGain, level } }) {
  const figure = `${formatTenths(tenths)}%`;
  const direction = t(isGain ? 'change.gain' : 'change.loss');
  const tone = level === 'green' && weightTone !== 'green' ? 'neutral' : level;
  const word = isGain || tone === 'neutral' ? undefined : t(`change.${tone}`);
  const text = `${figure} ${direction}`;
  return { figure, direction, text, word, tone, label: joinParts(text, word) };
}

export const formatWeightAtAge = ({ weightG, age }) =>
  t('range.weightAt', { weight: formatGrams(weightG), age: formatAge(age) });

export const formatSignedGrams = (grams) => t('unit.grams', { value: formatSigned(grams) });

export function formatRate({ recentChange }) {
  const rate = recentChange?.gramsPerDay ?? null;
  return rate === null ? undefined : t('unit.gramsPerDay', { value: formatSigned(rate) });
}

/** Such as "+130 g · +62 g/day". */
export const formatRecentChange = (assessment) =>
  assessment.recentChange &&
  joinParts(formatSignedGrams(assessment.recentChange.grams), formatRate(assessment));

/** A figure over its caption. A newborn's is the grams themselves, and an older baby's the grams a day. */
export function describeRecentChange({ isNewborn, recentChange: { grams, gramsPerDay, gap } }) {
  return isNewborn
    ? { value: formatSignedGrams(grams), caption: t('change.in', { duration: formatElapsed(gap) }) }
    : { value: formatSignedGrams(gramsPerDay), caption: t('change.aDay') };
}

/** The percentile as a figure over its caption. */
export function describePercentileFigure(assessment) {
  const { figure, name } = describePercentile(assessment);
  return name ? { value: figure, caption: name } : { value: '–', caption: figure };
}

/** A change of over 15%, as a field's `warning` or, if normal growth explains it, its `hint`. */
export function describeLargeChange({ fromPrevious: { isLarge, needsCheck, from, gap } }) {
  if (!isLarge) return {};
  const text = t('weight.largeChange', {
    weight: formatGrams(from.weightG),
    gap: formatElapsed(gap),
  });
  return needsCheck ? { warning: `${text} ${t('weight.checkScale')}` } : { hint: text };
}

/** What a reader must know of any run of percentiles that starts at birth. */
export const getPercentileCaptions = (chartRef, isCorrected) => [
  t('percentile.earlyLoss'),
  ...(chartRef === 'UKWHO'
    ? [t('reference.UKWHO.step', { context: isCorrected ? 'corrected' : undefined })]
    : []),
];
