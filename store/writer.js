import { COLLECTIONS, EMPTY_DATA, ERASE_MARKER } from './collections';
import { sealCollection } from './envelope';
import { StoreError } from './StoreError';
import { createKey, destroyKey } from '../services/cipher';
import { storage } from '../services/storage';

// Android writes a larger value but cannot read back one over 2 MB.
const MAX_VALUE_LENGTH = 1_900_000;

const UNWRITTEN = COLLECTIONS.filter((name) => name !== 'settings');

/**
 * Keeps storage in step with the data in memory. Its calls must not overlap.
 * `outdated` names the values that storage may not hold as memory does.
 */
export function createWriter({ key, data, outdated, sizes, isErasing }) {
  let hasStrayMarker = false;

  async function sealAll(names, source) {
    key ??= await createKey();
    return Promise.all(names.map(async (name) => [name, await sealCollection(key, name, source)]));
  }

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
    return stored.length;
  }

  /** Resolves to whether it finished. If not, it is tried again before the next write. */
  async function finishErasing() {
    try {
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

  /** Retries what earlier failures left undone. No new change is written on top of those. */
  async function retryPendingWrites() {
    if (isErasing && !(await finishErasing())) throw new StoreError('writeFailed');
    if (hasStrayMarker) await storage.remove([ERASE_MARKER]);
    hasStrayMarker = false;
    if (outdated.length > 0) await write(await sealAll([...new Set(outdated)], data));
    if (outdated.length > 0) throw new StoreError('writeFailed');
  }

  /** Ends any deletion under way. What fails here is retried by the next change or launch. */
  async function tidy() {
    try {
      await retryPendingWrites();
      if (data.deleting.length === 0) return;
      data = { ...data, deleting: [] };
      outdated = ['patients'];
      await retryPendingWrites();
    } catch {
      // The change itself is already committed.
    }
  }

  /** Resolves once the first changed collection is stored; otherwise nothing changes. */
  async function commit(changed) {
    const names = Object.keys(changed).filter((name) => name !== 'deleting');
    if (names.length === 0) return;
    await retryPendingWrites();
    const next = { ...data, ...changed };
    const entries = await sealAll(names, next);
    const isTooBig = ([name, text]) => text.length > Math.max(MAX_VALUE_LENGTH, sizes[name] ?? 0);
    if (entries.some(isTooBig)) throw new StoreError('storeFull');
    if ((await write(entries)) === 0) throw new StoreError('writeFailed');
    data = next;
    await tidy();
  }

  /** The marker commits the erasure: a launch that finds it finishes the job. */
  async function beginErasing() {
    // A write that reports failure may still have left the marker behind.
    hasStrayMarker = true;
    await storage.set([[ERASE_MARKER, '1']]);
    hasStrayMarker = false;
    isErasing = true;
    key = null;
    data = EMPTY_DATA;
    outdated = UNWRITTEN;
    sizes = {};
  }

  return { current: () => data, commit, tidy, beginErasing, finishErasing };
}
