import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import PairTotal from './PairTotal';
import { describeFeed } from '../../format/feeds';
import { joinParts } from '../../format/quantities';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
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
      <Inline spread>
        <Text variant="label" figures>
          {transfer.label}
        </Text>
        <Badge {...transfer.band} />
        {transfer.reweigh && <Badge tone="amber" label={t('transfer.reweighShort')} />}
      </Inline>
      {pair && <PairTotal pair={pair} />}
      {[joinParts(side, weighings), joinParts(when, age), usual].filter(Boolean).map((line) => (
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
