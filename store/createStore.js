import pLimit from 'p-limit';

import { changes } from './changes';
import { EMPTY_DATA } from './collections';
import { openStore } from './openStore';
import { updateRecordIndex } from './recordIndex';
import { StoreError } from './StoreError';
import { now } from '../services/clock';
import { discardAllPdfs } from '../services/temporaryPdfs';

const HEALTHY = { fault: null, hasOnlyKey: false };

/** Resolves to the loaded store. Each action resolves only once its change is stored. */
export async function createStore() {
  const { writer, health } = await openStore();
  const queue = pLimit(1);
  const listeners = new Set();
  let state = { ...EMPTY_DATA, records: new Map() };

  function publish(nextHealth = state.health) {
    const data = writer.current();
    state = {
      ...data,
      records: updateRecordIndex(state.records, state, data),
      isNearlyFull: writer.isNearlyFull(),
      health: nextHealth,
    };
    listeners.forEach((listener) => listener());
  }
  publish(health);

  // A library's error could quote what it failed to write, so only a cause leaves the store.
  const enqueue = (task) =>
    queue(task).catch((error) => {
      throw error instanceof StoreError ? error : new StoreError('writeFailed');
    });

  const action = (change, options) => (argument) =>
    enqueue(async () => {
      if (state.health.fault) throw new StoreError('writingOff');
      await writer.commit(change(writer.current(), argument, now()), options);
      publish();
    });

  // A PDF waiting out its grace period may hold what has just been deleted.
  const deletion = (change) => (ids) =>
    action(change, { isDeletion: true })(ids).then(discardAllPdfs);

  const saveSettings = action(changes.saveSettings);

  const actions = {
    saveSettings,
    finishSetup: (chartRef) =>
      saveSettings({ chartRef, setupDone: true, disclaimerAccepted: true }),
    savePatient: action(changes.savePatient),
    saveWeight: action(changes.saveWeight),
    saveFeed: action(changes.saveFeed),
    saveDrafts: action(changes.saveDrafts),
    markExported: action(changes.markExported),
    deletePatients: deletion(changes.deletePatients),
    deleteEntry: deletion(changes.deleteEntry),
    dismissNotices: () => saveSettings({ notices: [] }),

    deleteAllData: () =>
      enqueue(async () => {
        await writer.beginErasing();
        discardAllPdfs();
        const isFinished = await writer.finishErasing();
        publish(HEALTHY);
        return { isFinished };
      }),
  };

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { actions, subscribe, getState: () => state };
}
