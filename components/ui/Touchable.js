import { Pressable, StyleSheet } from 'react-native';

import { useGuardedPress } from './DoubleTapGuard';
import { sizes } from '../../theme';

/**
 * Anything that can be tapped: at least thumb-sized, and it shows the press. One that saves, deletes or
 * opens a screen or sheet is `guarded`, so that a double tap counts once.
 */
export default function Touchable({ style, role = 'button', guarded, onPress, ...rest }) {
  const guardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      role={role}
      onPress={guarded ? guardedPress : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.985 }] },
});
