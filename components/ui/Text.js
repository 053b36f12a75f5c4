import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, tones, type } from '../../theme';

/** The most that text inside may grow with the phone's text size. */
export const TextScaleLimit = createContext(undefined);

const TEXT_COLORS = [...Object.values(colors), ...Object.values(tones).map(({ text }) => text)];

/** A style for each of the theme's colours, made once, since a style made in a render is slow to apply. */
export const colorStyles = StyleSheet.create(
  Object.fromEntries(TEXT_COLORS.map((color) => [color, { color }])),
);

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
        colorStyles[color ?? (muted ? colors.secondary : colors.text)],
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
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
