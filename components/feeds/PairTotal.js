import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

export default function PairTotal({ pair, style }) {
  return (
    <Inline style={style}>
      <Text variant="tag" figures>
        {pair.sum}
      </Text>
      <Badge {...pair.band} />
    </Inline>
  );
}
