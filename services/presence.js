import { AppState, Platform } from 'react-native';

import { nowMs } from './clock';
import { isSystemDialogOpen } from './systemDialog';
import { MINUTE } from '../clinical/time';

const LONG_ABSENCE = 5 * MINUTE;
// Android reports its share sheet and pickers as leaving the app. Writing a mail takes a while,
// but a phone put down on that screen must still lock.
const LONG_ERRAND = 30 * MINUTE;

export const isAppAway = () => ['inactive', 'background'].includes(AppState.currentState);

/** Reports { isAway, wasAwayLong } at once, and as the app leaves the screen or returns. */
export function watchPresence(listener) {
  let absence = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background' && !absence) {
      const isExcused = Platform.OS === 'android' && isSystemDialogOpen();
      absence = { since: nowMs(), limit: isExcused ? LONG_ERRAND : LONG_ABSENCE };
    }
    if (state !== 'active') return listener({ isAway: true, wasAwayLong: false });

    const duration = absence ? nowMs() - absence.since : 0;
    // Setting the phone's clock back must not get round the lock.
    const wasAwayLong = absence !== null && (duration >= absence.limit || duration < 0);
    absence = null;
    listener({ isAway: false, wasAwayLong });
  });
  // A change just before this call is not replayed.
  listener({ isAway: isAppAway(), wasAwayLong: false });
  return () => subscription.remove();
}
