import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { radii, space, tones } from '../../theme';

function Badge({ tone, label, icon = tones[tone].icon }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Icon name={icon} size={15} color={text} />
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </View>
  );
}

export default memo(Badge);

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
