import {Fragment} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Markdown, {
  AstRenderer,
  tokensToAST,
} from 'react-native-markdown-display';
import {getLinkAction} from '../../markdown/note_links';
import {markdownIt} from '../../markdown/parser';
import {FONTS, TEXT_STYLES} from '../../theme/typography';
import {useStyles} from '../../theme/use_styles';
import {splitByRanges} from '../../utils/search_text';
import {BlockText, getFontFamily} from './block_text';
import {MarkdownImage} from './markdown_image';
import {isRowReversed} from './row_layout';
import {ScrollingBlock} from './scrolling_block';
import {TableCell, TableRow} from './table';

const SCROLLING_ROW_TYPES = ['code', 'frontMatter', 'table'];

function renderHighlights(node, {matches, activeMatch, styles}) {
  const {textOffset} = node.sourceMeta;
  const ranges = matches
    .map(match => ({
      start: match.start - textOffset,
      end: match.end - textOffset,
      isActive: match === activeMatch,
    }))
    .filter(({start, end}) => end > 0 && start < node.content.length);
  return splitByRanges(node.content, ranges).map(({text, range}, index) =>
    range ? (
      <Text
        key={index}
        style={range.isActive ? styles.activeMatch : styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/**
 * These replace all of the library's rules, which load any image and open any
 * URL. Keys are node indices, because `node.key` changes with each parse.
 */
function createRules({row, matches, activeMatch, onOpenLink, styles}) {
  const renderText = node =>
    renderHighlights(node, {matches, activeMatch, styles});
  const renderEmphasis = (node, children, parentNodes) => (
    <Text
      key={node.index}
      style={{fontFamily: getFontFamily(row, [node, ...parentNodes])}}>
      {children}
    </Text>
  );
  return {
    body: (_, children) => children,
    textgroup: (node, children, parentNodes) => (
      <BlockText key={node.index} parentNodes={parentNodes} row={row}>
        {children}
      </BlockText>
    ),
    text: node => <Fragment key={node.index}>{renderText(node)}</Fragment>,
    softbreak: () => '\n',
    hardbreak: () => '\n',
    strong: renderEmphasis,
    em: renderEmphasis,
    s: (node, children) => (
      <Text key={node.index} style={styles.strikethrough}>
        {children}
      </Text>
    ),
    code_inline: node => (
      <Text
        key={node.index}
        style={[styles.code, !row.level && styles.smallCode]}>
        {renderText(node)}
      </Text>
    ),
    link: (node, children) => {
      const action = getLinkAction(node.attributes);
      if (!action) {
        return <Fragment key={node.index}>{children}</Fragment>;
      }
      return (
        <Text
          key={node.index}
          onPress={() => onOpenLink(action)}
          role="link"
          style={styles.link}>
          {children}
        </Text>
      );
    },
    image: ({index, sourceMeta: {source, alt}}) => (
      <MarkdownImage alt={alt} key={`${index} ${source}`} source={source} />
    ),
    tr: ({index, sourceMeta: {isHeader}}, children) => (
      <TableRow isHeader={isHeader} isReversed={isRowReversed(row)} key={index}>
        {children}
      </TableRow>
    ),
    td: ({index, sourceMeta: {isHeader, columnIndex}}, children) => (
      <TableCell
        columnWidth={row.columnWidths[columnIndex]}
        isHeader={isHeader}
        key={index}>
        {children}
      </TableCell>
    ),
  };
}

/** Renders the `tokens` from `parseRowContent`, with `matches` highlighted. */
export function RowBody({row, tokens, matches = [], activeMatch, onOpenLink}) {
  const styles = useStyles(createStyles);
  if (row.type === 'divider') {
    return <View role="separator" style={styles.divider} />;
  }
  const rules = createRules({row, matches, activeMatch, onOpenLink, styles});
  // Without `markdownit`, the library constructs an unused parser on each render.
  const body = (
    <Markdown markdownit={markdownIt} renderer={new AstRenderer(rules, {})}>
      {tokensToAST(tokens)}
    </Markdown>
  );
  // The key resets the scroll position when the list recycles the row.
  return SCROLLING_ROW_TYPES.includes(row.type) ? (
    <ScrollingBlock
      activeMatch={activeMatch}
      key={row.line}
      row={row}
      tokens={tokens}>
      {body}
    </ScrollingBlock>
  ) : (
    body
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    divider: {backgroundColor: colors.outlineVariant, height: 1},
    strikethrough: {textDecorationLine: 'line-through'},
    code: {backgroundColor: colors.surfaceVariant, fontFamily: FONTS.monospace},
    smallCode: {fontSize: TEXT_STYLES.excerpt.fontSize},
    link: {color: colors.primary, textDecorationLine: 'underline'},
    match: {backgroundColor: colors.searchHighlight, color: colors.onSurface},
    activeMatch: {backgroundColor: colors.accent, color: colors.onAccent},
  });
}
