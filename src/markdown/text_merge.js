import range from 'lodash/range';
import zip from 'lodash/zip';
import {diff3Merge} from 'node-diff3';
import {detectLineEnding} from './editing/line_endings';
import {findLineHunks, MAX_DIFF_LINE_COUNT, splitLines} from './line_diff';

// node-diff3 cannot be interrupted, and its time grows with the product of the
// repeated lines and the changes. It therefore merges tokens that never repeat
// in the base: a kept line is its index in the base, and a new line its text.

const CONFLICT = Symbol('conflict');

function tokenizeLines(baseLines, lines) {
  const tokenGroups = [];
  let baseIndex = 0;
  for (const hunk of findLineHunks(baseLines, lines)) {
    tokenGroups.push(
      range(baseIndex, hunk.oldStart),
      lines.slice(hunk.newStart, hunk.newEnd),
    );
    baseIndex = hunk.oldEnd;
  }
  tokenGroups.push(range(baseIndex, baseLines.length));
  return tokenGroups.flat();
}

/** Returns the base lines with the line endings that either side gave them. */
function mergeLineEndings(baseLines, sides) {
  const mergedLines = [...baseLines];
  for (const {lines, tokens} of sides) {
    tokens.forEach((token, index) => {
      if (isBaseIndex(token) && lines[index] !== baseLines[token]) {
        mergedLines[token] = lines[index];
      }
    });
  }
  return mergedLines;
}

function isBaseIndex(token) {
  return typeof token === 'number';
}

function mergeToken([serverToken, baseToken, localToken]) {
  const changedTokens = [serverToken, localToken].filter(
    token => token !== baseToken,
  );
  if (changedTokens.length === 0) {
    return baseToken;
  }
  const hasShiftedLine = changedTokens.some(isBaseIndex);
  return hasShiftedLine || changedTokens[0] !== changedTokens.at(-1)
    ? CONFLICT
    : changedTokens[0];
}

// diff3 reports changes to neighbouring lines as a conflict, such as two
// checklist items checked on different devices. They merge line by line.
function mergeAdjacentChanges({
  a: serverTokens,
  o: baseTokens,
  b: localTokens,
}) {
  return zip(serverTokens, baseTokens, localTokens)
    .map(mergeToken)
    .filter(token => token !== undefined);
}

// Any side's last line may lack a line ending, and may no longer be last.
function joinLines(lines, lineEnding) {
  return lines
    .map((line, index) =>
      index === lines.length - 1 || line.endsWith('\n')
        ? line
        : line + lineEnding,
    )
    .join('');
}

/**
 * Returns the three-way merge of both texts, or null when both changed the same
 * lines, or a text has more than MAX_DIFF_LINE_COUNT lines.
 */
export function mergeTexts({baseText, serverText, localText}) {
  const allLines = [baseText, serverText, localText].map(splitLines);
  if (allLines.some(lines => lines.length > MAX_DIFF_LINE_COUNT)) {
    return null;
  }
  const [baseLines, ...sideLines] = allLines;
  const [server, local] = sideLines.map(lines => ({
    lines,
    tokens: tokenizeLines(baseLines, lines),
  }));

  const baseTokens = range(baseLines.length);
  const tokens = diff3Merge(server.tokens, baseTokens, local.tokens).flatMap(
    region => region.ok ?? mergeAdjacentChanges(region.conflict),
  );
  if (tokens.includes(CONFLICT)) {
    return null;
  }
  const keptLines = mergeLineEndings(baseLines, [server, local]);
  const lines = tokens.map(token =>
    isBaseIndex(token) ? keptLines[token] : token,
  );
  return joinLines(lines, detectLineEnding(localText + serverText));
}
