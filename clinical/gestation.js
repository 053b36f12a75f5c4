const TERM_WEEKS = 37;

export const isGestationNote = (note) => typeof note === 'string' && /^\d\d\+\d$/.test(note);

export const gestationNote = (weeks, days) => `${weeks}+${days}`;

export function gestationOf({ note }) {
  if (!note) return null;
  const [weeks, days] = note.split('+').map(Number);
  return { weeks, days };
}

export function isPreterm(patient) {
  const gestation = gestationOf(patient);
  return gestation !== null && gestation.weeks < TERM_WEEKS;
}
