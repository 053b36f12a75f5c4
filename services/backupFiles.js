import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS backs up the documents folder but not the cache. Android backs up neither for this app, and
// clears a cache far more readily.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'spares');

const getFile = (name, suffix = '') => new File(folder(), name + suffix);

function remove(file) {
  if (file.exists) file.delete();
}

/** Text files that no backup includes, kept apart from AsyncStorage. */
export const backupFiles = {
  /** Resolves to { text, savedAt }, or undefined if there is no such file. */
  async read(name) {
    const file = [getFile(name), getFile(name, '.old')].find(({ exists }) => exists);
    return file && { text: await file.text(), savedAt: file.modificationTime };
  },

  // A write is not atomic, and neither is a move over a file. So the new backup is written whole
  // first, and the old one stands in for it until it has its name.
  async write(name, text) {
    folder().create({ idempotent: true });
    const next = getFile(name, '.new');
    try {
      next.write(text);
    } catch (error) {
      remove(next);
      throw error;
    }
    if (getFile(name).exists) {
      remove(getFile(name, '.old'));
      getFile(name).rename(`${name}.old`);
    }
    next.rename(name);
    remove(getFile(name, '.old'));
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
