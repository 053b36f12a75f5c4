/** Lets minutes pass with no timer running. `wall` is what the phone's clock shows of them. */
export function passMinutes(minutes, { wall = minutes, monotonic = minutes } = {}) {
  const monotonicNow = performance.now.bind(performance);
  performance.now = () => monotonicNow() + monotonic * 60_000;
  jest.setSystemTime(Date.now() + wall * 60_000);
}

/** The monotonic clock stops while the phone sleeps, on Android and on an iPhone alike. */
export const ASLEEP = { monotonic: 0 };
