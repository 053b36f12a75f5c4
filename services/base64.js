/** Sealed data as base64, which a phone encodes natively. */
export const toBase64 = (sealed) => sealed.combined('base64');
