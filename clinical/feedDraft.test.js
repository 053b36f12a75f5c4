import { isConflicting, isOld, isSavedBy, isWaiting, mergeDrafts, updateDraft } from './feedDraft';
import { getFeedValues } from './input/feed';
import { atAge } from '../tests/support/examples';

const minute = (count) => atAge(5 + count / 1440);
const draftWith = (values, at = 0) =>
  updateDraft({ id: 'd', ...getFeedValues() }, values, minute(at));

test.each([
  [{ pre: '3210' }, 119, true, false],
  [{ pre: '3210' }, 120, false, true],
  [{ pre: '3210' }, -120, false, true],
  [{ pre: '3210', post: '3238' }, 5000, true, true],
])('%j after %i minutes is waiting: %s, and offered: %s', (values, minutes, waits, isOffered) => {
  const draft = draftWith(values);
  expect([isWaiting(draft, minute(minutes)), isOld(draft, minute(minutes))]).toEqual([
    waits,
    isOffered,
  ]);
});

test('its time is when the pre weight last changed while the post weight was empty', () => {
  const waiting = draftWith({ pre: '3210' });
  const drafts = [
    waiting,
    updateDraft(waiting, { post: '3' }, minute(9)),
    draftWith({ post: '3238' }),
  ];
  const times = drafts.map((draft) => updateDraft(draft, { pre: '3211' }, minute(30)).takenAt);
  expect(times).toEqual([minute(30), minute(0), undefined]);
});

test('it goes only when every field is empty', () => {
  const emptied = updateDraft(draftWith({ pre: '3', side: 'left' }), { pre: '' }, minute(1));
  expect([emptied.side, updateDraft(emptied, { side: null }, minute(2))]).toEqual([
    'left',
    undefined,
  ]);
});

test('a side and a note join a feed without losing its note, and only another side or time conflicts', () => {
  const own = draftWith({ pre: '3210', side: 'left', note: 'Sleepy' });
  expect(mergeDrafts(draftWith({ side: 'left', note: 'Shield', saveTo: 'B' }), own)).toEqual({
    ...own,
    note: 'Sleepy Shield',
  });
  const typed = [{ note: 'Shield' }, { side: 'left' }, { side: 'right' }, { at: minute(0) }];
  expect(typed.map((values) => isConflicting(draftWith(values), own))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('saving clears that patient’s draft with the same pre weight, and nobody else’s', () => {
  const feed = { id: 'f', patientId: 'A', preG: 3210 };
  const drafts = [
    { patientId: 'A', pre: '3,210' },
    { patientId: 'A', pre: '3211' },
    { patientId: 'B', pre: '3210' },
    { pre: '3210' },
  ];
  expect(drafts.map((draft) => isSavedBy(draft, feed))).toEqual([true, false, false, false]);
  expect(isSavedBy({ patientId: 'A', pre: '' }, { id: 'f', patientId: 'A', transferG: 30 })).toBe(
    false,
  );
});
