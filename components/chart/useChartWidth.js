import { useWindowDimensions } from 'react-native';

import { sizes, space } from '../../theme';

/** The width of a chart that fills a card, known before layout so that nothing is drawn twice. */
export default function useChartWidth() {
  return Math.min(useWindowDimensions().width, sizes.column) - 2 * (space.gutter + space.xs);
}
