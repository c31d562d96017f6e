import {markdownIt, parseBlocks, parseInline} from './parser';

// What precedes the destination in `[label](path)` and `[label]: <path>`.
const DESTINATION_PREFIX = /\][(:][\s>]*<?(?=[^\s)<>])/g;
const OFFSET_TAG = /^offset-(\d+)-/;

/**
 * markdown-it reports no positions for inline tokens. So each possible
 * destination is prefixed with its own offset, and the parser decides which of
 * them belong to images, and not to links, code or plain text.
 */
function findDestinationOffsets(content) {
  const taggedContent = content.replace(
    DESTINATION_PREFIX,
    (prefix, index) => `${prefix}offset-${index + prefix.length}-`,
  );
  const {tokens, references} = parseBlocks(taggedContent);
  const offsets = tokens
    .filter(token => token.type === 'inline' && token.content.includes('!['))
    .flatMap(token => parseInline(token.content, references))
    .filter(token => token.type === 'image')
    .map(token => OFFSET_TAG.exec(token.attrGet('src')))
    .filter(Boolean)
    .map(match => Number(match[1]));
  return [...new Set(offsets)].sort((a, b) => a - b);
}

function findDestinationEnd(content, start) {
  const {parseLinkDestination} = markdownIt.helpers;
  return content[start - 1] === '<'
    ? parseLinkDestination(content, start - 1, content.length).pos - 1
    : parseLinkDestination(content, start, content.length).pos;
}

/**
 * Replaces the destination of each inline or reference-style image with
 * `getReplacement(destination)`, and keeps every other character.
 */
export function replaceImageDestinations(content, getReplacement) {
  if (!content.includes('![')) {
    return content;
  }
  const parts = [];
  let previousEnd = 0;
  for (const start of findDestinationOffsets(content)) {
    const end = findDestinationEnd(content, start);
    parts.push(
      content.slice(previousEnd, start),
      getReplacement(content.slice(start, end)),
    );
    previousEnd = end;
  }
  return parts.join('') + content.slice(previousEnd);
}
