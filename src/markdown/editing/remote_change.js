import {findLineHunks, splitLines} from '../line_diff';
import {findEdit, mapOffset} from './text_edit';

function findEdits(oldText, newText) {
  const oldLines = splitLines(`${oldText}\n`);
  const newLines = splitLines(`${newText}\n`);
  const lineOffsets = [0];
  for (const line of oldLines) {
    lineOffsets.push(lineOffsets.at(-1) + line.length);
  }
  return findLineHunks(oldLines, newLines).map(hunk => {
    const oldPart = oldLines.slice(hunk.oldStart, hunk.oldEnd).join('');
    const newPart = newLines.slice(hunk.newStart, hunk.newEnd).join('');
    const {start, end, insertedText} = findEdit(oldPart, newPart, 0);
    const offset = lineOffsets[hunk.oldStart];
    return {start: offset + start, end: offset + end, insertedText};
  });
}

/** Returns the range of `newText` that corresponds to `range` of `oldText`. */
export function mapRange(range, oldText, newText) {
  const edits = findEdits(oldText, newText);
  const [start, end] = [range.start, range.end].map(offset => {
    // The start of a line stays with its line when lines are inserted above.
    const isLineStart = offset === 0 || oldText[offset - 1] === '\n';
    const bias = isLineStart ? 'after' : 'before';
    return Math.min(mapOffset(offset, edits, bias), newText.length);
  });
  return {start, end: Math.max(start, end)};
}

function getEditSize(edit) {
  return edit.end - edit.start + edit.insertedText.length;
}

/**
 * A native input ignores a new value while one of its own changes is on the way
 * to JavaScript. That change then reports `inputText` without the remote change
 * that turned `staleState` into `state`, and would revert it.
 *
 * Returns the user's edit of `staleState`, or null when `inputText` is better
 * explained as an edit of `state`.
 */
export function findStaleEdit(staleState, state, inputText) {
  const edit = findEdit(state.text, inputText, state.selection.end);
  if (edit.insertedText === '' && edit.end === state.selection.end) {
    return null;
  }
  const staleEdit = findEdit(
    staleState.text,
    inputText,
    staleState.selection.end,
  );
  const staleSize = getEditSize(staleEdit);
  return staleSize > 0 && staleSize < getEditSize(edit) ? staleEdit : null;
}

/** Moves an edit of `oldText` to `newText`, without deleting changed text. */
export function rebaseEdit(edit, oldText, newText) {
  const {start, end} = mapRange(edit, oldText, newText);
  const isRangeUnchanged =
    newText.slice(start, end) === oldText.slice(edit.start, edit.end);
  return {...edit, start: isRangeUnchanged ? start : end, end};
}
