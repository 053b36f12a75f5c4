import { appLock } from './appLock';
import { appState } from '../tests/fakes/appState';
import { passMinutes } from '../tests/fakes/clocks';

test.each([
  [299_999, 299_999, false],
  [300_000, 300_000, true],
  [299_999, 0, false],
  [300_000, 0, true],
  [299_000, 300_000, true],
  [55_000, 60_000, false],
  [54_999, 60_000, true],
])(
  '%i ms away by the phone’s clock, %i by the monotonic one, locks: %s',
  (wall, monotonic, locks) => {
    jest.useFakeTimers({ now: 0 });
    appState.reset();
    appLock.start(() => true);
    appLock.unlock();
    appState.set('background');
    passMinutes(monotonic / 60_000);
    jest.setSystemTime(wall);
    appState.set('active');
    expect(appLock.getSnapshot().isLocked).toBe(locks);
  },
);
