import { StyleSheet, View } from 'react-native';

import { formatAge, formatDateTime } from '../../format/dates';
import { describeSitting, formatFeed, formatWeighings } from '../../format/feeds';
import { joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { colors, radii, space, tones } from '../../theme';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

function Total({ text, ounces, variant, style }) {
  return (
    <Text variant={variant} figures style={style}>
      {text}
      <Text variant="caption" muted>{`  ${ounces}`}</Text>
    </Text>
  );
}

function FeedRow({ feed, onEdit, onDelete }) {
  const edit = () => onEdit(feed.id);
  return (
    <SwipeRow
      testID="feed-row"
      flat
      onEdit={edit}
      onDelete={() => onDelete(feed.id)}
      onPress={edit}
    >
      <Inline spread>
        <Text variant="tag" figures>
          {formatFeed(feed)}
          <Text variant="caption" muted>{`  ${formatWeighings(feed)}`}</Text>
        </Text>
        <Text variant="caption" muted>
          {t(`transfer.band.${feed.band}`)}
        </Text>
      </Inline>
      {feed.needsReweigh && (
        <Text variant="tag" color={tones.amber.text}>
          {t('transfer.reweighShort')}
        </Text>
      )}
      {feed.note && <Text variant="caption">{feed.note}</Text>}
    </SwipeRow>
  );
}

/** An assessed sitting: its breast total and verdict, each feed, and the total with any bottle. */
export default function SittingCard({ sitting, onEdit, onDelete }) {
  const { lead, verdict, total } = describeSitting(sitting);
  const [{ measuredAt, age }] = sitting.feeds;
  return (
    <View testID="sitting" style={styles.card}>
      <View style={styles.summary}>
        <Total variant="heading" {...lead} />
        <Text variant="caption" muted>
          {joinParts(formatDateTime(measuredAt), formatAge(age))}
        </Text>
        {verdict && <Badge {...verdict} />}
      </View>
      {sitting.feeds.map((feed) => (
        <FeedRow key={feed.id} feed={feed} onEdit={onEdit} onDelete={onDelete} />
      ))}
      {total && <Total variant="tag" style={styles.total} {...total} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    marginBottom: space.row,
    paddingHorizontal: space.lg,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  summary: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.md },
  total: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
