import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { selectionHaptic } from '../../services/haptics';
import { colors, radii, sizes, space } from '../../theme';

const NARROWEST_CARD = 136;

/**
 * One choice among { value, label, about, icon, testID }, laid out as 'cards', 'stacked' or 'chips'.
 * An optional choice is cleared by tapping it again.
 */
export default function RadioGroup({ layout, options, value, onChange, ...field }) {
  const isChips = layout === 'chips';
  // Without a basis, a phone measures each card at the row's full width and stacks them.
  const card = { flexBasis: NARROWEST_CARD * useWindowDimensions().fontScale };
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.group, layout !== 'stacked' && styles.across]}
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              testID={option.testID}
              role="radio"
              aria-checked={isChosen}
              style={[
                styles.choice,
                layout === 'cards' && card,
                isChips && styles.chip,
                isChosen && (isChips ? styles.chosenChip : styles.chosen),
              ]}
              onPress={() => {
                selectionHaptic();
                onChange(isChosen && field.optional ? null : option.value);
              }}
            >
              {option.icon && <Icon name={option.icon} size={22} />}
              <View style={!isChips && styles.text}>
                <Text variant="strong" color={isChips && isChosen ? colors.onFill : undefined}>
                  {option.label}
                </Text>
                {option.about && (
                  <Text variant="caption" muted>
                    {option.about}
                  </Text>
                )}
              </View>
              {!isChips && (
                <Icon
                  name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isChosen ? colors.accent : colors.outline}
                />
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: sizes.outline,
    borderColor: colors.divider,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  chip: {
    minHeight: sizes.target,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.selected },
  chosenChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flexGrow: 1, flexShrink: 1 },
});
