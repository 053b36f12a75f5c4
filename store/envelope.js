import { seal, unseal } from '../services/cipher';

const FORMAT = 1;

// iOS keeps values of up to 1,024 characters in a shared manifest, and can lose one that shrinks
// into it. This many bytes seal to more than that, so each value is always a file of its own.
const MIN_BYTES = 800;

export function sealCollection(key, name, data) {
  const envelope = { format: FORMAT, data: data[name] };
  if (name === 'patients') envelope.deleting = data.deleting;
  return seal(key, name, JSON.stringify(envelope).padEnd(MIN_BYTES));
}

/**
 * Resolves to { status }: 'readable' with the envelope's fields, 'newer' or 'older' for another
 * format, 'malformed' or 'undecryptable'.
 */
export async function openCollection(key, name, stored) {
  let text;
  try {
    text = await unseal(key, name, stored);
  } catch {
    return { status: 'undecryptable' };
  }
  try {
    const { format, data, deleting = [] } = JSON.parse(text);
    // A release that raises FORMAT migrates each earlier one here. One it cannot is left untouched.
    if (Number.isInteger(format) && format !== FORMAT)
      return { status: format > FORMAT ? 'newer' : 'older' };
    const isWhole = Array.isArray(deleting) && (name === 'settings' || Array.isArray(data));
    if (format === FORMAT && isWhole) return { status: 'readable', data, deleting };
  } catch {
    // A parser's message quotes the text, so it goes no further.
  }
  return { status: 'malformed' };
}
