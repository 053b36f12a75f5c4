import { useState } from 'react';

import { parseFeedValues } from '../../clinical/input/feed';
import { mayBeUnfinished, MIN_USUAL_WEIGHT_G } from '../../clinical/input/numbers';
import { validateEntryTime } from '../../clinical/input/times';
import { upsertById } from '../../clinical/records';
import {
  assessFeeds,
  assessTransfer,
  bodyWeightNear,
  mayBeAnotherBaby,
} from '../../clinical/transfer';
import { formatCalendarDate } from '../../format/dates';
import { formatError } from '../../format/errors';
import { formatGrams } from '../../format/quantities';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useSettings } from '../../store/hooks';

function getResult(feed, record, bands) {
  if (!feed.preG || !feed.postG) return undefined;
  if (!record)
    return { transfer: assessTransfer(feed.postG - feed.preG, { side: feed.side, bands }) };
  if (!feed.measuredAt) return undefined;
  return assessFeeds(record.patient, upsertById(record.feeds, feed), bands).find(
    ({ id }) => id === feed.id,
  );
}

function preWeightWarning(preG, bodyWeight) {
  if (!bodyWeight) return preG < MIN_USUAL_WEIGHT_G ? t('weight.threeDigits') : undefined;
  if (!mayBeAnotherBaby(preG, bodyWeight)) return undefined;
  return t('feed.anotherBaby', {
    weight: formatGrams(bodyWeight.weightG),
    date: formatCalendarDate(bodyWeight.measuredAt),
  });
}

/**
 * What the feed being typed would read as, among the patient's other feeds if there is a `record`.
 * Its result and warnings are held back while the weight in use may lack a digit.
 */
export default function useFeedPreview({ id, values, record }) {
  const bands = useSettings();
  const now = useNow();
  const [typing, setTyping] = useState(null);
  const time = validateEntryTime(values.at ?? now, { birthAt: record?.patient.birthAt, now });
  const feed = { ...parseFeedValues(values), id, measuredAt: time.value };
  const { preG, postG } = feed;
  const bodyWeight = record && bodyWeightNear(record.patient, record.weights, time.value ?? now);

  const result = getResult(feed, record, bands);
  const warning = preG && preWeightWarning(preG, bodyWeight);
  const isPreHeldBack = typing === 'pre' && mayBeUnfinished(preG, postG ?? bodyWeight?.weightG);
  const isHeldBack = isPreHeldBack || (typing === 'post' && mayBeUnfinished(postG, preG));
  const hasHiddenWarning =
    (isPreHeldBack && warning) || (isHeldBack && result?.transfer.needsReweigh);
  return {
    result: isHeldBack ? undefined : result,
    warning: isPreHeldBack ? undefined : warning,
    timeError: formatError(time),
    typing,
    setTyping,
    showWarning: hasHiddenWarning ? () => setTyping(null) : undefined,
  };
}
