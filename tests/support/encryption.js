// Format 2 as docs/architecture.md describes it, written apart from the app's own code.
const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');

exports.encrypt = (key, plain, additionalData) => {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(additionalData));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
};

exports.decrypt = (key, encrypted, additionalData) => {
  const decipher = createDecipheriv('aes-256-gcm', key, encrypted.subarray(0, 12));
  decipher.setAAD(Buffer.from(additionalData)).setAuthTag(encrypted.subarray(-16));
  return Buffer.concat([decipher.update(encrypted.subarray(12, -16)), decipher.final()]);
};

exports.encryptEnvelope = (key, name, envelope) =>
  exports.encrypt(key, JSON.stringify(envelope), name).toString('base64');

const SETTINGS = {
  chartRef: 'WHO',
  lowBandMaxG: 20,
  goodBandMinG: 60,
  setupDone: true,
  disclaimerAccepted: true,
  lockEnabled: true,
};

/** A set-up store holding these records, as its base64 key and its stored values. */
exports.encryptStore = ({
  patients = [],
  weights = [],
  feeds = [],
  drafts = [],
  settings,
} = {}) => {
  const key = randomBytes(32);
  const collections = { patients, weights, feeds, drafts, settings: { ...SETTINGS, ...settings } };
  const values = Object.entries(collections).map(([name, data]) => [
    `growth.${name}`,
    exports.encryptEnvelope(key, name, { format: 2, data }),
  ]);
  return { key: key.toString('base64'), values: Object.fromEntries(values) };
};

exports.storeInBrowser = (page, { key, values }) =>
  page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [name, value] of Object.entries(entries)) localStorage.setItem(name, value);
    },
    { ...values, 'records-key': key },
  );
