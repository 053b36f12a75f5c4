import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default function Icon({ name, size = 20, color = colors.accent }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function IconTile({ name }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.field,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.accentSoft,
  },
});
