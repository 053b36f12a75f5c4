import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Side by side while there is room, wrapping when text is large. `spread` pushes the ends apart. */
export default function Inline({ spread, style, ...rest }) {
  return <View style={[styles.line, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  spread: { justifyContent: 'space-between' },
});
