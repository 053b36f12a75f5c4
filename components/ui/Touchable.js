import { Pressable, StyleSheet } from 'react-native';

import { useGuardedPress } from './DoubleTapGuard';
import { sizes } from '../../theme';

/**
 * Anything that can be tapped: at least thumb-sized, and it shows the press. A double tap counts once,
 * unless the control is `repeatable`.
 */
export default function Touchable({ style, role = 'button', repeatable, onPress, ...rest }) {
  const guardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      role={role}
      onPress={repeatable ? onPress : guardedPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.985 }] },
});
