import { StyleSheet, View } from 'react-native';

import { radii, space, tones } from '../../theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** Flags and checks as one amber block, a line for each with its figures. */
export default function AlertList({ alerts }) {
  if (alerts.length === 0) return null;
  return (
    <View testID="alerts" style={styles.block}>
      <Icon name={tones.amber.icon} size={18} color={tones.amber.text} />
      <View style={styles.lines}>
        {alerts.map(({ label, detail }) => (
          <Text key={label} variant="caption">
            <Text variant="tag" color={tones.amber.text}>
              {label}
            </Text>
            {detail && `: ${detail}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.row,
    borderRadius: radii.tile,
    backgroundColor: tones.amber.tint,
  },
  lines: { flex: 1, gap: space.xs },
});
