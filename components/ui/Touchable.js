import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../theme';

/** Anything that can be tapped: at least thumb-sized, and it shows the press. */
export default function Touchable({ style, role = 'button', ...rest }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.985 }] },
});
