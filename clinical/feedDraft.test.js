import * as fc from 'fast-check';

import {
  currentDraft,
  feedDraftReducer,
  initialDraftState,
  isSavedBy,
  takenAtOf,
} from './feedDraft';
import { isValid } from '../store/collections';
import { atAge, BIRTH_AT, SEEDED } from '../tests/support/examples';

const minute = (count) => atAge(5 + count / 1440);

/** A calculator whose `restart` keeps only what would be stored. */
function calculator(patientId) {
  let [clock, ids] = [0, 0];
  const open = (drafts, id) => initialDraftState({ drafts, patientId: id, now: minute(clock) });
  const self = {
    state: open([], patientId),
    send(type, fields) {
      self.state = feedDraftReducer(self.state, {
        type,
        id: `d${(ids += 1)}`,
        now: minute(clock),
        ...fields,
      });
      return self;
    },
    pre: (...texts) => texts.reduce((_, text) => self.send('preTyped', { text }), self),
    post: (...texts) => texts.reduce((_, text) => self.send('postTyped', { text }), self),
    leave: () => self.send('fieldLeft'),
    choose: (id) => self.send('patientChanged', { patientId: id }),
    wait(minutes) {
      clock += minutes;
      return self;
    },
    restart(id) {
      self.state = open(JSON.parse(JSON.stringify(self.state.drafts)), id);
      return self;
    },
    draft: () => currentDraft(self.state),
  };
  return self;
}

describe('time', () => {
  test('a pre weight lapses after 2 hours, with a notice, on screen or on opening', () => {
    expect(calculator('A').pre('3210').wait(119).send('timePassed').draft().preG).toBe(3210);
    const lapsed = { drafts: [], notice: 'lapsed', values: { pre: '' } };
    expect(calculator('A').pre('3210').wait(120).send('timePassed').state).toMatchObject(lapsed);
    expect(calculator('A').pre('3210').wait(120).restart('A').state).toMatchObject(lapsed);
    expect(calculator('A').pre('3210').wait(120).post('3240').state).toMatchObject(lapsed);
  });

  test('a finished feed never lapses', () => {
    const { values } = calculator('A').pre('3210').post('3238').wait(5000).restart('A').state;
    expect(values).toMatchObject({ pre: '3210', post: '3238' });
  });

  test.each([
    ['3310', { preG: 3310, postG: 3400, takenAt: minute(0) }, '3400'],
    ['3110', { preG: 3110, postG: 3400, takenAt: minute(0) }, '3400'],
    ['3311', { preG: 3311, takenAt: minute(30) }, ''],
    ['3109', { preG: 3109, takenAt: minute(30) }, ''],
  ])('changing 3210 to %s', (text, draft, post) => {
    const typed = calculator('A').pre('3210').post('3400').wait(30).pre(text);
    expect(typed.draft()).toEqual({ id: 'd1', patientId: 'A', ...draft });
    expect([typed.state.values.post, takenAtOf(typed.state)]).toEqual([post, draft.takenAt]);
  });

  test('a chosen time is kept only if it is valid', () => {
    const choose = (from, at) => from.send('timeChosen', { at, birthAt: BIRTH_AT });
    const kept = choose(calculator('A').pre('3210'), minute(-20));
    for (const at of ['', minute(1), atAge(-1)])
      expect(choose(kept, at).draft().measuredAt).toBe(minute(-20));
    expect(choose(kept, null).draft().measuredAt).toBeUndefined();
  });
});

describe('half-edited fields', () => {
  test.each(['438', '43', '', '43800', '4.38'])(
    '%j replaces neither weight nor the time',
    (text) => {
      const edited = calculator('A')
        .pre('4380')
        .post('4420')
        .wait(9)
        .pre(text)
        .leave()
        .post(text)
        .leave();
      expect(edited.draft()).toMatchObject({ preG: 4380, postG: 4420, takenAt: minute(0) });
    },
  );

  test('four digits of five are held back too', () => {
    expect(calculator('A').pre('10380', '1038').leave().draft().preG).toBe(10_380);
    expect(calculator('A').pre('7000', '1200').draft().preG).toBe(7000);
    expect(calculator('A').pre('7000', '1200').leave().draft().preG).toBe(1200);
  });

  test('a real weight of three digits is kept once its field is left', () => {
    expect(calculator('A').pre('950').draft()).toBeUndefined();
    expect(calculator('A').pre('950').leave().post('958').draft()).toMatchObject({
      preG: 950,
      postG: 958,
    });
  });

  test('a post weight typed first is kept with the pre weight', () => {
    expect(calculator('A').post('3238').pre('321', '3210').draft()).toMatchObject({
      preG: 3210,
      postG: 3238,
    });
  });

  test('a note past its limit does not replace the kept one', () => {
    const noted = calculator('A').pre('3210').send('noteTyped', { text: 'Calm' });
    expect(noted.send('noteTyped', { text: 'x'.repeat(121) }).draft().note).toBe('Calm');
  });
});

describe('the bare calculator', () => {
  const withWaiting = (post) => calculator('A').pre('3210').post(post).restart();

  test('is marked as left over, and passes nothing on to a new weighing', () => {
    const left = calculator()
      .pre('4000')
      .post('4040')
      .send('sideChosen', { side: 'left' })
      .restart();
    expect(left.state.notice).toBe('leftOver');
    expect(left.pre('3210').state).toMatchObject({
      notice: undefined,
      values: { post: '', side: null },
    });
  });

  test('gives its weight to the first patient chosen, and to no other', () => {
    const { values, drafts } = calculator().pre('3210').choose('A').choose('B').state;
    expect([values.pre, drafts.map(({ patientId }) => patientId)]).toEqual(['', ['A']]);
  });

  test('keeps what is half typed when a patient is chosen', () => {
    expect(calculator().post('3238').choose('A').state.values.post).toBe('3238');
  });

  test('asks when the patient has a different weight waiting', () => {
    const asked = () => withWaiting('').pre('3270').choose('A');
    expect(asked().state).toMatchObject({ conflictId: 'A', patientId: undefined });
    expect(asked().send('typedWeightChosen').state.drafts).toMatchObject([
      { patientId: 'A', preG: 3270 },
    ]);
    expect(asked().send('waitingWeightChosen').state).toMatchObject({
      values: { pre: '3210' },
      drafts: { length: 2 },
    });
    expect(asked().send('conflictCancelled').state.conflictId).toBeUndefined();
    expect(withWaiting('3240').pre('3210').post('3250').choose('A').state.conflictId).toBe('A');
  });

  test('does not ask when the weights are the same, or the waiting one has lapsed', () => {
    expect(
      withWaiting('').wait(30).pre('3210').post('3240').choose('A').state.drafts,
    ).toMatchObject([{ patientId: 'A', postG: 3240, takenAt: minute(0) }]);
    expect(withWaiting('').wait(120).pre('3270').choose('A').draft()).toMatchObject({
      patientId: 'A',
      preG: 3270,
    });
  });
});

test('"Other side" never replaces a feed that is waiting', () => {
  expect(calculator('A').pre('3210').send('sittingContinued', { preG: 3238 }).draft().preG).toBe(
    3210,
  );
});

test('saving clears a draft with the same pre weight, but never a twin’s', () => {
  const feed = { id: 'f', patientId: 'A', preG: 3210 };
  const drafts = [
    { preG: 3210 },
    { patientId: 'A', preG: 3210 },
    { patientId: 'B', preG: 3210 },
    { preG: 3211 },
  ];
  expect(drafts.map((draft) => isSavedBy(draft, feed))).toEqual([true, true, false, false]);
});

// A weight's last digit says whose form it was typed in: 1 for A, 2 for B and 0 for no patient.
const MARKS = { A: 1, B: 2, undefined: 0 };
const owners = fc.constantFrom('A', 'B', undefined);
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ...[
        'pre',
        'pre',
        'post',
        'post',
        'choose',
        'choose',
        'backspace',
        'garble',
        'leave',
        'wait',
        'restart',
      ],
      ...['timePassed', 'discarded', 'saved', 'typedWeightChosen', 'waitingWeightChosen', 'note'],
    ),
    owner: owners,
    tens: fc.integer({ min: 320, max: 345 }),
    minutes: fc.integer({ min: -60, max: 200 }),
    field: fc.constantFrom('pre', 'post'),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

function perform(app, { kind, owner, tens, minutes, field }) {
  const { patientId, values } = app.state;
  const actions = {
    pre: () => app.pre(`${tens}${MARKS[patientId]}`),
    post: () => app.post(`${tens}${MARKS[patientId]}`),
    // Never down to three digits that could pass for a whole weight of another's.
    backspace: () => app.draft() && app[field](values[field].slice(0, -1)),
    garble: () => app[field]('3.4'),
    choose: () => app.choose(owner),
    leave: app.leave,
    wait: () => app.wait(minutes),
    restart: () => app.restart(owner),
    note: () =>
      app.send('noteTyped', { text: ' '.repeat(tens % 2) + 'x'.repeat(Math.max(0, minutes)) }),
    saved: () => patientId && app.draft() && app.send('saved', { feed: app.draft() }),
  };
  (actions[kind] ?? (() => app.send(kind)))();
}

test('in 2,000 random consults no weight changes baby, no finished feed vanishes, and every draft loads', () => {
  fc.assert(
    fc.property(steps, (sequence) => {
      const app = calculator();
      for (const step of sequence) {
        const before = app.state;
        perform(app, step);
        const { drafts, patientId, values } = app.state;

        const shown = [values.pre, values.post].filter((text) => /^\d{4}$/.test(text)).map(Number);
        const held = [
          ...drafts.flatMap((d) => [d.preG, d.postG].map((g) => [d.patientId, g])),
          ...shown.map((g) => [patientId, g]),
        ];
        const moved = held.filter(
          ([owner, grams]) => grams && ![0, MARKS[owner]].includes(grams % 10),
        );
        const survives = (old) => drafts.some((d) => d.preG === old.preG && d.postG === old.postG);
        // Only her own act on that feed, or choosing another weight in its place, may end it.
        const isHerAct = (old) =>
          (['pre', 'post', 'discarded', 'saved'].includes(step.kind) &&
            old.patientId === before.patientId) ||
          (step.kind === 'saved' && !old.patientId && old.preG === currentDraft(before)?.preG) ||
          (step.kind === 'typedWeightChosen' && old.patientId === before.conflictId);
        const vanished = before.drafts.filter(
          (old) => old.postG && !survives(old) && !isHerAct(old),
        );
        const unloadable = JSON.parse(JSON.stringify(drafts)).filter(
          (draft) => !isValid.drafts(draft),
        );
        const repeats = drafts.length - new Set(drafts.map((d) => d.patientId)).size;
        if (moved.length + vanished.length + unloadable.length + repeats > 0)
          expect({ moved, vanished, unloadable, repeats }).toEqual({});
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
