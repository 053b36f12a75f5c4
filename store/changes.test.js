import { disk } from '../tests/fakes/asyncStorage';
import { interruptions } from '../tests/fakes/interruptions';
import { installRecords } from '../tests/fakes/phone';
import { atAge, babyWith, feedsAt } from '../tests/support/examples';
import { buildCaseload, buildRecords } from '../tests/support/records';
import {
  getErrorCode,
  launch,
  onPhoneWithRecords,
  readStored,
  RECORDS,
  reopened,
  snapshot,
} from '../tests/support/stores';

onPhoneWithRecords();

test('changes that overlap are applied in turn, and checked against each other', async () => {
  const { actions } = await launch();
  const outcomes = await Promise.all(
    [
      actions.savePatient(babyWith({ id: 'first', mrn: 'C-300' })),
      actions.savePatient(babyWith({ id: 'second', mrn: 'c-300' })),
      actions.savePatient(babyWith({ birthAt: atAge(5) })),
      actions.deletePatients(['other']),
      actions.saveWeight({ ...RECORDS.weights[1], id: 'late' }),
    ].map(getErrorCode),
  );
  expect(outcomes).toEqual(['saved', 'mrnTaken', 'entryBeforeBirth', 'saved', 'patientGone']);
});

test('nothing is saved that a launch would set aside', async () => {
  const { actions } = await launch();
  const saves = [
    actions.saveSettings({ lowBandMaxG: 60 }),
    actions.savePatient(babyWith({ sex: null })),
    actions.saveWeight({ ...RECORDS.weights[0], measuredAt: null }),
    actions.saveFeed({ ...RECORDS.feeds[0], postG: undefined }),
  ];
  expect(await Promise.all(saves.map(getErrorCode))).toEqual(Array(4).fill('recordIncomplete'));
});

describe('size', () => {
  test('2,000 patients, 10,000 weights and 6,000 feeds fit', async () => {
    const records = buildRecords(buildCaseload(2000, '2026-06-20T10:00'));
    installRecords(records);
    const { actions } = await launch();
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
    const { actions } = await launch();
    const before = snapshot();
    expect(await getErrorCode(actions.saveWeight({ ...weights[0], id: 'new' }))).toBe('storeFull');
    expect(snapshot()).toEqual(before);
    expect(await getErrorCode(actions.saveWeight({ ...weights[0], weightG: 3151 }))).toBe('saved');
    await actions.deleteEntry('w1');
    expect((await reopened()).weights).toHaveLength(6899);
  });
});

test('an entry in the birth minute is saved, and one before it is not', async () => {
  const { actions } = await launch();
  const outcomes = [0, -1 / 1440].flatMap((day) => [
    actions.saveWeight({ ...RECORDS.weights[0], measuredAt: atAge(day) }),
    actions.saveFeed({ ...RECORDS.feeds[0], measuredAt: atAge(day) }),
  ]);
  expect(await Promise.all(outcomes.map(getErrorCode))).toEqual([
    'saved',
    'saved',
    'entryBeforeBirth',
    'entryBeforeBirth',
  ]);
});

test('only a patient’s own entries stand in the way of their birth time', async () => {
  const { actions } = await launch();
  expect(await getErrorCode(actions.savePatient(babyWith({ birthAt: atAge(1.5) })))).toBe('saved');
});

describe('drafts', () => {
  const [draft] = RECORDS.drafts;
  const feed = { ...feedsAt([[3, 3300, 3340]])[0], id: 'new' };

  test('a new feed clears one with its pre weight, and an edited feed does not', async () => {
    const { actions, getState } = await launch();
    await actions.saveFeed({ ...feed, id: 'f0' });
    expect(getState().drafts).toEqual([draft]);
    await actions.saveFeed(feed);
    expect((await reopened()).drafts).toEqual([]);
  });

  test('one typed while its patient is being deleted goes with them', async () => {
    const { actions, getState } = await launch();
    disk.delayMs = 100;
    const deletion = actions.deletePatients(['baby']);
    await jest.advanceTimersByTimeAsync(50);
    actions.editDraft('baby', { post: '3' });
    await Promise.all([deletion, jest.runAllTimersAsync()]);
    expect([getState().drafts, readStored('drafts')]).toEqual([[], []]);
  });

  test('a corrected post weight can carry the next feed or draft with it', async () => {
    const { actions } = await launch();
    await actions.saveFeed({ ...feed, preG: 3238 });
    for (const nextId of ['new', 'draft'])
      await actions.saveFeed({ ...RECORDS.feeds[0], postG: 3240, nextId });
    const { feeds, drafts } = await reopened();
    expect(feeds).toEqual([
      { ...RECORDS.feeds[0], postG: 3240, transferG: 30 },
      { ...feed, preG: 3240, transferG: 100 },
    ]);
    expect(drafts).toEqual([{ ...draft, pre: '3240' }]);
  });
});

test('deleting a weight leaves the stored patients untouched', async () => {
  const before = disk.values.get('growth.patients');
  await (await launch()).actions.deleteEntry('w0');
  expect(disk.values.get('growth.patients')).toBe(before);
});

describe('deleting all data, cut short after its marker', () => {
  async function cutShort() {
    const { actions } = await launch();
    interruptions.plan(1, 'kill');
    expect(await actions.deleteAllData()).toEqual({ isFinished: false });
    interruptions.reset();
    return actions;
  }

  test('is finished by the next launch', async () => {
    await cutShort();
    await launch();
    expect(snapshot()).toEqual([new Map(), new Map(), new Map()]);
  });

  test('is finished before a new save, which it then leaves alone', async () => {
    const { finishSetup } = await cutShort();
    interruptions.plan(0, 'fail');
    expect(await getErrorCode(finishSetup('WHO'))).toBe('writeFailed');
    await finishSetup('WHO');
    expect(await reopened()).toMatchObject({ patients: [], settings: { setupDone: true } });
  });
});
