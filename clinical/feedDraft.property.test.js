import * as fc from 'fast-check';

import { currentDraft } from './feedDraft';
import { isValid } from '../store/collections';
import { calculator } from '../tests/support/calculator';
import { SEEDED } from '../tests/support/examples';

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
    backspace: () => app.send('timePassed').draft() && app[field](values[field].slice(0, -1)),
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
          (old.patientId === before.patientId && before.values.post === '') ||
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
