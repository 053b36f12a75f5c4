import { joinParts } from '../../format/quantities';
import {
  describeChange,
  describePercentile,
  flagLabel,
  rowCheckLabels,
} from '../../format/weights';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/** A weight's first flag, checks, change from birth and percentile, in the order that suits its age. */
export default function WeightVerdict({ assessment, percentileTestID }) {
  const { isNewborn, flags } = assessment;
  const change = describeChange(assessment);
  const { label, second } = describePercentile(assessment);
  const alerts = [...flags.slice(0, 1).map(flagLabel), ...rowCheckLabels(assessment)];
  const percentile = (
    <Text testID={percentileTestID} variant="tag" figures>
      {joinParts(label, second)}
    </Text>
  );
  return (
    <Inline>
      {!isNewborn && percentile}
      {alerts.map((alert) => (
        <Badge key={alert} tone="amber" label={alert} />
      ))}
      <Badge tone={change.tone} label={change.label} />
      {isNewborn && percentile}
    </Inline>
  );
}
