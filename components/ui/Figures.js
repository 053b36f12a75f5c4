import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { colors, space } from '../../theme';

/** Columns of a bold value over its caption, split by hairlines. */
export default function Figures({ items }) {
  return (
    <View style={styles.figures}>
      {items.map(({ value, caption, color }, index) => (
        <View key={index} accessible style={[styles.column, index > 0 && styles.divided]}>
          <Text variant="title" color={color} figures centered>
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
  column: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
