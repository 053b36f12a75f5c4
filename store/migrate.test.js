import { Platform } from 'react-native';

import { getExportStatus } from './exportStatus';
import { disk } from '../tests/fakes/asyncStorage';
import { files } from '../tests/fakes/files';
import { interruptions } from '../tests/fakes/interruptions';
import { installStore } from '../tests/fakes/phone';
import release11 from '../tests/fixtures/format-1-release-1.1.json';
import release10 from '../tests/fixtures/format-1.json';
import format2 from '../tests/fixtures/format-2.json';
import {
  getBackupsPlainText,
  getPlainText,
  launch,
  listDamage,
  onPhoneWithRecords,
  reopened,
  repaired,
  replace,
  snapshot,
  writeBackups,
} from '../tests/support/stores';

onPhoneWithRecords();

const NAMES = ['patients', 'weights', 'feeds', 'drafts', 'settings'];
const listFormats = () => NAMES.map((name) => JSON.parse(getPlainText(`growth.${name}`)).format);

const { setAsideSeen, ...settings10 } = release10.contents.settings;
const CONTENTS_10 = {
  ...release10.contents,
  settings: { ...settings10, weightUnit: 'grams' },
  drafts: [
    {
      patientId: 'p000000001',
      pre: '3238',
      post: '3256',
      side: 'right',
      note: 'Sleepy',
      at: '2026-06-20T09:35-04:00',
    },
    { pre: '4010', post: '', side: null, note: '', at: null, takenAt: '2026-06-20T09:50-04:00' },
  ],
  damage: [],
};

function installRelease11() {
  installStore(release11.store);
  const folder =
    Platform.OS === 'ios' ? 'file:///Library/Caches/spares' : 'file:///documents/spares';
  files.folders.add(folder);
  for (const [name, text] of Object.entries(release11.spares))
    files.contents.set(`${folder}/${name}`, text);
}

test('format 2 opens whole, and unchanged', async () => {
  installStore(format2.store);
  expect(await reopened()).toMatchObject({ ...format2.contents, damage: [] });
  expect(Object.fromEntries(disk.values)).toEqual(format2.store.values);
  expect(getExportStatus((await reopened()).records.get('p000000001'))).toBe('current');
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'release 1.0 opens whole, though killed at write %i of its migration',
  async (skip) => {
    installStore(release10.store);
    interruptions.plan(skip, 'killLate');
    expect(await reopened()).toMatchObject(CONTENTS_10);
    await writeBackups();
    interruptions.reset();
    expect(await reopened()).toMatchObject(CONTENTS_10);
    expect(listFormats()).toEqual([2, 2, 2, 2, 2]);
  },
);

test('damage that release 1.0 had yet to announce is announced', async () => {
  installStore(release10.store);
  replace('settings', { format: 1, data: { ...settings10, setAsideSeen: setAsideSeen - 1 } });
  expect(listDamage(await reopened())).toEqual(['quarantined']);
});

describe('release 1.1', () => {
  const { patients, weights, feeds } = release11.contents;
  beforeEach(installRelease11);

  test('has its undismissed notices announced, with nothing changed until Continue', async () => {
    const before = snapshot();
    expect(listDamage(await reopened())).toEqual(['restored feeds', 'quarantined']);
    await writeBackups();
    expect(snapshot()).toEqual(before);
  });

  test('keeps its waiting feed, mark and copies, and its export counts as out of date', async () => {
    const state = await repaired();
    expect(state).toMatchObject({
      patients: [{ exportedAt: patients[0].exportedAt }, patients[1]],
      weights,
      feeds,
      drafts: [{ pre: '3238', post: '', side: 'right', takenAt: '2026-06-20T09:40-04:00' }],
      damage: [],
    });
    expect(getExportStatus(state.records.get('p000000001'))).toBe('outdated');
    for (const key of ['growth.unreadable.feeds.1', 'growth.aside.weights.1'])
      expect(disk.values.get(key)).toBe(release11.store.values[key]);
  });

  test('has its backups rewritten in format 2, with none left in the cache', async () => {
    await repaired();
    expect(files.backups().filter((uri) => uri.includes('Caches'))).toEqual([]);
    expect(getBackupsPlainText().match(/"format":\d/g)).toEqual(Array(3).fill('"format":2'));
  });

  test('is restored from its own backups, though killed while replacing the first', async () => {
    await (await launch()).actions.repair();
    interruptions.plan(0, 'kill');
    await writeBackups();
    interruptions.reset();
    disk.drop();
    expect(await repaired()).toMatchObject({ patients: { length: 2 }, weights, feeds });
  });

  test('leaves no backup when all data is deleted', async () => {
    await (await launch()).actions.deleteAllData();
    expect(files.backups()).toEqual([]);
  });
});
