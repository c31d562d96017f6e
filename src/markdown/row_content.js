import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import {
  createTextToken,
  decodePercent,
  getTokenText,
  parseInline,
} from './parser';

function createClosingToken() {
  return {type: 'close', nesting: -1, content: ''};
}

function createImageToken(token) {
  const alt = token.children.map(getTokenText).join('');
  return {type: 'image', nesting: 0, meta: {source: token.attrGet('src'), alt}};
}

function wrapTokens(type, tokens, meta) {
  const openingToken = {type: `${type}_open`, nesting: 1, content: '', meta};
  return [openingToken, ...tokens, createClosingToken()];
}

function isBlank(token) {
  return token.nesting === 0 && getTokenText(token).trim() === '';
}

/** Wraps `tokens` in a text group, without the line breaks beside an image. */
function createTextGroup(tokens) {
  if (tokens.every(token => token.nesting !== 0 || isBlank(token))) {
    return [];
  }
  return wrapTokens(
    'textgroup',
    dropRightWhile(dropWhile(tokens, isBlank), isBlank),
  );
}

/**
 * An image is a view, which a text element cannot lay out. So the text before
 * and after it form separate groups, and a span around it is opened again.
 */
function separateImages(tokens) {
  const separatedTokens = [];
  const openSpans = [];
  let group = [];
  tokens.forEach((token, index) => {
    if (token.type !== 'image') {
      group.push(token);
      if (token.nesting === 1) {
        openSpans.push(token);
      } else if (token.nesting === -1) {
        openSpans.pop();
      }
      return;
    }
    group.push(...openSpans.map(createClosingToken));
    separatedTokens.push(...createTextGroup(group), createImageToken(token));
    group = [...openSpans];
    // A tap on an image enlarges it, so a link around it needs its own text.
    if (
      tokens[index - 1]?.type === 'link_open' &&
      tokens[index + 1].type === 'link_close'
    ) {
      group.push(
        createTextToken(decodePercent(tokens[index - 1].attrGet('href'))),
      );
    }
  });
  return [...separatedTokens, ...createTextGroup(group)];
}

function parseText(text, references) {
  return separateImages(parseInline(text, references));
}

function parseTable({tableRows, references}) {
  return tableRows.flatMap(({cells, isHeader}) => {
    const cellTokens = cells.flatMap(({text, alignment}, columnIndex) =>
      wrapTokens('td', parseText(text, references), {
        isHeader,
        alignment,
        columnIndex,
      }),
    );
    return wrapTokens('tr', cellTokens, {isHeader});
  });
}

function parseRow(row) {
  switch (row.type) {
    case 'heading':
    case 'paragraph':
      return parseText(row.text, row.references);
    case 'table':
      return parseTable(row);
    default:
      return wrapTokens('textgroup', [createTextToken(row.text)]);
  }
}

/**
 * Parses the inline markdown of a row from `parseRows`. Returns its displayed
 * `text`, and `tokens` for react-native-markdown-display's `tokensToAST`. A
 * token that displays text has its position in `text` as `meta.textOffset`.
 */
export function parseRowContent(row) {
  const tokens = parseRow(row);
  let text = '';
  for (const token of tokens) {
    if (token.type === 'textgroup_open' && text !== '') {
      text += '\n';
    }
    const tokenText = getTokenText(token);
    if (tokenText) {
      token.meta = {textOffset: text.length};
      text += tokenText;
    }
  }
  return {tokens, text};
}
