import * as fc from 'fast-check';

import { zoomWindow } from '../../components/chart/ageWindow';

export const between = (min, max) => fc.double({ min, max, noNaN: true });

export const windows = fc
  .tuple(between(0, 6), between(0, 1))
  .map(([power, share]) => zoomWindow({ from: 0, to: 366 }, Math.exp(power), share));
