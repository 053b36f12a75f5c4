import { searchKeyOf } from '../clinical/input/text';

const NONE = [];

/** Computes once per collection: a change replaces the array, which drops its result. */
function perCollection(compute) {
  const results = new WeakMap();
  return (records) => {
    if (!results.has(records)) results.set(records, compute(records));
    return results.get(records);
  };
}

const groupStartingWith = new WeakMap();

const byPatient = perCollection((entries) => {
  const groups = new Map();
  for (const entry of entries) {
    const group = groups.get(entry.patientId);
    if (group) group.push(entry);
    else groups.set(entry.patientId, [entry]);
  }
  // An unchanged group keeps its identity, so one patient's save does not redraw the others.
  for (const [patientId, group] of groups) {
    const old = groupStartingWith.get(group[0]);
    const isSame = old?.length === group.length && old.every((entry, i) => entry === group[i]);
    if (isSame) groups.set(patientId, old);
    else groupStartingWith.set(group[0], group);
  }
  return groups;
});

const newestFirst = perCollection((patients) => [...patients].reverse());

const searchIndex = perCollection((patients) =>
  newestFirst(patients).map((patient) => ({ patient, key: searchKeyOf(patient.mrn) })),
);

export const entriesOf = (entries, patientId) => byPatient(entries).get(patientId) ?? NONE;

/** A patient's draft feed, or the bare calculator's when there is no patient. */
export const draftOf = ({ drafts }, patientId) =>
  drafts.find((draft) => draft.patientId === patientId);

/** Patients whose MRN holds the query: a full match first, then the most recently added. */
export function findPatients(patients, query) {
  const wanted = searchKeyOf(query);
  if (wanted === '') return newestFirst(patients);
  const exact = [];
  const partial = [];
  for (const { patient, key } of searchIndex(patients)) {
    if (key.includes(wanted)) (key === wanted ? exact : partial).push(patient);
  }
  return [...exact, ...partial];
}

/** Whether anything is stored that a lock should guard. */
export const hasStoredData = ({ settings, patients, health }) =>
  settings.setupDone || patients.length > 0 || health.copies > 0 || health.fault !== null;
