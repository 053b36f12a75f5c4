import { AppState } from 'react-native';

const listeners = new Set();

export const appState = {
  reset() {
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
  set(state) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
};
