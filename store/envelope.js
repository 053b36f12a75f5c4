import { EMPTY_DATA, isValid } from './collections';
import { migrate } from './migrate';
import { decrypt, encrypt } from '../services/cipher';

const FORMAT = 2;

// iOS keeps values of up to 1,024 characters in a shared manifest, and can lose one that shrinks
// into it. This many encrypt to more than that, so each value is always a file of its own.
const MIN_LENGTH = 800;

export function encryptCollection(key, name, data) {
  const deleting = name === 'patients' ? data.deleting : undefined;
  const json = JSON.stringify({ format: FORMAT, deleting, data: data[name] });
  return encrypt(key, name, json.padEnd(MIN_LENGTH));
}

/** Resolves to { status }: 'readable' with the envelope's fields, 'newer' or 'corrupt'. */
export async function decryptCollection(key, name, text, storedNames) {
  const attempt = () => decrypt(key, name, text);
  try {
    // Android reports even a lack of memory as a failed decryption, so it gets a second try.
    const envelope = migrate(name, JSON.parse(await attempt().catch(attempt)), storedNames);
    const { format, deleting = [] } = envelope;
    if (format > FORMAT) return { status: 'newer' };
    const isSettings = name === 'settings';
    const data = isSettings ? { ...EMPTY_DATA.settings, ...envelope.data } : envelope.data;
    const isWhole = isSettings
      ? envelope.data.constructor === Object && isValid.settings(data)
      : Array.isArray(data) && Array.isArray(deleting);
    if (format === FORMAT && isWhole) return { ...envelope, status: 'readable', data, deleting };
  } catch {
    // A parser's message quotes the text, so it goes no further.
  }
  return { status: 'corrupt' };
}
