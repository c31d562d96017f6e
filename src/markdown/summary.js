import {countCheckboxes} from './checkboxes';
import {readLines, stripMarks} from './plain_text';
import {takeCodePoints} from './text_length';
import {isTitleRepeated} from './title';

/** More than one line of a card holds, on a phone in landscape. */
export const MAX_EXCERPT_CODE_POINTS = 140;

function getExcerpt(title, content) {
  for (const line of readLines(content)) {
    const text = stripMarks(line);
    if (text && !isTitleRepeated(title, text)) {
      return takeCodePoints(text, MAX_EXCERPT_CODE_POINTS);
    }
  }
  return '';
}

/** Returns `{excerpt, checkedCount, checkboxCount}` for a note's card. */
export function summarizeContent({title, content}) {
  return {excerpt: getExcerpt(title, content), ...countCheckboxes(content)};
}
