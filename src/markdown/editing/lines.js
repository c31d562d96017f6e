const PREFIX_PATTERN =
  /^([ \t>]*)(?:(#{1,6}[ \t]+)|((?:[-*+]|\d{1,9}[.)])[ \t]+)(\[[ xX]\](?:[ \t]|$))?)?/;
const DIVIDER_PATTERN = /^ {0,3}([-*_])(?:[ \t]*\1){2,200}[ \t]*$/;
// An empty bold pair, with or without italic, would otherwise be a divider.
const EMPTY_EMPHASIS_LINES = ['****', '******'];

// A cursor further than this from the start of a block would scroll it away.
const MAX_CURSOR_DISTANCE = 200;

function createLine(lineText, start) {
  const [prefix, indent, heading = '', listMarker = '', checkbox = ''] =
    PREFIX_PATTERN.exec(lineText);
  return {
    text: lineText,
    start,
    end: start + lineText.length,
    markerStart: start + indent.length,
    contentStart: start + prefix.length,
    indent,
    heading,
    listMarker,
    checkbox,
  };
}

function findLineStart(text, offset) {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

function findLineEnd(text, offset) {
  const newlineOffset = text.indexOf('\n', offset);
  return newlineOffset === -1 ? text.length : newlineOffset;
}

/**
 * Returns the line that contains `offset`, with the parts of its prefix.
 * `indent` includes quote marks, and each marker includes its trailing space.
 */
export function getLineAt(text, offset) {
  const start = findLineStart(text, offset);
  return createLine(text.slice(start, findLineEnd(text, offset)), start);
}

/** Returns the end of a block's first line, where typing keeps its marks intact. */
export function getTypingOffset(sourceText, blockOffset) {
  const length = sourceText.slice(blockOffset).search(/[\r\n]|$/);
  return length <= MAX_CURSOR_DISTANCE ? blockOffset + length : blockOffset;
}

export function getPreviousLine(text, line) {
  return line.start === 0 ? null : getLineAt(text, line.start - 1);
}

export function getNextLine(text, line) {
  return line.end === text.length ? null : getLineAt(text, line.end + 1);
}

/** A selection that ends at the start of a line does not include that line. */
export function getSelectedLines({text, selection}) {
  let line = getLineAt(text, selection.start);
  const lines = [line];
  while (line.end + 1 < selection.end) {
    line = getNextLine(text, line);
    lines.push(line);
  }
  return lines;
}

/** Returns 'divider', 'heading', 'checklist', 'bulletList' or null. */
export function getLineFormat(line) {
  if (
    DIVIDER_PATTERN.test(line.text) &&
    !EMPTY_EMPHASIS_LINES.includes(line.text)
  ) {
    return 'divider';
  }
  if (line.heading) {
    return 'heading';
  }
  if (line.checkbox) {
    return 'checklist';
  }
  return /^[-*+]/.test(line.listMarker) ? 'bulletList' : null;
}

/**
 * Returns the selected part of each line as {line, start, end}, without the
 * line's prefix and the white space that an inline marker must not enclose.
 */
export function getSelectedSegments({text, selection}) {
  return getSelectedLines({text, selection})
    .filter(line => getLineFormat(line) !== 'divider')
    .map(line => {
      const start = Math.max(selection.start, line.contentStart);
      const content = text.slice(start, Math.min(selection.end, line.end));
      return {
        line,
        start: start + content.length - content.trimStart().length,
        end: start + content.trimEnd().length,
      };
    })
    .filter(segment => segment.start < segment.end);
}
