import {
  getLineAt,
  getLineFormat,
  getPreviousLine,
  getSelectedLines,
} from './lines';
import {
  applyEditAtCursor,
  applyEdits,
  createDeletion,
  mapOffset,
} from './text_edit';

const BULLET = '- ';
const EMPTY_CHECKBOX = '[ ] ';

const MARKER_FACTORIES = {
  heading: () => '# ',
  checklist: line => (line.listMarker || BULLET) + EMPTY_CHECKBOX,
  bulletList: line => (/^\D/.test(line.listMarker) ? line.listMarker : BULLET),
};

function getTargetLines(state) {
  const lines = getSelectedLines(state).filter(
    line => getLineFormat(line) !== 'divider',
  );
  const nonBlankLines = lines.filter(line => line.markerStart < line.end);
  return nonBlankLines.length > 0 ? nonBlankLines : lines.slice(0, 1);
}

/**
 * Gives the selected lines the format 'heading', 'checklist' or 'bulletList' in
 * place of their current one, or removes it when all of them have it.
 */
export function toggleLineFormat({text, selection}, format) {
  const lines = getTargetLines({text, selection});
  const otherLines = lines.filter(line => getLineFormat(line) !== format);
  const edits =
    otherLines.length === 0
      ? lines.map(line => createDeletion(line.markerStart, line.contentStart))
      : otherLines.map(line => ({
          start: line.markerStart,
          end: line.contentStart,
          insertedText: MARKER_FACTORIES[format](line),
        }));
  return {
    text: applyEdits(text, edits),
    selection: {
      start: mapOffset(selection.start, edits, 'after'),
      end: mapOffset(selection.end, edits, 'after'),
    },
  };
}

/**
 * When the user has typed the list marker that Return already inserted, removes
 * the inserted one. Returns `state` itself in every other case.
 */
export function removeRepeatedMarker(state) {
  const {text, selection} = state;
  const line = getLineAt(text, selection.end);
  const typedText = text.slice(line.contentStart, selection.end);
  if (line.listMarker === '' || typedText !== line.listMarker) {
    return state;
  }
  return applyEditAtCursor(text, {
    start: line.markerStart,
    end: selection.end,
    insertedText: typedText,
  });
}

function createNextPrefix(line) {
  const listMarker = line.listMarker.replace(/\d+/, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
  return line.indent + listMarker + (line.checkbox ? EMPTY_CHECKBOX : '');
}

// A list inside a quote ends first, and the quote on the next Return.
function endList(text, line) {
  const quoteMarks = line.listMarker ? /^(.*> ?)?/.exec(line.indent)[0] : '';
  const previousLine = getPreviousLine(text, line);
  // Without a blank line, markdown reads the next text as part of the last item.
  const needsBlankLine =
    previousLine && previousLine.contentStart < previousLine.end;
  return applyEditAtCursor(text, {
    start: line.start,
    end: line.end,
    insertedText: needsBlankLine ? `${quoteMarks}\n${quoteMarks}` : quoteMarks,
  });
}

/**
 * Replaces the selection with a line break, as Return does. It continues a list
 * or a quote, and ends it on an empty item.
 */
export function insertLineBreak({text, selection}) {
  const line = getLineAt(text, selection.start);
  const isInItem =
    (line.listMarker !== '' || line.indent.includes('>')) &&
    selection.start >= line.contentStart &&
    getLineFormat(line) !== 'divider';
  if (!isInItem) {
    return applyEditAtCursor(text, {...selection, insertedText: '\n'});
  }
  const isItemEmpty = text.slice(line.contentStart, line.end).trim() === '';
  if (isItemEmpty && selection.end <= line.end) {
    return endList(text, line);
  }
  const insertedText = `\n${createNextPrefix(line)}`;
  return applyEditAtCursor(text, {...selection, insertedText});
}
