import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Chip from './Chip';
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
          const radio = {
            testID: option.testID,
            role: 'radio',
            onPress() {
              selectionHaptic();
              onChange(isChosen && field.optional ? null : option.value);
            },
          };
          if (layout === 'chips') {
            return (
              <Chip
                key={option.value}
                label={option.label}
                isSelected={isChosen}
                style={styles.chip}
                {...radio}
              />
            );
          }
          return (
            <Touchable
              key={option.value}
              aria-checked={isChosen}
              style={[styles.choice, layout === 'cards' && card, isChosen && styles.chosen]}
              {...radio}
            >
              {option.icon && <Icon name={option.icon} size={22} />}
              <View style={styles.text}>
                <Text variant="strong">{option.label}</Text>
                {option.about && (
                  <Text variant="caption" muted>
                    {option.about}
                  </Text>
                )}
              </View>

              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChosen ? colors.accent : colors.outline}
              />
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
  chip: { flexGrow: 1 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.selected },

  text: { flexGrow: 1, flexShrink: 1 },
});
