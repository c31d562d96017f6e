// East Asian scripts. An emoji already counts twice, as two code units.
const WIDE_CHARACTER = /[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]/g;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Estimates the displayed width of `text`, in Latin characters. */
export function estimateWidth(text) {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

/** Returns the first `maxCount` code points of `text`. */
export function takeCodePoints(text, maxCount) {
  if (text.length <= maxCount) {
    return text;
  }
  return Array.from(text.slice(0, 2 * maxCount))
    .slice(0, maxCount)
    .join('');
}

function countUtf8Bytes(character) {
  const codePoint = character.codePointAt(0);
  if (codePoint < 0x80) {
    return 1;
  }
  if (codePoint < 0x800) {
    return 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

/** Returns the code points of `text` that fit in `maxBytes` of UTF-8. */
export function takeUtf8Bytes(text, maxBytes) {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) {
    return text;
  }
  let byteCount = 0;
  let length = 0;
  for (const character of text) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > maxBytes) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
}
