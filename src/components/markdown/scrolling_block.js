import {ScrollView, StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';

/** The frame of code, front matter or a table. Its chunks join without a seam. */
export function ScrollingBlock({row, children}) {
  const styles = useStyles(createStyles);
  const isTable = row.type === 'table';
  return (
    <View
      style={[
        styles.frame,
        row.type === 'code' && styles.codeFrame,
        row.isFirstChunk && styles.frameTop,
        row.isLastChunk && styles.frameBottom,
      ]}>
      {/* The key resets the scroll position when the list recycles the row. */}
      <ScrollView
        contentContainerStyle={styles.content}
        horizontal
        key={row.line}
        keyboardShouldPersistTaps="handled">
        <View
          role={isTable ? 'table' : undefined}
          style={
            isTable
              ? styles.content
              : [
                  styles.text,
                  row.isFirstChunk && styles.textTop,
                  row.isLastChunk && styles.textBottom,
                ]
          }>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

// A longer line wraps, because iOS draws nothing for a very wide text view.
const MAX_TEXT_WIDTH = 2000;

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
