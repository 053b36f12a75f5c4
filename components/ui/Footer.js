import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../theme';

/** What stays pinned under a scrolling body. One that holds a live result `shrinks` to keep Save in view. */
export default function Footer({ divided, shrinks, children }) {
  return (
    <View style={[styles.footer, divided && styles.divided, shrinks && styles.shrinking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
