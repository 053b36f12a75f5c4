import { isUsableDraft, sweepPatients } from './changes';
import { EMPTY_DATA, isValid, RECORD_COLLECTIONS, SET_ASIDE } from './collections';

function partition(records, isUsable) {
  const parts = [[], []];
  for (const record of records) parts[isUsable(record) ? 0 : 1].push(record);
  return parts;
}

/**
 * Sorts the values read from storage into the `data` to use, the records `rejected` by collection,
 * the `corrupt` record collections, what was `reset`, and the collections now `outdated` on disk.
 */
export function validateLoadedData(values) {
  const isReadable = (name) => values[name]?.status === 'readable';
  const readable = Object.keys(values).filter(isReadable);
  const found = {
    ...EMPTY_DATA,
    ...Object.fromEntries(readable.map((name) => [name, values[name].data])),
    deleting: values.patients?.deleting ?? [],
  };
  const swept = sweepPatients(found, found.deleting);
  const data = { ...found, ...swept };
  const rejected = {};

  [data.patients, rejected.patients] = partition(data.patients, isValid.patients);
  const patientIds = new Set(data.patients.map(({ id }) => id));
  for (const name of ['weights', 'feeds']) {
    const isUsable = (entry) => isValid[name](entry) && patientIds.has(entry.patientId);
    [data[name], rejected[name]] = partition(data[name], isUsable);
  }

  const reset = [];
  if (values.settings && !(isReadable('settings') && isValid.settings(data.settings))) {
    data.settings = EMPTY_DATA.settings;
    reset.push('settings');
  }
  if (values.drafts && !(isReadable('drafts') && data.drafts.every(isValid.drafts))) {
    reset.push('drafts');
  }
  data.drafts = data.drafts.filter((draft) => isUsableDraft(draft, data));

  // A history with a hole in it must say so wherever it is shown.
  const lacksAll = !isReadable('weights') || !isReadable('feeds');
  const lacking = new Set(
    [...rejected.weights, ...rejected.feeds].map((entry) => entry?.patientId),
  );
  const hasNewGap = (patient) => !patient.hasGaps && (lacksAll || lacking.has(patient.id));
  const isMarked = data.patients.some(hasNewGap);
  if (isMarked)
    data.patients = data.patients.map((p) => (hasNewGap(p) ? { ...p, hasGaps: true } : p));

  const corrupt = RECORD_COLLECTIONS.filter((name) => values[name] && !isReadable(name));
  const outdated = [
    ...(isMarked ? ['patients'] : []),
    ...[...RECORD_COLLECTIONS, 'drafts'].filter(
      (name) => !isReadable(name) || data[name].length < values[name].data.length,
    ),
    ...Object.keys(swept).filter((name) => name.startsWith(SET_ASIDE)),
    ...reset,
  ];
  return { data, rejected, corrupt, reset, outdated };
}
