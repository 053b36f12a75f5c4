import { interruptions } from './interruptions';

export const keychain = {
  items: new Map(),
  reset() {
    Object.assign(this, { items: new Map(), options: null, isRefusing: false });
  },
};

export const library = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  async getItemAsync(name) {
    if (keychain.isRefusing) throw new Error('User interaction is not allowed.');
    return keychain.items.get(name) ?? null;
  },
  async setItemAsync(name, value, options) {
    keychain.options = options;
    interruptions.write(() => keychain.items.set(name, value));
  },
  deleteItemAsync: async (name) => interruptions.write(() => keychain.items.delete(name)),
};
