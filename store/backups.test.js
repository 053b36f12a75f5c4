import { Platform } from 'react-native';

import { createBackups } from './backups';
import { backupFiles } from '../services/backupFiles';
import { disk } from '../tests/fakes/asyncStorage';
import { decryption } from '../tests/fakes/crypto';
import { files } from '../tests/fakes/files';
import { interruptions } from '../tests/fakes/interruptions';
import { storedKey } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { atAge, babyWith } from '../tests/support/examples';
import {
  causesIn,
  keysLike,
  launch,
  onPhoneWithRecords,
  getBackupsPlainText,
  getErrorCode,
  RECORDS,
  reopened,
  replace,
  snapshot,
  writeBackups,
} from '../tests/support/stores';

const { patients, weights, feeds } = RECORDS;
const NEW_WEIGHT = { ...weights[0], id: 'new' };
const NAMES = ['patients', 'weights', 'feeds'];

const backupTexts = () => NAMES.map((name) => files.contents.get(files.getBackup(name)));
const storedTexts = () => NAMES.map((name) => disk.values.get(`growth.${name}`));

async function launchWithBackups() {
  const store = await launch();
  await writeBackups();
  return store;
}

onPhoneWithRecords();

describe('writing', () => {
  test('a launch writes backups that are missing or stale, and leaves the others', async () => {
    await launchWithBackups();
    expect(backupTexts()).toEqual(storedTexts());
    replace('feeds', { format: 1, data: [] });
    jest.setSystemTime(new Date(atAge(5)));
    await launchWithBackups();
    expect(backupTexts()).toEqual(storedTexts());
    expect(files.modified.get(files.getBackup('patients'))).toBe(Date.parse(atAge(4)));
  });

  test('they lie where no backup reaches, and nothing in them is readable', async () => {
    await launchWithBackups();
    for (const uri of files.backups())
      expect(uri).toMatch(Platform.OS === 'ios' ? '/cache/' : '/documents/');
    const written = [...files.contents].map(
      ([uri, text]) => uri + text + Buffer.from(text, 'base64').toString('latin1'),
    );
    expect(written.join()).not.toMatch(/A-100|2026-06|:3150|:3238/);
  });

  test('a save is confirmed before its backup is written, and even if that fails', async () => {
    const { actions } = await launchWithBackups();
    const before = backupTexts();
    await actions.saveWeight(NEW_WEIGHT);
    expect(backupTexts()).toEqual(before);
    files.writeFails = true;
    await writeBackups();
    expect([backupTexts(), files.backups().length]).toEqual([before, 3]);

    files.writeFails = false;
    await actions.saveFeed(feeds[0]);
    await writeBackups();
    expect(backupTexts()).toEqual(storedTexts());
  });

  test('a deletion is confirmed only once no backup holds the record', async () => {
    const { actions, getState } = await launchWithBackups();
    files.writeFails = true;
    expect(await getErrorCode(actions.deleteEntry('w-other'))).toBe('writeFailed');
    expect(getState().weights).toEqual(weights);
    files.writeFails = false;
    await writeBackups();
    expect(getBackupsPlainText()).toContain('w-other');

    await actions.deleteEntry('w-other');
    await actions.deletePatients(['baby']);
    expect(getBackupsPlainText()).not.toMatch(/w-other|A-100|3150|3238/);
  });

  test('a save made while its backup is being written gets a backup too', async () => {
    const backups = createBackups();
    jest
      .spyOn(backupFiles, 'write')
      .mockImplementationOnce(async () => backups.writeLater([['weights', 'second']]));
    backups.writeLater([['weights', 'first']]);
    await writeBackups();
    expect(backupTexts()[1]).toBe('second');
  });

  test('a phone that can hold no backup can still delete', async () => {
    files.writeFails = true;
    const { actions } = await launchWithBackups();
    expect(await getErrorCode(actions.deletePatients(['baby']))).toBe('saved');
  });

  test('a backup left under its temporary name survives a second interrupted write', async () => {
    const { actions } = await launchWithBackups();
    for (const skip of [2, 1]) {
      await actions.saveWeight(NEW_WEIGHT);
      interruptions.plan(skip, 'kill');
      await writeBackups();
      interruptions.reset();
    }
    disk.drop();
    expect((await reopened()).weights).toEqual(weights);
  });

  test.each([false, true])(
    'deleting all data leaves no file (the disk is full: %s)',
    async (isFull) => {
      const { actions } = await launchWithBackups();
      await actions.saveWeight(NEW_WEIGHT);
      interruptions.isFull = isFull;
      expect(await actions.deleteAllData()).toEqual({ isFinished: true });
      interruptions.reset();
      await writeBackups();
      expect(snapshot()).toEqual([new Map(), new Map(), new Map()]);
    },
  );

  test('on a full disk, a key that is gone commits the deletion whatever the keystore says', async () => {
    const { actions, getState } = await launch();
    interruptions.isFull = true;
    interruptions.plan(0, 'fail');
    expect(await getErrorCode(actions.deleteAllData())).toBe('writeFailed');
    interruptions.plan(0, 'failLate');
    await actions.deleteAllData();
    expect(getState().patients).toEqual([]);
  });
});

describe('restoring', () => {
  beforeEach(launchWithBackups);

  test.each([
    ['the database is dropped', () => disk.drop(), ['restored', 'settings', 'drafts']],
    ['a collection is gone', () => disk.values.delete('growth.weights'), ['restored']],
    ['one is listed but gone', () => disk.values.set('growth.weights', null), ['restored']],
    ['a collection is corrupt', () => disk.values.set('growth.patients', 'garbled'), ['restored']],
    ['patients fail to decrypt twice', () => (decryption.failures = { patients: 2 }), ['restored']],
  ])(
    '%s: the backup serves, under a notice with its time, and the key is kept',
    async (_name, damage, causes) => {
      const key = storedKey();
      damage();
      jest.setSystemTime(new Date(atAge(9)));
      await (await launch()).actions.finishSetup('WHO');
      const state = await reopened();
      expect(state).toMatchObject({ patients, weights, feeds, health: { fault: null } });
      expect(state.patients).toEqual(patients);
      expect(causesIn(state)).toEqual(causes);
      expect(Object.values(state.settings.notices[0].times)).toContain(Date.parse(atAge(4)));
      expect(storedKey()).toEqual(key);
      expect(keysLike('unreadable')).toHaveLength(_name.includes('corrupt') ? 1 : 0);
    },
  );

  test.each([
    ['its key is gone', 'missingKey', () => keychain.items.clear()],
    ['it cannot be read', 'readFailed', () => (files.readFails = true)],
    [
      'nothing decrypts for a while',
      'missingKey',
      () => (decryption.failures = { patients: 2, weights: 2, feeds: 2 }),
    ],
  ])('a backup is left alone if %s', async (_name, fault, damage) => {
    disk.drop();
    damage();
    const before = snapshot();
    expect((await launchWithBackups()).getState().health).toEqual({ fault, hasOnlyKey: false });
    expect(snapshot()).toEqual(before);
  });

  test('with one backup lost too, the rest are restored and marked as incomplete', async () => {
    disk.drop();
    files.contents.delete(files.getBackup('feeds'));
    interruptions.plan(2, 'kill');
    await launch();
    interruptions.reset();
    const state = await reopened();
    expect(state).toMatchObject({
      patients: [{ hasGaps: true }, {}],
      weights,
      feeds: [],
      health: { fault: null },
    });
    expect(causesIn(state)).toContain('setAside');
  });

  test('a backup that does not open is copied before it is replaced', async () => {
    disk.drop();
    decryption.failures = { weights: 2 };
    expect((await launchWithBackups()).getState().weights).toEqual([]);
    expect((await reopened()).weights).toEqual(weights);
  });
});

describe('a copy that opens again', () => {
  test('brings back the patients, and the records that they orphaned', async () => {
    decryption.failures = { patients: 2 };
    const { actions, getState } = await launch();
    expect(getState().patients).toEqual([]);
    await actions.savePatient(babyWith({ id: 'new', mrn: 'C-300' }));
    await actions.dismissNotices();

    const state = await reopened();
    expect(state).toMatchObject({
      patients: [{ id: 'new' }, ...patients],
      weights,
      feeds,
      unreadableCopies: [],
    });
    expect([causesIn(state), keysLike('unreadable')]).toEqual([['recovered'], []]);
    await (await launch()).actions.deleteEntry('w0');
    expect((await reopened()).weights).toEqual([weights[1]]);
  });

  test('fills the gap in a history, except for patients deleted since', async () => {
    decryption.failures = { weights: 2 };
    const { actions, getState } = await launch();
    await actions.deletePatients(['other']);
    expect(getState().patients).toMatchObject([{ hasGaps: true }]);
    const state = await reopened();
    expect([state.patients, state.weights, keysLike('aside')]).toEqual([
      [patients[0]],
      [weights[0]],
      [],
    ]);
  });

  test('leaves the mark on a history that still has a gap', async () => {
    decryption.failures = { weights: 2, feeds: 4 };
    replace('feeds', { format: 1, data: [...feeds, { ...feeds[0], id: 'bad', preG: 0 }] });
    await launch();
    expect((await reopened()).patients.map(({ hasGaps }) => hasGaps)).toEqual([true, true]);
    expect((await reopened()).patients.map(({ hasGaps }) => hasGaps)).toEqual([true, undefined]);
  });

  test('does not undo an export made since', async () => {
    await (await launchWithBackups()).actions.savePatient(babyWith({ id: 'new', mrn: 'C-300' }));
    decryption.failures = { patients: 2 };
    const { actions, getState } = await launch();
    await actions.markExported(getState().records.get('baby'));
    expect((await reopened()).patients).toMatchObject([
      { exportedAt: atAge(4) },
      {},
      { id: 'new' },
    ]);
  });

  test('brings back an edit that the backup missed', async () => {
    await (await launchWithBackups()).actions.saveWeight({ ...weights[0], weightG: 2950 });
    decryption.failures = { weights: 2 };
    await launch();
    const state = await reopened();
    expect(state.weights.map(({ weightG }) => weightG)).toEqual([2950, 3333]);
    expect(causesIn(state)).toContain('recovered');
  });

  test('adds what the backup lacked, but no entry deleted or edited since', async () => {
    await (await launchWithBackups()).actions.saveWeight(NEW_WEIGHT);
    decryption.failures = { weights: 2 };
    const { actions } = await launch();
    const edited = { ...weights[1], weightG: 3300, updatedAt: atAge(4) };
    await actions.deleteEntry('w0');
    await actions.saveWeight(edited);
    expect((await reopened()).weights).toEqual([edited, NEW_WEIGHT]);
  });
});
