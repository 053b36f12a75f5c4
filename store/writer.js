import { COLLECTIONS, EMPTY_DATA, ERASE_MARKER, RECORD_COLLECTIONS } from './collections';
import { encryptCollection } from './envelope';
import { backupFiles } from '../services/backupFiles';
import { createKey, destroyKey, loadKey } from '../services/cipher';
import { SaveError } from '../services/SaveError';
import { storage } from '../services/storage';

// Android writes a larger value but cannot read back one over 2 MB.
const MAX_VALUE_LENGTH = 1_900_000;
const NEARLY_FULL_LENGTH = 0.8 * MAX_VALUE_LENGTH;

const isRecordCollection = (name) => RECORD_COLLECTIONS.includes(name);
const writeMarker = () => storage.set([[ERASE_MARKER, '1']]);

// A library's error could quote what it failed to write, so only a code leaves the writer.
function throwWriteFailed() {
  throw new SaveError('writeFailed');
}

// A keystore can report a failure after removing the key. Nothing more may be encrypted with it then.
const loseKey = () =>
  destroyKey().catch(async (error) => {
    if (await loadKey()) throw error;
  });

/**
 * Keeps storage and the backups in step with the data in memory. Its calls must not overlap. `pending`
 * names the values that storage may not hold as memory does.
 */
export function createWriter({ key, values, isErasing }, { data, pending, copies }) {
  // The text of each value, and of each backup that is known to be current.
  let stored = Object.fromEntries(COLLECTIONS.map((name) => [name, values[name]?.text]));
  const backedUp = {};
  let mayHaveMarker = false;

  async function encryptAll(names, source) {
    key ??= await createKey().catch(throwWriteFailed);
    const toEntry = async (name) => [name, await encryptCollection(key, name, source)];
    return Promise.all(names.map(toEntry)).catch(throwWriteFailed);
  }

  /** Resolves to the number of leading entries that were stored. */
  async function write(entries) {
    const count = await storage.set(entries).then(
      () => entries.length,
      (error) => error.written,
    );
    pending = entries.slice(count).map(([name]) => name);
    for (const [name, text] of entries.slice(0, count)) stored[name] = text;
    return count;
  }

  /** Patients first, stopping at an error, so that no backup holds an entry of a patient they lack. */
  async function writeBackups(texts) {
    for (const name of RECORD_COLLECTIONS) {
      if (texts[name] === backedUp[name]) continue;
      backedUp[name] = undefined;
      await backupFiles.write(name, texts[name]);
      if (texts[name] !== stored[name]) continue;
      await backupFiles.markCurrent(name);
      backedUp[name] = texts[name];
    }
  }

  /** With `shouldReread`, it trusts only what the files hold now. */
  async function updateBackups({ shouldReread } = {}) {
    if (RECORD_COLLECTIONS.some((name) => !stored[name] || pending.includes(name))) return;
    for (const name of shouldReread ? RECORD_COLLECTIONS : []) {
      const backup = await backupFiles.read(name).catch(() => undefined);
      backedUp[name] = backup?.isCurrent && backup.text === stored[name] ? stored[name] : undefined;
    }
    await writeBackups(stored);
  }

  /** A launch can then tell a backup that missed a change from one that holds everything. */
  async function markBackupsOutdated(names) {
    for (const name of names) {
      backedUp[name] = undefined;
      await backupFiles.markOutdated(name).catch(() => {});
    }
  }

  /** The backups lose a record first, so that nothing deleted can be restored. */
  const deleteFromBackups = (entries) =>
    writeBackups({ ...stored, ...Object.fromEntries(entries) }).catch(async (error) => {
      for (const name of RECORD_COLLECTIONS) if (await backupFiles.read(name)) throw error;
    });

  async function finishErasing() {
    // Backups go first, which frees the room that the database needs to delete.
    await backupFiles.clear();
    const names = (await storage.names()).filter((name) => name !== ERASE_MARKER);
    if (names.length > 0) await storage.remove(names);
    await destroyKey();
    await storage.remove([ERASE_MARKER]);
    isErasing = false;
  }

  /** No new change is written on top of what earlier failures left undone. */
  async function writePending() {
    if (isErasing) await finishErasing().catch(throwWriteFailed);
    if (pending.length > 0) await write(await encryptAll(pending, data));
    if (pending.length > 0) throwWriteFailed();
    if (mayHaveMarker) await storage.remove([ERASE_MARKER]).catch(throwWriteFailed);
    mayHaveMarker = false;
  }

  /** Ends any deletion under way. Resolves to false if the next change or launch must try again. */
  async function finishPendingWork() {
    try {
      await writePending();
      if (data.deleting.length === 0) return true;
      await deleteFromBackups([]);
      data = { ...data, deleting: [] };
      pending = ['patients'];
      return await finishPendingWork();
    } catch {
      return false;
    }
  }

  /** Resolves once the first changed collection is stored; otherwise nothing changes. */
  async function commit(changed, { isDeletion } = {}) {
    // Setup writes every collection, settings last.
    if (!stored.settings) pending = COLLECTIONS.filter((name) => name !== 'settings');
    await writePending();
    const names = Object.keys(changed).filter((name) => name !== 'deleting');
    if (names.length === 0) return;

    const next = { ...data, ...changed };
    const entries = await encryptAll(names, next);
    const isTooBig = ([name, text]) =>
      text.length > Math.max(MAX_VALUE_LENGTH, stored[name]?.length ?? 0);
    if (isDeletion) await deleteFromBackups(entries).catch(throwWriteFailed);
    else if (entries.some(isTooBig)) throw new SaveError('storeFull');

    await markBackupsOutdated(names.filter(isRecordCollection));
    if ((await write(entries)) === 0) throwWriteFailed();
    data = next;
    await finishPendingWork();
  }

  /** Copies what cannot be used, before anything replaces it. */
  async function repair() {
    if (copies.length > 0) await storage.set(copies).catch(throwWriteFailed);
    if (data.patients.some(({ hasGaps }) => hasGaps)) await markBackupsOutdated(['patients']);
    await writePending();
    await finishPendingWork();
  }

  /** The marker commits the erasure: a launch that finds it finishes the job. */
  async function beginErasing() {
    try {
      await writeMarker();
    } catch {
      // A write that reports failure may still have left the marker behind.
      mayHaveMarker = true;
      // The disk may be full. Removing the backups makes room; failing that, losing the key commits it.
      await markBackupsOutdated(RECORD_COLLECTIONS);
      await backupFiles.clear().catch(throwWriteFailed);
      await writeMarker().catch(loseKey).catch(throwWriteFailed);
    }
    [isErasing, mayHaveMarker] = [true, false];
    [key, data, pending, stored] = [null, EMPTY_DATA, [], {}];
  }

  return {
    getData: () => data,
    isNearlyFull: () =>
      RECORD_COLLECTIONS.some((name) => stored[name]?.length >= NEARLY_FULL_LENGTH),
    commit,
    repair,
    updateBackups,
    finishPendingWork,
    beginErasing,
  };
}
