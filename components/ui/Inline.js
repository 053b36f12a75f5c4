import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Side by side while there is room, wrapping when text is large. `spread` pushes the ends apart. */
export default function Inline({ spread, centered, style, ...rest }) {
  return (
    <View
      style={[styles.line, spread && styles.spread, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  centered: { justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
});
