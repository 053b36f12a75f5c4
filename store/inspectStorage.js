// What a launch can show of what it read, and what is damaged. Nothing is written here.

import { isUsableDraft, sweepDeleted, withoutIds } from './changes';
import {
  COLLECTIONS,
  EMPTY_DATA,
  getQuarantineNames,
  isValid,
  QUARANTINE,
  RECORD_COLLECTIONS,
  UNREADABLE,
} from './collections';
import { newId } from '../services/ids';

const isReadable = (value) => value?.status === 'readable';

function getCollectionDamage(name, value, backup) {
  if (isReadable(value)) return value.earlierDamage ?? [];
  const isUnfetched = [value?.status, backup?.status].includes('unfetched');
  return [
    isReadable(backup)
      ? { type: 'restored', name, savedAt: backup.savedAt }
      : { type: 'lost', name },
    ...(isUnfetched ? [{ type: 'unfetched', name }] : []),
  ];
}

/** [name, text] for each corrupt value or backup that a repair would replace, unless it is kept already. */
function buildCopies({ values, backups }) {
  const copyNames = Object.keys(values).filter((name) => name.startsWith(UNREADABLE));
  const kept = [
    ...copyNames.map((name) => values[name]),
    ...Object.values(backups).filter(isReadable),
  ];
  return RECORD_COLLECTIONS.filter((name) => !isReadable(values[name])).flatMap((name) =>
    [...new Set([values[name]?.text, backups[name]?.text])]
      .filter((text) => text !== undefined && !kept.some((copy) => copy.text === text))
      .map((text) => [`${UNREADABLE}${name}.${newId()}`, text]),
  );
}

/**
 * Takes invalid and orphaned records out of `data`. Returns them as `rejected`, and the new quarantine
 * `lists` that hold them and any record found only in a backup.
 */
function quarantineRecords(data, backups) {
  const quarantined = new Set(
    getQuarantineNames(data).flatMap((name) => data[name].map((record) => JSON.stringify(record))),
  );
  /** True only the first time that a record is met. */
  function isNew(record) {
    const { size } = quarantined;
    return quarantined.add(JSON.stringify(record)).size > size;
  }
  const lists = {};
  let rejected = [];
  let patientIds;
  for (const name of RECORD_COLLECTIONS) {
    const isUsable = (record) =>
      isValid[name](record) && (name === 'patients' || patientIds.has(record.patientId));
    const usable = data[name].filter(isUsable);
    const unusable =
      usable.length < data[name].length ? data[name].filter((record) => !isUsable(record)) : [];
    data[name] = usable;
    patientIds ??= new Set(usable.map(({ id }) => id));
    const backedUp = withoutIds(backups[name]?.data ?? [], data.deleting);
    const usableIds = new Set(backedUp.length > 0 ? usable.map(({ id }) => id) : []);
    const fresh = unusable
      .concat(backedUp.filter((record) => !usableIds.has(record?.id)))
      .filter(isNew);
    if (fresh.length > 0) lists[`${QUARANTINE}${name}.${newId()}`] = fresh;
    rejected = rejected.concat(unusable, fresh);
  }
  return { rejected, lists };
}

/** Why Continue cannot be offered, if so. */
function getBlocker({ key, values, backups }) {
  if (!key) return { type: 'missingKey', isBlocking: true };
  const isNewer = [values, backups].flatMap(Object.values).some(({ status }) => status === 'newer');
  return isNewer ? { type: 'newerFormat', isBlocking: true } : undefined;
}

/**
 * Returns the `data` to show, and the `damage` as { type, name?, savedAt? }. To bring storage into
 * step with that data, write the `copies` and then the values named as `pending`.
 */
export function inspectStorage(found) {
  const { key, values, backups } = found;
  // Setup writes the collections empty, and settings last.
  const stored = [values, backups].flatMap(Object.values);
  if (stored.every(({ data }) => data?.length === 0)) {
    const hasOnlyKey = key !== null && stored.length === 0;
    return { data: EMPTY_DATA, damage: [], copies: [], pending: [], hasOnlyKey };
  }

  const readable = [backups, values]
    .flatMap(Object.entries)
    .filter(([, value]) => isReadable(value));
  const sources = Object.fromEntries(readable);
  const data = { ...EMPTY_DATA, deleting: sources.patients?.deleting ?? [] };
  for (const [name, source] of readable) data[name] = source.data;
  Object.assign(data, sweepDeleted(data, data.deleting));

  const { rejected, lists } = quarantineRecords(data, backups);
  const damage = COLLECTIONS.flatMap((name) =>
    getCollectionDamage(name, values[name], backups[name]),
  );
  if (rejected.length > 0) damage.push({ type: 'quarantined' });

  const drafts = data.drafts.filter((draft) => !data.feeds.some(({ id }) => id === draft?.id));
  data.drafts = drafts.filter((draft) => isUsableDraft(draft, data));
  if (data.drafts.length < drafts.length) damage.push({ type: 'lost', name: 'drafts' });

  // With a collection gone, or restored from a backup that missed a save, anyone may have lost something.
  const isWhole = RECORD_COLLECTIONS.every(
    (name) => isReadable(values[name]) || sources[name]?.isCurrent,
  );
  const ownerIds = new Set(rejected.map((record) => record?.patientId));
  data.patients = data.patients.map((patient) =>
    isWhole && !ownerIds.has(patient.id) ? patient : { ...patient, hasGaps: true },
  );

  const blocker = getBlocker(found);
  const hasShrunk = (name) => data[name].length < sources[name].data.length;
  const isPending = (name) => damage.length > 0 || sources[name].isMigrated || hasShrunk(name);
  // Each list goes just before its collection, so the patients' marks are stored before any entry's copy.
  const withItsList = (name) => [
    ...Object.keys(lists).filter((list) => list.startsWith(QUARANTINE + name)),
    name,
  ];
  const copies = buildCopies(found);
  return {
    data: { ...data, ...lists },
    damage: blocker ? [blocker] : damage,
    copies,
    pending: [
      ...getQuarantineNames(data).filter(hasShrunk),
      ...COLLECTIONS.filter(isPending).flatMap(withItsList),
    ],
    hasUnreadableCopies:
      copies.length > 0 ||
      Object.keys(values).some((name) => !COLLECTIONS.includes(name) && !isReadable(values[name])),
  };
}
