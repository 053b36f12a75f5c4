import WeightStatus from './WeightStatus';
import { formatAge, formatDateTime } from '../../format/dates';
import { describeStatus } from '../../format/findings';
import { formatGrams, formatPounds, joinParts } from '../../format/quantities';
import { describePercentile, formatRecentChange } from '../../format/weights';
import { t } from '../../i18n';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

export default function WeightRow({ assessment, onEdit, onDelete }) {
  const { id, isBirth, weightG, measuredAt, age, note } = assessment;
  const { name, figure, second } = describePercentile(assessment);
  const edit = () => onEdit(id);
  return (
    <SwipeRow
      testID="weight-row"
      onEdit={edit}
      onDelete={isBirth ? undefined : () => onDelete(id)}
      onPress={edit}
    >
      <Inline spread>
        <Text variant="strong" figures>
          {formatGrams(weightG)}
          <Text variant="caption" muted>{`  ${formatPounds(weightG)}`}</Text>
        </Text>
        <Text testID="weight-percentile" variant="caption" muted figures>
          {name && `${name} `}
          <Text variant="strong">{figure}</Text>
          {second && ` · ${second}`}
        </Text>
      </Inline>
      <Inline spread>
        <Text variant="caption" muted>
          {joinParts(formatDateTime(measuredAt), formatAge(age))}
        </Text>
        <Text variant="caption" muted>
          {formatRecentChange(assessment)}
        </Text>
      </Inline>
      <WeightStatus {...describeStatus(assessment)} lead={isBirth ? t('change.birth') : ''} />
      {note && <Text variant="caption">{note}</Text>}
    </SwipeRow>
  );
}
