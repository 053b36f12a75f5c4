import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { radii, space, tones } from '../../theme';

/** A tinted headline over its plain `lines`. With `onPress` it opens its details. */
export default function Banner({ testID, tone, title, lines, compact, onPress }) {
  const { text: color, tint, icon } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      testID={testID}
      style={[styles.banner, compact && styles.compact, { backgroundColor: tint }]}
      {...(onPress && { onPress, guarded: true })}
    >
      <View style={styles.heading}>
        <Icon name={icon} size={18} color={color} />
        <Text variant={compact ? 'tag' : 'strong'} color={color} style={styles.title}>
          {title}
        </Text>
        {onPress && <Icon name="chevron-forward" size={18} color={color} />}
      </View>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption">
          {line}
        </Text>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
  },
  compact: { paddingVertical: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
});
