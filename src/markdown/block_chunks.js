import chunk from 'lodash/chunk';
import {splitText} from './split_text';
import {estimateWidth} from './text_length';

// A long block is divided into chunks, so that only its visible part is parsed
// and mounted. Each chunk of code or of a table scrolls sideways separately,
// so those limits are higher.
const TEXT_LIMITS = {maxLength: 3000, maxLineCount: 20};
const CODE_LIMITS = {maxLength: 8000, maxLineCount: 100};
const MAX_TABLE_ROW_COUNT = 50;

const LINK_DESTINATION = /\]\([^()]*\)/g;

function createTextChunks(fields, source, firstLine, limits) {
  let line = firstLine;
  let column = 0;
  return splitText(source, limits).map(text => {
    const textChunk = {...fields, text: text.replace(/\n$/, ''), line, column};
    const lines = text.split('\n');
    line += lines.length - 1;
    column = lines.length > 1 ? lines.at(-1).length : column + text.length;
    return textChunk;
  });
}

/** Returns the chunks of a `type` of block whose text is not markdown. */
export function createVerbatimChunks(type, text, firstLine) {
  return createTextChunks({type}, text, firstLine, CODE_LIMITS);
}

function readTableRows(tokens, startIndex) {
  const tableRows = [];
  for (let index = startIndex; tokens[index].type !== 'table_close'; index++) {
    const token = tokens[index];
    if (token.type === 'tr_open') {
      const isHeader = tableRows.length === 0;
      tableRows.push({line: token.map[0], isHeader, cells: []});
    } else if (token.type === 'inline') {
      const style = tokens[index - 1].attrGet('style');
      const alignment = style?.replace('text-align:', '');
      tableRows.at(-1).cells.push({text: token.content, alignment});
    }
  }
  return tableRows;
}

/** Returns the width of each column's longest cell, in Latin characters. */
function estimateColumnWidths(tableRows) {
  return tableRows[0].cells.map((_, columnIndex) =>
    tableRows.reduce((maxWidth, {cells}) => {
      const text = cells[columnIndex].text.replace(LINK_DESTINATION, '');
      return Math.max(
        maxWidth,
        text.includes('![') ? Infinity : estimateWidth(text),
      );
    }, 0),
  );
}

function createTableChunks(tokens, startIndex) {
  const allRows = readTableRows(tokens, startIndex);
  const columnWidths = estimateColumnWidths(allRows);
  const headerText = allRows[0].cells.map(({text}) => text).join(' ');
  return chunk(allRows, MAX_TABLE_ROW_COUNT).map(tableRows => ({
    type: 'table',
    text: headerText,
    tableRows,
    columnWidths,
    line: tableRows[0].line,
    column: 0,
  }));
}

/**
 * Returns the `{type, text, line, column}` chunks of the leaf block that starts
 * at `tokens[index]`, if one does.
 */
export function readBlockChunks(tokens, index) {
  const {type, tag, map, content} = tokens[index];
  switch (type) {
    case 'paragraph_open':
    case 'heading_open': {
      const fields =
        tag === 'p'
          ? {type: 'paragraph'}
          : {type: 'heading', level: Number(tag[1])};
      const source = tokens[index + 1].content;
      return createTextChunks(fields, source, map[0], TEXT_LIMITS);
    }
    case 'fence':
    case 'code_block':
      return createVerbatimChunks('code', content, map[0]);
    case 'table_open':
      return createTableChunks(tokens, index);
    case 'hr':
      return [{type: 'divider', text: '', line: map[0], column: 0}];
    default:
      return [];
  }
}
