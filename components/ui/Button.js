import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { colors, gradients, radii, shadows, sizes, space, tones } from '../../theme';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** `kind` is 'filled', 'tile' or 'text'. */
export default function Button({
  label,
  icon,
  kind = 'filled',
  danger,
  busy,
  disabled,
  style,
  ...rest
}) {
  const isFilled = kind === 'filled';
  let color = danger ? tones.red.text : colors.accent;
  let fill = danger ? gradients.danger : gradients.primary;
  if (isFilled) color = colors.onFill;
  if (disabled) [color, fill] = [colors.secondary, gradients.disabled];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {isFilled && <LinearGradient colors={fill} {...DIAGONAL} style={styles.fill} />}
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text variant={isFilled ? 'button' : 'strong'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  filled: { minHeight: sizes.button, borderRadius: radii.row, boxShadow: shadows.button },
  tile: { borderRadius: radii.tile, backgroundColor: colors.card, boxShadow: shadows.row },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.row },
  label: { flexShrink: 1 },
});
