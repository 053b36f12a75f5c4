import { createBackups } from './backups';
import { RECORD_COLLECTIONS } from './collections';
import { encryptCollection } from './envelope';
import { planLoad } from './planLoad';
import { readStorage } from './readStorage';
import { createWriter } from './writer';
import { storage } from '../services/storage';

/** Puts what cannot be used under keys of its own, before anything overwrites it. */
async function setAside(key, { data, newCopies, newLists }) {
  const lists = await Promise.all(
    newLists.map(async (name) => [name, await encryptCollection(key, name, data)]),
  );
  if (newCopies.length + lists.length > 0) await storage.set([...newCopies, ...lists]);
}

/** Loads the records and carries out the plan for what was found. */
export async function openStore() {
  const found = await readStorage();
  const { key, values, isErasing } = found;
  const plan = planLoad(found);
  const fault =
    plan.fault ??
    (await setAside(key, plan).then(
      () => null,
      () => 'copyFailed',
    ));

  const { data, outdated, obsolete } = plan;
  const sizes = Object.fromEntries(
    Object.entries(values).map(([name, { text }]) => [name, text?.length]),
  );
  const backups = createBackups();
  const writer = createWriter({ key, data, outdated, obsolete, sizes, backups, isErasing });
  if (isErasing) await writer.finishErasing();
  if (!fault && !plan.isNew) {
    const intact = RECORD_COLLECTIONS.filter((name) => !outdated.includes(name));
    backups.writeLater(
      intact.map((name) => [name, values[name].text]),
      { mayBeCurrent: true },
    );
    await writer.finishPendingWork();
  }
  return { writer, health: { fault, hasOnlyKey: plan.hasOnlyKey } };
}
