import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { DAY, MINUTE, getOffset } from '../clinical/time';

export const nowMs = () => Date.now();

/** A moment as a timestamp in the phone's own zone. */
export const toLocalTimestamp = (date) => format(date, "yyyy-MM-dd'T'HH:mmxxx");

/** The moments at which the phone's clock reads this: two, earlier first, in the hour that repeats. */
export function getLocalTimestamps(wallClock) {
  const guess = new Date(wallClock).getTime();
  const found = [-DAY, DAY]
    .map((shift) => wallClock + getOffset(toLocalTimestamp(guess + shift)))
    .filter((timestamp) => toLocalTimestamp(Date.parse(timestamp)) === timestamp);
  // The hour that is skipped when clocks go forward has none.
  return found.length > 0 ? found : [toLocalTimestamp(guess)];
}

let latest = {};

export function now() {
  const minute = Math.floor(nowMs() / MINUTE);
  if (latest.minute !== minute) latest = { minute, timestamp: toLocalTimestamp(minute * MINUTE) };
  return latest.timestamp;
}

/** Calls back as each minute turns, and when the app returns. */
function subscribeToClock(listener) {
  let timer;
  const schedule = () => (timer = setTimeout(tick, MINUTE - (nowMs() % MINUTE)));
  function tick() {
    clearTimeout(timer);
    schedule();
    listener();
  }
  schedule();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const useNow = () => useSyncExternalStore(subscribeToClock, now);
