import { disk } from '../tests/fakes/asyncStorage';
import { decryption } from '../tests/fakes/crypto';
import { installRecords, storedKey } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { atAge, babyWith } from '../tests/support/examples';
import {
  getErrorCode,
  getPlainText,
  keysLike,
  launch,
  listDamage,
  onPhoneWithRecords,
  readStored,
  RECORDS,
  reopened,
  repaired,
  replace,
  snapshot,
  writeBackups,
} from '../tests/support/stores';

const { patients, weights, feeds } = RECORDS;
const copyCount = () => keysLike('aside').length + keysLike('unreadable').length;
const listMarks = (state) => state.patients.map(({ hasGaps }) => hasGaps === true);
const saveNewPatient = ({ savePatient }) =>
  getErrorCode(savePatient(babyWith({ id: 'new', mrn: 'C-300' })));

onPhoneWithRecords();

test('a setting that an older release did not store takes its default', async () => {
  replace('settings', { format: 2, data: { chartRef: 'UKWHO', setupDone: true } });
  expect(await reopened()).toMatchObject({
    settings: { chartRef: 'UKWHO', lockEnabled: true, lowBandMaxG: 20, weightUnit: 'grams' },
    damage: [],
  });
});

test.each([
  { chartRef: 'CDC' },
  { lowBandMaxG: 60 },
  { lowBandMaxG: 0 },
  { goodBandMinG: 60.5 },
  { lockEnabled: 0 },
  { weightUnit: 'stone' },
])('settings with %j are reset', async (data) => {
  replace('settings', { format: 2, data });
  expect(listDamage(await reopened())).toEqual(['lost settings']);
});

test.each([
  ['patients', [{ id: '' }, { mrn: 7 }, { sex: 'F' }, { birthAt: '2026' }, { birthWeightG: 0 }]],
  ['patients', [{ note: 'Jo' }, { exportedAt: 1 }]],
  ['weights', [{ id: null }, { weightG: 31.5 }, { note: 7 }, { patientId: 'nobody' }]],
  ['feeds', [{ measuredAt: null }, { preG: '3210' }, { postG: null }, { side: 'top' }]],
  ['drafts', [{ id: 1 }, { takenAt: '' }, { pre: 3300 }, { patientId: 5 }, { touchedAt: '' }]],
  ['drafts', [{ at: 'noon' }, { side: 1 }, { note: null }]],
])('one of the %s with any of %j is kept out of use', async (name, flaws) => {
  for (const flaw of flaws) {
    installRecords({
      ...RECORDS,
      [name]: [{ ...RECORDS[name][0], id: 'bad', ...flaw }, ...RECORDS[name]],
    });
    const state = await reopened();
    expect(state[name].map(({ id }) => id)).toEqual(RECORDS[name].map(({ id }) => id));
    expect(listDamage(state)).toEqual([name === 'drafts' ? 'lost drafts' : 'quarantined']);
  }
});

describe.each([
  ['a failed read', 'unfetched weights', 'saved', () => disk.unreadable.add('growth.weights')],
  ['an absent collection', 'lost weights', 'saved', () => disk.values.delete('growth.weights')],
  ['an unknown format', 'lost feeds', 'saved', () => replace('feeds', { format: 0, data: [] })],
  [
    'another key',
    'lost patients',
    'saved',
    () => keychain.items.set('records-key', Buffer.alloc(32).toString('base64')),
  ],
  ['a keystore that refuses', 'missingKey', 'writingOff', () => (keychain.isRefusing = true)],
  ['a missing key', 'missingKey', 'writingOff', () => keychain.items.clear()],
  ['a newer format', 'newerFormat', 'writingOff', () => replace('feeds', { format: 3, data: {} })],
])('%s', (_name, announced, afterContinue, damage) => {
  test(`changes nothing, and after Continue a save is: ${afterContinue}`, async () => {
    damage();
    const before = snapshot();
    const { actions, getState } = await launch();
    actions.editDraft('baby', { post: '3' });
    await writeBackups();
    expect(listDamage(getState())).toContain(announced);
    expect(await saveNewPatient(actions)).toBe('writingOff');
    expect(snapshot()).toEqual(before);
    await getErrorCode(actions.repair());
    expect(await saveNewPatient(actions)).toBe(afterContinue);
  });

  test('can be left by deleting all data', async () => {
    damage();
    const { actions } = await launch();
    await actions.deleteAllData();
    expect(snapshot()).toEqual([new Map(), new Map(), new Map()]);
    expect(await getErrorCode(actions.finishSetup('WHO'))).toBe('saved');
  });
});

test('after a failed read, what was read is shown as incomplete, and a good restart has it all', async () => {
  disk.unreadable.add('growth.weights');
  expect(await reopened()).toMatchObject({
    patients: [{ hasGaps: true }, { hasGaps: true }],
    feeds,
  });
  disk.unreadable.clear();
  expect((await reopened()).patients).toEqual(patients);
});

describe.each([
  ['truncated', (key) => disk.values.set(key, disk.values.get(key).slice(0, 60))],
  ['garbled', (key) => disk.values.set(key, '{"not base64')],
  ['empty', (key) => disk.values.set(key, '')],
  ['wrong-shape', (key) => replace(key.slice(7), { format: 2, data: 'text' })],
  ['null', (key) => replace(key.slice(7), null)],
])('a %s value', (_kind, damage) => {
  test.each(['growth.weights', 'growth.feeds'])(
    'in %s is copied, once, and the rest stays in use',
    async (key) => {
      damage(key);
      const damaged = disk.values.get(key);
      const state = await repaired();
      expect(keysLike('unreadable').map((name) => disk.values.get(name))).toEqual([damaged]);
      expect([listMarks(state), state.damage, state.hasUnreadableCopies]).toEqual([
        [true, true],
        [],
        true,
      ]);
    },
  );

  test('of patients is copied with the records it orphans', async () => {
    damage('growth.patients');
    expect(await repaired()).toMatchObject({ patients: [], weights: [], damage: [] });
    expect(keysLike('aside').map((key) => readStored(key.slice(7)))).toEqual([weights, feeds]);
    expect(copyCount()).toBe(3);
  });

  test.each(['settings', 'drafts'])('of %s is reset alone', (name) =>
    expectResetAlone(name, damage),
  );
});

test.each(['settings', 'drafts'])('absent %s are reset alone', (name) =>
  expectResetAlone(name, (key) => disk.values.delete(key)),
);

test('drafts that are listed but gone are reset alone', () =>
  expectResetAlone('drafts', (key) => disk.values.set(key, null)));

async function expectResetAlone(name, damage) {
  damage(`growth.${name}`);
  expect(listDamage(await reopened())).toEqual([`lost ${name}`]);
  const state = await repaired();
  expect(state).toMatchObject({
    ...RECORDS,
    drafts: name === 'drafts' ? [] : RECORDS.drafts,
    damage: [],
  });
  expect([listMarks(state), copyCount()]).toEqual([[false, false], 0]);
}

test('an invalid record is quarantined, marks its patient alone, and goes when they do', async () => {
  const invalid = { id: 'bad', patientId: 'baby', measuredAt: 'yesterday', weightG: 3000 };
  replace('weights', { format: 2, data: [7, invalid, null, ...weights] });
  expect(listMarks(await repaired())).toEqual([true, false]);
  expect(readStored(keysLike('aside')[0].slice(7))).toEqual([7, invalid, null]);
  await (await launch()).actions.deletePatients(['baby']);
  expect([...disk.values.keys()].map(getPlainText).join()).not.toContain('baby');
  expect(await reopened()).toMatchObject({
    patients: [patients[1]],
    weights: [weights[1]],
    feeds: [],
    drafts: [],
  });
});

test('a copy that opens again is kept, and never merged', async () => {
  decryption.failures = { weights: 2 };
  const state = await repaired();
  expect([state.weights, listMarks(state), copyCount()]).toEqual([[], [true, true], 1]);
});

test('an incomplete mark outlasts an edit, and goes only when she removes it', async () => {
  disk.values.delete('growth.feeds');
  await repaired();
  const { actions } = await launch();
  await actions.savePatient(babyWith({ birthWeightG: 3410 }));
  await actions.markComplete('other');
  expect(listMarks(await reopened())).toEqual([true, false]);
});

test('a passing failure to decrypt is not taken for corruption', async () => {
  decryption.failures = { patients: 1 };
  expect(await reopened()).toMatchObject({ ...RECORDS, damage: [] });
});

test('loading never consults the clock', async () => {
  const future = babyWith({ birthAt: '2099-01-01T00:00+00:00' });
  installRecords({ patients: [future] });
  expect((await reopened()).patients).toEqual([future]);
});

describe('with backups', () => {
  beforeEach(() => launch().then(writeBackups));

  test.each([
    ['the database is dropped', () => disk.drop(), 0],
    ['a collection is gone', () => disk.values.delete('growth.weights'), 0],
    ['one is listed but gone', () => disk.values.set('growth.weights', null), 0],
    ['a collection is corrupt', () => disk.values.set('growth.patients', 'garbled'), 1],
    ['patients fail to decrypt for a while', () => (decryption.failures = { patients: 2 }), 0],
  ])('%s: the backup serves, with its time, and the key is kept', async (_name, damage, copies) => {
    const key = storedKey();
    damage();
    jest.setSystemTime(new Date(atAge(9)));
    const { actions, getState } = await launch();
    expect(getState().damage[0]).toMatchObject({ type: 'restored', savedAt: Date.parse(atAge(4)) });
    await actions.repair();
    const state = await reopened();
    expect(state).toMatchObject({ weights, feeds, damage: [] });
    expect([state.patients, storedKey(), copyCount()]).toEqual([patients, key, copies]);
  });

  test('one that missed a save serves, and marks the patients', async () => {
    await (await launch()).actions.saveWeight({ ...weights[0], id: 'new' });
    disk.drop();
    const state = await repaired();
    expect([state.weights, listMarks(state)]).toEqual([weights, [true, true]]);
  });

  test('a record that only a backup holds is announced and copied', async () => {
    replace('weights', { format: 2, data: [weights[0]] });
    expect(listDamage(await reopened())).toEqual(['quarantined']);
    expect(listMarks(await repaired())).toEqual([false, true]);
    expect(readStored(keysLike('aside')[0].slice(7))).toEqual([weights[1]]);
  });
});
