import once from 'lodash/once';
import {CHECKBOX_MARK} from './checkboxes';
import {getFrontMatterLength} from './front_matter';
import {getTokenText, parseBlocks, parseInline} from './parser';

/** `stripMarks` reads this many characters of a line. */
export const MAX_LINE_LENGTH = 1000;

const FENCE = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
const UNDERLINE_OR_TABLE_RULE = /^(?:=+|(?=.*\|)(?=.*-)[-|:\s]+)$/;
const LONG_DESTINATION = /\]\([^\s()]{200,}\)/g;
const POSSIBLE_BLOCK_MARK = /^[-+*_#>[\d]/;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;

/** Replaces each run of whitespace and control characters with one space. */
export function collapseWhitespace(text) {
  return text.replace(SPACES_AND_CONTROLS, ' ').trim();
}

/**
 * Yields `{text, isCode, getReferences}` for each non-blank line, apart from
 * front matter and code fences. It reads no further than the caller does, so
 * the first lines of a long note cost as little as those of a short one.
 */
export function* readLines(content) {
  const getReferences = once(() =>
    content.includes(']:') ? parseBlocks(content).references : undefined,
  );
  const linePattern = /\S[^\r\n]*/g;
  linePattern.lastIndex = getFrontMatterLength(content);
  let openFence = null;
  let match;
  while ((match = linePattern.exec(content))) {
    const text = match[0].trimEnd();
    const fence = FENCE.exec(text)?.[0];
    if (fence && !openFence) {
      openFence = fence;
    } else if (fence === text && fence.startsWith(openFence)) {
      openFence = null;
    } else {
      yield {text, isCode: openFence !== null, getReferences};
    }
  }
}

function stripBlockMarks(text) {
  if (UNDERLINE_OR_TABLE_RULE.test(text)) {
    return '';
  }
  if (text.startsWith('|')) {
    return text.replace(/(?<!\\)\|/g, ' ');
  }
  if (!POSSIBLE_BLOCK_MARK.test(text)) {
    return text;
  }
  const {tokens} = parseBlocks(text);
  const inlineText = tokens.find(({type}) => type === 'inline')?.content ?? '';
  const isListItem = tokens.some(({type}) => type === 'list_item_open');
  return isListItem ? inlineText.replace(CHECKBOX_MARK, '') : inlineText;
}

function stripInlineMarks(text, getReferences) {
  const references = text.includes('[') ? getReferences() : undefined;
  return parseInline(text, references).map(getTokenText).join('');
}

/** Returns a line from `readLines` without markdown marks and images. */
export function stripMarks({text, isCode, getReferences}) {
  if (isCode) {
    return collapseWhitespace(text.slice(0, MAX_LINE_LENGTH));
  }
  // A link or image that is cut inside its destination would parse as text.
  const source = collapseWhitespace(
    text.replace(LONG_DESTINATION, ']()').slice(0, MAX_LINE_LENGTH),
  );
  return collapseWhitespace(
    stripInlineMarks(stripBlockMarks(source), getReferences),
  );
}
