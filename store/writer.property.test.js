import * as fc from 'fast-check';

import { disk } from '../tests/fakes/asyncStorage';
import { files } from '../tests/fakes/files';
import { interruptions } from '../tests/fakes/interruptions';
import { resetPhone } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { atAge, babyWith, SEEDED } from '../tests/support/examples';
import { launch } from '../tests/support/stores';

// The model is a sorted list of "kind patient id grams" lines, kept apart from the store's own code.
function getLines({ settings, patients, weights, feeds, drafts }) {
  return [
    ...(settings.setupDone ? ['setup'] : []),
    ...patients.map((p) => `patient ${p.id} ${p.id} ${p.birthWeightG}`),
    ...weights.map((w) => `weight ${w.patientId} ${w.id} ${w.weightG}`),
    ...feeds.map((f) => `feed ${f.patientId} ${f.id} ${f.preG}`),
    ...drafts.map((d) => `draft ${d.patientId} - ${d.pre}`),
  ].sort();
}

const dropping = (lines, pattern) => lines.filter((line) => !new RegExp(pattern).test(line));
const putting = (lines, line) => [...dropping(lines, `^${line.replace(/\d+$/, '')}`), line];
const recordsIn = (lines) => dropping(lines, '^(setup|draft)');
const getId = (line) => line.split(' ')[2];

/** The store call for a random step, and the model once it has happened. */
function plan({ kind, who, which, grams }, lines, step, { drafts }) {
  const patientIds = lines.filter((line) => line.startsWith('patient')).map(getId);
  const patientId = patientIds[who] ?? `p${step}`;
  const entry = (id) => ({ id, patientId, measuredAt: atAge(1) });
  const getIds = (type) =>
    lines.filter((line) => line.startsWith(`${type} ${patientId} `)).map(getId);
  const pick = (type) => getIds(type)[which] ?? `${type}${step}`;

  if (!lines.includes('setup')) return [(a) => a.finishSetup('WHO'), [...lines, 'setup']];
  if (kind === 'deleteAll') return [(a) => a.deleteAllData(), []];
  if (kind === 'patient' || getIds('patient').length === 0) {
    const patient = babyWith({ id: patientId, mrn: patientId, birthWeightG: grams });
    return [
      (a) => a.savePatient(patient),
      putting(lines, `patient ${patientId} ${patientId} ${grams}`),
    ];
  }
  const draft = drafts.find((each) => each.patientId === patientId);
  const [weightId, feedId] = [pick('weight'), draft?.id ?? pick('feed')];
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
      async (a, getState) => {
        a.editDraft(patientId, { pre: String(grams) });
        await new Promise(setImmediate);
        return { isConfirmed: !getState().hasDraftError };
      },
      putting(lines, `draft ${patientId} - ${grams}`),
    ],
    deleteWeight: [(a) => a.deleteEntry(weightId), dropping(lines, ` ${weightId} `)],
    deleteFeed: [(a) => a.deleteEntry(pick('feed')), dropping(lines, `^feed .* ${pick('feed')} `)],
    deletePatient: [(a) => a.deletePatients([patientId]), dropping(lines, ` ${patientId} `)],
    clearOut: [(a) => a.deletePatients(patientIds), ['setup']],
  }[kind];
}

const KINDS =
  'patient weight weight weight feed feed draft draft deleteWeight deleteFeed deletePatient clearOut deleteAll';

const upsets = fc.record({
  skip: fc.oneof(fc.nat(1), fc.nat(16)),
  mode: fc.constantFrom('fail', 'failLate', 'kill', 'killLate'),
  persists: fc.boolean(),
  restarts: fc.boolean(),
});

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS.split(' ')),
    who: fc.nat(1),
    which: fc.nat(1),
    grams: fc.integer({ min: 3000, max: 4000 }),
    upset: fc.option(upsets, { freq: 2 }),
    // The database goes after this step, and the repair that restores it may be upset too.
    drop: fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.record({ upset: fc.option(upsets, { freq: 2 }) }) },
    ),
  }),
  { minLength: 6, maxLength: 18, size: 'max' },
);

// A failure that persists refuses every later write too, though the app lives on.
function arrange(upset) {
  interruptions.reset();
  if (upset)
    interruptions.plan(
      upset.skip,
      upset.persists ? upset.mode.replace('fail', 'kill') : upset.mode,
    );
}

async function writeBackups() {
  jest.runAllTimers();
  await new Promise(setImmediate);
}

async function restart(allowed) {
  interruptions.reset();
  const store = await launch();
  if (allowed) expect(store.getState().damage).toEqual([]);
  await store.actions.repair();
  expect(store.getState().records.size).toBe(store.getState().patients.length);
  expect([...disk.values.keys()].filter((key) => key.includes('aside'))).toEqual([]);
  if (allowed) expect(allowed).toContainEqual(getLines(store.getState()));
  await writeBackups();
  return store;
}

/** `states` run from the last one whose backups were written. Each record must be as in one of them. */
async function dropAndRestore({ upset }, states, deletedIds) {
  disk.drop();
  arrange(upset);
  await (await launch()).actions.repair().catch(() => {});
  await writeBackups();
  const store = await restart();
  const found = recordsIn(getLines(store.getState()));
  const inEvery = recordsIn(states[0])
    .map(getId)
    .filter((id) => states.every((lines) => recordsIn(lines).map(getId).includes(id)));
  expect({
    lost: inEvery.filter((id) => !found.map(getId).includes(id)),
    invented: found.filter((line) => !states.flat().includes(line)),
    returned: found.filter((line) => deletedIds.has(getId(line))),
  }).toEqual({ lost: [], invented: [], returned: [] });
  return store;
}

test('1,500 sequences of failures, kills and dropped databases lose no confirmed save, and undo no deletion', async () => {
  jest.useFakeTimers({ now: new Date(atAge(1)), doNotFake: ['setImmediate'] });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      resetPhone();
      let store = await launch();
      // What a restart may find: the confirmed state, or that of a change reported as failed.
      let allowed = [[]];
      let sinceBackups = [[]];
      let isErasing = false;
      const deletedIds = new Set();

      for (const [step, { upset, drop, ...choice }] of sequence.entries()) {
        const before = getLines(store.getState());
        const [run, model] = plan(choice, before, step, store.getState());
        const after = [...model].sort();
        arrange(upset);
        const outcome = await run(store.actions, store.getState).then(
          (result) => ({ isConfirmed: true, ...result }),
          () => ({ isConfirmed: false }),
        );
        await writeBackups();

        const { isConfirmed } = outcome;
        if (!upset) expect(isConfirmed).toBe(true);
        // What is typed stays on screen even if it is not stored, so that case ends in a restart.
        const { hasDraftError } = store.getState();
        expect(getLines(store.getState())).toEqual(isConfirmed || hasDraftError ? after : before);
        allowed = isConfirmed ? [after] : [...allowed, after];
        const hasChanged = String(before) !== String(after);
        sinceBackups = !upset && hasChanged ? [after] : [...sinceBackups, after];
        if (isConfirmed) {
          const remaining = recordsIn(after).map(getId);
          recordsIn(before)
            .map(getId)
            .filter((id) => !remaining.includes(id))
            .forEach((id) => deletedIds.add(id));
        }
        // She was told that deleting all data failed or is unfinished; its marker is in the database.
        if (!upset && hasChanged) isErasing = false;
        if (choice.kind === 'deleteAll' && after.length === 0) isErasing = !outcome.isFinished;

        if (drop && !isErasing) store = await dropAndRestore(drop, sinceBackups, deletedIds);
        else if (upset && (upset.mode.startsWith('kill') || upset.restarts || hasDraftError))
          store = await restart(allowed);
        else {
          if (outcome.isFinished)
            expect(disk.values.size + keychain.items.size + files.contents.size).toBe(0);
          continue;
        }
        allowed = sinceBackups = [getLines(store.getState())];
      }
      await restart(allowed);
    }),
    { ...SEEDED, numRuns: 1500 },
  );
});
