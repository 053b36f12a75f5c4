import { StyleSheet, View } from 'react-native';

import Text, { TextScaleLimit } from './Text';
import useAnnouncement from './useAnnouncement';
import { colors, radii, space } from '../../theme';

// Any larger, and with the keyboard up no room would be left for the field being typed in.
const LARGEST_SCALE = 1.3;

/** A live result, pinned above Save so that the keyboard cannot hide it. */
export default function ResultPanel({ testID, placeholder, spoken, children }) {
  const live = useAnnouncement(spoken);
  return (
    <View testID={testID} {...live} style={styles.panel}>
      <TextScaleLimit value={LARGEST_SCALE}>
        {children || (
          <Text variant="caption" muted centered>
            {placeholder}
          </Text>
        )}
      </TextScaleLimit>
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
