// Android cannot read a database row over 2 MB.
export const MAX_CONTENT_BYTES = 1024 * 1024;

const MAX_BYTES_PER_CODE_UNIT = 3;

export function getUtf8ByteCount(text) {
  let byteCount = text.length;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    if (codeUnit >= 0x80) {
      const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
      byteCount += codeUnit < 0x800 || isSurrogate ? 1 : 2;
    }
  }
  return byteCount;
}

/** Counts only a text that can exceed `maxBytes`, because counting is slow. */
export function exceedsUtf8Bytes(text, maxBytes) {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT > maxBytes &&
    getUtf8ByteCount(text) > maxBytes
  );
}

export function isContentTooLarge(text) {
  return exceedsUtf8Bytes(text, MAX_CONTENT_BYTES);
}

/**
 * Returns `text` as the server will store it. The server removes U+FEFF, and
 * ignores a whole request body that has a lone surrogate.
 */
export function normalizeContent(text) {
  return text.replace(/\uFEFF/g, '').toWellFormed();
}
