import fc from 'fast-check';
import {
  getUtf8ByteCount,
  isContentTooLarge,
  MAX_CONTENT_BYTES,
  normalizeContent,
} from '../../src/utils/note_text';

test('counts the bytes that UTF-8 encoding produces', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary'}),
      text => getUtf8ByteCount(`aé${text}`) === Buffer.byteLength(`aé${text}`),
    ),
    {seed: 1},
  );
});

test.each([
  ['a', MAX_CONTENT_BYTES, false],
  ['a', MAX_CONTENT_BYTES + 1, true],
  ['🌱', MAX_CONTENT_BYTES / 4, false],
  ['語', Math.ceil(MAX_CONTENT_BYTES / 3), true],
])('%s repeated %i times is too large: %s', (character, count, expected) => {
  expect(isContentTooLarge(character.repeat(count))).toBe(expected);
});

test.each([
  ['removes U+FEFF anywhere', '\uFEFFa\uFEFFb', 'ab'],
  ['replaces a lone surrogate', 'a\uD83Cb', 'a\uFFFDb'],
  ['keeps everything else', 'e\u0301 🌱  \r\n\0', 'e\u0301 🌱  \r\n\0'],
])('normalizeContent %s', (_name, text, expected) => {
  expect(normalizeContent(text)).toBe(expected);
});
