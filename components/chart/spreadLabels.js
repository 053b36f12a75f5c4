import { clamp } from './ageWindow';

/** Moves labels (y values, bottom first) outward from the middle one until none overlap or stray. */
export function spreadLabels(wanted, { gap, top, bottom }) {
  const last = wanted.length - 1;
  const placed = wanted.map((y, index) =>
    clamp(y, top + (last - index) * gap, bottom - index * gap),
  );
  const middle = Math.floor(last / 2);
  for (let index = middle + 1; index <= last; index += 1) {
    placed[index] = Math.min(placed[index], placed[index - 1] - gap);
  }
  for (let index = middle - 1; index >= 0; index -= 1) {
    placed[index] = Math.max(placed[index], placed[index + 1] + gap);
  }
  return placed;
}
