import { ERASE_MARKER, RECORD_COLLECTIONS, sourceOf, UNREADABLE } from './collections';
import { openCollection } from './envelope';
import { loadKey } from '../services/cipher';
import { spareFiles } from '../services/spareFiles';
import { storage } from '../services/storage';

const FAILED = { status: 'failed' };
const NOTHING = { key: null, values: {}, spares: {}, copies: {} };

async function open(key, name, text) {
  if (!key) return { text, status: 'undecryptable' };
  const opened = await openCollection(key, name, text);
  // Android reports even a lack of memory as a failed decryption, so it gets a second try.
  return {
    text,
    ...(opened.status === 'undecryptable' ? await openCollection(key, name, text) : opened),
  };
}

// iOS goes on listing a value whose file is gone, and reads it as null.
const readValue = (key, name) =>
  storage.get(name).then(
    (text) => text !== null && open(key, name.startsWith(UNREADABLE) ? sourceOf(name) : name, text),
    () => FAILED,
  );

const readSpare = (key, name) =>
  spareFiles.read(name).then(
    async (spare) => spare && { ...spare, ...(await open(key, name, spare.text)) },
    () => FAILED,
  );

async function readAll(names, read) {
  const entries = await Promise.all(names.map(async (name) => [name, await read(name)]));
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/**
 * Reads what is stored and changes nothing: the `values`, the unreadable `copies` of earlier launches,
 * and the `spares` of record collections that did not open. Each has a `status` and its `text`.
 */
export async function readStorage() {
  try {
    const names = await storage.names();
    if (names.includes(ERASE_MARKER)) return { ...NOTHING, isErasing: true };
    const key = await loadKey();
    const isCopy = (name) => name.startsWith(UNREADABLE);
    const values = await readAll(
      names.filter((name) => !isCopy(name)),
      (name) => readValue(key, name),
    );
    const copies = await readAll(names.filter(isCopy), (name) => readValue(key, name));
    const unopened = RECORD_COLLECTIONS.filter((name) => values[name]?.status !== 'readable');
    return { key, values, copies, spares: await readAll(unopened, (name) => readSpare(key, name)) };
  } catch {
    return { ...NOTHING, hasFailed: true };
  }
}
