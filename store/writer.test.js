import { Platform } from 'react-native';

import { disk } from '../tests/fakes/asyncStorage';
import { files } from '../tests/fakes/files';
import { interruptions } from '../tests/fakes/interruptions';
import { atAge } from '../tests/support/examples';
import {
  getBackupsPlainText,
  getErrorCode,
  launch,
  onPhoneWithRecords,
  RECORDS,
  reopened,
  replace,
  snapshot,
  writeBackups,
} from '../tests/support/stores';

const { weights, feeds } = RECORDS;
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
    replace('feeds', { format: 2, data: [{ ...feeds[0], side: 'right' }] });
    jest.setSystemTime(new Date(atAge(5)));
    await launchWithBackups();
    expect(backupTexts()).toEqual(storedTexts());
    expect(files.modified.get(files.getBackup('patients'))).toBe(Date.parse(atAge(4)));
  });

  test('they lie where the system neither purges nor copies them, and nothing in them is readable', async () => {
    await launchWithBackups();
    files.purgeCache();
    const folder =
      Platform.OS === 'ios'
        ? 'Library/Application Support/org.infantgrowth.tracking/RCTAsyncLocalStorage_V1'
        : 'documents';
    expect(files.backups()).toEqual(NAMES.map((name) => `file:///${folder}/spares/${name}`));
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

  test('a phone that can hold no backup can still delete', async () => {
    files.writeFails = true;
    const { actions } = await launchWithBackups();
    expect(await getErrorCode(actions.deletePatients(['baby']))).toBe('saved');
  });

  test('a backup left under its temporary name survives a second interrupted write', async () => {
    const { actions } = await launchWithBackups();
    for (const skip of [2, 1, 0]) {
      await actions.saveWeight(NEW_WEIGHT);
      interruptions.plan(skip, 'kill');
      await writeBackups();
      interruptions.reset();
    }
    disk.drop();
    expect((await reopened()).weights).toEqual([...weights, NEW_WEIGHT]);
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
