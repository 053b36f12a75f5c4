import { formatClockTime, formatDateTime, formatTimeAgo } from './dates';
import { formatGrams, formatInteger, formatOunces, joinParts } from './quantities';
import { parseFeedValues } from '../clinical/input/feed';
import { getCalendarDate } from '../clinical/time';
import { getTransfer, isWeighed } from '../clinical/transfer';
import { t } from '../i18n';

const formatMillilitres = (grams) => t('unit.millilitres', { value: formatInteger(grams) });

/** A transfer in g, mL and oz, or that there was none. */
export const formatTransfer = (grams) =>
  grams > 0
    ? [formatGrams(grams), formatMillilitres(grams), formatOunces(grams)]
    : [t('transfer.none')];

export const formatWeighings = (feed) =>
  isWeighed(feed)
    ? t('transfer.weighings', { pre: formatInteger(feed.preG), post: formatGrams(feed.postG) })
    : t('transfer.notWeighed');

/** Such as "Left 18 g", or "Bottle 60 mL" for a top-up that was not weighed. */
export function formatFeed(feed) {
  const amount = (isWeighed(feed) ? formatGrams : formatMillilitres)(getTransfer(feed));
  return `${t(`side.${feed.side ?? 'none'}`)} ${amount}`;
}

export const formatBandLimits = ({ lowBandMaxG, goodBandMinG }) =>
  t('transfer.limits', { low: lowBandMaxG, good: goodBandMinG });

/** What the card, the calculator and the PDF say of an assessed sitting. */
export function describeSitting({ breastG, totalG, verdict }) {
  const describeTotal = (key, grams) => ({
    text: t(`sitting.${key}`, { amount: formatMillilitres(grams) }),
    ounces: formatOunces(grams),
  });
  if (!verdict) return { lead: describeTotal('bottle', totalG) };
  return {
    lead: describeTotal('breast', breastG),
    verdict: { tone: verdict.tone, label: t(`sitting.verdict.${verdict.name}`, verdict.usual) },
    total: totalG === undefined ? undefined : describeTotal('total', totalG),
  };
}

/** A draft's weights, as typed where they are not valid. */
export function formatDraftWeights(draft) {
  const { preG, postG } = parseFeedValues(draft);
  if (preG && postG) return formatWeighings({ preG, postG });
  const describe = (name, grams) =>
    draft[name].trim() && `${t(`feed.${name}`)} ${grams ? formatGrams(grams) : `“${draft[name]}”`}`;
  return joinParts(describe('pre', preG), describe('post', postG)) || t('draft.noWeights');
}

const getDraftTime = ({ at, takenAt, touchedAt }) => at || takenAt || touchedAt;

export const formatDraftTime = (draft, now) =>
  joinParts(formatDateTime(getDraftTime(draft)), formatTimeAgo(getDraftTime(draft), now));

/** Its weights, side and time, with the date unless that is today's. */
export function formatDraft(draft, now) {
  const at = getDraftTime(draft);
  const isToday = getCalendarDate(at) === getCalendarDate(now);
  return joinParts(
    formatDraftWeights(draft),
    draft.side && t(`side.${draft.side}`),
    isToday ? formatClockTime(at) : formatDateTime(at),
  );
}
