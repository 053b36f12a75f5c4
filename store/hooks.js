import { useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';

import { findDraft } from '../clinical/feedDraft';

export const StoreContext = createContext(null);

export const useActions = () => use(StoreContext).actions;

/** Draws again only when the selected value changes, so `select` must not build a new object. */
export function useStoreSelector(select) {
  const { subscribe, getState } = use(StoreContext);
  return useSyncExternalStore(subscribe, () => select(getState()));
}

/** The whole state, for a screen that need not follow changes while another screen covers it. */
export function useStateWhileFocused() {
  const { subscribe, getState } = use(StoreContext);
  const navigation = useNavigation();
  const subscribeWhileFocused = (onChange) => {
    const subscriptions = [
      subscribe(() => navigation.isFocused() && onChange()),
      navigation.addListener('focus', onChange),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
  return useSyncExternalStore(subscribeWhileFocused, getState);
}

/** The state as it is now, for a form's first values. */
export const useGetState = () => use(StoreContext).getState;

export const useSettings = () => useStoreSelector((state) => state.settings);

/** A patient's { patient, weights, feeds }, if there is such a patient. */
export const useRecord = (patientId) => useStoreSelector((state) => state.records.get(patientId));

/** A record as it was when first asked for. A form's own save then need not redraw it as it closes. */
export function useRecordSnapshot(patientId) {
  const getState = useGetState();
  return useMemo(() => getState().records.get(patientId), [getState, patientId]);
}

export const useDraft = (patientId) =>
  useStoreSelector((state) => findDraft(state.drafts, patientId));
