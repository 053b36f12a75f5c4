import WeightVerdict from './WeightVerdict';
import { formatAge, formatDateTime } from '../../format/dates';
import { formatGrams, joinParts, formatPounds } from '../../format/quantities';
import { describeVerdict, formatStep } from '../../format/weights';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

/** `entry` is an assessed weight. */
export default function WeightRow({ entry, onEdit, onDelete }) {
  const { id, isBirth, weightG, measuredAt, age, note } = entry;
  const { isNewborn, percentile, flag, checks, change, changeTone } = describeVerdict(entry);
  const step = formatStep(entry);
  const edit = () => onEdit(id);
  return (
    <SwipeRow
      testID="weight-row"
      recordId={id}
      onEdit={edit}
      onDelete={isBirth ? undefined : () => onDelete(id)}
      onPress={edit}
    >
      <Inline spread>
        <Text variant="heading" figures>
          {formatGrams(weightG)}
          <Text variant="caption" muted>{`  ${formatPounds(weightG)}`}</Text>
        </Text>
        {step && (
          <Text variant="caption" muted figures>
            {step}
          </Text>
        )}
      </Inline>
      <WeightVerdict
        isNewborn={isNewborn}
        percentile={percentile}
        flag={flag}
        checks={checks}
        change={change}
        changeTone={changeTone}
        percentileTestID="weight-percentile"
      />
      <Text variant="caption" muted>
        {joinParts(formatDateTime(measuredAt), formatAge(age))}
      </Text>
      {note && <Text variant="caption">{note}</Text>}
    </SwipeRow>
  );
}
