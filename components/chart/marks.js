import { tones } from '../../theme';

// Outlines relative to the centre: diamond, circle, triangle, square. Shape carries the status in
// black and white.
const OUTLINES = {
  neutral: 'm0,-7l7,7l-7,7l-7,-7z',
  green: 'm-5,0a5,5 0 1 0 10,0a5,5 0 1 0 -10,0z',
  amber: 'm0,-7l7,12h-14z',
  red: 'm-5.5,-5.5h11v11h-11z',
};

export const MARK_TONES = Object.keys(OUTLINES);

export const buildMark = (tone, x, y) => ({
  d: `M${x.toFixed(1)},${y.toFixed(1)}${OUTLINES[tone]}`,
  fill: tones[tone].text,
});
