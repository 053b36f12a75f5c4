import { StyleSheet, View } from 'react-native';

/** While `isShielded`, its children stay mounted but are closed to touch, focus and screen readers. */
export default function Shielded({ isShielded, style, ...rest }) {
  return (
    <View
      aria-hidden={isShielded}
      inert={isShielded}
      collapsable={false}
      style={[styles.fill, isShielded && styles.closed, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closed: { pointerEvents: 'none' },
});
