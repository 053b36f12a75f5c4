import Badge from '../ui/Badge';
import Line from '../ui/Line';
import Text from '../ui/Text';

export default function PairTotal({ pair, style }) {
  return (
    <Line style={style}>
      <Text variant="tag" figures>
        {pair.sum}
      </Text>
      <Badge {...pair.band} />
    </Line>
  );
}
