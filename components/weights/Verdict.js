import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/** Change from birth and percentile, in the order that suits the age, then any caveats. */
export default function Verdict({ words: { change, percentile }, lossLeads, percentileTestID }) {
  const badge = <Badge tone={change.tone} label={change.label} />;
  return (
    <Inline>
      {lossLeads && badge}
      <Text testID={percentileTestID} variant="tag" figures>
        {percentile.label}
      </Text>
      {!lossLeads && badge}
      {percentile.check && <Badge tone="amber" label={percentile.check} />}
      {percentile.caveat && (
        <Text variant="caption" muted>
          {percentile.caveat}
        </Text>
      )}
    </Inline>
  );
}
