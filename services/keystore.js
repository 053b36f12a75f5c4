import * as SecureStore from 'expo-secure-store';

const NAME = 'records-key';
// Not bound to biometrics: enrolling a new finger would then destroy the key, and every record.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore = {
  isSecure: true,
  get: () => SecureStore.getItemAsync(NAME, OPTIONS),
  set: (text) => SecureStore.setItemAsync(NAME, text, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
