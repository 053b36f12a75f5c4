import { createContext, use } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, type } from '../../theme';

/** The most that text inside may grow with the phone's text size. */
export const TextScaleLimit = createContext(undefined);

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
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={use(TextScaleLimit)}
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

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(type).map(([name, face]) => [
      name,
      { ...face, flexShrink: 1, maxWidth: '100%' },
    ]),
  ),
);

const styles = StyleSheet.create({
  plain: { color: colors.text },
  muted: { color: colors.secondary },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
