import { createContext, use, useSyncExternalStore } from 'react';

import { draftOf, entriesOf } from './selectors';

export const StoreContext = createContext(null);

export const useActions = () => use(StoreContext).actions;

/** Draws again only when the selected value changes, so `select` must not build a new object. */
export function useStoreSelector(select) {
  const { subscribe, getState } = use(StoreContext);
  return useSyncExternalStore(subscribe, () => select(getState()));
}

/** The state as it is now, for a form's first values. */
export const useGetState = () => use(StoreContext).getState;

export const useSettings = () => useStoreSelector((state) => state.settings);

export const usePatient = (patientId) =>
  useStoreSelector((state) => state.patients.find(({ id }) => id === patientId));

export const useWeights = (patientId) =>
  useStoreSelector((state) => entriesOf(state.weights, patientId));

export const useFeeds = (patientId) =>
  useStoreSelector((state) => entriesOf(state.feeds, patientId));

export const useDraft = (patientId) => useStoreSelector((state) => draftOf(state, patientId));
