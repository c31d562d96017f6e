import {exceedsUtf8Bytes, getUtf8ByteCount} from '../utils/note_text';

// East Asian scripts. An emoji already counts twice, as two code units.
const WIDE_CHARACTER = /[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]/g;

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

/** Returns the code points of `text` that fit in `maxBytes` of UTF-8. */
export function takeUtf8Bytes(text, maxBytes) {
  if (!exceedsUtf8Bytes(text, maxBytes)) {
    return text;
  }
  let byteCount = 0;
  let length = 0;
  for (const character of text) {
    byteCount += getUtf8ByteCount(character);
    if (byteCount > maxBytes) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
}
