import { sum } from 'd3-array';

import { encrypt, decrypt } from '../services/cipher';

const FORMAT = 1;

// iOS keeps values of up to 1,024 characters in a shared manifest, and can lose one that shrinks
// into it. This many bytes encrypt to more than that, so each value is always a file of its own.
const MIN_BYTES = 800;

const RUN_LENGTH = 250;
const SPACE = 0x20;
const COMMA = Uint8Array.of(0x2c);

const encode = (text) => new TextEncoder().encode(text);

// Records never change in place, so a run of them is serialized once and reused by later saves.
const serializedRuns = new WeakMap();

function serializeRun(run) {
  const known = serializedRuns.get(run[0]);
  if (known?.run.length === run.length && known.run.every((record, index) => record === run[index]))
    return known.bytes;
  const bytes = encode(JSON.stringify(run).slice(1, -1));
  // A set-aside list can hold anything.
  if (run[0] instanceof Object) serializedRuns.set(run[0], { run, bytes });
  return bytes;
}

/** The JSON of a collection, as UTF-8 pieces. */
function serialize(collection) {
  if (!Array.isArray(collection)) return [encode(JSON.stringify(collection))];
  const pieces = [];
  for (let start = 0; start < collection.length; start += RUN_LENGTH) {
    if (start > 0) pieces.push(COMMA);
    pieces.push(serializeRun(collection.slice(start, start + RUN_LENGTH)));
  }
  return [encode('['), ...pieces, encode(']')];
}

export function encryptCollection(key, name, data) {
  const deleting = name === 'patients' ? `"deleting":${JSON.stringify(data.deleting)},` : '';
  const pieces = [
    encode(`{"format":${FORMAT},${deleting}"data":`),
    ...serialize(data[name]),
    encode('}'),
  ];
  const bytes = new Uint8Array(
    Math.max(
      MIN_BYTES,
      sum(pieces, ({ length }) => length),
    ),
  );
  let end = 0;
  for (const piece of pieces) {
    bytes.set(piece, end);
    end += piece.length;
  }
  return encrypt(key, name, bytes.fill(SPACE, end));
}

/**
 * Resolves to { status }: 'readable' with the envelope's fields, 'newer' or 'older' for another
 * format, 'malformed' or 'undecryptable'.
 */
export async function decryptCollection(key, name, stored) {
  let text;
  try {
    text = await decrypt(key, name, stored);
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
