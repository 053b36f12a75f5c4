import { disk } from '../tests/fakes/asyncStorage';
import { decryption } from '../tests/fakes/crypto';
import { interruptions } from '../tests/fakes/interruptions';
import { installRecords, installStore } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import format1 from '../tests/fixtures/format-1.json';
import { babyWith } from '../tests/support/examples';
import {
  causesIn,
  keysLike,
  launch,
  onPhoneWithRecords,
  getPlainText,
  getErrorCode,
  RECORDS,
  reopened,
  replace,
  snapshot,
  writeBackups,
} from '../tests/support/stores';

const [, other] = RECORDS.patients;
const copyCount = () => keysLike('aside').length + keysLike('unreadable').length;

onPhoneWithRecords();

test('a store written in format 1 opens whole', async () => {
  installStore(format1.store);
  expect(await reopened()).toMatchObject({
    ...format1.contents,
    settings: { ...format1.contents.settings, notices: [] },
    health: { fault: null },
  });
  expect(Object.fromEntries(disk.values)).toEqual(format1.store.values);
});

test('a notice that the first release had yet to show is still shown', async () => {
  installStore(format1.store);
  replace('settings', { format: 1, data: { ...format1.contents.settings, setAsideSeen: 0 } });
  expect(causesIn(await reopened())).toEqual(['setAside']);
});

test('a setting that an older release did not store takes its default', async () => {
  replace('settings', { format: 1, data: { chartRef: 'UKWHO', setupDone: true } });
  expect((await reopened()).settings).toMatchObject({
    chartRef: 'UKWHO',
    lockEnabled: true,
    lowBandMaxG: 20,
    notices: [],
  });
});

test.each([
  { chartRef: 'CDC' },
  { lowBandMaxG: 60 },
  { lowBandMaxG: 0 },
  { goodBandMinG: 60.5 },
  { lockEnabled: 0 },
  { notices: [null] },
  { notices: [{ cause: 'restored', times: { feeds: 'noon' } }] },
])('settings with %j are reset', async (data) => {
  replace('settings', { format: 1, data });
  expect(causesIn(await reopened())).toEqual(['settings']);
});

test('new damage raises a notice even if it adds no copy', async () => {
  for (let times = 0; times < 2; times += 1) {
    disk.values.set('growth.feeds', 'garbled');
    const { actions, getState } = await launch();
    expect([causesIn(getState()), copyCount()]).toEqual([['setAside'], 1]);
    await actions.dismissNotices();
    expect(causesIn(await reopened())).toEqual([]);
  }
});

test.each([
  [
    'patients',
    [
      { id: '' },
      { mrn: 7 },
      { sex: 'F' },
      { birthAt: '2026' },
      { birthWeightG: 0 },
      { note: 'Jo' },
      { exportedAt: 1 },
    ],
  ],
  ['weights', [{ id: null }, { weightG: 31.5 }, { note: 7 }, { patientId: 'nobody' }]],
  ['feeds', [{ measuredAt: null }, { preG: '3210' }, { postG: null }, { side: 'top' }]],
  [
    'drafts',
    [
      { id: 1 },
      { takenAt: '' },
      { preG: null },
      { patientId: 5 },
      { measuredAt: '' },
      { postG: '' },
      { side: 1 },
      { note: '' },
    ],
  ],
])('one of the %s that is not valid is kept out of use', async (name, faults) => {
  for (const fault of faults) {
    installRecords({
      ...RECORDS,
      [name]: [{ ...RECORDS[name][0], id: 'bad', ...fault }, ...RECORDS[name]],
    });
    const state = await reopened();
    expect(state[name].map(({ id }) => id)).toEqual(RECORDS[name].map(({ id }) => id));
    expect(causesIn(state)).toEqual([name === 'drafts' ? 'drafts' : 'setAside']);
  }
});

describe.each([
  ['a failed read', 'readFailed', () => disk.unreadable.add('growth.weights')],
  ['an absent collection', 'readFailed', () => disk.values.delete('growth.weights')],
  ['an older format', 'olderFormat', () => replace('feeds', { format: 0, data: [] })],
  ['a keystore that refuses', 'readFailed', () => (keychain.isRefusing = true)],
  ['a missing key', 'missingKey', () => keychain.items.clear()],
  [
    'another key',
    'missingKey',
    () => keychain.items.set('records-key', Buffer.alloc(32).toString('base64')),
  ],
  ['a newer format', 'newerFormat', () => replace('feeds', { format: 2, data: {} })],
  [
    'a corrupt value on a full disk',
    'copyFailed',
    () => {
      disk.values.set('growth.feeds', 'garbled');
      interruptions.isFull = true;
    },
  ],
])('%s', (_name, fault, damage) => {
  test('touches nothing and turns writing off', async () => {
    damage();
    const before = snapshot();
    const { actions, getState } = await launch();
    interruptions.reset();
    await writeBackups();
    expect(getState().health.fault).toBe(fault);
    expect(await getErrorCode(actions.savePatient(babyWith({ id: 'new', mrn: 'C-300' })))).toBe(
      'writingOff',
    );
    expect(await getErrorCode(actions.finishSetup('WHO'))).toBe('writingOff');
    expect(snapshot()).toEqual(before);
  });

  test('can be left by deleting all data', async () => {
    damage();
    const { actions } = await launch();
    interruptions.reset();
    await actions.deleteAllData();
    expect(snapshot()).toEqual([new Map(), new Map(), new Map()]);
    expect(await getErrorCode(actions.finishSetup('WHO'))).toBe('saved');
  });
});

test('after a failed read, what was read is shown as incomplete, and a good restart has it all', async () => {
  disk.unreadable.add('growth.weights');
  expect(await reopened()).toMatchObject({
    patients: [{ hasGaps: true }, { hasGaps: true }],
    feeds: RECORDS.feeds,
  });
  disk.unreadable.clear();
  expect((await reopened()).patients).toEqual(RECORDS.patients);
});

describe.each([
  [
    'truncated',
    (name) => disk.values.set(`growth.${name}`, disk.values.get(`growth.${name}`).slice(0, 60)),
  ],
  ['garbled', (name) => disk.values.set(`growth.${name}`, '{"not base64')],
  ['empty', (name) => disk.values.set(`growth.${name}`, '')],
  ['wrong-shape', (name) => replace(name, { format: 1, data: 'text' })],
  ['null', (name) => replace(name, null)],
])('a %s value', (_kind, damage) => {
  test.each(['weights', 'feeds'])(
    'of %s is copied, once, and the rest stays in use',
    async (name) => {
      damage(name);
      const damaged = disk.values.get(`growth.${name}`);
      await (await launch()).actions.saveWeight({ ...RECORDS.weights[0], id: 'new' });
      const state = await reopened();
      expect(keysLike('unreadable').map((key) => disk.values.get(key))).toEqual([damaged]);
      expect(state.patients).toMatchObject([{ mrn: 'A-100', hasGaps: true }, { mrn: 'B-200' }]);
      expect(state.weights.at(-1).id).toBe('new');
      expect([state.health.fault, copyCount(), state.unreadableCopies.length]).toEqual([
        null,
        1,
        1,
      ]);
    },
  );

  test('of patients is copied with the records it orphans', async () => {
    damage('patients');
    expect(await reopened()).toMatchObject({
      patients: [],
      weights: [],
      health: { fault: null },
    });
    expect(copyCount()).toBe(3);
    expect(keysLike('aside').map((key) => JSON.parse(getPlainText(key)).data)).toEqual([
      RECORDS.weights,
      RECORDS.feeds,
    ]);
  });

  test.each(['settings', 'drafts'])('of %s is reset alone', (name) =>
    expectResetAlone(name, damage),
  );
});

test.each(['settings', 'drafts'])('absent %s are reset alone', (name) =>
  expectResetAlone(name, () => disk.values.delete(`growth.${name}`)),
);

test('drafts that are listed but gone are reset alone', () =>
  expectResetAlone('drafts', () => disk.values.set('growth.drafts', null)));

async function expectResetAlone(name, damage) {
  damage(name);
  const { actions, getState } = await launch();
  expect([getState().health.fault, causesIn(getState()), copyCount()]).toEqual([null, [name], 0]);
  await actions.finishSetup('WHO');
  expect(await reopened()).toMatchObject({
    ...RECORDS,
    drafts: name === 'drafts' ? [] : RECORDS.drafts,
  });
}

test('an invalid record is set aside, and goes when its patient does', async () => {
  const invalid = { id: 'bad', patientId: 'baby', measuredAt: 'yesterday', weightG: 3000 };
  replace('weights', { format: 1, data: [invalid, null, ...RECORDS.weights] });
  const { actions, getState } = await launch();
  expect(getState().weights).toEqual(RECORDS.weights);
  expect(getState().patients.map(({ hasGaps }) => hasGaps)).toEqual([true, undefined]);
  expect(JSON.parse(getPlainText('growth.aside.weights.1')).data).toEqual([invalid, null]);

  await actions.deletePatients(['baby']);
  expect([...disk.values.keys()].map(getPlainText).join()).not.toContain('baby');
  expect(await reopened()).toMatchObject({
    patients: [other],
    weights: [RECORDS.weights[1]],
    feeds: [],
    drafts: [],
  });
});

test.each([0, 1, 2, 3, 4, 5])(
  'a launch killed at repair write %i loses and repeats nothing',
  async (skip) => {
    disk.values.set('growth.patients', 'garbled');
    interruptions.plan(skip, 'kill');
    await launch();
    interruptions.reset();
    const state = await reopened();
    expect([state.health.fault, causesIn(state), copyCount()]).toEqual([null, ['setAside'], 3]);
    expect(JSON.parse(getPlainText('growth.aside.weights.1')).data).toEqual(RECORDS.weights);
  },
);

test('a passing failure to decrypt is not taken for corruption', async () => {
  decryption.failures = { patients: 1 };
  expect(await reopened()).toMatchObject({
    ...RECORDS,
    health: { fault: null },
    unreadableCopies: [],
  });
});

test('a set-aside list can start with something that is no record at all', async () => {
  replace('feeds', { format: 1, data: [7, ...RECORDS.feeds] });
  expect(await reopened()).toMatchObject({ feeds: RECORDS.feeds, health: { fault: null } });
});

test('loading never consults the clock', async () => {
  const future = babyWith({ birthAt: '2099-01-01T00:00+00:00' });
  installRecords({ patients: [future] });
  expect((await reopened()).patients).toEqual([future]);
});
