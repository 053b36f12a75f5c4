// Real AES-GCM behind expo-crypto's interface, where a string always means base64.
import { randomBytes, randomFillSync } from 'node:crypto';

import { Platform } from 'react-native';

import { decrypt, encrypt } from '../support/sealing';

const bytesOf = (input) =>
  typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);
const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const sealedOf = (bytes) => ({ bytes, combined: async (encoding) => bytes.toString(encoding) });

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
    generate: async (bits) => keyOf(randomBytes(bits / 8)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromParts: (nonce, rest) => sealedOf(Buffer.concat([bytesOf(nonce), bytesOf(rest)])),
  },
  aesEncryptAsync: async (plain, key, { additionalData }) =>
    sealedOf(encrypt(key.bytes, bytesOf(plain), bytesOf(additionalData))),
  async aesDecryptAsync(sealed, key, { additionalData }) {
    const name = bytesOf(additionalData).toString();
    if (decryption.failures[name]-- > 0) throw new Error('Decryption failed');
    const plain = decrypt(key.bytes, sealed.bytes, bytesOf(additionalData));
    // Android returns its whole output buffer, which some devices size to hold the tag too.
    return new Uint8Array(Buffer.concat([plain, Buffer.alloc(Platform.OS === 'android' ? 16 : 0)]));
  },
};
