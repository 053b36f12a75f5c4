// Each patient's record as { patient, weights, feeds }. A change rebuilds only the records it touches,
// so the others keep their identity, and whatever was worked out from them.
import { RECORD_COLLECTIONS } from './collections';

/** What lies between the unchanged start and end of two lists. */
function difference(before, after) {
  if (before === after) return [];
  const shortest = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < shortest && before[start] === after[start]) start += 1;
  while (start + end < shortest && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  return before.slice(start, before.length - end).concat(after.slice(start, after.length - end));
}

/** A Map by patient id, with the most recently changed record first. */
export function updateRecordIndex(index, before, after) {
  const changed = new Map();
  const changedCollections = [];
  for (const name of [...RECORD_COLLECTIONS].reverse()) {
    const items = difference(before[name], after[name]);
    if (items.length > 0 && name !== 'patients') changedCollections.push(name);
    for (const item of items.reverse()) changed.set(item.patientId ?? item.id, null);
  }
  if (changed.size === 0) return index;

  for (const patient of after.patients) {
    if (!changed.has(patient.id)) continue;
    const record = { weights: [], feeds: [], ...index.get(patient.id), patient };
    for (const name of changedCollections) record[name] = [];
    changed.set(patient.id, record);
  }
  for (const name of changedCollections) {
    for (const entry of after[name]) changed.get(entry.patientId)?.[name].push(entry);
  }

  const next = new Map();
  changed.forEach((record, id) => record && next.set(id, record));
  index.forEach((record, id) => changed.has(id) || next.set(id, record));
  return next;
}
