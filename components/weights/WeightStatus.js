import { joinParts } from '../../format/quantities';
import { tones } from '../../theme';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/** A weight's one badge, or what leads in its place, with its change from birth beside it. */
export default function WeightStatus({ badge, lead, change, checks }) {
  const isLoss = change !== undefined && change.tone !== 'neutral';
  return (
    <Inline spread>
      {badge ? (
        <Badge {...badge} />
      ) : (
        <Text variant="tag" figures>
          {lead}
        </Text>
      )}
      {checks?.length > 0 && (
        <Text variant="tag" color={tones.amber.text}>
          {joinParts(...checks)}
        </Text>
      )}
      {change && (
        <Text
          variant={isLoss ? 'tag' : 'caption'}
          muted
          figures
          color={isLoss ? tones[change.tone].text : undefined}
        >
          {change.label}
        </Text>
      )}
    </Inline>
  );
}
