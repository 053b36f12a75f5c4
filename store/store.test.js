import { createStore } from './createStore';
import { findRecords } from './selectors';
import { disk } from '../tests/fakes/asyncStorage';
import { library as cryptoLibrary } from '../tests/fakes/crypto';
import { interruptions } from '../tests/fakes/interruptions';
import { installRecords, installStore, resetPhone, storedKey } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import format1 from '../tests/fixtures/format-1.json';
import { atAge, babyWith, feedsAt, weightsAt } from '../tests/support/examples';
import { caseloadOf, recordsOf } from '../tests/support/records';
import { decrypt, sealEnvelope } from '../tests/support/sealing';

const other = babyWith({ id: 'other', mrn: 'B-200' });
const RECORDS = {
  patients: [babyWith(), other],
  weights: [
    ...weightsAt([[2, 3150]]),
    { id: 'w-other', patientId: 'other', measuredAt: atAge(1), weightG: 3333 },
  ],
  feeds: feedsAt([[2, 3210, 3238, 'left']]),
  drafts: [{ id: 'draft', patientId: 'baby', takenAt: atAge(3), preG: 3300 }],
};

const reopened = async () => (await createStore()).getState();
const snapshot = () => [new Map(disk.values), new Map(keychain.items)];
const replace = (name, envelope) =>
  disk.values.set(`growth.${name}`, sealEnvelope(storedKey(), name, envelope));
const plainTextOf = (key) =>
  decrypt(
    storedKey(),
    Buffer.from(disk.values.get(key), 'base64'),
    key.replace('growth.', ''),
  ).toString();
const keysLike = (part) => [...disk.values.keys()].filter((key) => key.includes(part));
const problemOf = (promise) =>
  promise.then(
    () => 'saved',
    (error) => error.problem,
  );

beforeEach(() => {
  resetPhone();
  installRecords(RECORDS);
});

test('a store written in format 1 opens whole', async () => {
  installStore(format1.store);
  expect(await reopened()).toMatchObject({
    ...format1.contents,
    health: { fault: null, reset: [] },
  });
});

describe('encryption', () => {
  test('nothing typed is readable in a key or value, and the key stays on this device', async () => {
    resetPhone();
    const { actions } = await createStore();
    await actions.finishSetup('WHO');
    await actions.savePatient(babyWith({ mrn: 'SECRET-42' }));
    await actions.saveWeight({ ...RECORDS.weights[0], note: 'tongue tie' });
    await actions.saveDrafts(RECORDS.drafts);

    const stored = [...disk.values]
      .map(([key, value]) => key + value + Buffer.from(value, 'base64').toString('latin1'))
      .join();
    for (const secret of ['SECRET-42', '2026-06', 'tongue tie', ':3150', ':3300'])
      expect(stored).not.toContain(secret);
    expect([...disk.values.keys()]).toEqual(
      ['patients', 'weights', 'feeds', 'drafts', 'settings'].map((name) => `growth.${name}`),
    );
    expect(JSON.parse(plainTextOf('growth.patients'))).toMatchObject({
      format: 1,
      data: [{ mrn: 'SECRET-42' }],
    });
    expect(storedKey()).toHaveLength(32);
    expect(keychain.options).toEqual({ keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY' });
    for (const value of disk.values.values()) expect(value.length).toBeGreaterThan(1024);
  });

  test('a value moved to another key does not open', async () => {
    disk.values.set('growth.feeds', disk.values.get('growth.weights'));
    expect(await reopened()).toMatchObject({ feeds: [], health: { hasUnreadableCopies: true } });
  });
});

describe.each([
  ['a failed read', 'readFailed', () => disk.unreadable.add('growth.weights')],
  ['an absent collection', 'readFailed', () => disk.values.delete('growth.weights')],
  ['absent settings', 'readFailed', () => disk.values.delete('growth.settings')],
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
    const { actions, getState } = await createStore();
    interruptions.reset();
    expect(getState().health.fault).toBe(fault);
    expect(await problemOf(actions.savePatient(babyWith({ id: 'new', mrn: 'C-300' })))).toBe(
      'writingOff',
    );
    expect(await problemOf(actions.finishSetup('WHO'))).toBe('writingOff');
    expect(snapshot()).toEqual(before);
  });

  test('can be left by deleting all data', async () => {
    damage();
    const { actions } = await createStore();
    interruptions.reset();
    await actions.deleteAllData();
    expect(snapshot()).toEqual([new Map(), new Map()]);
    expect(await problemOf(actions.finishSetup('WHO'))).toBe('saved');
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
      await (await createStore()).actions.saveWeight({ ...RECORDS.weights[0], id: 'new' });
      const state = await reopened();
      expect(keysLike('unreadable').map((key) => disk.values.get(key))).toEqual([damaged]);
      expect(state.patients).toMatchObject([{ mrn: 'A-100', hasGaps: true }, { mrn: 'B-200' }]);
      expect(state.weights.at(-1).id).toBe('new');
      expect(state.health).toMatchObject({ fault: null, copies: 1, hasUnreadableCopies: true });
    },
  );

  test('of patients is copied with the records it orphans', async () => {
    damage('patients');
    expect(await reopened()).toMatchObject({
      patients: [],
      weights: [],
      health: { fault: null, copies: 3 },
    });
    expect(keysLike('aside').map((key) => JSON.parse(plainTextOf(key)).data)).toEqual([
      RECORDS.weights,
      RECORDS.feeds,
    ]);
  });

  test.each(['settings', 'drafts'])('of %s is reset alone', async (name) => {
    damage(name);
    const { actions, getState } = await createStore();
    expect(getState().health).toMatchObject({ fault: null, reset: [name], copies: 0 });
    await actions.finishSetup('WHO');
    expect(await reopened()).toMatchObject({
      ...RECORDS,
      drafts: name === 'drafts' ? [] : RECORDS.drafts,
    });
  });
});

test('an invalid record is set aside, and goes when its patient does', async () => {
  const invalid = { id: 'bad', patientId: 'baby', measuredAt: 'yesterday', weightG: 3000 };
  replace('weights', { format: 1, data: [invalid, null, ...RECORDS.weights] });
  const { actions, getState } = await createStore();
  expect(getState().weights).toEqual(RECORDS.weights);
  expect(getState().patients.map(({ hasGaps }) => hasGaps)).toEqual([true, undefined]);
  expect(JSON.parse(plainTextOf('growth.aside.weights.1')).data).toEqual([invalid, null]);

  await actions.deletePatient('baby');
  expect([...disk.values.keys()].map(plainTextOf).join()).not.toContain('baby');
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
    await createStore();
    interruptions.reset();
    expect((await reopened()).health).toMatchObject({ fault: null, copies: 3 });
    expect(JSON.parse(plainTextOf('growth.aside.weights.1')).data).toEqual(RECORDS.weights);
  },
);

test('a passing failure to decrypt is not taken for corruption', async () => {
  jest.spyOn(cryptoLibrary, 'aesDecryptAsync').mockRejectedValueOnce(new Error('Out of memory'));
  expect(await reopened()).toMatchObject({ ...RECORDS, health: { fault: null, copies: 0 } });
});

test('loading never consults the clock', async () => {
  const future = babyWith({ birthAt: '2099-01-01T00:00+00:00' });
  installRecords({ patients: [future] });
  expect((await reopened()).patients).toEqual([future]);
});

test('changes that overlap are applied in turn, and checked against each other', async () => {
  const { actions } = await createStore();
  const outcomes = await Promise.all(
    [
      actions.savePatient(babyWith({ id: 'first', mrn: 'C-300' })),
      actions.savePatient(babyWith({ id: 'second', mrn: 'c-300' })),
      actions.savePatient(babyWith({ birthAt: atAge(5) })),
      actions.deletePatient('other'),
      actions.saveWeight({ ...RECORDS.weights[1], id: 'late' }),
    ].map(problemOf),
  );
  expect(outcomes).toEqual(['saved', 'mrnTaken', 'entryBeforeBirth', 'saved', 'patientGone']);
});

describe('size', () => {
  test('2,000 patients, 10,000 weights and 6,000 feeds fit', async () => {
    const records = recordsOf(caseloadOf(2000, '2026-06-20T10:00'));
    installRecords(records);
    const { actions } = await createStore();
    await actions.savePatient(babyWith());
    await actions.saveWeight(RECORDS.weights[0]);
    await actions.saveFeed(RECORDS.feeds[0]);
    const { patients, weights, feeds } = await reopened();
    expect([patients.length, weights.length, feeds.length]).toEqual([2001, 10_001, 6001]);
  });

  test('a save that would pass 1.9 MB is refused and loses nothing, and deleting still works', async () => {
    const weights = Array.from({ length: 6900 }, (_, index) => ({
      ...RECORDS.weights[0],
      id: `w${index}`,
      note: 'x'.repeat(115),
    }));
    installRecords({ ...RECORDS, weights });
    const { actions } = await createStore();
    const before = snapshot();
    expect(await problemOf(actions.saveWeight({ ...weights[0], id: 'new' }))).toBe('storeFull');
    expect(snapshot()).toEqual(before);
    await actions.deleteWeight('w1');
    expect((await reopened()).weights).toHaveLength(6899);
  });
});

test('a search puts a full match first, then the most recently added', async () => {
  installRecords({
    patients: ['A-1', 'A-10', 'B-2', 'XA-1'].map((mrn) => babyWith({ id: mrn, mrn })),
  });
  const { records, patients } = await reopened();
  expect(findRecords(records, patients, ' a1').map(({ patient }) => patient.mrn)).toEqual([
    'A-1',
    'XA-1',
    'A-10',
  ]);
});
