/** Encrypted data as base64, which a phone encodes natively. */
export const toBase64 = (encrypted) => encrypted.combined('base64');
