import { StyleSheet, View } from 'react-native';

import Text from './Text';
import Touchable from './Touchable';
import { selectionHaptic } from '../../services/haptics';
import { colors, radii, space } from '../../theme';

/** Tabs sized to their labels. Each option is { value, label, testID }. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={option.testID}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.thumb]}
            onPress={() => {
              selectionHaptic();
              onChange(option.value);
            }}
          >
            <Text variant="tag" color={isSelected ? colors.accentStrong : colors.secondary}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.tile + 3,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.tile,
  },
  thumb: { backgroundColor: colors.accentSoft },
});
