import { EMPTY_DATA } from './collections';
import { findInactiveSince, findNeedingAttention, findRecords, isLockEnabled } from './selectors';
import { installRecords } from '../tests/fakes/phone';
import { atAge, babyWith } from '../tests/support/examples';
import { buildCaseload, buildRecords } from '../tests/support/records';
import {
  getPlainText,
  launch,
  onPhoneWithRecords,
  RECORDS,
  reopened,
} from '../tests/support/stores';

onPhoneWithRecords();

test('a search puts a full match first, then the most recently added', async () => {
  installRecords({
    patients: ['A-1', 'A-10', 'B-2', 'XA-1'].map((mrn) => babyWith({ id: mrn, mrn })),
  });
  const { records } = await reopened();
  expect(findRecords(records, ' a1').map(({ patient }) => patient.mrn)).toEqual([
    'A-1',
    'XA-1',
    'A-10',
  ]);
});

describe('clearing out', () => {
  test('lists patients with nothing since a time, and marks one whose feed is unsaved', async () => {
    const { records, drafts } = await reopened();
    const listed = (day, waiting) =>
      findInactiveSince(records, waiting, Date.parse(atAge(day))).map(
        ({ patient, exportStatus }) => [patient.id, exportStatus],
      );
    expect(listed(1.999, drafts)).toEqual([['other', 'none']]);
    expect(listed(2, [])[1]).toEqual(['baby', 'none']);
    expect(listed(2, drafts)[1]).toEqual(['baby', 'unsavedFeed']);
  });

  test('removes 1,000 patients with all their records as one change', async () => {
    const records = buildRecords(buildCaseload(2000, '2026-06-20T10:00'));
    installRecords(records);
    const { actions, subscribe } = await launch();
    const listener = jest.fn();
    subscribe(listener);
    await actions.deletePatients(records.patients.slice(0, 1000).map(({ id }) => id));
    expect(listener).toHaveBeenCalledTimes(1);
    expect(JSON.parse(getPlainText('growth.patients')).deleting).toEqual([]);
    const { patients, weights, feeds } = await reopened();
    expect([patients.length, weights.length, feeds.length]).toEqual([1000, 5000, 3000]);
  });
});

test('before setup the lock is on only if there is a patient or a notice to guard', () => {
  const empty = { ...EMPTY_DATA, damage: [] };
  const states = [
    empty,
    { ...empty, patients: RECORDS.patients },
    { ...empty, damage: [{ type: 'quarantined' }] },
  ];
  expect(states.map(isLockEnabled)).toEqual([false, true, true]);
});

test('"Needs attention" puts red first, then the most recent', async () => {
  const weighed = (mrn, day, grams) => ({ mrn, born: '2026-06-01T09:00', weights: [[day, grams]] });
  installRecords(
    buildRecords([
      weighed('RED', 1.5, 3000),
      weighed('AMBER-1', 2, 3150),
      weighed('AMBER-2', 2.5, 3150),
      weighed('WELL', 3, 3300),
    ]),
  );
  const found = findNeedingAttention((await reopened()).records, 'WHO');
  expect(found.map(({ patient }) => patient.mrn)).toEqual(['RED', 'AMBER-2', 'AMBER-1']);
});
