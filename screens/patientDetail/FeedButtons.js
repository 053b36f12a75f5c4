import { findDraft, isWaiting } from '../../clinical/feedDraft';
import { getOtherSide } from '../../clinical/sitting';
import ContinueButtons from '../../components/feeds/ContinueButtons';
import Button from '../../components/ui/Button';
import Message from '../../components/ui/Message';
import { formatDraft } from '../../format/feeds';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useStateWhileFocused } from '../../store/hooks';

/** The Feeds tab's footer. `onWeigh` opens the calculator, and may be handed the feed to start. */
export default function FeedButtons({ record, onWeigh, onTopUp }) {
  const draft = findDraft(useStateWhileFocused().drafts, record.patient.id);
  const now = useNow();
  const hasWaitingFeed = isWaiting(draft, now);
  const otherSide = !hasWaitingFeed && getOtherSide(record, now);
  return (
    <>
      {hasWaitingFeed && (
        <Message tone="neutral" text={`${t('draft.badge')}: ${formatDraft(draft, now)}`} />
      )}
      {otherSide && <ContinueButtons onOtherSide={() => onWeigh(otherSide)} onTopUp={onTopUp} />}
      <Button
        testID="feed-new"
        guarded
        icon={hasWaitingFeed ? 'time-outline' : 'add'}
        label={t(hasWaitingFeed ? 'feeds.resume' : 'feeds.new')}
        onPress={() => onWeigh()}
      />
    </>
  );
}
