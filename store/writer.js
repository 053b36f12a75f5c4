import { COLLECTIONS, EMPTY_DATA, ERASE_MARKER, RECORD_COLLECTIONS } from './collections';
import { encryptCollection } from './envelope';
import { StoreError } from './StoreError';
import { createKey, destroyKey, loadKey } from '../services/cipher';
import { storage } from '../services/storage';

// Android writes a larger value but cannot read back one over 2 MB.
const MAX_VALUE_LENGTH = 1_900_000;
const NEARLY_FULL_LENGTH = 0.8 * MAX_VALUE_LENGTH;

const UNWRITTEN = COLLECTIONS.filter((name) => name !== 'settings');

const recordsIn = (entries) => entries.filter(([name]) => RECORD_COLLECTIONS.includes(name));

const writeMarker = () => storage.set([[ERASE_MARKER, '1']]);

// A keystore can report a failure after removing the key. Nothing more may be encrypted with it then.
const loseKey = () =>
  destroyKey().catch(async (error) => {
    if (await loadKey()) throw error;
  });

/**
 * Keeps storage in step with the data in memory. Its calls must not overlap. `outdated` names the
 * values that storage may not hold as memory does, and `obsolete` those to remove once it does.
 */
export function createWriter({ key, data, outdated, obsolete, sizes, backups, isErasing }) {
  async function encryptAll(names, source) {
    key ??= await createKey();
    return Promise.all(
      names.map(async (name) => [name, await encryptCollection(key, name, source)]),
    );
  }

  /** Resolves to the number of leading entries that were stored. */
  async function write(entries) {
    outdated = entries.map(([name]) => name);
    try {
      await storage.set(entries);
      outdated = [];
    } catch (failure) {
      outdated = outdated.slice(failure.written);
    }
    const stored = entries.slice(0, entries.length - outdated.length);
    for (const [name, text] of stored) sizes[name] = text.length;
    backups.writeLater(recordsIn(stored));
    return stored.length;
  }

  /** Resolves to whether it finished. If not, it is tried again before the next write. */
  async function finishErasing() {
    try {
      // Backups go first, which frees the room that the database needs to delete.
      await backups.clear();
      const names = (await storage.names()).filter((name) => name !== ERASE_MARKER);
      if (names.length > 0) await storage.remove(names);
      await destroyKey();
      await storage.remove([ERASE_MARKER]);
      isErasing = false;
      return true;
    } catch {
      return false;
    }
  }

  /** No new change is written on top of what earlier failures left undone. */
  async function retryPendingWrites() {
    if (isErasing && !(await finishErasing())) throw new StoreError('writeFailed');
    if (outdated.length > 0) await write(await encryptAll(outdated, data));
    if (outdated.length > 0) throw new StoreError('writeFailed');
    if (obsolete.length > 0) await storage.remove(obsolete);
    obsolete = [];
  }

  /** Ends any deletion under way. What fails here is retried by the next change or launch. */
  async function finishPendingWork() {
    try {
      await retryPendingWrites();
      // A copy that opens later must not bring back what has been deleted since.
      if (data.deleting.length === 0 || data.unreadableCopies.length > 0) return;
      data = { ...data, deleting: [] };
      outdated = ['patients'];
      await retryPendingWrites();
    } catch {
      // The change itself is already committed.
    }
  }

  async function writeOrThrow(entries) {
    if ((await write(entries)) === 0) throw new StoreError('writeFailed');
  }

  /** The backups lose a record first, so that nothing deleted can be restored. */
  async function writeDeletion(entries) {
    try {
      await backups.writeNow(recordsIn(entries));
      await writeOrThrow(entries);
    } catch (error) {
      // Nothing was deleted, so the backups must hold it again.
      backups.writeLater(
        await encryptAll(
          recordsIn(entries).map(([name]) => name),
          data,
        ),
      );
      throw error;
    }
  }

  /** Resolves once the first changed collection is stored; otherwise nothing changes. */
  async function commit(changed, { isDeletion } = {}) {
    const names = Object.keys(changed).filter((name) => name !== 'deleting');
    await retryPendingWrites();
    if (names.length === 0) return;
    const next = { ...data, ...changed };
    const entries = await encryptAll(names, next);
    const isTooBig = ([name, text]) => text.length > Math.max(MAX_VALUE_LENGTH, sizes[name] ?? 0);
    if (!isDeletion && entries.some(isTooBig)) throw new StoreError('storeFull');
    await (isDeletion ? writeDeletion(entries) : writeOrThrow(entries));
    data = next;
    await finishPendingWork();
  }

  /** The marker commits the erasure: a launch that finds it finishes the job. */
  async function beginErasing() {
    // A write that reports failure may still have left the marker behind.
    obsolete = [...obsolete, ERASE_MARKER];
    try {
      await writeMarker();
    } catch {
      // The disk may be full. Removing the backups makes room; failing that, losing the key commits it.
      outdated = [...new Set([...RECORD_COLLECTIONS, ...outdated])];
      await backups.clear();
      await writeMarker().catch(loseKey);
    }
    isErasing = true;
    key = null;
    data = EMPTY_DATA;
    outdated = UNWRITTEN;
    obsolete = [];
    sizes = {};
  }

  return {
    current: () => data,
    isNearlyFull: () => RECORD_COLLECTIONS.some((name) => sizes[name] >= NEARLY_FULL_LENGTH),
    commit,
    finishPendingWork,
    beginErasing,
    finishErasing,
  };
}
