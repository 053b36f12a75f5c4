import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';

import { colorStyles } from './Text';
import { colors, fonts, radii } from '../../theme';

const SIZES = [15, 18, 20, 22, 24, 28];

/** An Ionicons glyph as plain text. The library's own component is three deep, and rows have many. */
export default function Icon({ name, size = 20, color = colors.accent, style }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[sizeStyles[size], colorStyles[color], style]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export function IconTile({ name, large, style }) {
  return (
    <Icon
      name={name}
      size={large ? 28 : 22}
      style={[large ? styles.largeTile : styles.tile, style]}
    />
  );
}

const sizeStyles = StyleSheet.create(
  Object.fromEntries(SIZES.map((fontSize) => [fontSize, { fontFamily: fonts.icons, fontSize }])),
);

const square = (side) => ({
  width: side,
  height: side,
  lineHeight: side,
  textAlign: 'center',
  overflow: 'hidden',
});

const styles = StyleSheet.create({
  tile: { ...square(44), borderRadius: radii.tile, backgroundColor: colors.page },
  largeTile: { ...square(58), borderRadius: radii.row, backgroundColor: colors.accentSoft },
});
