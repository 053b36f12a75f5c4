import { useWindowDimensions } from 'react-native';

import { sizes, space } from '../../theme';

/** The width between a screen's gutters, known before layout so that nothing is drawn twice. */
export default function useContentWidth() {
  return Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter;
}
