// A window is { from, to } in days of age: 1 day to 12 months wide, between birth and 12 months.
import { CHARTED_DAYS } from '../../clinical/lms';

const NARROWEST_DAYS = 1;
const LONE_BIRTH_DAYS = 14;

const ROOM_AFTER_LAST = 1.04;

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const getSpan = ({ from, to }) => to - from;

export const isInWindow = ({ from, to }, day) => day >= from && day <= to;

/** The window of about `span` days that has `day` at `share` (0 to 1) of its width. */
function windowAround(day, share, span) {
  const width = clamp(span, NARROWEST_DAYS, CHARTED_DAYS);
  const from = clamp(day - share * width, 0, CHARTED_DAYS - width);
  return { from, to: Math.min(from + width, CHARTED_DAYS) };
}

export function fitWindow(days) {
  const span = days.length > 1 ? Math.ceil(days.at(-1) * ROOM_AFTER_LAST) : LONE_BIRTH_DAYS;
  return windowAround(0, 0, span);
}

/** Zooms in by `scale`; the age that was at `fromShare` of the width ends up at `toShare`. */
export function zoomWindow(window, scale, fromShare, toShare = fromShare) {
  const span = getSpan(window);
  return windowAround(window.from + fromShare * span, toShare, span / scale);
}

/** Drags the window's content to the right by a share of its width. */
export const panWindow = (window, share) => zoomWindow(window, 1, 0, share);

export const revealDay = (window, day) =>
  isInWindow(window, day) ? window : windowAround(day, 0.5, getSpan(window));
