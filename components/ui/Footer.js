import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../theme';

/** What stays pinned under a scrolling body. It may be `divided` from it by a line. */
export default function Footer({ divided, children }) {
  return <View style={[styles.footer, divided && styles.divided]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexShrink: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
