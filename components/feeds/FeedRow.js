import { SittingTotal, TransferBadges } from './TransferBadges';
import { formatAge, formatDateTime } from '../../format/dates';
import { describeTransfer, formatWeighings } from '../../format/feeds';
import { joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

/** `entry` is an assessed feed. */
export default function FeedRow({ entry, onEdit, onDelete }) {
  const { id, measuredAt, age, total, note } = entry;
  const { label, verdict, band, usual, reweigh } = describeTransfer(entry.transfer);
  const details = [
    formatWeighings(entry),
    joinParts(formatDateTime(measuredAt), formatAge(age)),
    usual,
  ];
  const edit = () => onEdit(id);
  return (
    <SwipeRow
      testID="feed-row"
      recordId={id}
      onEdit={edit}
      onDelete={() => onDelete(id)}
      onPress={edit}
    >
      <Inline>
        <Text variant="label" figures>
          {label}
        </Text>
        <TransferBadges verdict={verdict} band={band} />
        {reweigh && <Badge tone="amber" label={t('transfer.reweighShort')} />}
      </Inline>
      <Text variant="caption" muted>
        {details.filter(Boolean).join('\n')}
      </Text>
      {note && <Text variant="caption">{note}</Text>}
      {total && <SittingTotal total={total} />}
    </SwipeRow>
  );
}
