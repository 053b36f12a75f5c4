import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { colors, radii } from '../../theme';

function IconTile({ name, large }) {
  return (
    <View style={[styles.tile, large && styles.large]}>
      <Icon name={name} size={large ? 28 : 22} />
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
  large: { width: 58, height: 58, borderRadius: radii.row, backgroundColor: colors.accentSoft },
});
