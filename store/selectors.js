import { getExportStatus } from './exportStatus';
import { assessWeight, buildHistory, judgeWeight } from '../clinical/assessment';
import { normalizeInput } from '../clinical/input/normalize';
import { getSearchKey } from '../clinical/input/text';
import { omitsEntries } from '../clinical/records';

/** Computes once for each object and argument. A change replaces the object, which drops its result. */
function memoizeByObject(compute) {
  const cache = new WeakMap();
  return (object, argument) => {
    let cached = cache.get(object);
    if (!cached || cached.argument !== argument) {
      cached = { argument, result: compute(object, argument) };
      cache.set(object, cached);
    }
    return cached.result;
  };
}

/** When a patient was last added, weighed or fed, in milliseconds. */
const getLastActivity = memoizeByObject(({ patient, weights, feeds }) => {
  const later = (time, { measuredAt }) => Math.max(time, Date.parse(measuredAt));
  const addedAt = Date.parse(patient.createdAt ?? patient.birthAt);
  return feeds.reduce(later, weights.reduce(later, addedAt));
});

export const getHistory = memoizeByObject(({ patient, weights }, chartRef) =>
  buildHistory(patient, weights, chartRef),
);

export const getLatestWeight = memoizeByObject((record, chartRef) =>
  assessWeight(getHistory(record, chartRef)),
);

// Asked of every patient, so the history behind it is not kept.
const getTone = memoizeByObject(
  ({ patient, weights }, chartRef) => judgeWeight(buildHistory(patient, weights, chartRef)).tone,
);

const getCachedExportStatus = memoizeByObject(getExportStatus);

// Within one minute the index's own order stands.
export const sortByLastActivity = memoizeByObject((records) =>
  Array.from(records.values(), (record, position) => ({
    record,
    position,
    time: getLastActivity(record),
  }))
    .sort((a, b) => b.time - a.time || a.position - b.position)
    .map(({ record }) => record),
);

/** Red first, each colour by last activity. */
export const findNeedingAttention = memoizeByObject((records, chartRef) => {
  const byTone = { red: [], amber: [] };
  sortByLastActivity(records).forEach((record) => byTone[getTone(record, chartRef)]?.push(record));
  return byTone.red.concat(byTone.amber);
});

const getRecordSearchKey = memoizeByObject(({ patient }) => getSearchKey(patient.mrn));
const getSearchKeys = memoizeByObject((ordered) =>
  ordered.map((record) => getRecordSearchKey(record)),
);

/** Records whose MRN holds the query: a full match first, then by last activity. */
export function findRecords(records, query) {
  const ordered = sortByLastActivity(records);
  const wanted = getSearchKey(normalizeInput(query));
  if (wanted === '') return ordered;
  const exact = [];
  const partial = [];
  getSearchKeys(ordered).forEach((key, index) => {
    if (key.includes(wanted)) (key === wanted ? exact : partial).push(ordered[index]);
  });
  return exact.concat(partial);
}

/** Patients with no activity since a time, oldest first, with whether all they have is in a PDF. */
export function findInactiveSince(records, waitingDrafts, time) {
  const withDraft = new Set(waitingDrafts.map(({ patientId, saveTo }) => patientId ?? saveTo));
  return sortByLastActivity(records)
    .filter((record) => getLastActivity(record) <= time)
    .map((record) => {
      const exportStatus = withDraft.has(record.patient.id)
        ? 'unsavedFeed'
        : getCachedExportStatus(record);
      const isPartial = exportStatus === 'current' && omitsEntries(record);
      return {
        patient: record.patient,
        lastActivity: getLastActivity(record),
        exportStatus: isPartial ? 'partial' : exportStatus,
      };
    })
    .reverse();
}

/** The lock is on by default, from the moment there is anything to guard. */
export const isLockEnabled = ({ settings, patients, damage }) =>
  settings.lockEnabled && (settings.setupDone || patients.length > 0 || damage.length > 0);
