// Soft hyphens, direction marks, zero-width characters and variation selectors come with pasted text.
const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

// The zero of each script whose digits a phone's number pad can give: Arabic, Persian, the scripts of
// India from Devanagari to Malayalam, Thai, Lao, Tibetan, Myanmar and Khmer.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];
const ARABIC_SEPARATORS = { '\u066b': '.', '\u066c': ',', '\u060c': ',' };

function toAscii(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : (ARABIC_SEPARATORS[character] ?? character);
}

/** Typed or pasted text as it would be from a plain English keyboard. */
export const normalizeInput = (text) =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(/[\u0600-\u17ff]/g, toAscii)
    .trim();
