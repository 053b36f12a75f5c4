import * as fc from 'fast-check';

import { fitWindow, getSpan, panWindow, zoomWindow } from './ageWindow';
import { formatWindow } from '../../format/chart';
import { between, windows } from '../../tests/support/chartWindows';
import { SEEDED } from '../../tests/support/examples';

describe('window', () => {
  test('a lone birth point gets two weeks, and other data is all shown', () => {
    expect(fitWindow([0])).toEqual({ from: 0, to: 14 });
    expect(fitWindow([0, 0.1])).toEqual({ from: 0, to: 1 });
    expect(formatWindow(fitWindow([0, 365.9]))).toBe('Birth to 12 months');
  });

  test('a pinch keeps the age under the fingers, and a drag moves it with them', () => {
    expect(zoomWindow({ from: 0, to: 100 }, 2, 0.5)).toEqual({ from: 25, to: 75 });
    expect(panWindow({ from: 25, to: 75 }, 0.2)).toEqual({ from: 15, to: 65 });
  });

  test('it is always 1 day to 12 months wide, between birth and 12 months', () => {
    fc.assert(
      fc.property(
        windows,
        between(0.001, 1000),
        between(0, 1),
        between(-5, 5),
        (start, scale, share, drag) => {
          const window = panWindow(zoomWindow(start, scale, share), drag);
          expect([window.from >= 0, window.to <= 366, getSpan(window) > 0.999999]).toEqual([
            true,
            true,
            true,
          ]);
        },
      ),
      SEEDED,
    );
  });
});
