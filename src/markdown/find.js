import {findMatchRanges, foldText, parseQuery} from '../utils/search_text';
import {parseRowContent} from './row_content';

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
 * its `start` and `end` in that row's text, and `relativePosition`, from 0 at
 * the start of the row to 1 at its end.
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
      relativePosition: start / text.length,
    }));
  });
}
