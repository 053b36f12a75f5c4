import { clear, get, set } from 'idb-keyval';

import { nowMs } from './clock';
import { keystore } from './keystore';

// A browser has no files, so IndexedDB stands apart from the localStorage that holds the records.
export const backupFiles = {
  // That also holds the key, so clearing it is a fresh start, as a reinstall is on a phone.
  read: async (name) => ((await keystore.get()) ? get(name) : undefined),
  write: (name, text) => set(name, { text, savedAt: nowMs() }),
  clear: () => clear(),
};
