import { getSpan } from './ageWindow';

const DAYS_PER_MONTH = 365.25 / 12;
const COUNT_HOURS_UP_TO_DAY = 4;

// `room` is the width in points that the unit's longest label needs at 12 pt.
const UNITS = [
  { unit: 'hours', upToSpan: 3, days: 1 / 24, steps: [3, 6, 12, 24, 48], room: 40 },
  { unit: 'days', upToSpan: 21, days: 1, steps: [1, 2, 4, 7, 14], room: 34, lateRoom: 44 },
  { unit: 'weeks', upToSpan: 98, days: 7, steps: [1, 2, 4, 8], room: 44 },
  { unit: 'months', upToSpan: Infinity, days: DAYS_PER_MONTH, steps: [1, 2, 3, 4, 6], room: 46 },
];
// Past the first days, "4,812 h" means nothing, so hours are shown with their day.
const DAYS_AND_HOURS = { ...UNITS[0], unit: 'daysAndHours', room: 76 };

/** Ticks in the unit that suits the window, never closer than their labels are wide. */
export function getAgeTicks(window, width) {
  const span = getSpan(window);
  let scale = UNITS.find(({ upToSpan }) => span <= upToSpan);
  if (scale.unit === 'hours' && window.to > COUNT_HOURS_UP_TO_DAY) scale = DAYS_AND_HOURS;
  const { unit, days, steps } = scale;
  const room = (window.to >= 100 && scale.lateRoom) || scale.room;
  const step = steps.find((size) => (size * days * width) / span >= room) ?? steps.at(-1);

  const ticks = [];
  for (
    let value = Math.ceil(window.from / days / step) * step;
    value * days <= window.to;
    value += step
  ) {
    ticks.push({ unit, value, day: value * days });
  }
  return ticks;
}
