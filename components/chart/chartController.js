import {
  clamp,
  fitWindow,
  getSpan,
  isInWindow,
  panWindow,
  revealDay,
  zoomWindow,
} from './ageWindow';
import { buildChartLayout, getPlotArea, getPoints, findNearestMark } from './chartLayout';
import { assessHistory } from '../../clinical/assessment';

const FINGER_REACH = 30;
// Two fingers cannot centre on the left edge, where the first days are.
const HOLDS_BIRTH_UP_TO_SHARE = 0.2;

/**
 * What a chart shows and every way to change it, kept outside React so that a gesture's many events
 * redraw it at most once a frame. It writes its zoom to `savedZoom`, and starts from what it finds there.
 */
export function createChartController({ history, size, savedZoom = {} }) {
  const points = getPoints(assessHistory(history));
  const area = getPlotArea(size);
  const width = area.right - area.left;
  const shareAt = (x) => clamp((x - area.left) / width, 0, 1);
  const fitted = fitWindow(points.map(({ day }) => day));

  // A new weight ends the zoom, so that it is seen.
  const saved = savedZoom.pointCount === points.length ? savedZoom : {};
  let window = saved.window ?? fitted;
  let selected = points[saved.selectedIndex];
  let pinchStart;
  let frame = null;
  const listeners = new Set();

  function draw() {
    const layout = buildChartLayout({ points, history, window, size });
    return {
      window,
      layout,
      selected: layout.marks.find((mark) => mark.assessment === selected?.assessment),
    };
  }
  let drawn = draw();

  function show(nextWindow, nextSelected = selected) {
    [window, selected] = [nextWindow, nextSelected];
    Object.assign(savedZoom, {
      pointCount: points.length,
      window: window === fitted ? undefined : window,
      selectedIndex: points.indexOf(selected),
    });
    frame ??= requestAnimationFrame(() => {
      frame = null;
      drawn = draw();
      listeners.forEach((listener) => listener());
    });
  }

  return {
    getSnapshot: () => drawn,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    beginPinch({ focalX, scale }) {
      pinchStart = { window, scale, share: shareAt(focalX) };
    },
    pinch({ focalX, scale, numberOfPointers }) {
      // As a finger lifts, the focus jumps to the other one.
      if (numberOfPointers < 2) return;
      // The chart may have been resized, and this controller made, since the pinch began.
      pinchStart ??= { window, scale, share: shareAt(focalX) };
      const holdsBirth =
        pinchStart.window.from === 0 && pinchStart.share <= HOLDS_BIRTH_UP_TO_SHARE;
      const shares = holdsBirth ? [0] : [pinchStart.share, shareAt(focalX)];
      show(zoomWindow(pinchStart.window, scale / pinchStart.scale, ...shares));
    },
    pan: ({ changeX }) => show(panWindow(window, changeX / width)),
    tap(position) {
      const mark = findNearestMark(drawn.layout.marks, position, FINGER_REACH);
      show(window, points.find(({ assessment }) => assessment === mark?.assessment) ?? null);
    },

    /** Zooms about the selected weight, else about birth while it is in view, else the middle. */
    zoom(scale) {
      let share = window.from === 0 ? 0 : 0.5;
      if (selected && isInWindow(window, selected.day))
        share = (selected.day - window.from) / getSpan(window);
      show(zoomWindow(window, scale, share));
    },
    step(by) {
      const index = selected
        ? clamp(points.indexOf(selected) + by, 0, points.length - 1)
        : Math.min(by, 0);
      const point = points.at(index);
      show(revealDay(window, point.day), point);
    },
    reset: () => show(fitted, null),
  };
}
