import pLimit from 'p-limit';

import { RECORD_COLLECTIONS } from './collections';
import { backupFiles } from '../services/backupFiles';

/** Keeps a backup of each record collection's encrypted value. It takes [name, text] entries. */
export function createBackups() {
  const queue = pLimit(1);
  const pending = new Map();

  const add = (entries, mayBeCurrent) =>
    entries.forEach(([name, text]) => pending.set(name, { text, mayBeCurrent }));
  const getText = async (name) => (await backupFiles.read(name))?.text;

  // Patients first, stopping at an error, so that no backup holds an entry of a patient they lack.
  async function flush() {
    for (const name of RECORD_COLLECTIONS) {
      const job = pending.get(name);
      if (!job) continue;
      const isCurrent = job.mayBeCurrent && (await getText(name).catch(() => null)) === job.text;
      if (!isCurrent) await backupFiles.write(name, job.text);
      if (pending.get(name) === job) pending.delete(name);
    }
  }

  return {
    /** Writes after "saved" has been shown. What fails is tried again with the next change. */
    writeLater(entries, { mayBeCurrent } = {}) {
      add(entries, mayBeCurrent);
      setTimeout(() => queue(flush).catch(() => {}));
    },

    /** Rejects unless these backups now hold nothing older. */
    async writeNow(entries) {
      add(entries);
      try {
        await queue(flush);
      } catch (error) {
        for (const [name] of entries) if ((await getText(name)) !== undefined) throw error;
      }
    },

    clear() {
      pending.clear();
      return queue(backupFiles.clear);
    },
  };
}
