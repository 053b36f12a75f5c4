import pLimit from 'p-limit';

import { changes, isUsableDraft } from './changes';
import { EMPTY_DATA } from './collections';
import { inspectStorage } from './inspectStorage';
import { readStorage } from './readStorage';
import { updateRecordIndex } from './recordIndex';
import { createWriter } from './writer';
import { findDraft, mergeDrafts, updateDraft } from '../clinical/feedDraft';
import { getFeedValues } from '../clinical/input/feed';
import { now } from '../services/clock';
import { newId } from '../services/ids';
import { SaveError } from '../services/SaveError';
import { discardAllPdfs } from '../services/temporaryPdfs';

/** Resolves to the loaded store. An action that returns a promise resolves once its change is stored. */
export async function createStore() {
  const found = await readStorage();
  const loaded = inspectStorage(found);
  const writer = createWriter(found, loaded);
  const queue = pLimit(1);
  const listeners = new Set();
  // By patient id, the drafts that are typed but not yet stored. Undefined is one that was emptied.
  const typed = new Map();
  let isDraftWriteQueued = false;
  let state = { ...EMPTY_DATA, records: new Map() };

  function getData() {
    const data = writer.getData();
    if (typed.size === 0) return data;
    const others = data.drafts.filter(({ patientId }) => !typed.has(patientId));
    return { ...data, drafts: [...others, ...typed.values()].filter(Boolean) };
  }

  function publish(fields) {
    const data = getData();
    const records = updateRecordIndex(state.records, state, data);
    state = { ...state, ...data, records, isNearlyFull: writer.isNearlyFull(), ...fields };
    listeners.forEach((listener) => listener());
  }

  // After "saved" has been shown. What fails is tried again with the next change.
  const backUpLater = (options) =>
    setTimeout(() =>
      queue(() => state.damage.length === 0 && writer.updateBackups(options)).catch(() => {}),
    );

  /** Every change takes the latest typed drafts with it. */
  async function commit(change, options) {
    if (state.damage.length > 0) throw new SaveError('writingOff');
    const [data, included] = [getData(), new Map(typed)];
    const changed = change(data);
    if (included.size > 0) changed.drafts ??= data.drafts;
    await writer.commit(changed, options).finally(backUpLater);
    typed.forEach((draft, patientId) => {
      const isStored = included.has(patientId) && included.get(patientId) === draft;
      if (isStored || (draft && !isUsableDraft(draft, writer.getData()))) typed.delete(patientId);
    });
    publish({ hasDraftError: false });
  }

  const action = (change, options) => (argument) =>
    queue(() => commit((data) => change(data, argument, now()), options));

  // A PDF waiting out its grace period may hold what has just been deleted.
  const deletion = (change) => (ids) =>
    action(change, { isDeletion: true })(ids).then(discardAllPdfs);

  /** Takes [patientId, draft] pairs. They show at once, and only the latest of each is written. */
  function setDrafts(...pairs) {
    for (const [patientId, draft] of pairs) typed.set(patientId, draft && { ...draft, patientId });
    publish();
    if (isDraftWriteQueued) return;
    isDraftWriteQueued = true;
    queue(() => {
      isDraftWriteQueued = false;
      return commit(() => ({})).catch(() => publish({ hasDraftError: true }));
    });
  }

  const saveSettings = action(changes.saveSettings);
  const actions = {
    saveSettings,
    finishSetup: (chartRef) =>
      saveSettings({ chartRef, setupDone: true, disclaimerAccepted: true }),
    savePatient: action(changes.savePatient),
    saveWeight: action(changes.saveWeight),
    saveFeed: action(changes.saveFeed),
    markExported: action(changes.markExported),
    markComplete: action(changes.markComplete),
    deletePatients: deletion(changes.deletePatients),
    deleteEntry: deletion(changes.deleteEntry),
    discardDraft: action(changes.discardDraft),
    editDraft(patientId, values) {
      const draft = findDraft(state.drafts, patientId) ?? { id: newId(), ...getFeedValues() };
      setDrafts([patientId, updateDraft(draft, values, now())]);
    },
    /** Moves the home calculator's draft to a patient. */
    moveDraft(patientId) {
      const merged = mergeDrafts(findDraft(state.drafts), findDraft(state.drafts, patientId));
      setDrafts([undefined, undefined], [patientId, merged]);
    },
    checkBackups: () => backUpLater({ shouldReread: true }),
    repair: () =>
      queue(async () => {
        if (state.damage.some(({ isBlocking }) => isBlocking)) throw new SaveError('writingOff');
        if (state.damage.length > 0) await writer.repair();
        state = { ...state, damage: [] };
        // Whatever was typed while saving was off is stored now, and the backups follow.
        setDrafts();
      }),
    deleteAllData: () =>
      queue(async () => {
        await writer.beginErasing().finally(backUpLater);
        discardAllPdfs();
        const isFinished = await writer.finishPendingWork();
        typed.clear();
        state = { ...EMPTY_DATA, records: new Map() };
        publish({ damage: [] });
        return { isFinished };
      }),
  };

  const { damage, hasOnlyKey, hasUnreadableCopies } = loaded;
  if (damage.length === 0) await writer.finishPendingWork();
  publish({ damage, hasOnlyKey, hasUnreadableCopies });
  actions.checkBackups();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return { actions, subscribe, getState: () => state };
}
