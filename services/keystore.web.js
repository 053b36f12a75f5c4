const NAME = 'records-key';

// A browser has no keystore, so the key lies beside the records. This build is for trying the app.
export const keystore = {
  isSecure: false,
  get: async () => localStorage.getItem(NAME),
  set: async (text) => localStorage.setItem(NAME, text),
  remove: async () => localStorage.removeItem(NAME),
};
