import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS backs up the documents folder but not the cache. Android backs up neither for this app, and
// clears a cache far more readily.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'spares');

const fileOf = (name, suffix = '') => new File(folder(), name + suffix);

function remove(file) {
  if (file.exists) file.delete();
}

/** Text files that no backup includes, kept apart from AsyncStorage. */
export const spareFiles = {
  /** Resolves to { text, savedAt }, or undefined if there is no such file. */
  async read(name) {
    const file = [fileOf(name), fileOf(name, '.old')].find(({ exists }) => exists);
    return file && { text: await file.text(), savedAt: file.modificationTime };
  },

  // A write is not atomic, and neither is a move over a file. So the new spare is written whole
  // first, and the old one stands in for it until it has its name.
  async write(name, text) {
    folder().create({ idempotent: true });
    const next = fileOf(name, '.new');
    try {
      next.write(text);
    } catch (error) {
      remove(next);
      throw error;
    }
    if (fileOf(name).exists) {
      remove(fileOf(name, '.old'));
      fileOf(name).rename(`${name}.old`);
    }
    next.rename(name);
    remove(fileOf(name, '.old'));
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
