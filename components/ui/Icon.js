import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../theme';

export default function Icon({ name, size = 20, color = colors.accent }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
