// A simulated note has a first line, an image link, the token of its create,
// and one token for each edit. Every token is unique and can be traced.
import {createImageLink} from '../../../src/markdown/image_links';

const LAST_EDIT_LINE = /\nedit-\d+$/;

export function createContent({title, category, tokenNumber}) {
  const imageLink = createImageLink({fileName: 'a.png', category});
  return `${title}\n\n${imageLink}\n\ncreate-${tokenNumber}`;
}

export function getTokens(content) {
  return content.match(/(?:create|edit)-\d+/g) ?? [];
}

export function getCreateToken(content) {
  return content.match(/create-\d+/)[0];
}

/** Compares two contents apart from the depth of their image links. */
export function isSameText(first, second) {
  return first.replaceAll('../', '') === second.replaceAll('../', '');
}

export const TEXT_EDITS = {
  appendLine: (content, tokenNumber) => `${content}\nedit-${tokenNumber}`,
  replaceFirstLine: (content, tokenNumber) =>
    content.replace(/.*/, `edit-${tokenNumber}`),
  removeLine: (content, tokenNumber) =>
    LAST_EDIT_LINE.test(content)
      ? content.replace(LAST_EDIT_LINE, '')
      : TEXT_EDITS.appendLine(content, tokenNumber),
};
