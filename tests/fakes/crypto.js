// Real AES-GCM behind expo-crypto's interface, where a string always means base64.
import { randomBytes, randomFillSync } from 'node:crypto';

import { Platform } from 'react-native';

import { decrypt, encrypt } from '../support/encryption';

const toBytes = (input) =>
  typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);
const getKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const wrapEncrypted = (bytes) => ({
  bytes,
  combined: async (encoding) => bytes.toString(encoding),
});

/** How many more times the values of each name will fail to decrypt, as when memory is short. */
export const decryption = {
  reset() {
    this.failures = {};
  },
};

decryption.reset();

export const library = {
  getRandomValues: randomFillSync,
  AESEncryptionKey: {
    generate: async (bits) => getKey(randomBytes(bits / 8)),
    import: async (text, encoding) => getKey(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromParts: (nonce, rest) => wrapEncrypted(Buffer.concat([toBytes(nonce), toBytes(rest)])),
  },
  aesEncryptAsync: async (plain, key, { additionalData }) =>
    wrapEncrypted(encrypt(key.bytes, toBytes(plain), toBytes(additionalData))),
  async aesDecryptAsync(encrypted, key, { additionalData }) {
    const name = toBytes(additionalData).toString();
    if (decryption.failures[name]-- > 0) throw new Error('Decryption failed');
    const plain = decrypt(key.bytes, encrypted.bytes, toBytes(additionalData));
    // Android returns its whole output buffer, which some devices size to hold the tag too.
    return new Uint8Array(Buffer.concat([plain, Buffer.alloc(Platform.OS === 'android' ? 16 : 0)]));
  },
};
