import MarkdownIt from 'markdown-it';
import {getFrontMatterLength} from './front_matter';

const WIKI_LINK = /\[\[([^[\]|\n]+)(?:\|([^[\]\n]*))?\]\]/y;
// Matches every mark, line break and bare address. Other text skips the parser.
const POSSIBLE_INLINE_SYNTAX = /[*_~`[<&\\\n\0@/]|\.\S/;
const BLOCK_MARK =
  /^[ \t\u00a0\ufeff>]*(?:#{1,6}|[-+*>]|\d{1,9}[.)])[ \u00a0]+/gm;

/** Inline rule for `[[Title]]` and `[[Title|label]]`. */
function parseWikiLink(state, isSilent) {
  // Silent mode scans the label of a regular link, which cannot hold a link.
  if (isSilent || state.linkLevel > 0) {
    return false;
  }
  WIKI_LINK.lastIndex = state.pos;
  const match = WIKI_LINK.exec(state.src);
  const target = match?.[1].trim();
  if (!target) {
    return false;
  }
  state.push('link_open', 'a', 1).attrSet('wikiTarget', target);
  state.push('text', '', 0).content = match[2]?.trim() || target;
  state.push('link_close', 'a', -1);
  state.pos += match[0].length;
  return true;
}

// The options are those of the Nextcloud Notes web app.
export const markdownIt = new MarkdownIt({linkify: true, breaks: true});
markdownIt.inline.ruler.after('link', 'wiki_link', parseWikiLink);

/** Text pasted from a web page can have non-breaking spaces around its marks. */
function normalizeMarkSpaces(text) {
  return text.includes('\u00a0')
    ? text.replace(BLOCK_MARK, mark => mark.replace(/\u00a0/g, ' '))
    : text;
}

/**
 * Parses the block structure only, which is a fraction of the cost of a full
 * parse. Line numbers in `token.map` refer to `content`. Front matter produces
 * no token.
 */
export function parseBlocks(content) {
  const bodyOffset = getFrontMatterLength(content);
  const blankLines = content.slice(0, bodyOffset).replace(/[^\r\n]+/g, ' ');
  const source = normalizeMarkSpaces(blankLines + content.slice(bodyOffset))
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n');
  const tokens = [];
  const environment = {};
  markdownIt.block.parse(source, markdownIt, environment, tokens);
  return {tokens, references: environment.references};
}

export function createTextToken(content) {
  return {type: 'text', nesting: 0, content};
}

/** Parses the text of one block, with the `references` from `parseBlocks`. */
export function parseInline(text, references) {
  if (!POSSIBLE_INLINE_SYNTAX.test(text)) {
    return [createTextToken(text)];
  }
  return markdownIt.parseInline(text, {references})[0].children;
}

/** Returns the text that an inline token displays. */
export function getTokenText(token) {
  if (token.type === 'softbreak' || token.type === 'hardbreak') {
    return '\n';
  }
  return token.type === 'image' ? '' : token.content;
}

/** Percent-decodes `text` once, and keeps a `%` that starts no escape. */
export function decodePercent(text) {
  return markdownIt.utils.lib.mdurl.decode(text, '');
}
