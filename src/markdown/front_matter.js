// The first entry must be a YAML key, so that text between two dividers is not
// mistaken for front matter.
const OPENING = /^\ufeff?---[ \t]*(?=(?:\r\n?|\n)[^\s:#>*-][^\r\n:]*:\s)/;
const CLOSING = /[\r\n](?:---|\.\.\.)[ \t]*(?=[\r\n]|$)/;

/** Returns the offset after the closing `---`, or 0 without front matter. */
export function getFrontMatterLength(content) {
  const closing = OPENING.test(content) && CLOSING.exec(content);
  return closing ? closing.index + closing[0].length : 0;
}

/** Returns the lines between the front matter's delimiters, or ''. */
export function getFrontMatterText(content) {
  return content
    .slice(0, getFrontMatterLength(content))
    .split(/\r\n?|\n/)
    .slice(1, -1)
    .join('\n');
}
