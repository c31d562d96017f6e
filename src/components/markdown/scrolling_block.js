import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {estimateWidth} from '../../markdown/text_length';
import {RADIUS, SPACING} from '../../theme/layout';
import {TEXT_STYLES} from '../../theme/typography';
import {useStyles} from '../../theme/use_styles';
import {isRowReversed} from './row_layout';
import {getCellWidth} from './table';

// A longer line wraps, which bounds the size of the native text view.
const MAX_TEXT_WIDTH = 2000;
const CODE_CHARACTER_WIDTH = 0.6 * TEXT_STYLES.code.fontSize;
const CHARACTERS_BEFORE_MATCH = 16;

function getTextScrollX(row, match, fontScale) {
  const lineBeforeMatch = row.text.slice(0, match.start).split('\n').at(-1);
  const hiddenCount = estimateWidth(lineBeforeMatch) - CHARACTERS_BEFORE_MATCH;
  return Math.max(hiddenCount, 0) * CODE_CHARACTER_WIDTH * fontScale;
}

function findColumnIndex(tokens, match) {
  const textToken = findLast(
    tokens,
    ({meta}) => meta?.textOffset <= match.start,
  );
  const cellToken = findLast(
    tokens,
    {type: 'td_open'},
    tokens.indexOf(textToken),
  );
  return cellToken.meta.columnIndex;
}

/** Returns the position that shows `match`, or else the start of the block. */
function getScrollX({row, tokens, match, fontScale}) {
  if (row.type !== 'table') {
    return match ? getTextScrollX(row, match, fontScale) : 0;
  }
  const columnIndex = match ? findColumnIndex(tokens, match) : 0;
  const precedingWidths = isRowReversed(row)
    ? row.columnWidths.slice(columnIndex + 1)
    : row.columnWidths.slice(0, columnIndex);
  return sumBy(precedingWidths, width => getCellWidth(width, fontScale));
}

/** The frame of code, front matter or a table. Its chunks join without a seam. */
export function ScrollingBlock({row, tokens, activeMatch, children}) {
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);

  const scrollX = getScrollX({row, tokens, match: activeMatch, fontScale});
  useEffect(() => {
    if (contentWidth > 0) {
      scrollViewRef.current.scrollTo({x: scrollX, animated: false});
    }
  }, [scrollX, contentWidth]);

  const isTable = row.type === 'table';
  const textStyle = [
    styles.text,
    row.isFirstChunk && styles.textTop,
    row.isLastChunk && styles.textBottom,
  ];
  return (
    <View
      style={[
        styles.frame,
        row.type === 'code' && styles.codeFrame,
        row.isFirstChunk && styles.frameTop,
        row.isLastChunk && styles.frameBottom,
      ]}>
      <ScrollView
        contentContainerStyle={styles.content}
        horizontal
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={width => setContentWidth(width)}
        ref={scrollViewRef}>
        <View
          role={isTable ? 'table' : undefined}
          style={isTable ? styles.content : textStyle}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    frame: {
      borderColor: colors.outlineVariant,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      overflow: 'hidden',
    },
    codeFrame: {
      backgroundColor: colors.surfaceVariant,
      borderColor: colors.surfaceVariant,
    },
    frameTop: {
      borderTopLeftRadius: RADIUS.block,
      borderTopRightRadius: RADIUS.block,
      borderTopWidth: 1,
    },
    frameBottom: {
      borderBottomLeftRadius: RADIUS.block,
      borderBottomRightRadius: RADIUS.block,
      borderBottomWidth: 1,
    },
    content: {flexGrow: 1},
    text: {maxWidth: MAX_TEXT_WIDTH, paddingHorizontal: SPACING.md},
    textTop: {paddingTop: SPACING.md},
    textBottom: {paddingBottom: SPACING.md},
  });
}
