import { SittingTotal, TransferBadges } from './TransferBadges';
import { describeTransfer } from '../../format/feeds';
import { joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import Inline from '../ui/Inline';
import Message from '../ui/Message';
import ResultPanel from '../ui/ResultPanel';
import StatRow from '../ui/StatRow';
import Text from '../ui/Text';

/** The live result of the feed being typed. */
export default function FeedResult({ result }) {
  const text = result && describeTransfer(result.transfer);
  return (
    <ResultPanel
      testID="feed-result"
      placeholder={t('transfer.waiting')}
      spoken={text && joinParts(text.label, text.verdict?.label, text.band.label, text.reweigh)}
    >
      {text && (
        <>
          <StatRow items={text.amounts.map((value) => ({ value }))} />
          <Inline centered>
            <TransferBadges verdict={text.verdict} band={text.band} />
            {text.usual && (
              <Text variant="caption" muted centered>
                {text.usual}
              </Text>
            )}
          </Inline>
          {result.total && <SittingTotal total={result.total} centered />}
          {text.reweigh && <Message tone="amber" text={text.reweigh} />}
        </>
      )}
    </ResultPanel>
  );
}
