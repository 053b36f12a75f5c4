import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme';

const NARROWEST = 130;

/** Two fields side by side, stacked when the text is too large for that. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={[styles.half, { flexBasis: NARROWEST * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
