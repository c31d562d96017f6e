import {diffArrays} from 'diff';

// The diff is quadratic when many lines are reordered or repeated.
const DIFF_TIMEOUT_MS = 250;
// The timeout does not interrupt the indexing of the lines.
export const MAX_DIFF_LINE_COUNT = 50000;

/** Returns the lines of `text`, each with its line ending. */
export function splitLines(text) {
  return text.match(/[^\n]+\n?|\n/g) ?? [];
}

export function removeLineEnding(line) {
  if (!line.endsWith('\n')) {
    return line;
  }
  return line.slice(0, line.endsWith('\r\n') ? -2 : -1);
}

/** Converts the result of `diffArrays` to hunks, counting from `startIndex`. */
export function createHunks(changes, startIndex) {
  const hunks = [];
  let oldEnd = startIndex;
  let newEnd = startIndex;
  let isInHunk = false;
  for (const {added, removed, count} of changes) {
    const isChanged = added || removed;
    if (isChanged && !isInHunk) {
      hunks.push({oldStart: oldEnd, newStart: newEnd});
    }
    oldEnd += added ? 0 : count;
    newEnd += removed ? 0 : count;
    if (isChanged) {
      Object.assign(hunks.at(-1), {oldEnd, newEnd});
    }
    isInHunk = isChanged;
  }
  return hunks;
}

function isSameLine(oldLine, newLine) {
  return (
    oldLine === newLine ||
    removeLineEnding(oldLine) === removeLineEnding(newLine)
  );
}

/**
 * Returns the ranges of lines that differ by more than their line ending, as
 * hunks {oldStart, oldEnd, newStart, newEnd}. When the diff would be too slow,
 * one hunk covers everything from the first difference to the last.
 */
export function findLineHunks(oldLines, newLines) {
  let start = 0;
  let oldEnd = oldLines.length;
  let newEnd = newLines.length;
  const hasLinesOnBothSides = () => start < oldEnd && start < newEnd;
  while (
    hasLinesOnBothSides() &&
    isSameLine(oldLines[start], newLines[start])
  ) {
    start += 1;
  }
  while (
    hasLinesOnBothSides() &&
    isSameLine(oldLines[oldEnd - 1], newLines[newEnd - 1])
  ) {
    oldEnd -= 1;
    newEnd -= 1;
  }

  const enclosingHunk = {oldStart: start, oldEnd, newStart: start, newEnd};
  if (Math.max(oldEnd, newEnd) - start > MAX_DIFF_LINE_COUNT) {
    return [enclosingHunk];
  }
  const changes = diffArrays(
    oldLines.slice(start, oldEnd).map(removeLineEnding),
    newLines.slice(start, newEnd).map(removeLineEnding),
    {timeout: DIFF_TIMEOUT_MS},
  );
  return changes ? createHunks(changes, start) : [enclosingHunk];
}
