import { clear, del, getMany, set, setMany } from 'idb-keyval';

import { nowMs } from './clock';
import { keystore } from './keystore';

const getMarker = (name) => `${name}.old`;

// A browser has no files, so IndexedDB stands apart from the localStorage that holds the records.
export const backupFiles = {
  async read(name) {
    // That also holds the key, so clearing it is a fresh start, as a reinstall is on a phone.
    if (!(await keystore.get())) return undefined;
    const [backup, isOutdated] = await getMany([name, getMarker(name)]);
    return backup && { ...backup, isCurrent: !isOutdated };
  },
  write: (name, text) =>
    setMany([
      [name, { text, savedAt: nowMs() }],
      [getMarker(name), true],
    ]),
  markCurrent: (name) => del(getMarker(name)),
  markOutdated: (name) => set(getMarker(name), true),
  clear: () => clear(),
};
