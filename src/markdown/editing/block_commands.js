import {toggleInlineFormat} from './inline_commands';
import {
  getLineFormat,
  getNextLine,
  getPreviousLine,
  getSelectedLines,
} from './lines';
import {
  applyEdits,
  createCursor,
  createDeletion,
  createInsertion,
  mapOffset,
} from './text_edit';

const FENCE = '```';
const FENCE_PATTERN = /^ {0,3}(?:```|~~~)/;

function hasText(line) {
  return line !== null && line.text.trim() !== '';
}

/** Returns where a block goes, and the line breaks that set it apart. */
function getBlockPosition({text, selection}) {
  const line = getSelectedLines({text, selection}).at(-1);
  if (hasText(line) && selection.end > line.start) {
    return {offset: line.end, separator: '\n\n'};
  }
  const separator = hasText(getPreviousLine(text, line)) ? '\n' : '';
  return {offset: line.start, separator};
}

/**
 * Inserts `markdown` as a block after the selected lines, or before a line that
 * starts at the cursor. The cursor moves to an empty line below the block.
 */
export function insertBlock({text, selection}, markdown) {
  const {offset, separator} = getBlockPosition({text, selection});
  const block = separator + markdown;
  const [existingBreaks] = /^\n*/.exec(text.slice(offset, offset + 2));
  const isLastBlock = offset + existingBreaks.length === text.length;
  const requiredBreaks = isLastBlock ? '\n' : '\n\n';
  const insertedText = block + requiredBreaks.slice(existingBreaks.length);
  return {
    text: applyEdits(text, [createInsertion(offset, insertedText)]),
    selection: createCursor(offset + block.length + 1),
  };
}

/**
 * Removes the divider at the cursor, or the one above an empty line, which is
 * where inserting it leaves the cursor. Otherwise inserts a divider.
 */
export function toggleDivider({text, selection}) {
  const line = getSelectedLines({text, selection}).at(-1);
  const targetLine = hasText(line) ? line : getPreviousLine(text, line);
  if (targetLine === null || getLineFormat(targetLine) !== 'divider') {
    return insertBlock({text, selection}, '---');
  }
  const edit = createDeletion(targetLine.start, targetLine.end + 1);
  return {
    text: applyEdits(text, [edit]),
    selection: createCursor(targetLine.start),
  };
}

function isFence(line) {
  return line !== null && FENCE_PATTERN.test(line.text);
}

function createFenceEdits(text, firstLine, lastLine) {
  const fences = [
    [firstLine, lastLine],
    [getPreviousLine(text, firstLine), getNextLine(text, lastLine)],
  ].find(lines => lines.every(isFence));
  if (!fences) {
    return [
      createInsertion(firstLine.start, `${FENCE}\n`),
      createInsertion(lastLine.end, `\n${FENCE}`),
    ];
  }
  const [openingFence, closingFence] = fences;
  const codeStart = openingFence.end + 1;
  const codeEnd = Math.max(codeStart, closingFence.start - 1);
  return [
    createDeletion(openingFence.start, codeStart),
    createDeletion(codeEnd, closingFence.end),
  ];
}

/** Toggles inline code within one line, and a fenced block around several. */
export function toggleCode({text, selection}) {
  const lines = getSelectedLines({text, selection}).filter(hasText);
  if (lines.length < 2) {
    return toggleInlineFormat({text, selection}, 'code');
  }
  const edits = createFenceEdits(text, lines[0], lines.at(-1));
  const start = Math.max(selection.start, lines[0].start);
  const end = Math.min(selection.end, lines.at(-1).end);
  return {
    text: applyEdits(text, edits),
    selection: {
      start: mapOffset(start, edits, 'after'),
      end: mapOffset(end, edits, 'before'),
    },
  };
}
