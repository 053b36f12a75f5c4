import isEqual from 'fast-deep-equal';
import { memo } from 'react';

import Verdict from './Verdict';
import { joinParts } from '../../format/quantities';
import { describeWeight } from '../../format/weights';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

function WeightRow({ reading, onEdit, onDelete }) {
  const words = describeWeight(reading);
  const edit = () => onEdit(reading);
  const actions = reading.isBirth ? { edit } : { edit, delete: () => onDelete(reading) };
  return (
    <SwipeRow testID="weight-row" recordId={reading.id} actions={actions} onPress={edit}>
      <Inline spread>
        <Text variant="heading" figures>
          {words.grams}
          <Text variant="caption" muted>{`  ${words.pounds}`}</Text>
        </Text>
        {words.step && (
          <Text variant="caption" muted figures>
            {words.step}
          </Text>
        )}
      </Inline>
      <Verdict words={words} lossLeads={reading.lossLeads} percentileTestID="weight-percentile" />
      <Text variant="caption" muted>
        {joinParts(words.when, words.age)}
      </Text>
      {reading.note && <Text variant="caption">{reading.note}</Text>}
    </SwipeRow>
  );
}

// Results are worked out afresh on each save, so they are compared by value.
export default memo(WeightRow, isEqual);
