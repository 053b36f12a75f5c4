import { StyleSheet } from 'react-native';

import Touchable from './Touchable';
import { colors, radii, space } from '../../theme';

/** A list row. Its spoken label is the text it shows. */
export default function RowCard({ style, ...rest }) {
  return <Touchable style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 70,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
});
