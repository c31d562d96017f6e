import {getFrontMatterLength} from './front_matter';
import {getLineOffsets} from './line_offsets';
import {parseBlocks} from './parser';

// The Nextcloud web app accepts a non-breaking space in a checkbox too.
export const CHECKBOX_MARK = /^\[[ \u00a0xX]\](?:\s+|$)/;
const POSSIBLE_CHECKBOX = /\[[ \u00a0xX]\]/;
const POSSIBLE_FENCE = /```|~~~/;
// An unindented line after a blank one ends every block but a fenced one.
const SECTION_BOUNDARY = /\n\r?\n(?=\S)/;

function isCheckedState(character) {
  return character === 'x' || character === 'X';
}

/**
 * Returns `{line, isChecked}` when `tokens[index]` opens a list item that
 * starts with a checkbox, and null otherwise.
 */
export function readCheckbox(tokens, index) {
  if (
    tokens[index].type !== 'list_item_open' ||
    tokens[index + 1].type !== 'paragraph_open'
  ) {
    return null;
  }
  const {content, map} = tokens[index + 2];
  return CHECKBOX_MARK.test(content)
    ? {line: map[0], isChecked: isCheckedState(content[1])}
    : null;
}

/** Returns the offset between the brackets of the checkbox on a line. */
export function getCheckboxOffset(content, lineOffset) {
  return content.indexOf('[', lineOffset) + 1;
}

function findCheckboxes(content) {
  const {tokens} = parseBlocks(content);
  return tokens.map((_, index) => readCheckbox(tokens, index)).filter(Boolean);
}

/**
 * Removes the sections that can neither hold a checkbox nor hide one in a code
 * block, because parsing them is most of a write's time on Hermes. The first
 * section stays, so that no other is mistaken for front matter.
 */
function removeIrrelevantSections(content) {
  const bodyOffset = getFrontMatterLength(content);
  const sections = content
    .slice(bodyOffset)
    .split(SECTION_BOUNDARY)
    .filter(
      (text, index) =>
        index === 0 ||
        POSSIBLE_CHECKBOX.test(text) ||
        POSSIBLE_FENCE.test(text),
    );
  return content.slice(0, bodyOffset) + sections.join('\n\n');
}

export function countCheckboxes(content) {
  const checkboxes = POSSIBLE_CHECKBOX.test(content)
    ? findCheckboxes(removeIrrelevantSections(content))
    : [];
  return {
    checkedCount: checkboxes.filter(({isChecked}) => isChecked).length,
    checkboxCount: checkboxes.length,
  };
}

/**
 * Inverts the checkbox state character at `offset`. A sync can replace the
 * text between a render and a tap, so any other `offset` changes nothing.
 */
export function toggleCheckbox(content, offset) {
  if (!POSSIBLE_CHECKBOX.test(content.slice(offset - 1, offset + 2))) {
    return content;
  }
  const state = isCheckedState(content[offset]) ? ' ' : 'x';
  return content.slice(0, offset) + state + content.slice(offset + 1);
}

export function uncheckAll(content) {
  const lineOffsets = getLineOffsets(content);
  const keptParts = [];
  let start = 0;
  for (const {line, isChecked} of findCheckboxes(content)) {
    if (isChecked) {
      const offset = getCheckboxOffset(content, lineOffsets[line]);
      keptParts.push(content.slice(start, offset));
      start = offset + 1;
    }
  }
  return [...keptParts, content.slice(start)].join(' ');
}
