import { DAY } from './time';

const TERM_WEEKS = 37;

/** The postmenstrual age on the due date. */
export const FULL_TERM = 280 * DAY;

export const isGestationNote = (note) => typeof note === 'string' && /^\d\d\+\d$/.test(note);

export const buildGestationNote = (weeks, days) => `${weeks}+${days}`;

export function getGestation({ note }) {
  if (!note) return null;
  const [weeks, days] = note.split('+').map(Number);
  return { weeks, days };
}

/** What to take from an age to correct it, which is also the age on the due date. 0 from 37+0. */
export function getAgeCorrection(patient) {
  const gestation = getGestation(patient);
  if (gestation === null || gestation.weeks >= TERM_WEEKS) return 0;
  return FULL_TERM - (gestation.weeks * 7 + gestation.days) * DAY;
}
