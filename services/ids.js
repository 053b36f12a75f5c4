import { getRandomValues } from 'expo-crypto';

const ALPHABET = '0123456789abcdefghijklmnopqrstuv';

/** Ten characters (50 random bits): longer ids would cut how many records fit in one stored value. */
export const newId = () =>
  Array.from(getRandomValues(new Uint8Array(10)), (byte) => ALPHABET[byte % 32]).join('');
