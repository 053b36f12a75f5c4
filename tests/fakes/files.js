import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { interruptions } from './interruptions';

const CACHE = 'file:///Library/Caches';
const DOCUMENTS = 'file:///documents';
export const PICKED_FOLDER = 'file:///picked';

const isBackup = (uri) => uri.includes('/spares/');

/**
 * `picker` and `printer` are 'answers', 'fails' or 'waits', which lasts until `answer` is called. In
 * Expo Go the printer writes where the app cannot read.
 */
export const files = {
  contents: new Map(),
  reset() {
    Object.assign(this, {
      contents: new Map(),
      modified: new Map(),
      folders: new Set(),
      printed: [],
      picker: 'answers',
      printer: 'answers',
      answer: null,
      isExpoGo: false,
      writeFails: false,
      readFails: false,
    });
  },
  pdfs: () => [...files.contents.keys()].filter((uri) => !isBackup(uri)),
  temporary: () => files.pdfs().filter((uri) => uri.startsWith(CACHE)),
  backups: () => [...files.contents.keys()].filter(isBackup),
  purgeCache() {
    for (const paths of [files.contents, files.folders])
      for (const uri of [...paths.keys()]) if (uri.startsWith(CACHE)) paths.delete(uri);
  },
  getBackup: (name) => files.backups().find((uri) => uri.includes(`/${name}`)),
};

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const waitForAnswer = () => new Promise((resolve) => (files.answer = resolve));

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.contents.has(this.uri);
  }
  get lastModified() {
    return files.modified.get(this.uri);
  }
  rename(name) {
    const uri = this.uri.replace(/[^/]+$/, name);
    if (files.contents.has(uri) || !this.exists) throw new Error('Unable to move');
    interruptions.write(() => {
      files.contents.set(uri, files.contents.get(this.uri)).delete(this.uri);
      files.modified.set(uri, this.lastModified);
    });
    this.uri = uri;
  }
  async text() {
    if (files.readFails || !this.exists) throw new Error('Unable to read');
    return files.contents.get(this.uri);
  }
  // Not atomic: one that fails leaves the file cut short.
  write(content, { encoding } = {}) {
    if (!files.folders.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such directory');
    const text = encoding === 'base64' ? Buffer.from(content, 'base64').toString() : content;
    if (!interruptions.isDead) files.contents.set(this.uri, text.slice(0, 10));
    if (files.writeFails) throw new Error('No space left on device');
    files.modified.set(this.uri, Date.now());
    interruptions.write(() => files.contents.set(this.uri, text), { needsSpace: true });
  }
  delete() {
    if (!this.exists) throw new Error('File does not exist');
    interruptions.write(() => files.contents.delete(this.uri));
  }
}

class Directory {
  static async pickDirectoryAsync() {
    if (files.picker === 'waits') await waitForAnswer();
    if (files.picker !== 'fails') return new Directory(PICKED_FOLDER);
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('The picker was cancelled'), { code });
  }
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return files.folders.has(this.uri);
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]+$/, ''));
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    files.folders.add(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error('Directory does not exist');
    this.list().forEach((file) => file.delete());
    files.folders.delete(this.uri);
  }
  list() {
    return [...files.contents.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  createFile(name) {
    files.folders.add(this.uri);
    files.contents.set(`${this.uri}/${name}`, '');
    return new File(this, name);
  }
}

export const fileSystemLibrary = {
  File,
  Directory,
  Paths: { cache: new Directory(CACHE), document: new Directory(DOCUMENTS) },
};

// The "PDF" holds its HTML. The file exists before rendering, so a failure leaves it behind.
export const printLibrary = {
  async printToFileAsync(options) {
    const uri = `${files.isExpoGo ? 'file:///hidden' : CACHE}/Print/${randomUUID()}.pdf`;
    function write() {
      if (files.isExpoGo) return;
      files.folders.add(`${CACHE}/Print`);
      files.contents.set(uri, options.html);
    }
    write();
    files.printed.push(options);
    if (files.printer === 'waits') await waitForAnswer().then(write);
    if (files.printer === 'fails') throw new Error('Failed to render');
    const base64 = options.base64 ? Buffer.from(options.html).toString('base64') : undefined;
    return { uri, numberOfPages: 1, base64 };
  },
};

export const viewShotLibrary = {
  async captureRef(view, { result = 'tmpfile' }) {
    if (!view) throw new Error('Argument appears to not be a ReactComponent');
    if (result === 'data-uri') return 'data:image/png;base64,Y2hhcnQ=';
    files.contents.set(`${CACHE}/snapshot.png`, 'chart');
    return `${CACHE}/snapshot.png`;
  },
};
