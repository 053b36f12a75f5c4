import { StyleSheet } from 'react-native';

import Touchable from './Touchable';
import { colors, radii, sizes, space } from '../../theme';

/** A list row, its parts stacked or laid `across`. Its spoken label is the text it shows. */
export default function RowCard({ across, compact, style, ...rest }) {
  return (
    <Touchable
      style={[styles.row, across && styles.across, compact && styles.compact, style]}
      {...rest}
    />
  );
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
  compact: { minHeight: sizes.target, paddingVertical: space.sm },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
