import { StyleSheet, View } from 'react-native';

/** While `isInert`, its children stay mounted but are closed to touch, focus and screen readers. */
export default function InertView({ isInert, style, ...rest }) {
  return (
    <View
      aria-hidden={isInert}
      inert={isInert}
      collapsable={false}
      style={[styles.fill, isInert && styles.closed, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closed: { pointerEvents: 'none' },
});
