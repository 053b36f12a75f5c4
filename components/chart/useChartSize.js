import { useMemo } from 'react';

import { space } from '../../theme';
import useContentWidth from '../ui/useContentWidth';

/** The size of a chart that fills a card. */
export default function useChartSize(heightPerWidth) {
  const width = useContentWidth() - 2 * space.xs;
  return useMemo(
    () => ({ width, height: Math.round(width * heightPerWidth) }),
    [width, heightPerWidth],
  );
}
