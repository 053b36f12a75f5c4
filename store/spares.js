import pLimit from 'p-limit';

import { RECORD_COLLECTIONS } from './collections';
import { spareFiles } from '../services/spareFiles';

/** Keeps a spare of each record collection's sealed value. It takes [name, text] entries. */
export function createSpares() {
  const queue = pLimit(1);
  const pending = new Map();

  const add = (entries, mayBeCurrent) =>
    entries.forEach(([name, text]) => pending.set(name, { text, mayBeCurrent }));
  const textOf = async (name) => (await spareFiles.read(name))?.text;

  // Patients first, stopping at an error, so that no spare holds an entry of a patient they lack.
  async function flush() {
    for (const name of RECORD_COLLECTIONS) {
      const job = pending.get(name);
      if (!job) continue;
      const isCurrent = job.mayBeCurrent && (await textOf(name).catch(() => null)) === job.text;
      if (!isCurrent) await spareFiles.write(name, job.text);
      if (pending.get(name) === job) pending.delete(name);
    }
  }

  return {
    /** Writes after "saved" has been shown. What fails is tried again with the next change. */
    writeLater(entries, { mayBeCurrent } = {}) {
      add(entries, mayBeCurrent);
      setTimeout(() => queue(flush).catch(() => {}));
    },

    /** Rejects unless these spares now hold nothing older. */
    async writeNow(entries) {
      add(entries);
      try {
        await queue(flush);
      } catch (error) {
        for (const [name] of entries) if ((await textOf(name)) !== undefined) throw error;
      }
    },

    clear() {
      pending.clear();
      return queue(spareFiles.clear);
    },
  };
}
