import { dateOf } from '../clinical/time';
import { t } from '../i18n';
import { dateTimeText, timeText } from './dates';
import { gramsText, joinParts, ouncesText, signed, wholeNumber } from './quantities';

/** `verdict` and `band` are badges. A verdict for age leads, and takes the colour from the band. */
export function describeTransfer({ grams, band, tone, usual, verdict, needsReweigh }) {
  const amounts =
    grams > 0
      ? [gramsText(grams), t('unit.millilitres', { value: wholeNumber(grams) }), ouncesText(grams)]
      : [t('transfer.none')];
  return {
    amounts,
    label: joinParts(...amounts),
    verdict: verdict && { tone, label: t(`transfer.${verdict}`, usual) },
    band: { tone: verdict ? 'neutral' : tone, label: t(`transfer.${band}`) },
    usual:
      usual && !verdict
        ? t(usual.isEarly ? 'transfer.usualEarly' : 'transfer.usual', usual)
        : undefined,
    reweigh: needsReweigh ? t('transfer.reweigh', { difference: signed(grams) }) : undefined,
  };
}

export const bandLimitsText = ({ lowBandMaxG, goodBandMinG }) =>
  t('transfer.limits', { low: lowBandMaxG, good: goodBandMinG });

const sumText = (parts) => parts.map(wholeNumber).join(' + ').replaceAll('+ −', '− ');

/** A sitting's breast total with its judgement, then the sum with any bottle. */
export function describeTotal({ breastParts, breast, bottleG }) {
  // A baby cannot take less than nothing, so a fall takes nothing from the other part.
  const [breastMl, bottleMl] = [breast?.grams ?? 0, bottleG].map((g) => Math.max(0, g));
  const grams = breastMl > 0 ? gramsText(breastMl) : t('transfer.none');
  return {
    breast: breast && {
      ...describeTransfer(breast),
      grams,
      sum: breastParts.length > 1 && breastMl > 0 ? `${sumText(breastParts)} = ${grams}` : grams,
    },
    withBottle:
      bottleG === undefined
        ? undefined
        : t('sitting.withBottle', {
            breast: wholeNumber(breastMl),
            bottle: wholeNumber(bottleMl),
            total: wholeNumber(breastMl + bottleMl),
          }),
  };
}

export const weighingsText = ({ side, preG, postG }) =>
  joinParts(
    side && t(`side.${side}`),
    t('transfer.weighings', { pre: wholeNumber(preG), post: gramsText(postG) }),
  );

/** With its date unless it is from today, since a finished feed can wait for days. */
export function draftTimeText({ measuredAt, takenAt }, now) {
  const at = measuredAt ?? takenAt;
  return dateOf(at) === dateOf(now) ? timeText(at) : dateTimeText(at);
}

export const draftWeightText = (draft) =>
  draft.postG ? weighingsText({ ...draft, side: null }) : gramsText(draft.preG);

/** `wording` is 'kept' or 'waiting'. */
export const draftText = (draft, now, wording) =>
  t(`draft.${wording}`, {
    context: draft.postG ? 'finished' : undefined,
    weight: draftWeightText(draft),
    time: draftTimeText(draft, now),
  });
