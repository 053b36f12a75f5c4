import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { colors, radii, sizes, space } from '../../theme';

/** A pill that is on or off. Its `role` says whether it is one of a group or stands alone. */
export default function Chip({ label, icon, isSelected, style, ...rest }) {
  const color = isSelected ? colors.onFill : colors.text;
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} figures>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderWidth: sizes.outline,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
