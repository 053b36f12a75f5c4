import { AppState, Platform } from 'react-native';

import { nowMs } from './clock';
import { MINUTE } from '../clinical/time';

const LOCK_AFTER = 5 * MINUTE;
// Android reports its share sheet and pickers as leaving the app. Writing a mail takes a while,
// but a phone put down on that screen must still lock.
export const LOCK_AFTER_SYSTEM_DIALOG = 30 * MINUTE;
const CLOCK_TOLERANCE_MS = 5000;

let openDialogs = 0;
let current = null;

/** Runs a task that shows the system's own UI: its passcode prompt, share sheet or folder picker. */
export async function withSystemDialog(task) {
  openDialogs += 1;
  try {
    return await task();
  } finally {
    openDialogs -= 1;
  }
}

const isAppAway = () => ['inactive', 'background'].includes(AppState.currentState);

// The phone's clock can be set back, and the monotonic one stops while an Android phone sleeps, so
// neither is trusted alone.
function isLong({ wallStart, monotonicStart, limit }) {
  const wall = nowMs() - wallStart;
  const monotonic = performance.now() - monotonicStart;
  return Math.max(wall, monotonic) >= limit || Math.abs(wall - monotonic) > CLOCK_TOLERANCE_MS;
}

/** The lock's state, { isLocked, isAway }. It starts locked, and locks again after a long absence. */
export function createAppLock(isEnabled) {
  let state = { isLocked: isEnabled(), isAway: isAppAway() };
  let absence = null;
  const listeners = new Set();
  const shouldBeLocked = () =>
    state.isLocked || (absence !== null && isEnabled() && isLong(absence));

  function update(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background' && !absence) {
      const isInDialog = Platform.OS === 'android' && openDialogs > 0;
      const limit = isInDialog ? LOCK_AFTER_SYSTEM_DIALOG : LOCK_AFTER;
      absence = { wallStart: nowMs(), monotonicStart: performance.now(), limit };
    }
    if (appState !== 'active') return update({ isAway: true });
    const isLocked = shouldBeLocked();
    absence = null;
    return update({ isLocked, isAway: false });
  });

  current?.stop();
  current = {
    shouldBeLocked,
    getSnapshot: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unlock: () => update({ isLocked: false }),
    stop: () => subscription.remove(),
  };
  return current;
}

export class LockedError extends Error {}

/** Asks the clocks, not the screen: on Android a picker answers before the app hears that it is back. */
export const isLockedOrDue = () => current.shouldBeLocked();
