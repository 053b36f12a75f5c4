import { SET_ASIDE, setAsideNamesIn, UNREADABLE } from './collections';
import { sealCollection } from './envelope';
import { storage } from '../services/storage';

const isCopyName = (name) => name.startsWith(SET_ASIDE) || name.startsWith(UNREADABLE);

export const countCopies = (names) => names.filter(isCopyName).length;

async function isAlreadyCopied(names, prefix, stored) {
  const copies = names.filter((name) => name.startsWith(prefix));
  return (await Promise.all(copies.map(storage.get))).includes(stored);
}

/**
 * Copies corrupt values and rejected records to keys of their own, before anything overwrites them.
 * What an interrupted launch already copied is skipped. Rejects if a copy cannot be written.
 */
export async function setAside({ key, names, values }, { data, rejected, corrupt }) {
  const entries = [];
  const lists = {};
  const freshName = (prefix) => {
    let number = 1;
    while (names.includes(`${prefix}.${number}`)) number += 1;
    return `${prefix}.${number}`;
  };

  for (const collection of corrupt) {
    const { stored } = values[collection];
    if (await isAlreadyCopied(names, UNREADABLE + collection, stored)) continue;
    entries.push([freshName(UNREADABLE + collection), stored]);
  }
  for (const [collection, records] of Object.entries(rejected)) {
    if (records.length === 0) continue;
    const kept = setAsideNamesIn(data).flatMap((name) => data[name]);
    const keptTexts = new Set(kept.map((record) => JSON.stringify(record)));
    const name = freshName(SET_ASIDE + collection);
    const fresh = records.filter((record) => !keptTexts.has(JSON.stringify(record)));
    if (fresh.length === 0) continue;
    lists[name] = fresh;
    entries.push([name, await sealCollection(key, name, lists)]);
  }

  if (entries.length > 0) await storage.set(entries);
  return { lists, names: [...names, ...entries.map(([name]) => name)] };
}
