import { StyleSheet } from 'react-native';

import Badge from '../ui/Badge';
import Flags from '../ui/Flags';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/** What goes under a reading's figures: the word for its colour, then every flag and caveat. */
export default function Cautions({ words: { change, percentile }, flags = [], remark }) {
  return (
    <Inline style={styles.centred}>
      {change.word && <Badge tone={change.tone} label={change.word} />}
      <Flags texts={[...flags, percentile.check].filter(Boolean)} />
      {[remark, percentile.caveat].filter(Boolean).map((text) => (
        <Text key={text} variant="caption" muted figures centered>
          {text}
        </Text>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
