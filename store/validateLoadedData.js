import { isUsableDraft, sweepDeleted } from './changes';
import {
  EMPTY_DATA,
  isValid,
  RECORD_COLLECTIONS,
  QUARANTINE,
  getQuarantineNames,
  getSource,
} from './collections';

const ENTRY_COLLECTIONS = ['weights', 'feeds'];

function partition(records, isUsable) {
  const parts = [[], []];
  for (const record of records) parts[isUsable(record) ? 0 : 1].push(record);
  return parts;
}

const getEditTime = (record) => Date.parse(record?.updatedAt) || 0;

/** Adds those of `more` that are missing, or were edited later than the record in use. */
function mergeRecords(records, more) {
  if (more.length === 0) return records;
  const others = new Map(more.map((record) => [record?.id, record]));
  const merged = records.map((record) => {
    const other = others.get(record?.id);
    others.delete(record?.id);
    return getEditTime(other) > getEditTime(record) ? other : record;
  });
  return [...merged, ...others.values()];
}

/** Everything that opened, with reopened copies merged in and committed deletions finished. */
function merge(sources, reopened) {
  const data = { ...EMPTY_DATA };
  for (const [name, source] of Object.entries(sources)) data[name] = source.data;
  for (const copy of reopened)
    data[copy.collection] = mergeRecords(data[copy.collection], copy.data);
  data.deleting = [sources.patients, ...reopened].flatMap((source) => source?.deleting ?? []);
  return { ...data, ...sweepDeleted(data, data.deleting) };
}

/** A history with a hole in it says so wherever it is shown, until the hole is filled. */
function markGaps(data, { sources, reopened, unreadableCopies }, rejected) {
  const isEntries = (collection) => ENTRY_COLLECTIONS.includes(collection);
  const getOwners = (records) => new Set(records.map((record) => record?.patientId));
  const lacksAll = ENTRY_COLLECTIONS.some((name) => !sources[name]);
  const lacking = getOwners(rejected);
  const isFilled =
    reopened.some(({ collection }) => isEntries(collection)) &&
    !unreadableCopies.map(getSource).some(isEntries);
  const stillLacking = getOwners(getQuarantineNames(data).flatMap((name) => data[name]));
  return data.patients.map((patient) => {
    const hadGaps = patient.hasGaps === true;
    const hasGaps =
      lacksAll ||
      lacking.has(patient.id) ||
      (hadGaps && (!isFilled || stillLacking.has(patient.id)));
    return hasGaps === hadGaps ? patient : { ...patient, hasGaps: hasGaps || undefined };
  });
}

/**
 * Sorts the records of the `sources` that opened into those in use and those set aside. Returns the
 * `data`, the names of its `newLists` of set-aside records, and the names of what has `changed`.
 */
export function validateLoadedData(found) {
  const { sources, reopened, newName } = found;
  const data = merge(sources, reopened);
  const lists = getQuarantineNames(data);
  const alreadyAside = new Set(
    lists.flatMap((name) => data[name]).map((record) => JSON.stringify(record)),
  );
  const newLists = [];
  const allRejected = [];
  let patientIds;
  let hasRecovered = false;

  for (const name of RECORD_COLLECTIONS) {
    const isUsable = (record) =>
      isValid[name](record) && (name === 'patients' || patientIds.has(record.patientId));
    const [usable, rejected] = partition(data[name], isUsable);
    data[name] = usable;
    // An orphan comes back with its patient.
    for (const list of lists.filter((listName) => getSource(listName) === name)) {
      const [returning, staying] = partition(data[list], isUsable);
      data[name] = mergeRecords(data[name], returning);
      data[list] = staying;
    }
    if (reopened.length + lists.length > 0) {
      const wereInUse = new Set(sources[name]?.data);
      hasRecovered ||= data[name].some((record) => !wereInUse.has(record));
    }
    patientIds ??= new Set(data.patients.map(({ id }) => id));

    allRejected.push(rejected);
    const fresh = rejected.filter((record) => !alreadyAside.has(JSON.stringify(record)));
    if (fresh.length === 0) continue;
    newLists.push(newName(QUARANTINE + name));
    data[newLists.at(-1)] = fresh;
  }

  const hasLostDrafts = !sources.drafts?.data.every(isValid.drafts);
  data.drafts = data.drafts.filter((draft) => isUsableDraft(draft, data));
  data.patients = markGaps(data, found, allRejected.flat());

  const hasChanged = (name) => {
    const stored = sources[name]?.data;
    return (
      stored?.length !== data[name].length ||
      stored.some((record, index) => record !== data[name][index])
    );
  };
  return {
    data,
    newLists,
    changed: [...RECORD_COLLECTIONS, 'drafts', ...lists].filter(hasChanged),
    hasRejected: allRejected.some(({ length }) => length > 0),
    hasRecovered,
    hasLostDrafts,
  };
}
