import { useTranslation } from 'react-i18next';

import { SittingTotal, TransferBadges } from './TransferBadges';
import { ageText, dateTimeText } from '../../format/dates';
import { describeTransfer, weighingsText } from '../../format/feeds';
import { joinParts } from '../../format/quantities';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

export default function FeedRow({ feed, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { id, measuredAt, age, total, note } = feed;
  const { label, verdict, band, usual, reweigh } = describeTransfer(feed.transfer);
  const details = [weighingsText(feed), joinParts(dateTimeText(measuredAt), ageText(age)), usual];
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
