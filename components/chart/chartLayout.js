import { greatest } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { getAgeTicks } from './ageTicks';
import { isInWindow } from './ageWindow';
import { buildCurves } from '../../clinical/curves';
import { THRESHOLD_SHARES } from '../../clinical/loss';
import { DAY } from '../../clinical/time';
import { formatOrdinal, formatTick } from '../../format/chart';
import { formatInteger } from '../../format/quantities';
import { t } from '../../i18n';

const MARGIN = { left: 54, right: 52, top: 24, bottom: 26 };
const LABEL_HEIGHT = 12;
const LABEL_GAP = 8;
const CHARACTER_WIDTH = 6.3;
const LOSS_LINES_UP_TO_DAY = 28;
// Birth weight, and 7% and 10% under it.
const LOSS_LINE_SHARES = [1, ...THRESHOLD_SHARES];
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
function buildTrendLine(window, points, inView) {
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

function buildWeightScale(pairs, { top, bottom }, roomBelow) {
  const grams = pairs.map((pair) => pair[1]);
  const [low, high] = [Math.min(...grams), Math.max(...grams)];
  const pad = Math.max((high - low) * HEADROOM, (NARROWEST_RANGE_G - (high - low)) / 2);
  return scaleLinear([Math.max(0, low - pad), high + pad], [bottom - roomBelow, top]);
}

/** Each label stands at its own curve's end. Where they would touch, every other one is left out. */
function thinLabels(labels) {
  const middle = (labels.length - 1) / 2;
  const isClear = (shown) =>
    shown.slice(1).every(({ y }, index) => shown[index].y - y > LABEL_HEIGHT);
  return [1, 2, 4, 8]
    .map((step) => labels.filter((_, index) => (index - middle) % step === 0))
    .find(isClear);
}

/** The three lines, each labelled at whichever end is farther from the weights. */
function buildLossLines([birthY, amberY, redY], area, marks) {
  const ends = [
    { anchor: 'end', x: area.right, centre: area.right - 30 },
    { anchor: 'start', x: area.left + 10, centre: area.left + 40 },
  ];
  function build(tone, y, baseline, free = ends) {
    const getClearance = ({ centre }) =>
      Math.min(
        45,
        ...marks.map((mark) => Math.hypot(mark.x - centre, 3 * (mark.y - baseline + 4))),
      );
    const { anchor, x } = greatest(free, getClearance);
    // The label stands on white, so that no curve strikes through it.
    const width = t(`chart.line.${tone}`).length * CHARACTER_WIDTH * (anchor === 'end' ? -1 : 1);
    const backing = `M${x},${baseline + 2}h${width}v${-LABEL_HEIGHT}h${-width}z`;
    return { tone, backing, line: `M${area.left},${y}H${area.right}`, anchor, x, y: baseline };
  }
  const red = build('red', redY, redY + LABEL_HEIGHT + 1);
  // With no room between the lines, both losses are labelled under them.
  const amber =
    amberY - birthY > LABEL_HEIGHT + 4
      ? build('amber', amberY, amberY - 4)
      : build(
          'amber',
          amberY,
          red.y,
          ends.filter(({ x }) => x !== red.x),
        );
  return [build('neutral', birthY, birthY - 4), amber, red];
}

/** Everything to draw for one window, in points. Paths of one style are merged, as SVG is slow. */
export function buildChartLayout({ points, history, window, size }) {
  const { sex, chartRef, birthWeightG } = history;
  const dueDay = history.correction / DAY;
  const hasLossLines = window.to <= LOSS_LINES_UP_TO_DAY;
  const lossGrams = hasLossLines ? LOSS_LINE_SHARES.map((share) => share * birthWeightG) : [];
  const area = getPlotArea(size);
  const curves = buildCurves(chartRef, sex, window.from, window.to, dueDay);
  const inView = points.filter(({ day }) => isInWindow(window, day));
  const trend = buildTrendLine(window, points, inView);

  const x = scaleLinear([window.from, window.to], [area.left, area.right]);
  const outerCurves = curves.filter((_, index) => index % (curves.length - 1) === 0);
  const drawn = [
    ...outerCurves.flatMap(({ runs }) => runs.flat()),
    ...trend,
    ...lossGrams.map((grams) => [0, grams]),
  ];
  // Before the due date on WHO, a window can hold no curve and no weight.
  const y = buildWeightScale(
    drawn.length > 0 ? drawn : [[0, points.at(-1).grams]],
    area,
    hasLossLines ? LABEL_HEIGHT : 0,
  );
  const buildPath = line(
    (pair) => x(pair[0]),
    (pair) => y(pair[1]),
  ).digits(1);
  const curvePath = (parity) =>
    curves.flatMap(({ runs }, index) => (index % 2 === parity ? runs.map(buildPath) : [])).join('');

  const curveLabels = curves.map(({ centile, runs }) => ({
    x: area.right + LABEL_GAP,
    y: y(runs.at(-1).at(-1)[1]),
    text: formatOrdinal(centile),
  }));
  const marks = inView.map(({ assessment, day, grams }) => ({
    assessment,
    x: x(day),
    y: y(grams),
  }));
  const ageLabels = getAgeTicks(window, area.right - area.left).map((tick) => ({
    x: x(tick.day),
    text: formatTick(tick),
  }));
  const weightLabels = y
    .ticks(Math.max(3, (area.bottom - area.top) / 55))
    .map((grams) => ({ y: y(grams), text: formatInteger(grams) }));

  return {
    area,
    ageLabels,
    weightLabels,
    curveLabels: thinLabels(curveLabels),
    lossLines: hasLossLines ? buildLossLines(lossGrams.map(y), area, marks) : [],
    grid: [
      ...ageLabels.map((label) => `M${label.x},${area.top}V${area.bottom}`),
      ...weightLabels.map((label) => `M${area.left},${label.y}H${area.right}`),
    ].join(''),
    dueDate:
      dueDay > 0 && isInWindow(window, dueDay)
        ? { x: x(dueDay), line: `M${x(dueDay)},${area.top - 4}V${area.bottom}` }
        : undefined,
    dashedCurves: curvePath(0),
    solidCurves: curvePath(1),
    trend: buildPath(trend) ?? '',
    marks,
  };
}

/** The mark nearest a tap, if one is within reach of a finger. */
export function findNearestMark(marks, tap, reach) {
  const distance = (mark) => Math.hypot(mark.x - tap.x, mark.y - tap.y);
  return marks
    .filter((mark) => distance(mark) <= reach)
    .sort((a, b) => distance(a) - distance(b))[0];
}
