import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { radii, space, tones } from '../../theme';

export default function Badge({ tone, label, icon }) {
  const color = tones[tone].text;
  return (
    <View style={styles[tone]}>
      <Icon name={icon ?? tones[tone].icon} size={15} color={color} />
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </View>
  );
}

const buildStyle = ({ tint }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  maxWidth: '100%',
  gap: space.xs,
  paddingHorizontal: space.sm,
  paddingVertical: 3,
  borderRadius: radii.tile,
  backgroundColor: tint,
});

const styles = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, buildStyle(tone)])),
);
