import WeightVerdict from './WeightVerdict';
import { ageText, dateTimeText } from '../../format/dates';
import { gramsText, joinParts, poundsText } from '../../format/quantities';
import { describeVerdict, stepText } from '../../format/weights';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

/** `entry` is an assessed weight. */
export default function WeightRow({ entry, onEdit, onDelete }) {
  const { id, isBirth, weightG, measuredAt, age, note } = entry;
  const { isNewborn, percentile, flag, checks, change, changeTone } = describeVerdict(entry);
  const step = stepText(entry);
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
          {gramsText(weightG)}
          <Text variant="caption" muted>{`  ${poundsText(weightG)}`}</Text>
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
        {joinParts(dateTimeText(measuredAt), ageText(age))}
      </Text>
      {note && <Text variant="caption">{note}</Text>}
    </SwipeRow>
  );
}
