const MRN_MAX_LENGTH = 30;
const NOTE_MAX_LENGTH = 120;

// Phone keyboards and pasted text bring look-alike dashes and invisible marks.
const tidyMrn = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim();

/** Reads an MRN, which none of the other patients may hold in any letter case. */
export function parseMrn(text, otherPatients = []) {
  const value = tidyMrn(text);
  if (value === '') return { problem: 'mrnEmpty' };
  if (/\s/.test(value)) return { problem: 'mrnSpace' };
  if (/[^A-Za-z0-9-]/.test(value)) return { problem: 'mrnCharacters' };
  if (value.length > MRN_MAX_LENGTH) return { problem: 'mrnTooLong', max: MRN_MAX_LENGTH };
  const upper = value.toUpperCase();
  if (otherPatients.some(({ mrn }) => mrn.toUpperCase() === upper)) return { problem: 'mrnTaken' };
  return { value, looksLikeName: !/\d/.test(value) };
}

/** What a search compares: an MRN or a query without case, spaces or hyphens. */
export const searchKeyOf = (text) => tidyMrn(text).replace(/[\s-]/g, '').toUpperCase();

export function parseNote(text) {
  const value = text.trim();
  const { length } = [...value];
  return length > NOTE_MAX_LENGTH
    ? { problem: 'noteTooLong', max: NOTE_MAX_LENGTH, length }
    : { value: value || undefined };
}
