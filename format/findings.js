import { formatAge, formatElapsed } from './dates';
import { formatGrams, formatSigned, formatTenths, joinParts } from './quantities';
import {
  describeChange,
  describePercentile,
  formatPercentile,
  formatRate,
  formatSignedGrams,
} from './weights';
import { DAY, getWholeDays, HOUR } from '../clinical/time';
import { t } from '../i18n';

const CHECKS = ['checkEntry', 'checkBirthWeight'];

export function formatTrend({ rule, change: { from, grams, gramsPerDay, gap }, usualPerDay }) {
  const values = {
    under: formatGrams(-grams),
    day: getWholeDays(from.age),
    gain: formatSigned(grams),
    rate: formatSigned(gramsPerDay),
    days: Math.round(gap / DAY),
    usual: usualPerDay,
  };
  if (rule === 'velocity') return t(from.isBirth ? 'trend.sinceBirth' : 'trend.rate', values);
  if (rule === 'lateGain') return t('trend.total', values);
  return t(grams < 0 ? 'trend.under' : 'trend.flat', values);
}

const describeFall = ({ baseline }, { score }) => ({
  from: formatPercentile(baseline.score),
  when:
    baseline.age === 0
      ? t('headline.atBirth')
      : t('headline.atAge', { age: formatAge(baseline.age) }),
  to: formatPercentile(score),
});

const describeLoss = (_finding, { fromBirth, age }) => ({
  under: formatGrams(-fromBirth.grams),
  age: formatAge(age),
});

/** For each finding, the values that its line needs. */
const LINE_VALUES = {
  loss: describeLoss,
  belowBirthWeight: describeLoss,
  belowExpectedRange: ({ lowerG }, { weightG }) => ({
    under: formatGrams(lowerG - weightG),
    limit: formatGrams(lowerG),
  }),
  percentileFall: describeFall,
  belowSecondPercentile: (_finding, weight) => ({ percentile: describePercentile(weight).label }),
  fastEarlyLoss: (_finding, weight) => ({
    loss: describeChange(weight).text,
    hours: Math.floor(weight.age / HOUR),
  }),
  checkEntry: ({ extreme }, { weightG }) => ({ context: extreme, weight: formatGrams(weightG) }),
  checkBirthWeight: ({ extreme, birthWeightG, over }) => ({
    context: extreme,
    weight: formatGrams(birthWeightG),
    ...(over && { later: formatGrams(over.weightG), day: getWholeDays(over.age) }),
  }),
  incomplete: () => ({}),
};

/** A finding's figures, in one plain line. */
export const formatFindingLine = (finding, weight) =>
  finding.rule
    ? formatTrend(finding)
    : t(`finding.${finding.name}.line`, LINE_VALUES[finding.name](finding, weight));

const formatLabel = ({ name }, weight) =>
  name === 'loss' ? describeChange(weight).label : t(`finding.${name}.label`);

export const listFindingLabels = (weight) =>
  weight.findings.map((finding) => formatLabel(finding, weight));

const formatNote = (weight) => t('headline.note', describeFall(weight.percentileNote, weight));

// Under a gain, the line must say that it speaks of loss.
const formatMedianLoss = ({ medianLoss: { hours, tenths, cesareanTenths }, fromBirth }) =>
  t('headline.median', {
    context: fromBirth.isGain ? 'underGain' : undefined,
    hours,
    loss: formatTenths(tenths),
    cesarean: formatTenths(cesareanTenths),
  });

/** A plain fact. That no rule fits is no proof that all is well, so this does not say so. */
function formatPlainLine({ isNewborn, isTooPretermForGain, fromBirth, recentChange, age }) {
  if (!isNewborn && isTooPretermForGain) return t('headline.gainNotJudged');
  return isNewborn
    ? t('headline.sinceBirth', { change: formatSignedGrams(fromBirth.grams), age: formatAge(age) })
    : t('headline.change', {
        change: formatSignedGrams(recentChange.grams),
        duration: formatElapsed(recentChange.gap),
      });
}

/** What leads when nothing is wrong: a newborn's loss, and later the percentile and gain. */
function formatLead(weight) {
  if (weight.isBirth) return t('headline.birthOnly');
  return weight.isNewborn
    ? describeChange(weight).label
    : joinParts(describePercentile(weight).label, formatRate(weight));
}

/** The `title` names every finding, and the `lines` give the figures of the first. */
export function describeHeadline(weight) {
  const {
    tone,
    findings: [first],
    medianLoss,
  } = weight;
  const median = medianLoss && formatMedianLoss(weight);
  if (first) {
    const title = joinParts(...listFindingLabels(weight));
    // A parent who sees an amber loss should hear how common it is. A check still gives its reason.
    const isAnswered = median && first.name === 'loss';
    return {
      tone,
      title,
      lines: [!isAnswered && formatFindingLine(first, weight), median].filter(Boolean),
    };
  }
  const title = weight.percentileNote ? formatNote(weight) : formatLead(weight);
  if (weight.isBirth) return { tone, title, lines: [] };
  return { tone, title, lines: [median ?? formatPlainLine(weight)] };
}

/** Each finding, then the neutral facts beside them, as { tone, label, line, source }. */
export function describeFindings(weight) {
  const describeNeutral = (name, line) => ({
    tone: 'neutral',
    label: t(`finding.${name}.label`),
    line,
    source: t(`source.${name}`),
  });
  return [
    ...weight.findings.map((finding, index) => ({
      tone: index === 0 ? weight.tone : 'amber',
      label: formatLabel(finding, weight),
      line: formatFindingLine(finding, weight),
      source: t(`source.${finding.rule ?? finding.name}`),
    })),
    weight.percentileNote && describeNeutral('note', formatNote(weight)),
    weight.medianLoss && describeNeutral('median', formatMedianLoss(weight)),
  ].filter(Boolean);
}

export const formatWithRest = (first, { findings }) =>
  t('headline.more', { first, count: findings.length - 1 });

/**
 * What a row says of a weight: a `badge`, or else a plain `lead`, and beside it the `change` from birth
 * and the `checks` that the badge does not name.
 */
export function describeStatus(weight) {
  const {
    tone,
    findings: [first, ...rest],
  } = weight;
  const label = first ? formatWithRest(formatLabel(first, weight), weight) : formatLead(weight);
  const namesChange = weight.isBirth || tone === 'green' || first?.name === 'loss';
  return {
    ...(tone === 'neutral' ? { lead: label } : { badge: { tone, label } }),
    change: namesChange ? undefined : describeChange(weight),
    checks: rest.filter(({ name }) => CHECKS.includes(name)).map((check) => formatLabel(check)),
  };
}
