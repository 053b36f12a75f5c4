import { use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import Text, { TextScaleLimit } from './Text';
import { colors, space } from '../../theme';

const ROOMY_SCREEN = 375;
const NARROWEST_COLUMN = 80;

/** Equal columns of a bold value over its caption, split by hairlines. */
export default function StatRow({ items }) {
  const { width, fontScale } = useWindowDimensions();
  const variant = width < ROOMY_SCREEN ? 'heading' : 'title';
  const column = {
    flexBasis: NARROWEST_COLUMN * Math.min(fontScale, use(TextScaleLimit) ?? fontScale),
  };
  return (
    <View style={styles.figures}>
      {items.map(({ value, caption, color }, index) => (
        <View key={index} accessible style={[styles.column, column, index > 0 && styles.divided]}>
          <Text variant={variant} color={color} figures centered>
            {value}
          </Text>
          {caption && (
            <Text variant="caption" muted centered>
              {caption}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  // A browser does not report its text size, and must not break a number in two.
  column: {
    ...Platform.select({ web: { minWidth: 'min-content' } }),
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
