import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { ageTicks } from './ageTicks';
import { clamp, isInWindow } from './ageWindow';
import { curvesBetween } from '../../clinical/curves';
import { DAY } from '../../clinical/time';
import { formatOrdinal, formatTick } from '../../format/chart';
import { formatInteger } from '../../format/quantities';

const MARGIN = { left: 54, right: 52, top: 24, bottom: 26 };
const LABEL_HEIGHT = 14;
const LEADER = 8;
const HEADROOM = 0.04;
const NARROWEST_RANGE_G = 400;

/** The assessments that are plotted: those of the first 12 months, birth first. */
export const getPoints = (assessments) =>
  assessments
    .filter(({ isCharted }) => isCharted)
    .map((assessment) => ({ assessment, day: assessment.age / DAY, grams: assessment.weightG }));

export const getPlotArea = ({ width, height }) => ({
  left: MARGIN.left,
  right: width - MARGIN.right,
  top: MARGIN.top,
  bottom: height - MARGIN.bottom,
});

// The line through the weights, cut where it crosses the window's edges.
function trendIn(window, points, inView) {
  const crossing = (day) => {
    const next = points.findIndex((point) => point.day > day);
    if (next < 1 || points[next - 1].day === day) return [];
    const [a, b] = [points[next - 1], points[next]];
    return [[day, a.grams + ((b.grams - a.grams) * (day - a.day)) / (b.day - a.day)]];
  };
  return [
    ...crossing(window.from),
    ...inView.map(({ day, grams }) => [day, grams]),
    ...crossing(window.to),
  ];
}

function weightScale(pairs, { top, bottom }) {
  const grams = pairs.map((pair) => pair[1]);
  const [low, high] = [Math.min(...grams), Math.max(...grams)];
  const pad = Math.max((high - low) * HEADROOM, (NARROWEST_RANGE_G - (high - low)) / 2);
  return scaleLinear([Math.max(0, low - pad), high + pad], [bottom, top]);
}

/** Moves labels (y values, bottom first) outward from the middle one until none overlap or stray. */
function spreadLabels(wanted, { top, bottom }) {
  const last = wanted.length - 1;
  const placed = wanted.map((y, index) =>
    clamp(y, top + (last - index) * LABEL_HEIGHT, bottom - index * LABEL_HEIGHT),
  );
  const middle = Math.floor(last / 2);
  for (let index = middle + 1; index <= last; index += 1) {
    placed[index] = Math.min(placed[index], placed[index - 1] - LABEL_HEIGHT);
  }
  for (let index = middle - 1; index >= 0; index -= 1) {
    placed[index] = Math.max(placed[index], placed[index + 1] + LABEL_HEIGHT);
  }
  return placed;
}

/** Everything to draw for one window, in points. Paths of one style are merged, as SVG is slow. */
export function chartLayout({ points, sex, chartRef, dueDay = 0, window, size }) {
  const area = getPlotArea(size);
  const curves = curvesBetween(chartRef, sex, window.from, window.to, dueDay);
  const inView = points.filter(({ day }) => isInWindow(window, day));
  const trend = trendIn(window, points, inView);

  const x = scaleLinear([window.from, window.to], [area.left, area.right]);
  const outerCurves = curves.filter((_, index) => index % (curves.length - 1) === 0);
  const drawn = [...outerCurves.flatMap(({ runs }) => runs.flat()), ...trend];
  // Before the due date on WHO, a window can hold no curve and no weight.
  const y = weightScale(drawn.length > 0 ? drawn : [[0, points.at(-1).grams]], area);
  const buildPath = line(
    (pair) => x(pair[0]),
    (pair) => y(pair[1]),
  ).digits(1);
  const curvePath = (parity) =>
    curves.flatMap(({ runs }, index) => (index % 2 === parity ? runs.map(buildPath) : [])).join('');

  const ends = curves.map(({ runs }) => y(runs.at(-1).at(-1)[1]));
  const labelYs = spreadLabels(ends, area);
  const ageLabels = ageTicks(window, area.right - area.left).map((tick) => ({
    x: x(tick.day),
    text: formatTick(tick),
  }));
  const weightLabels = y.ticks(6).map((grams) => ({ y: y(grams), text: formatInteger(grams) }));

  return {
    area,
    ageLabels,
    weightLabels,
    curveLabels: curves.map(({ centile }, index) => ({
      x: area.right + LEADER + 2,
      y: labelYs[index],
      text: formatOrdinal(centile),
    })),
    grid: [
      ...ageLabels.map((label) => `M${label.x},${area.top}V${area.bottom}`),
      ...weightLabels.map((label) => `M${area.left},${label.y}H${area.right}`),
      ...ends.map((end, index) => `M${area.right},${end}L${area.right + LEADER},${labelYs[index]}`),
    ].join(''),
    dueDate:
      dueDay > 0 && isInWindow(window, dueDay)
        ? { x: x(dueDay), line: `M${x(dueDay)},${area.top - 4}V${area.bottom}` }
        : undefined,
    dashedCurves: curvePath(0),
    solidCurves: curvePath(1),
    trend: buildPath(trend) ?? '',
    marks: inView.map(({ assessment, day, grams }) => ({ assessment, x: x(day), y: y(grams) })),
  };
}

/** The mark nearest a tap, if one is within reach of a finger. */
export function markNear(marks, tap, reach) {
  const distance = (mark) => Math.hypot(mark.x - tap.x, mark.y - tap.y);
  return marks
    .filter((mark) => distance(mark) <= reach)
    .sort((a, b) => distance(a) - distance(b))[0];
}
