import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { radii, space, tones } from '../../theme';

export default function Badge({ tone, label }) {
  const { text: color, tint, icon } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
});
