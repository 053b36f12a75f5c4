import { useWindowDimensions } from 'react-native';

import { sizes, space } from '../../theme';

/** The size of a chart that fills a card, known before layout so that nothing is drawn twice. */
export default function useChartSize(heightPerWidth) {
  const width = Math.min(useWindowDimensions().width, sizes.column) - 2 * (space.gutter + space.xs);
  return { width, height: Math.round(width * heightPerWidth) };
}
