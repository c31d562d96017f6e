const CLOSED_SPAN =
  /(\*+(?!\*)|~~|`+(?!`)|\b_+(?!_))(?=\S)[^]*?\1|\[\[[^[\]]*\]\]|\[[^[\]]*\](?:\([^()]*\)|(?!\())/g;
const OPENING_MARK = /(?:\*|~~|`|\b_)\S|\[/;
const DESTINATION = /\]\([^\s()]*\)/y;
const SEPARATORS = ['\n', '. ', '。', ' '];
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns the offset after the last separator of the strongest kind, or 0. */
function findLastBoundary(text) {
  for (const separator of SEPARATORS) {
    const index = text.lastIndexOf(separator);
    if (index !== -1) {
      return index + separator.length;
    }
  }
  return 0;
}

/** Returns where to cut `text` so that no emphasis, code or link is divided. */
function findCutOffset(text) {
  const boundary = findLastBoundary(text);
  if (boundary === 0) {
    return text.replace(TRAILING_HIGH_SURROGATE, '').length;
  }
  const openMarkIndex = text
    .slice(0, boundary)
    .replace(CLOSED_SPAN, span => ' '.repeat(span.length))
    .search(OPENING_MARK);
  if (openMarkIndex === -1) {
    return boundary;
  }
  return findLastBoundary(text.slice(0, openMarkIndex)) || boundary;
}

function takeLines(text, maxLineCount) {
  let end = 0;
  for (let lineCount = 0; lineCount < maxLineCount; lineCount++) {
    end = text.indexOf('\n', end) + 1;
    if (end === 0) {
      return text;
    }
  }
  return text.slice(0, end);
}

function readChunk(text, start, {maxLength, maxLineCount}) {
  const head = takeLines(text.slice(start, start + maxLength), maxLineCount);
  if (start + head.length === text.length) {
    return head;
  }
  // An image that is embedded as a data URL stays whole, whatever its length.
  DESTINATION.lastIndex = start + Math.max(head.lastIndexOf(']('), 0);
  if (DESTINATION.exec(text)?.[0].length > maxLength / 2) {
    return text.slice(start, DESTINATION.lastIndex);
  }
  return head.slice(0, findCutOffset(head));
}

/**
 * Splits markdown `text` into chunks that can be parsed separately, preferably
 * after a line, else after a sentence or word. The chunks concatenate to `text`.
 */
export function splitText(text, {maxLength, maxLineCount = Infinity}) {
  const chunks = [];
  let start = 0;
  do {
    const chunk = readChunk(text, start, {maxLength, maxLineCount});
    chunks.push(chunk);
    start += chunk.length;
  } while (start < text.length);
  return chunks;
}
