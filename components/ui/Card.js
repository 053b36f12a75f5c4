import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, space } from '../../theme';

export default function Card({ compact, style, ...rest }) {
  return <View style={[styles.card, compact && styles.compact, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  compact: { gap: space.xs, borderRadius: radii.row },
});
