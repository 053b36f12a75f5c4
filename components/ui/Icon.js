import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colors } from '../../theme';

function Icon({ name, size = 20, color = colors.accent }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
