import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { toBase64 } from './base64';
import { keystore } from './keystore';

const NONCE_BASE64_LENGTH = 16;
const TAG_BYTES = 16;

const toBytes = (text) => new TextEncoder().encode(text);

/** The stored 256-bit key, or null if there is none. */
export async function loadKey() {
  const text = await keystore.get();
  return text ? AESEncryptionKey.import(text, 'base64') : null;
}

export async function createKey() {
  const key = await AESEncryptionKey.generate(256);
  await keystore.set(await key.encoded('base64'));
  return key;
}

export const destroyKey = () => keystore.remove();

/** AES-GCM, as base64 of nonce, ciphertext and tag. The name is bound in, so values cannot swap. */
export async function encrypt(key, name, text) {
  const encrypted = await aesEncryptAsync(toBytes(text), key, { additionalData: toBytes(name) });
  return toBase64(encrypted);
}

export async function decrypt(key, name, base64) {
  // Android's fromCombined refuses base64; fromParts decodes it natively on both platforms.
  const encrypted = AESSealedData.fromParts(
    base64.slice(0, NONCE_BASE64_LENGTH),
    base64.slice(NONCE_BASE64_LENGTH),
    TAG_BYTES,
  );
  const bytes = await aesDecryptAsync(encrypted, key, { additionalData: toBytes(name) });
  // Some Android devices append zero bytes.
  let end = bytes.length;
  while (bytes[end - 1] === 0) end -= 1;
  return new TextDecoder().decode(bytes.subarray(0, end));
}
