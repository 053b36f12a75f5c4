import { flagsOf } from '../clinical/assessment';
import { t } from '../i18n';
import { ageText, dateTimeText } from './dates';
import { joinParts, gramsText, oneDecimal, poundsText, signed } from './quantities';

const LOWEST_SHOWN = 0.1;
const HIGHEST_SHOWN = 99.9;

export function percentileFigure(standing) {
  if (!standing) return t('percentile.overTwelveMonths');
  if (standing.percentile < LOWEST_SHOWN) return `<${LOWEST_SHOWN}`;
  if (standing.percentile > HIGHEST_SHOWN) return `>${HIGHEST_SHOWN}`;
  return standing.percentile.toFixed(1);
}

export const toneOf = ({ isBirth, fromBirth }) => (isBirth ? 'neutral' : fromBirth.level);

/** Change from birth as a figure and its direction, and as a badge's tone and label. */
export function describeChange(reading) {
  const { tenths, isGain, level } = reading.fromBirth;
  const tone = toneOf(reading);
  const figure = `${oneDecimal(tenths)}%`;
  const direction = t(isGain ? 'change.gain' : 'change.loss');
  if (reading.isBirth) return { figure, direction, tone, label: t('change.birth') };
  const word = isGain ? undefined : t(`change.${level}`);
  return { figure, direction, word, tone, label: joinParts(`${figure} ${direction}`, word) };
}

function stepText({ grams, gramsPerDay }) {
  const step = t('unit.grams', { value: signed(grams) });
  return gramsPerDay === null ? step : t('change.withRate', { step, rate: signed(gramsPerDay) });
}

/** Every text of one reading, the same wherever it is shown. */
export function describeWeight(reading) {
  const { standing, fromPrevious } = reading;
  const figure = percentileFigure(standing);
  const reference = t('percentile.on', { reference: t(`reference.${reading.chartRef}.name`) });
  return {
    when: dateTimeText(reading.measuredAt),
    age: ageText(reading.age),
    grams: gramsText(reading.weightG),
    pounds: poundsText(reading.weightG),
    change: describeChange(reading),
    step: fromPrevious ? stepText(fromPrevious) : undefined,
    percentile: {
      figure,
      reference,
      label: standing ? `${reference} ${figure}` : figure,
      caveat: standing && reading.isUncorrected ? t('percentile.uncorrected') : undefined,
      check: standing?.needsCheck ? t('percentile.check') : undefined,
    },
  };
}

export const flagTexts = (assessments, { hasGaps }) =>
  [...flagsOf(assessments), ...(hasGaps ? ['gaps'] : [])].map((flag) => t(`flag.${flag}`));

export const surpriseText = ({ fromPrevious }) =>
  fromPrevious?.isSurprising
    ? t('weight.surprising', { weight: gramsText(fromPrevious.fromG) })
    : undefined;

/** Why UK-WHO curves break, and percentiles step, at day 14. */
export const referenceCaption = (chartRef) =>
  chartRef === 'UKWHO' ? t('reference.UKWHO.step') : undefined;
