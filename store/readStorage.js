import { ERASE_MARKER, RECORD_COLLECTIONS, getSource, UNREADABLE } from './collections';
import { decryptCollection } from './envelope';
import { backupFiles } from '../services/backupFiles';
import { loadKey } from '../services/cipher';
import { storage } from '../services/storage';

const FAILED = { status: 'failed' };
const NOTHING = { key: null, values: {}, backups: {}, copies: {} };

async function open(key, name, text) {
  if (!key) return { text, status: 'undecryptable' };
  const opened = await decryptCollection(key, name, text);
  // Android reports even a lack of memory as a failed decryption, so it gets a second try.
  return {
    text,
    ...(opened.status === 'undecryptable' ? await decryptCollection(key, name, text) : opened),
  };
}

// iOS goes on listing a value whose file is gone, and reads it as null.
const readValue = (key, name) =>
  storage.get(name).then(
    (text) =>
      text !== null && open(key, name.startsWith(UNREADABLE) ? getSource(name) : name, text),
    () => FAILED,
  );

const readBackup = (key, name) =>
  backupFiles.read(name).then(
    async (backup) => backup && { ...backup, ...(await open(key, name, backup.text)) },
    () => FAILED,
  );

async function readAll(names, read) {
  const entries = await Promise.all(names.map(async (name) => [name, await read(name)]));
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/**
 * Reads what is stored and changes nothing: the `values`, the unreadable `copies` of earlier launches,
 * and the `backups` of record collections that did not open. Each has a `status` and its `text`.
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
    return {
      key,
      values,
      copies,
      backups: await readAll(unopened, (name) => readBackup(key, name)),
    };
  } catch {
    return { ...NOTHING, hasFailed: true };
  }
}
