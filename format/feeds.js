import { getCalendarDate } from '../clinical/time';
import { t } from '../i18n';
import { formatDateTime, formatClockTime } from './dates';
import { formatGrams, joinParts, formatOunces, formatSigned, formatInteger } from './quantities';

/** `verdict` and `band` are badges. A verdict for age leads, and takes the colour from the band. */
export function describeTransfer({ grams, band, tone, usual, verdict, needsReweigh }) {
  const amounts =
    grams > 0
      ? [
          formatGrams(grams),
          t('unit.millilitres', { value: formatInteger(grams) }),
          formatOunces(grams),
        ]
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
    reweigh: needsReweigh ? t('transfer.reweigh', { difference: formatSigned(grams) }) : undefined,
  };
}

export const formatBandLimits = ({ lowBandMaxG, goodBandMinG }) =>
  t('transfer.limits', { low: lowBandMaxG, good: goodBandMinG });

const formatSum = (parts) => parts.map(formatInteger).join(' + ').replaceAll('+ −', '− ');

/** A sitting's breast total with its judgement, then the sum with any bottle. */
export function describeTotal({ breastParts, breast, bottleG }) {
  // A baby cannot take less than nothing, so a fall takes nothing from the other part.
  const [breastMl, bottleMl] = [breast?.grams ?? 0, bottleG].map((g) => Math.max(0, g));
  const grams = breastMl > 0 ? formatGrams(breastMl) : t('transfer.none');
  return {
    breast: breast && {
      ...describeTransfer(breast),
      grams,
      sum: breastParts.length > 1 && breastMl > 0 ? `${formatSum(breastParts)} = ${grams}` : grams,
    },
    withBottle:
      bottleG === undefined
        ? undefined
        : t('sitting.withBottle', {
            breast: formatInteger(breastMl),
            bottle: formatInteger(bottleMl),
            total: formatInteger(breastMl + bottleMl),
          }),
  };
}

export const formatWeighings = ({ side, preG, postG }) =>
  joinParts(
    side && t(`side.${side}`),
    t('transfer.weighings', { pre: formatInteger(preG), post: formatGrams(postG) }),
  );

/** With its date unless it is from today, since a finished feed can wait for days. */
export function formatDraftTime({ measuredAt, takenAt }, now) {
  const at = measuredAt ?? takenAt;
  return getCalendarDate(at) === getCalendarDate(now) ? formatClockTime(at) : formatDateTime(at);
}

export const formatDraftWeight = (draft) =>
  draft.postG ? formatWeighings({ ...draft, side: null }) : formatGrams(draft.preG);

/** `wording` is 'kept' or 'waiting'. */
export const formatDraft = (draft, now, wording) =>
  t(`draft.${wording}`, {
    context: draft.postG ? 'finished' : undefined,
    weight: formatDraftWeight(draft),
    time: formatDraftTime(draft, now),
  });
