import { COLLECTIONS, ERASE_MARKER, RECORD_COLLECTIONS, UNREADABLE } from './collections';
import { openCollection } from './envelope';
import { loadKey } from '../services/cipher';
import { storage } from '../services/storage';

async function readValue(key, name) {
  const stored = await storage.get(name).catch(() => null);
  if (stored === null) return { status: 'failed' };
  const opened = await openCollection(key, name, stored);
  // The stored text is kept only where it may have to be copied.
  return { ...opened, size: stored.length, ...(opened.status !== 'readable' && { stored }) };
}

// Setup writes the collections empty and settings last; anything else absent was lost in reading.
function isInterruptedSetup(values) {
  const isEmpty = (name) => !values[name] || values[name].data?.length === 0;
  return !values.settings && RECORD_COLLECTIONS.every(isEmpty);
}

function faultIn(values) {
  const statuses = Object.values(values).map(({ status }) => status);
  if (statuses.includes('newer')) return 'newerFormat';
  if (statuses.includes('failed')) return 'readFailed';
  // When nothing opens, the key is wrong rather than every value corrupt.
  if (statuses.length > 0 && statuses.every((status) => status === 'sealed')) return 'missingKey';
  const isComplete = COLLECTIONS.every((name) => values[name]);
  return isComplete || isInterruptedSetup(values) ? null : 'readFailed';
}

/** Reads every stored value and changes nothing. A `fault` means that writing must stay off. */
export async function readStorage() {
  const nothing = { key: null, names: [], values: {}, fault: null };
  try {
    const names = await storage.names();
    if (names.includes(ERASE_MARKER)) return { ...nothing, isErasing: true };
    if (names.length === 0) return nothing;
    const key = await loadKey();
    if (!key) return { ...nothing, names, fault: 'missingKey' };

    const values = Object.fromEntries(
      await Promise.all(
        names
          .filter((name) => !name.startsWith(UNREADABLE))
          .map(async (name) => [name, await readValue(key, name)]),
      ),
    );
    // Android reports even a lack of memory as a failed decryption, so try once more, one at a time.
    for (const [name, { status }] of Object.entries(values)) {
      if (status === 'sealed') values[name] = await readValue(key, name);
    }
    return { key, names, values, fault: faultIn(values) };
  } catch {
    return { ...nothing, fault: 'readFailed' };
  }
}
