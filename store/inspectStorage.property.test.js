import * as fc from 'fast-check';

import { disk } from '../tests/fakes/asyncStorage';
import { files } from '../tests/fakes/files';
import { interruptions } from '../tests/fakes/interruptions';
import { installRecords, resetPhone, storedKey } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { decrypt } from '../tests/support/encryption';
import { atAge, SEEDED } from '../tests/support/examples';
import {
  getErrorCode,
  keysLike,
  launch,
  RECORDS,
  reopened,
  replace,
  snapshot,
  writeBackups,
} from '../tests/support/stores';

const NAMES = ['patients', 'weights', 'feeds'];
const LATE_WEIGHT = { ...RECORDS.weights[0], id: 'late' };
const DELETED_IDS = ['other', 'w-other', 'f0'];

/** The records in a text, if it opens with the key that the phone has now. */
function open(name, text) {
  try {
    const { format, data } = JSON.parse(decrypt(storedKey(), Buffer.from(text, 'base64'), name));
    return format === 2 ? data : [];
  } catch {
    return [];
  }
}

function editValue(name, edit) {
  const records = open(name, disk.values.get(`growth.${name}`));
  if (records.length > 0) replace(name, { format: 2, data: edit(records) });
}

const DAMAGE = {
  garbleValue: (name) => disk.values.set(`growth.${name}`, `garbled ${name}`),
  removeValue: (name) => disk.values.delete(`growth.${name}`),
  loseValueFile: (name) => disk.values.set(`growth.${name}`, null),
  refuseValue: (name) => disk.unreadable.add(`growth.${name}`),
  spoilRecord: (name) =>
    editValue(name, (records) =>
      records.map((record, index) => (index ? record : { ...record, note: 7 })),
    ),
  dropRecord: (name) => files.getBackup(name) && editValue(name, (records) => records.slice(1)),
  dropDatabase: () => disk.drop(),
  garbleBackup: (name) =>
    files.getBackup(name) && files.contents.set(files.getBackup(name), `cut ${name}`),
  removeBackup: (name) => files.contents.delete(files.getBackup(name)),
  garbleCopy: (name) => disk.values.set(`growth.aside.${name}.1`, 'garbled copy'),
  refuseCopy: () => disk.unreadable.add('growth.unreadable.feeds.1'),
  garbleSettings: () => disk.values.set('growth.settings', 'garbled'),
  removeDrafts: () => disk.values.delete('growth.drafts'),
};
const KEY_DAMAGE = {
  none: () => {},
  remove: () => keychain.items.clear(),
  replace: () => keychain.items.set('records-key', Buffer.alloc(32).toString('base64')),
};

const runs = fc.record({
  damage: fc.array(fc.tuple(fc.constantFrom(...Object.keys(DAMAGE)), fc.constantFrom(...NAMES)), {
    minLength: 1,
    maxLength: 6,
  }),
  key: fc.oneof(
    { weight: 8, arbitrary: fc.constant('none') },
    fc.constantFrom('remove', 'replace'),
  ),
  isBackupBehind: fc.boolean(),
  mode: fc.constantFrom('fail', 'failLate', 'kill', 'killLate'),
});

const listIds = (state) => NAMES.flatMap((name) => state[name].map(({ id }) => id));

/** A store with copies from an earlier release, two deletions and a last save. */
async function setUpStore(isBackupBehind) {
  resetPhone();
  installRecords(RECORDS);
  disk.values.set('growth.unreadable.feeds.1', disk.values.get('growth.feeds'));
  const { actions, getState } = await launch();
  await actions.saveFeed({ ...RECORDS.feeds[0], id: 'f1' });
  await actions.deletePatients(['other']);
  await actions.deleteEntry('f0');
  await writeBackups();
  await actions.saveWeight(LATE_WEIGHT);
  if (!isBackupBehind) await writeBackups();
  return listIds(getState());
}

function restore([values, keys, contents]) {
  [disk.values, keychain.items, files.contents] = [values, keys, contents].map(
    (map) => new Map(map),
  );
  interruptions.reset();
}

/** Continues with the write after `skip` upset, then again. Resolves to whether there was such a write. */
async function continueInterrupted(skip, mode) {
  let store = await launch();
  interruptions.plan(skip, mode);
  await getErrorCode(store.actions.repair());
  await writeBackups();
  const wasInterrupted = interruptions.countdown < 0;
  interruptions.reset();
  if (mode.startsWith('kill')) store = await launch();
  await store.actions.repair();
  await store.actions.finishSetup('WHO');
  await writeBackups();
  return wasInterrupted;
}

test('stacked damage is announced and left untouched, and an interrupted Continue loses nothing', async () => {
  jest.useFakeTimers({ now: new Date(atAge(4)) });
  await fc.assert(
    fc.asyncProperty(runs, async ({ damage, key, isBackupBehind, mode }) => {
      const savedIds = await setUpStore(isBackupBehind);
      for (const [kind, name] of damage) DAMAGE[kind](name);
      KEY_DAMAGE[key]();
      const [before, refused] = [snapshot(), new Set(disk.unreadable)];
      const openable = NAMES.flatMap((name) => [
        ...(refused.has(`growth.${name}`) ? [] : open(name, disk.values.get(`growth.${name}`))),
        ...open(name, files.contents.get(files.getBackup(name))),
      ]).map(({ id }) => id);

      const shown = await reopened();
      await writeBackups();
      // Damage to a backup or a copy alone takes nothing from what is shown, and needs no Continue.
      if (shown.damage.length > 0) expect(snapshot()).toEqual(before);
      // A record taken from a well-formed value can be missed only if no backup holds it either.
      const canBeMissed = (id) =>
        !openable.includes(id) && damage.some(([kind]) => kind === 'dropRecord');
      const hasLoss = savedIds.some((id) => !listIds(shown).includes(id) && !canBeMissed(id));
      const isFreshInstall = before.every(({ size }) => size === 0);
      if (hasLoss && !isFreshInstall)
        expect(shown.damage.length > 0 || shown.hasOnlyKey).toBe(true);
      if (key === 'remove') return;

      for (let skip = 0, wasInterrupted = true; wasInterrupted; skip += 1) {
        restore(before);
        disk.unreadable = new Set(refused);
        wasInterrupted = await continueInterrupted(skip, mode);
        disk.unreadable.clear();
        const after = await reopened();
        const quarantined = keysLike('aside').flatMap((name) =>
          open(name.slice(7), disk.values.get(name)),
        );
        const copies = [
          ...quarantined.map((record) => JSON.stringify(record)),
          ...keysLike('unreadable').map((name) => disk.values.get(name)),
        ];
        const kept = [...listIds(after), ...quarantined.map(({ id }) => id)];
        expect({
          damage: after.damage,
          shown: listIds(after),
          lost: openable.filter((id) => !kept.includes(id)),
          returned: DELETED_IDS.filter((id) => kept.includes(id)),
          unmarked: hasLoss ? after.patients.filter(({ hasGaps }) => !hasGaps) : [],
          repeats: copies.length - new Set(copies).size,
          oldCopy: disk.values.get('growth.unreadable.feeds.1'),
        }).toEqual({
          damage: [],
          shown: listIds(shown),
          lost: [],
          returned: [],
          unmarked: [],
          repeats: 0,
          oldCopy: before[0].get('growth.unreadable.feeds.1'),
        });
      }
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
