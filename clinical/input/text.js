import { normalizeInput } from './normalize';

const MRN_MAX_LENGTH = 30;
const NOTE_MAX_LENGTH = 120;

/** Parses an MRN, which none of the other patients may hold in any letter case. */
export function parseMrn(text, otherPatients = []) {
  const typed = normalizeInput(text);
  // An NHS number is printed in groups.
  const value = /^[\d\s]+$/.test(typed) ? typed.replace(/\s/g, '') : typed;
  if (value === '') return { error: 'mrnEmpty' };
  if (/\s/.test(value)) return { error: 'mrnSpace' };
  if (/[^A-Za-z0-9-]/.test(value)) return { error: 'mrnCharacters' };
  if (value.length > MRN_MAX_LENGTH) return { error: 'mrnTooLong', max: MRN_MAX_LENGTH };
  const upper = value.toUpperCase();
  if (otherPatients.some(({ mrn }) => mrn.toUpperCase() === upper)) return { error: 'mrnTaken' };
  return { value, looksLikeName: !/\d/.test(value) };
}

/** What a search compares: an MRN without case, spaces or hyphens. */
export const getSearchKey = (mrn) => mrn.replace(/[\s-]/g, '').toUpperCase();

/** A patient whose MRN differs from this one only in its hyphens. */
export function patientWithLikeMrn(mrn, patients) {
  const key = getSearchKey(mrn);
  return patients.find(
    (other) => getSearchKey(other.mrn) === key && other.mrn.toUpperCase() !== mrn.toUpperCase(),
  );
}

/** Android's private keyboard cannot be set to capitals, so case does not count. */
export const isConfirmationWord = (text, word) => normalizeInput(text).toUpperCase() === word;

export function parseNote(text) {
  const value = text.trim();
  const { length } = [...value];
  return length > NOTE_MAX_LENGTH
    ? { error: 'noteTooLong', max: NOTE_MAX_LENGTH, length }
    : { value: value || undefined };
}
