import {findMatchRanges, foldText, parseQuery} from '../utils/search_text';
import {parseRowContent} from './row_content';

const CHARACTERS_PER_LINE = 40;

// Each keystroke searches the same rows, which are parsed and folded once.
const textCache = new WeakMap();

function getRowTexts(rows) {
  if (!textCache.has(rows)) {
    const rowTexts = rows.map(row => {
      const {text} = parseRowContent(row);
      return {text, foldedText: foldText(text)};
    });
    textCache.set(rows, rowTexts);
  }
  return textCache.get(rows);
}

/** Returns the phrase if it occurs, else its words if each of them occurs. */
function selectTerms(rowTexts, query) {
  const isPresent = term =>
    rowTexts.some(({foldedText}) => foldedText.includes(term));
  const phrase = foldText(query).trim();
  if (isPresent(phrase)) {
    return [phrase];
  }
  const words = parseQuery(query);
  return words.every(isPresent) ? words : [];
}

/**
 * Finds `query` in the displayed text of `rows`. Each match has its `rowIndex`,
 * and its `start` and `end` in that row's text.
 */
export function findMatches(rows, query) {
  if (parseQuery(query).length === 0) {
    return [];
  }
  const rowTexts = getRowTexts(rows);
  const terms = selectTerms(rowTexts, query);
  return rowTexts.flatMap(({text, foldedText}, rowIndex) => {
    if (!terms.some(term => foldedText.includes(term))) {
      return [];
    }
    return findMatchRanges(text, terms).map(({start, end}) => ({
      rowIndex,
      start,
      end,
    }));
  });
}

function estimateLineCount(text) {
  return text.split('\n').length + text.length / CHARACTERS_PER_LINE;
}

/** Estimates where `match` is in its row, from 0 at the top to 1 at the bottom. */
export function estimateMatchPosition(rows, {rowIndex, start}) {
  const {text} = getRowTexts(rows)[rowIndex];
  return (
    (estimateLineCount(text.slice(0, start)) - 1) / estimateLineCount(text)
  );
}
