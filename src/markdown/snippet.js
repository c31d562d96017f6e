import {findMatchRanges, foldText} from '../utils/search_text';
import {MAX_LINE_LENGTH, readLines, stripMarks} from './plain_text';
import {splitText} from './split_text';
import {MAX_EXCERPT_CODE_POINTS} from './summary';
import {estimateWidth, takeCodePoints} from './text_length';
import {isTitleRepeated} from './title';

// In Latin characters, for a card on a screen that is 320 points wide.
const VISIBLE_WIDTH = 28;
const MAX_CONTEXT_WIDTH = 14;

/** Returns the end of `text` that fits before a match, from a word's start. */
function getLeadingContext(text) {
  const characters = Array.from(text).slice(-MAX_CONTEXT_WIDTH);
  while (estimateWidth(characters.join('')) > MAX_CONTEXT_WIDTH) {
    characters.shift();
  }
  const context = characters.join('');
  return context === text ? text : context.slice(context.indexOf(' ') + 1);
}

function cutAroundMatch(text, range, isLineStart) {
  const isVisible = estimateWidth(text.slice(0, range.end)) <= VISIBLE_WIDTH;
  const start = isVisible
    ? 0
    : range.start - getLeadingContext(text.slice(0, range.start)).length;
  const snippet = takeCodePoints(text.slice(start), MAX_EXCERPT_CODE_POINTS);
  return start === 0 && isLineStart ? snippet : `…${snippet}`;
}

function hasAnyWord(text, words) {
  const foldedText = foldText(text);
  return words.some(word => foldedText.includes(word));
}

function createLineSnippet(line, words) {
  const chunks = splitText(line.text, {maxLength: MAX_LINE_LENGTH});
  for (const chunk of chunks.filter(text => hasAnyWord(text, words))) {
    const text = stripMarks({...line, text: chunk});
    const [range] = findMatchRanges(text, words);
    if (range) {
      return cutAroundMatch(text, range, chunk === chunks[0]);
    }
  }
  return null;
}

/**
 * Returns one line of plain text around the first match of the folded `words`,
 * or null when no displayed text matches. A line that repeats `title` is
 * skipped when the title already shows a match.
 */
export function createSnippet(content, words, title = '') {
  const hasTitleMatch = hasAnyWord(title, words);
  for (const line of readLines(content)) {
    const isCandidate =
      hasAnyWord(line.text, words) &&
      !(hasTitleMatch && isTitleRepeated(title, stripMarks(line)));
    const snippet = isCandidate && createLineSnippet(line, words);
    if (snippet) {
      return snippet;
    }
  }
  return null;
}
