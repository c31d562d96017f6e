import findLastIndex from 'lodash/findLastIndex';
import {createVerbatimChunks, readBlockChunks} from './block_chunks';
import {CHECKBOX_MARK, getCheckboxOffset, readCheckbox} from './checkboxes';
import {getFrontMatterText} from './front_matter';
import {getLineOffsets} from './line_offsets';
import {parseBlocks} from './parser';
import {isRightToLeftText} from './text_direction';
import {isTitleInFirstLine} from './title';

/** Flattens the nested block tokens of `content` into rows. */
class RowBuilder {
  rows = [];
  lists = [];
  containers = [];
  continuedCount = 0;

  constructor(content, references) {
    this.content = content;
    this.references = references;
    this.lineOffsets = getLineOffsets(content);
  }

  addToken(tokens, index) {
    const token = tokens[index];
    switch (token.type) {
      case 'bullet_list_open':
      case 'ordered_list_open':
        this.lists.push({
          isOrdered: token.tag === 'ol',
          firstNumber: token.attrGet('start') ?? 1,
          itemCount: 0,
        });
        break;
      case 'bullet_list_close':
      case 'ordered_list_close':
        this.lists.pop();
        break;
      case 'list_item_open':
        this.openListItem(token.map[0], readCheckbox(tokens, index));
        break;
      case 'blockquote_open':
        this.containers.push({type: 'quote', line: token.map[0]});
        break;
      case 'list_item_close':
      case 'blockquote_close':
        this.closeContainer();
        break;
      default:
        this.addRows(readBlockChunks(tokens, index));
    }
  }

  openListItem(line, checkbox) {
    const list = this.lists.at(-1);
    this.containers.push({
      type: 'listItem',
      line,
      list,
      index: list.itemCount,
      depth: this.lists.length - 1,
      checkbox: checkbox && {
        isChecked: checkbox.isChecked,
        offset: getCheckboxOffset(
          this.content,
          this.lineOffsets[checkbox.line],
        ),
      },
    });
    list.itemCount++;
  }

  closeContainer() {
    const isEmpty = this.continuedCount < this.containers.length;
    if (isEmpty) {
      const {line} = this.containers.at(-1);
      this.addRows([{type: 'paragraph', text: '', line, column: 0}]);
    }
    this.containers.pop();
    this.continuedCount = this.containers.length;
  }

  addRows(chunks) {
    chunks.forEach((chunk, index) => {
      const {containers, continuedCount} = this;
      const isContainerStart = continuedCount < containers.length;
      const hasCheckbox = isContainerStart && !!containers.at(-1).checkbox;
      const text = hasCheckbox
        ? chunk.text.replace(CHECKBOX_MARK, '')
        : chunk.text;
      const isBlockContinued =
        index > 0 || continuedCount > 0 || containers[0]?.index > 0;
      this.rows.push({
        ...chunk,
        text,
        offset: this.lineOffsets[chunk.line] + chunk.column,
        references: this.references,
        containers: containers.slice(),
        continuedCount,
        hasCheckbox,
        isFirstChunk: index === 0,
        isLastChunk: index === chunks.length - 1,
        // All rows of a top-level block take the direction of its first row.
        isRightToLeft: isBlockContinued
          ? this.rows.at(-1).isRightToLeft
          : isRightToLeftText(text),
      });
      this.continuedCount = containers.length;
    });
  }
}

/**
 * Splits a note into the rows of the preview's virtualised list. A row is one
 * leaf block, or one chunk of a long one, and has:
 * - `type`: title, frontMatter, heading, paragraph, code, table or divider
 * - `text`: its source without block marks, which `parseRowContent` parses
 * - `offset`: where it starts in `content`
 * - `containers`: the quotes and list items around it, outermost first
 * - `continuedCount`: how many of `containers` began in an earlier row
 *
 * `title` becomes the first row unless the first line already says it.
 */
export function parseRows(content, title) {
  const {tokens, references} = parseBlocks(content);
  const builder = new RowBuilder(content, references);
  if (title && !isTitleInFirstLine(title, content)) {
    builder.addRows([
      {type: 'title', level: 1, text: title, line: 0, column: 0},
    ]);
  }
  const frontMatter = getFrontMatterText(content);
  if (frontMatter) {
    builder.addRows(createVerbatimChunks('frontMatter', frontMatter, 0));
  }
  tokens.forEach((_, index) => builder.addToken(tokens, index));
  return builder.rows;
}

/** Returns the index of the row that displays `offset` of the content. */
export function findRowIndex(rows, offset) {
  const index = findLastIndex(rows, row => row.offset <= offset);
  // The title row shares offset 0 with the first block.
  return index === -1 || rows[index].offset === 0 ? 0 : index;
}
