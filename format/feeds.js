import { t } from '../i18n';
import { ageText, dateTimeText } from './dates';
import { joinParts, gramsText, ouncesText, signed, wholeNumber } from './quantities';

const BAND_TONES = { low: 'amber', typical: 'neutral', good: 'green' };

export function describeTransfer({ grams, isMeasurable, band, needsReweigh }) {
  const amounts = isMeasurable
    ? [gramsText(grams), t('unit.millilitres', { value: wholeNumber(grams) }), ouncesText(grams)]
    : [t('transfer.none')];
  return {
    amounts,
    label: joinParts(...amounts),
    band: { tone: BAND_TONES[band], label: t(`transfer.${band}`) },
    reweigh: needsReweigh ? t('transfer.reweigh', { difference: signed(grams) }) : undefined,
  };
}

export const usualIntakeText = (intake) => (intake ? t('transfer.usual', intake) : undefined);

export const bandLimitsText = ({ lowBandMaxG, goodBandMinG }) =>
  t('transfer.limits', { low: lowBandMaxG, good: goodBandMinG });

export function describePair({ pair, transfer }) {
  if (!pair) return undefined;
  const sum = t('transfer.pair', {
    first: wholeNumber(pair.firstG),
    second: wholeNumber(transfer.grams),
    total: gramsText(pair.total.grams),
  });
  return { sum, band: describeTransfer(pair.total).band };
}

export const describeFeed = (feed) => ({
  when: dateTimeText(feed.measuredAt),
  age: ageText(feed.age),
  side: feed.side && t(`side.${feed.side}`),
  weighings: t('transfer.weighings', { pre: wholeNumber(feed.preG), post: gramsText(feed.postG) }),
  transfer: describeTransfer(feed.transfer),
  usual: usualIntakeText(feed.usualIntake),
  pair: describePair(feed),
});
