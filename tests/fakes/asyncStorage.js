import { Platform } from 'react-native';

import { interruptions } from './interruptions';

const ANDROID_CURSOR_WINDOW = 2 * 1024 * 1024;

export const disk = {
  values: new Map(),
  unreadable: new Set(),
  /** How long each write takes. */
  delayMs: 0,
  reset() {
    this.delayMs = 0;
    this.values = new Map();
    this.unreadable = new Set();
  },
  /** As Android does when it cannot open the database, and iOS when its manifest is corrupt. */
  drop() {
    this.values = new Map();
  },
};

// Android runs a batch as one transaction. iOS does each key by itself and carries on after an error.
async function batch(items, apply, options) {
  if (items.length === 0) throw new Error('[AsyncStorage] Expected a non-empty array');
  if (disk.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, disk.delayMs));
  if (Platform.OS === 'android') return interruptions.write(() => items.forEach(apply), options);
  const errors = [];
  for (const item of items) {
    try {
      interruptions.write(() => apply(item), options);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors;
}

export const library = {
  async getItem(key) {
    const value = disk.values.get(key) ?? null;
    const isTooBig = Platform.OS === 'android' && value?.length > ANDROID_CURSOR_WINDOW;
    if (disk.unreadable.has(key) || isTooBig) throw new Error('Failed to read storage file.');
    return value;
  },
  getAllKeys: async () => [...disk.values.keys()],
  multiSet: (pairs) =>
    batch(pairs, ([key, value]) => disk.values.set(key, value), { needsSpace: true }),
  multiRemove: (keys) => batch(keys, (key) => disk.values.delete(key)),
};
