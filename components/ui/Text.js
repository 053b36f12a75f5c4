import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, type } from '../../theme';

/** `figures` lines digits up; `heading` is a level from 1 to 3. */
export default function Text({
  variant = 'body',
  muted,
  color,
  figures,
  centered,
  heading,
  style,
  ...rest
}) {
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      style={[
        variants[variant],
        muted ? styles.muted : styles.plain,
        color && { color },
        figures && styles.figures,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  plain: { color: colors.text, flexShrink: 1 },
  muted: { color: colors.secondary, flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
