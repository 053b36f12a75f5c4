import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const PREFIX = 'growth.';

class WriteFailure extends Error {
  /** `written` counts the leading entries known to be stored. */
  constructor(written) {
    super('write failed');
    this.written = written;
  }
}

/** Writes [name, text] entries in order. Only Android can write several as one transaction. */
async function set(entries) {
  const pairs = entries.map(([name, text]) => [PREFIX + name, text]);
  const batches = Platform.OS === 'android' ? [pairs] : pairs.map((pair) => [pair]);
  let written = 0;
  for (const batch of batches) {
    try {
      await AsyncStorage.multiSet(batch);
    } catch {
      throw new WriteFailure(written);
    }
    written += batch.length;
  }
}

export const storage = {
  set,
  get: (name) => AsyncStorage.getItem(PREFIX + name),
  remove: (names) => AsyncStorage.multiRemove(names.map((name) => PREFIX + name)),
  names: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
};
