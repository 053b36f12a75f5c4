import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import PairTotal from './PairTotal';
import { describeFeed } from '../../format/feeds';
import { factLine } from '../../format/quantities';
import Badge from '../ui/Badge';
import Line from '../ui/Line';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

function FeedRow({ feed, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { when, age, side, weighings, transfer, usual, pair } = describeFeed(feed);
  const edit = () => onEdit(feed);
  return (
    <SwipeRow
      testID="feed-row"
      recordId={feed.id}
      actions={{ edit, delete: () => onDelete(feed) }}
      onPress={edit}
    >
      <Line spread>
        <Text variant="label" figures>
          {transfer.label}
        </Text>
        <Badge {...transfer.band} />
        {transfer.reweigh && <Badge tone="amber" label={t('transfer.reweighShort')} />}
      </Line>
      {pair && <PairTotal pair={pair} />}
      {[factLine(side, weighings), factLine(when, age), usual].filter(Boolean).map((line) => (
        <Text key={line} variant="caption" muted>
          {line}
        </Text>
      ))}
      {feed.note && <Text variant="caption">{feed.note}</Text>}
    </SwipeRow>
  );
}

// Results are worked out afresh on each save, so they are compared by value.
export default memo(FeedRow, isEqual);
