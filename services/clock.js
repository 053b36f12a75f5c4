import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '../clinical/time';

export const nowMs = () => Date.now();

/** A moment as a timestamp in the phone's own zone. */
export const localTimestamp = (date) => format(date, "yyyy-MM-dd'T'HH:mmxxx");

export const now = () => localTimestamp(nowMs());

/** Calls back with the timestamp as each minute turns, and when the app returns. */
export function watchClock(listener) {
  let timer;
  const schedule = () => (timer = setTimeout(tick, MINUTE - (nowMs() % MINUTE)));
  function tick() {
    clearTimeout(timer);
    schedule();
    listener(now());
  }
  schedule();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useNow() {
  const [timestamp, setStamp] = useState(now);
  useEffect(() => watchClock(setStamp), []);
  return timestamp;
}
