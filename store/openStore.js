import { UNREADABLE } from './collections';
import { readStorage } from './readStorage';
import { countCopies, setAside } from './setAside';
import { validateLoadedData } from './validateLoadedData';
import { createWriter } from './writer';

/** Loads the records, makes safe what cannot be used, and finishes any interrupted deletion. */
export async function openStore() {
  const found = await readStorage();
  const sorted = validateLoadedData(found.values);
  let { fault, names } = found;
  let { data } = sorted;

  if (!fault) {
    try {
      const copied = await setAside(found, sorted);
      names = copied.names;
      data = { ...data, ...copied.lists };
    } catch {
      fault = 'copyFailed';
    }
  }

  const { key, values, isErasing } = found;
  const sizes = Object.fromEntries(Object.entries(values).map(([name, { size }]) => [name, size]));
  const writer = createWriter({ key, data, outdated: sorted.outdated, sizes, isErasing });
  if (isErasing) await writer.finishErasing();
  if (!fault && values.settings) await writer.tidy();

  const health = {
    fault,
    reset: fault ? [] : sorted.reset,
    copies: countCopies(names),
    hasUnreadableCopies: names.some((name) => name.startsWith(UNREADABLE)),
  };
  return { writer, health };
}
