/** Sealed data as base64, which a phone encodes natively. */
export const sealedText = (sealed) => sealed.combined('base64');
