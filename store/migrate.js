// All that the app knows of format 1. Each value and backup is upgraded by itself as it is read, so
// storage that an interruption has left in both formats opens whole.

import { COLLECTIONS } from './collections';
import { getFeedValues } from '../clinical/input/feed';

/** No export was ever confirmed, so it keeps its time and loses the hash that would match. */
const migratePatient = ({ exportHash, ...patient }) => patient;

const migrateDraft = (draft) => ({
  id: draft.id,
  patientId: draft.patientId,
  ...getFeedValues(draft),
  takenAt: draft.takenAt,
  touchedAt: draft.takenAt,
});

const RECORD_MIGRATIONS = { patients: migratePatient, drafts: migrateDraft };

function migrateNotice({ cause, times }) {
  if (cause === 'restored')
    return Object.entries(times).map(([name, savedAt]) => ({ type: 'restored', name, savedAt }));
  if (COLLECTIONS.includes(cause)) return { type: 'lost', name: cause };
  return { type: cause === 'recovered' ? 'merged' : 'quarantined' };
}

/** Release 1.1.0 stored the notices not yet dismissed, and 1.0.0 a count of the copies announced. */
function migrateSettings({ notices, setAsideSeen, ...data }, storedNames) {
  const copyCount = storedNames.filter((name) => !COLLECTIONS.includes(name)).length;
  const unseen = notices ?? (copyCount > setAsideSeen ? [{ cause: 'setAside' }] : []);
  return { data, earlierDamage: unseen.flatMap(migrateNotice) };
}

/** An envelope in format 2, if it was in format 1. */
export function migrate(name, envelope, storedNames) {
  const { format, data } = envelope;
  if (format !== 1) return envelope;
  const migrated = { ...envelope, format: 2, isMigrated: true };
  if (name === 'settings' && data?.constructor === Object)
    return { ...migrated, ...migrateSettings(data, storedNames) };
  const migrateRecord = RECORD_MIGRATIONS[name];
  if (!migrateRecord) return migrated;
  return { ...migrated, data: data.map((record) => (record?.id ? migrateRecord(record) : record)) };
}
