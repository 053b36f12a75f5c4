import { StyleSheet, View } from 'react-native';

import Text from './Text';
import useAnnouncement from './useAnnouncement';
import { colors, radii, space } from '../../theme';

/** A live result, pinned above Save so that the keyboard cannot hide it. */
export default function ResultPanel({ testID, waiting, spoken, children }) {
  const live = useAnnouncement(spoken);
  return (
    <View testID={testID} {...live} style={styles.panel}>
      {children || (
        <Text variant="caption" muted centered>
          {waiting}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 96,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
    backgroundColor: colors.tile,
  },
});
