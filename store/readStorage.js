import { COLLECTIONS, ERASE_MARKER, RECORD_COLLECTIONS, UNREADABLE } from './collections';
import { decryptCollection } from './envelope';
import { backupFiles } from '../services/backupFiles';
import { loadKey } from '../services/cipher';
import { storage } from '../services/storage';

const UNFETCHED = { status: 'unfetched' };

async function readAll(names, read) {
  const entries = await Promise.all(
    names.map(async (name) => [name, await read(name).catch(() => UNFETCHED)]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Reads the `key`, and the `values` and `backups` by name, each with its `text` and `status`. */
export async function readStorage() {
  const names = await storage.names().catch(() => COLLECTIONS);
  if (names.includes(ERASE_MARKER)) return { key: null, values: {}, backups: {}, isErasing: true };
  const key = await loadKey().catch(() => null);
  const open = async (name, text) => ({
    ...(await decryptCollection(key, name, text, names)),
    text,
  });

  const values = await readAll(names, async (name) => {
    const text = await storage.get(name);
    // iOS goes on listing a value whose file is gone, and reads it as null.
    if (text === null) return undefined;
    return name.startsWith(UNREADABLE) ? { status: 'corrupt', text } : open(name, text);
  });
  const backups = await readAll(RECORD_COLLECTIONS, async (name) => {
    const backup = await backupFiles.read(name);
    const addsNothing = values[name]?.status === 'readable' && backup?.text === values[name].text;
    return backup && !addsNothing && { ...(await open(name, backup.text)), ...backup };
  });
  return { key, values, backups, isErasing: false };
}
