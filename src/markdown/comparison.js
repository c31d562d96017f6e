import {diffArrays} from 'diff';
import chunk from 'lodash/chunk';
import {
  createHunks,
  findLineHunks,
  removeLineEnding,
  splitLines,
} from './line_diff';

const CONTEXT_LINE_COUNT = 2;
const MIN_COLLAPSED_LINE_COUNT = 2;
// A longer run of changed lines has several lines in each row.
const MAX_ROW_COUNT_PER_RUN = 20000;

// Beyond these limits, changed lines are shown without their changed words.
const MAX_WORD_DIFF_ROW_COUNT = 200;
const MAX_WORD_DIFF_LINE_LENGTH = 2000;
const MAX_CHANGED_TOKEN_COUNT = 40;

const TOKEN_PATTERN = /\[[ xX]\]|\s+|\S+/g;

function getTokenRange(tokens, startIndex, endIndex) {
  return {
    start: tokens.slice(0, startIndex).join('').length,
    end: tokens.slice(0, endIndex).join('').length,
  };
}

function isNonEmptyRange(range) {
  return range.start < range.end;
}

function markChangedWords(serverRow, localRow) {
  const rows = [serverRow, localRow];
  if (rows.some(({text}) => !text || text.length > MAX_WORD_DIFF_LINE_LENGTH)) {
    return;
  }
  const [oldTokens, newTokens] = rows.map(row => row.text.match(TOKEN_PATTERN));
  const changes = diffArrays(oldTokens, newTokens, {
    maxEditLength: MAX_CHANGED_TOKEN_COUNT,
  });
  const hasCommonWord = changes?.some(
    ({added, removed, value}) => !added && !removed && value.join('').trim(),
  );
  if (!hasCommonWord) {
    return;
  }
  const hunks = createHunks(changes, 0);
  serverRow.changedRanges = hunks
    .map(hunk => getTokenRange(oldTokens, hunk.oldStart, hunk.oldEnd))
    .filter(isNonEmptyRange);
  localRow.changedRanges = hunks
    .map(hunk => getTokenRange(newTokens, hunk.newStart, hunk.newEnd))
    .filter(isNonEmptyRange);
}

function createLineRows(type, lines, startIndex, endIndex) {
  const linesPerRow = Math.ceil(
    (endIndex - startIndex) / MAX_ROW_COUNT_PER_RUN,
  );
  const groups = chunk(lines.slice(startIndex, endIndex), linesPerRow);
  return groups.map((group, index) => ({
    key: `${type}-${startIndex + index}`,
    type,
    text: removeLineEnding(group.join('')),
    changedRanges: [],
  }));
}

// Context lines are kept only on a side that borders on a change.
function createUnchangedRows(lines, {startIndex, endIndex, isFirst, isLast}) {
  const collapsedStart = startIndex + (isFirst ? 0 : CONTEXT_LINE_COUNT);
  const collapsedEnd = endIndex - (isLast ? 0 : CONTEXT_LINE_COUNT);
  const lineCount = collapsedEnd - collapsedStart;
  if (lineCount < MIN_COLLAPSED_LINE_COUNT) {
    return createLineRows('unchanged', lines, startIndex, endIndex);
  }
  return [
    ...createLineRows('unchanged', lines, startIndex, collapsedStart),
    {key: `collapsed-${collapsedStart}`, type: 'collapsed', lineCount},
    ...createLineRows('unchanged', lines, collapsedEnd, endIndex),
  ];
}

/**
 * Compares two texts line by line, ignoring line endings. Each row is
 * {key, type: 'unchanged' | 'server' | 'local', text, changedRanges} or, for a
 * run of unchanged lines, {key, type: 'collapsed', lineCount}.
 */
export function compareTexts({serverText, localText}) {
  const serverLines = splitLines(serverText);
  const localLines = splitLines(localText);
  const rowGroups = [];
  let serverIndex = 0;
  let wordDiffRowCount = 0;
  for (const hunk of findLineHunks(serverLines, localLines)) {
    const {oldStart, oldEnd, newStart, newEnd} = hunk;
    const serverRows = createLineRows('server', serverLines, oldStart, oldEnd);
    const localRows = createLineRows('local', localLines, newStart, newEnd);
    const pairedRows = serverRows.slice(
      0,
      Math.min(localRows.length, MAX_WORD_DIFF_ROW_COUNT - wordDiffRowCount),
    );
    pairedRows.forEach((row, index) => markChangedWords(row, localRows[index]));
    wordDiffRowCount += pairedRows.length;

    const unchangedRows = createUnchangedRows(serverLines, {
      startIndex: serverIndex,
      endIndex: oldStart,
      isFirst: rowGroups.length === 0,
      isLast: false,
    });
    rowGroups.push(unchangedRows, serverRows, localRows);
    serverIndex = oldEnd;
  }
  const lastRows = createUnchangedRows(serverLines, {
    startIndex: serverIndex,
    endIndex: serverLines.length,
    isFirst: rowGroups.length === 0,
    isLast: true,
  });
  return [...rowGroups, lastRows].flat();
}
