import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { feedOfValues } from './feedValues';
import PairTotal from './PairTotal';
import { mayBeUnfinished } from '../../clinical/input/numbers';
import { upsertById } from '../../clinical/records';
import { feedResultsOf, transferOf } from '../../clinical/transfer';
import { describePair, describeTransfer, usualIntakeText } from '../../format/feeds';
import { joinParts } from '../../format/quantities';
import { now } from '../../services/clock';
import { useTyping } from '../forms/Typing';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Message from '../ui/Message';
import ResultPanel from '../ui/ResultPanel';
import StatRow from '../ui/StatRow';
import Text from '../ui/Text';

function resultOf(values, { id, takenAt, typingIn, patient, feeds, bands }) {
  const feed = feedOfValues(values);
  const { preG, postG } = feed;
  if (!preG || !postG) return null;
  if (typingIn === 'pre' && mayBeUnfinished(preG, postG)) return null;
  if (typingIn === 'post' && mayBeUnfinished(postG, preG)) return null;
  if (!patient) return { transfer: transferOf(feed, bands) };

  const typed = { ...feed, id, measuredAt: feed.measuredAt ?? takenAt ?? now() };
  return feedResultsOf(patient, upsertById(feeds, typed), bands).find((result) => result.id === id);
}

/** The result of the feed being typed, among the patient's other feeds if there is a patient. */
export default function LiveTransfer({ control, ...context }) {
  const { t } = useTranslation();
  const [typingIn] = useTyping();
  const result = resultOf(useWatch({ control }), { ...context, typingIn });
  const words = result && describeTransfer(result.transfer);
  const pair = result && describePair(result);
  return (
    <ResultPanel
      testID="feed-result"
      waiting={t('transfer.waiting')}
      spoken={words && joinParts(words.label, words.band.label)}
    >
      {words && (
        <>
          <StatRow items={words.amounts.map((value) => ({ value }))} />
          <Inline style={styles.centred}>
            <Badge {...words.band} />
            {result.usualIntake && (
              <Text variant="caption" muted centered>
                {usualIntakeText(result.usualIntake)}
              </Text>
            )}
          </Inline>
          {pair && <PairTotal pair={pair} style={styles.centred} />}
          <Message tone="amber" text={words.reweigh} />
        </>
      )}
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
