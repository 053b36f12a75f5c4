import * as fc from 'fast-check';

import { createStore } from './createStore';
import { disk } from '../tests/fakes/asyncStorage';
import { interruptions } from '../tests/fakes/interruptions';
import { resetPhone } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { atAge, babyWith, SEEDED } from '../tests/support/examples';

// The model is a sorted list of "kind patient id grams" lines, kept apart from the store's own code.
function linesOf({ settings, patients, weights, feeds, drafts }) {
  return [
    ...(settings.setupDone ? ['setup'] : []),
    ...patients.map((p) => `patient ${p.id} ${p.id} ${p.birthWeightG}`),
    ...weights.map((w) => `weight ${w.patientId} ${w.id} ${w.weightG}`),
    ...feeds.map((f) => `feed ${f.patientId} ${f.id} ${f.preG}`),
    ...drafts.map((d) => `draft ${d.patientId} ${d.id} ${d.preG}`),
  ].sort();
}

const dropping = (lines, pattern) => lines.filter((line) => !new RegExp(pattern).test(line));
const putting = (lines, line) => [...dropping(lines, `^${line.replace(/\d+$/, '')}`), line];

/** The store call for a random step, and the model once it has happened. */
function plan({ kind, who, which, grams }, lines, step, { drafts }) {
  const patientId = `p${who}`;
  const entry = (id) => ({ id, patientId, measuredAt: atAge(1) });
  const idsOf = (type) =>
    lines
      .filter((line) => line.startsWith(`${type} ${patientId} `))
      .map((line) => line.split(' ')[2]);
  const pick = (type) => idsOf(type)[which] ?? `${type}${step}`;

  if (!lines.includes('setup')) return [(a) => a.finishSetup('WHO'), ['setup']];
  if (kind === 'deleteAll') return [(a) => a.deleteAllData(), []];
  if (kind === 'patient' || idsOf('patient').length === 0) {
    const patient = babyWith({ id: patientId, mrn: patientId, birthWeightG: grams });
    return [
      (a) => a.savePatient(patient),
      putting(lines, `patient ${patientId} ${patientId} ${grams}`),
    ];
  }
  const [weightId, feedId] = [pick('weight'), idsOf('draft')[0] ?? pick('feed')];
  const draftId = idsOf('draft')[0] ?? `feed${step}`;
  return {
    weight: [
      (a) => a.saveWeight({ ...entry(weightId), weightG: grams }),
      putting(lines, `weight ${patientId} ${weightId} ${grams}`),
    ],
    feed: [
      (a) => a.saveFeed({ ...entry(feedId), preG: grams, postG: 5000 }),
      putting(dropping(lines, `^draft ${patientId} `), `feed ${patientId} ${feedId} ${grams}`),
    ],
    draft: [
      (a) =>
        a.saveDrafts([
          ...drafts.filter((d) => d.patientId !== patientId),
          { id: draftId, patientId, takenAt: atAge(1), preG: grams },
        ]),
      putting(lines, `draft ${patientId} ${draftId} ${grams}`),
    ],
    deleteWeight: [(a) => a.deleteWeight(weightId), dropping(lines, ` ${weightId} `)],
    deleteFeed: [(a) => a.deleteFeed(pick('feed')), dropping(lines, `^feed .* ${pick('feed')} `)],
    deletePatient: [(a) => a.deletePatient(patientId), dropping(lines, ` ${patientId} `)],
  }[kind];
}

const KINDS = [
  'patient',
  'weight',
  'weight',
  'feed',
  'feed',
  'draft',
  'draft',
  'deleteWeight',
  'deleteFeed',
  'deletePatient',
  'deletePatient',
  'deleteAll',
];

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    who: fc.nat(1),
    which: fc.nat(1),
    grams: fc.integer({ min: 3000, max: 4000 }),
    upset: fc.option(
      fc.record({
        skip: fc.oneof(fc.nat(1), fc.nat(8)),
        mode: fc.constantFrom('fail', 'failLate', 'kill', 'killLate'),
        persists: fc.boolean(),
        restarts: fc.boolean(),
      }),
      { freq: 2 },
    ),
  }),
  { minLength: 6, maxLength: 18, size: 'max' },
);

async function restart(allowed) {
  interruptions.reset();
  const store = await createStore();
  expect(store.getState().health).toMatchObject({ fault: null, reset: [], copies: 0 });
  expect(allowed).toContainEqual(linesOf(store.getState()));
  return store;
}

test('1,500 interrupted sequences each end before or after the change, with no confirmed save lost', async () => {
  jest.useFakeTimers({ now: new Date(atAge(1)), advanceTimers: true });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      resetPhone();
      let store = await createStore();
      // What a restart may find: the confirmed state, or that of a change reported as failed.
      let allowed = [[]];

      for (const [step, { upset, ...choice }] of sequence.entries()) {
        const before = linesOf(store.getState());
        const [run, model] = plan(choice, before, step, store.getState());
        const after = [...model].sort();
        interruptions.reset();
        // A failure that persists refuses every later write too, though the app lives on.
        if (upset)
          interruptions.plan(
            upset.skip,
            upset.persists ? upset.mode.replace('fail', 'kill') : upset.mode,
          );

        const isConfirmed = await run(store.actions).then(
          () => true,
          () => false,
        );
        if (!upset) expect(isConfirmed).toBe(true);
        expect(linesOf(store.getState())).toEqual(isConfirmed ? after : before);
        allowed = isConfirmed ? [after] : [...allowed, after];

        if (upset && (upset.mode.startsWith('kill') || upset.restarts)) {
          store = await restart(allowed);
          allowed = [linesOf(store.getState())];
        } else if (!upset && choice.kind === 'deleteAll' && after.length === 0) {
          expect(disk.values.size + keychain.items.size).toBe(0);
        }
      }
      await restart(allowed);
    }),
    { ...SEEDED, numRuns: 1500 },
  );
});
