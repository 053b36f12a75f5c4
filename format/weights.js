import { t } from '../i18n';
import { formatElapsed } from './dates';
import { formatGrams, joinParts, formatTenths, formatSigned } from './quantities';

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

/** Change from birth as a figure and its direction, and as a badge's tone and label. */
export function describeChange({ isBirth, changeTone: tone, fromBirth: { tenths, isGain } }) {
  const figure = `${formatTenths(tenths)}%`;
  const direction = t(isGain ? 'change.gain' : 'change.loss');
  if (isBirth) return { figure, direction, tone, label: t('change.birth') };
  const verdict = isGain || tone === 'neutral' ? undefined : t(`change.${tone}`);
  return { figure, direction, verdict, tone, label: joinParts(`${figure} ${direction}`, verdict) };
}

export function formatRate({ fromPrevious }) {
  const rate = fromPrevious?.gramsPerDay ?? null;
  return rate === null ? undefined : t('unit.gramsPerDay', { value: formatSigned(rate) });
}

/** The change since the previous weight, with its rate if there is one. */
export function formatStep(assessment, { withRate = true } = {}) {
  if (!assessment.fromPrevious) return undefined;
  const step = t('unit.grams', { value: formatSigned(assessment.fromPrevious.grams) });
  const rate = withRate && formatRate(assessment);
  return rate ? `${step}, ${rate}` : step;
}

export const flagLabel = ({ name }) => t(`flag.${name}.label`);

export const checkLabels = ({ checks }) => checks.map((name) => t(`check.${name}`));

/** An implausible birth weight is "Check entry" on its own row, as any other weight would be. */
export const rowCheckLabels = (assessment) =>
  assessment.isBirth && assessment.score?.needsCheck ? [t('check.entry')] : checkLabels(assessment);

/** What a row and a callout say of a weight: its first flag, checks, change and percentile. */
export function describeVerdict(assessment) {
  const [flag] = assessment.flags;
  const { label, second } = describePercentile(assessment);
  return {
    isNewborn: assessment.isNewborn,
    percentile: joinParts(label, second),
    flag: flag && flagLabel(flag),
    checks: joinParts(...rowCheckLabels(assessment)) || undefined,
    change: describeChange(assessment).label,
    changeTone: assessment.changeTone,
  };
}

// How a flag's figures are printed. Any other is printed as it is.
const FIGURE_FORMATS = {
  underG: formatGrams,
  lowerG: formatGrams,
  gainG: formatSigned,
  gramsPerDay: formatSigned,
  medianPerDay: formatSigned,
  from: formatPercentile,
  to: formatPercentile,
  tenths: formatTenths,
  // Rounded down, so that the figure never claims a space that was not crossed.
  spaces: (spaces) => formatTenths(Math.floor(spaces * 10)),
};

function describeFlag(flag) {
  const values = { context: flag.isSinceBirth ? 'sinceBirth' : undefined };
  for (const [key, value] of Object.entries(flag))
    values[key] = FIGURE_FORMATS[key]?.(value) ?? value;
  return { label: flagLabel(flag), detail: t(`flag.${flag.name}.detail`, values) };
}

/** All that is wrong with a patient's latest weight, as { label, detail? }, in the order shown. */
export const describeAlerts = (latest, { hasGaps }) => [
  ...latest.flags.map(describeFlag),
  ...checkLabels(latest).map((label) => ({ label })),
  ...(hasGaps ? [{ label: t('gaps.label'), detail: t('gaps.detail') }] : []),
];

export const formatAlert = ({ label, detail }) => (detail ? `${label}: ${detail}` : label);

/** A change of over 15%, as a field's `warning` or, if normal growth explains it, its `hint`. */
export function describeLargeChange({ fromPrevious: { isLarge, needsCheck, fromG, gap } }) {
  if (!isLarge) return {};
  const text = t('weight.largeChange', { weight: formatGrams(fromG), gap: formatElapsed(gap) });
  return needsCheck ? { warning: `${text} ${t('weight.checkScale')}` } : { hint: text };
}

/** What a reader must know of any run of percentiles that starts at birth. */
export const getPercentileCaptions = (chartRef, isCorrected) => [
  t('percentile.earlyLoss'),
  ...(chartRef === 'UKWHO'
    ? [t('reference.UKWHO.step', { context: isCorrected ? 'corrected' : undefined })]
    : []),
];
