import { AppState } from 'react-native';

import { nowMs } from './clock';
import { MINUTE } from '../clinical/time';

const LOCK_AFTER = 5 * MINUTE;
const CLOCK_TOLERANCE_MS = 5000;

const listeners = new Set();
let isEnabled;
let state;
let subscription;
let leftAt = null;

const readClocks = () => ({ wall: nowMs(), monotonic: performance.now() });

// The phone's clock can be set back, and the monotonic one stops while the phone sleeps, so neither is
// trusted alone.
function isDue() {
  if (!leftAt || !isEnabled()) return false;
  const clocks = readClocks();
  const [wall, monotonic] = [clocks.wall - leftAt.wall, clocks.monotonic - leftAt.monotonic];
  return Math.max(wall, monotonic) >= LOCK_AFTER || monotonic - wall > CLOCK_TOLERANCE_MS;
}

function update(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

function handleAppState(appState) {
  if (appState === 'background') leftAt ??= readClocks();
  if (appState !== 'active') return update({ isAway: true });
  const isLocked = appLock.isLockedOrDue();
  leftAt = null;
  return update({ isLocked, isAway: false });
}

/** The lock's state, { isLocked, isAway }. It starts locked, and locks again after a long absence. */
export const appLock = {
  start(getIsEnabled) {
    isEnabled = getIsEnabled;
    leftAt = null;
    state = {
      isLocked: isEnabled(),
      isAway: ['inactive', 'background'].includes(AppState.currentState),
    };
    subscription?.remove();
    subscription = AppState.addEventListener('change', handleAppState);
  },

  getSnapshot: () => state,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** Asks the clocks, not the screen: on Android a picker answers before the app hears that it is back. */
  isLockedOrDue: () => state.isLocked || isDue(),

  unlock() {
    // Android counts its passcode screen as time away.
    leftAt &&= readClocks();
    update({ isLocked: false });
  },
};

export class LockedError extends Error {}
