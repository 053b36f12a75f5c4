import pLimit from 'p-limit';

import { changes } from './changes';
import { EMPTY_DATA } from './collections';
import { openStore } from './openStore';
import { updateRecordIndex } from './recordIndex';
import { StoreError } from './StoreError';
import { now } from '../services/clock';
import { discardAllPdfs } from '../services/temporaryPdfs';

const HEALTHY = { fault: null, reset: [], copies: 0, hasUnreadableCopies: false };

/** Resolves to the loaded store. Each action resolves only once its change is stored. */
export async function createStore() {
  const { writer, health } = await openStore();
  const queue = pLimit(1);
  const listeners = new Set();
  let state = { ...EMPTY_DATA, records: new Map() };

  function publish(nextHealth = state.health) {
    const data = writer.current();
    state = { ...data, records: updateRecordIndex(state.records, state, data), health: nextHealth };
    listeners.forEach((listener) => listener());
  }
  publish(health);

  // A library's error could quote what it failed to write, so only a cause leaves the store.
  const enqueue = (task) =>
    queue(task).catch((error) => {
      throw error instanceof StoreError ? error : new StoreError('writeFailed');
    });

  const action = (change) => (argument) =>
    enqueue(async () => {
      if (state.health.fault) throw new StoreError('writingOff');
      await writer.commit(change(writer.current(), argument, now()));
      publish();
    });

  // A PDF waiting out its grace period may hold what has just been deleted.
  const deletion = (change) => (id) => action(change)(id).then(discardAllPdfs);

  const saveSettings = action(changes.saveSettings);

  const actions = {
    saveSettings,
    finishSetup: (chartRef) =>
      saveSettings({ chartRef, setupDone: true, disclaimerAccepted: true }),
    savePatient: action(changes.savePatient),
    saveWeight: action(changes.saveWeight),
    saveFeed: action(changes.saveFeed),
    saveDrafts: action(changes.saveDrafts),
    deletePatient: deletion(changes.deletePatient),
    deleteWeight: deletion(changes.deleteWeight),
    deleteFeed: deletion(changes.deleteFeed),

    async dismissNotice() {
      await saveSettings({ setAsideSeen: state.health.copies });
      publish({ ...state.health, reset: [] });
    },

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
