import { ScrollView, StyleSheet } from 'react-native';

import Text, { TextScaleLimit } from './Text';
import useAnnouncement from './useAnnouncement';
import { colors, radii, space } from '../../theme';

// Any larger, and with the keyboard up no room would be left for the field being typed in.
const LARGEST_SCALE = 1.3;

/** A live result, pinned above Save so that the keyboard cannot hide it. It keeps room for a usual one. */
export default function ResultPanel({ testID, placeholder, minHeight = 86, spoken, children }) {
  const live = useAnnouncement(spoken);
  return (
    <ScrollView
      testID={testID}
      {...live}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.panel, { minHeight }, !children && styles.empty]}
    >
      <TextScaleLimit value={LARGEST_SCALE}>
        {children || (
          <Text variant="caption" muted centered>
            {placeholder}
          </Text>
        )}
      </TextScaleLimit>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', gap: space.xs },
  empty: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
});
