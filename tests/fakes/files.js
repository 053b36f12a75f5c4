import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

const CACHE = 'file:///cache';
export const PICKED_FOLDER = 'file:///picked';

export const files = {
  contents: new Map(),
  reset() {
    Object.assign(this, {
      contents: new Map(),
      printed: [],
      picksFolder: true,
      printFails: false,
      writeFails: false,
    });
  },
  temporary() {
    return [...this.contents.keys()].filter((uri) => uri.startsWith(CACHE));
  },
};

class File {
  constructor(uri) {
    this.uri = uri;
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  rename(name) {
    const uri = this.uri.replace(/[^/]+$/, name);
    if (files.contents.has(uri)) throw new Error('Destination already exists');
    files.contents.set(uri, files.contents.get(this.uri));
    this.delete();
    this.uri = uri;
  }
  async bytes() {
    return files.contents.get(this.uri);
  }
  write(bytes) {
    if (files.writeFails) throw new Error('No space left on device');
    files.contents.set(this.uri, bytes);
  }
  delete() {
    if (!files.contents.delete(this.uri)) throw new Error('File does not exist');
  }
}

class Directory {
  static async pickDirectoryAsync() {
    if (files.picksFolder) return new Directory(PICKED_FOLDER);
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('The picker was cancelled'), { code });
  }
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get exists() {
    return this.list().length > 0;
  }
  list() {
    return [...files.contents.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  createFile(name) {
    files.contents.set(`${this.uri}/${name}`, '');
    return new File(`${this.uri}/${name}`);
  }
}

export const fileSystemLibrary = { File, Directory, Paths: { cache: CACHE } };

// The "PDF" holds its HTML. The file exists before rendering, so a failure leaves it behind.
export const printLibrary = {
  async printToFileAsync(options) {
    const uri = `${CACHE}/Print/${randomUUID()}.pdf`;
    files.contents.set(uri, options.html);
    files.printed.push(options);
    if (files.printFails) throw new Error('Failed to render');
    return { uri, numberOfPages: 1 };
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
