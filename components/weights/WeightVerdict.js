import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/**
 * Draws a describeVerdict in the order that suits the age. It takes plain strings, so that a save
 * redraws only the rows that read differently.
 */
export default function WeightVerdict({
  isNewborn,
  percentile,
  flag,
  checks,
  change,
  changeTone,
  percentileTestID,
}) {
  const percentileText = (
    <Text testID={percentileTestID} variant="tag" figures>
      {percentile}
    </Text>
  );
  return (
    <Inline>
      {!isNewborn && percentileText}
      {flag && <Badge tone="amber" label={flag} />}
      {checks && <Badge tone="amber" label={checks} />}
      <Badge tone={changeTone} label={change} />
      {isNewborn && percentileText}
    </Inline>
  );
}
