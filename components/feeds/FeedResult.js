import { describeSitting, formatTransfer } from '../../format/feeds';
import { formatSigned, joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import Inline from '../ui/Inline';
import ResultPanel from '../ui/ResultPanel';
import Text from '../ui/Text';

/** The live result of the feed being typed, then of the assessed `sitting` that it is in. */
export default function FeedResult({ feedId, sitting }) {
  const feed = sitting?.feeds.find(({ id }) => id === feedId);
  if (!feed) return <ResultPanel testID="feed-result" placeholder={t('transfer.waiting')} />;

  const amounts = formatTransfer(feed.transferG);
  const band = t('transfer.inBand', { band: t(`transfer.${feed.band}`) });
  const { lead, verdict, total } = describeSitting(sitting);
  const totals = joinParts(lead.text, total?.text);
  const reweigh =
    feed.needsReweigh && t('transfer.reweigh', { difference: formatSigned(feed.transferG) });

  return (
    <ResultPanel
      testID="feed-result"
      spoken={joinParts(...amounts, band, totals, verdict?.label, reweigh)}
    >
      <Inline spread>
        <Text variant="heading" figures>
          {joinParts(...amounts)}
        </Text>
        <Text variant="caption" muted>
          {band}
        </Text>
      </Inline>
      <Banner
        tone={verdict?.tone ?? 'neutral'}
        title={verdict?.label ?? totals}
        lines={[verdict && totals, reweigh]}
      />
    </ResultPanel>
  );
}
