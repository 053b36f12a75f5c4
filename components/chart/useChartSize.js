import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, space } from '../../theme';

/** The size of a chart inside a card, known before layout so that it is drawn only once. */
export default function useChartSize(heightPerWidth) {
  const { width: screen } = useWindowDimensions();
  return useMemo(() => {
    const width = Math.min(screen, sizes.column) - 2 * (space.gutter + space.xs);
    return { width, height: Math.round(width * heightPerWidth) };
  }, [screen, heightPerWidth]);
}
