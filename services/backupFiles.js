import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where backups are written, then where an earlier release may have left them. */
function getFolders() {
  if (Platform.OS === 'android') return [new Directory(Paths.document, 'spares')];
  const cache = new Directory(Paths.cache, 'spares');
  if (Constants.executionEnvironment === 'storeClient') return [cache];
  // iOS purges the cache and copies documents to iCloud. It does neither to AsyncStorage's folder.
  const { bundleIdentifier } = Constants.expoConfig.ios;
  const path = ['Application Support', bundleIdentifier, 'RCTAsyncLocalStorage_V1', 'spares'];
  return [new Directory(Paths.cache.parentDirectory, ...path), cache];
}

/** A backup has its plain name only while it holds every save. */
function getFiles(name) {
  const [folder, ...earlier] = getFolders();
  const [current, outdated, ...elsewhere] = [folder, ...earlier].flatMap((each) => [
    new File(each, name),
    new File(each, `${name}.old`),
  ]);
  return {
    current,
    outdated,
    whole: [current, outdated, ...elsewhere],
    next: new File(folder, `${name}.new`),
  };
}

function remove(path) {
  if (path.exists) path.delete();
}

/** Text files that never leave the phone, and that outlast a dropped AsyncStorage database. */
export const backupFiles = {
  /** Resolves to { text, savedAt, isCurrent }, or undefined if there is no such file. */
  async read(name) {
    const { current, whole, next } = getFiles(name);
    const file = [...whole, next].find(({ exists }) => exists);
    if (!file) return undefined;
    return { text: await file.text(), savedAt: file.lastModified, isCurrent: file === current };
  },

  /** Leaves the backup marked as outdated. A write is not atomic, so the old one goes after it. */
  async write(name, text) {
    getFolders()[0].create({ idempotent: true });
    const { outdated, whole, next } = getFiles(name);
    // After an interruption this may be the only one.
    if (next.exists && !whole.some(({ exists }) => exists)) next.rename(outdated.name);
    const file = getFiles(name).next;
    try {
      await file.write(text);
    } catch (error) {
      remove(file);
      throw error;
    }
    whole.reverse().forEach(remove);
    file.rename(outdated.name);
  },

  async markCurrent(name) {
    getFiles(name).outdated.rename(name);
  },

  async markOutdated(name) {
    const { current, outdated } = getFiles(name);
    if (!current.exists) return;
    remove(outdated);
    current.rename(outdated.name);
  },

  clear: async () => getFolders().forEach(remove),
};
