import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { colors, radii, shadows } from '../../theme';

/** A toolbar tile. `flat` suits one that stands on a card. */
export default function IconButton({ icon, label, flat, color = colors.text, disabled, ...rest }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.tile, !flat && styles.raised]}
      {...rest}
    >
      <Icon name={icon} size={22} color={disabled ? colors.outline : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  raised: { backgroundColor: colors.card, boxShadow: shadows.row },
});
