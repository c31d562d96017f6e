import clamp from 'lodash/clamp';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';

// Rows are laid out independently, so each cell gets the width that its column
// is estimated to need. The limits are in Latin characters.
const CHARACTER_WIDTH_POINTS = 9;
const MIN_COLUMN_WIDTH = 3;
const MAX_COLUMN_WIDTH = 24;

const CELL_VERTICAL_PADDING = 10;

export function getCellWidth(columnWidth, fontScale) {
  // The extra character allows for a short word of wide letters.
  const characterCount = clamp(
    columnWidth + 1,
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  return characterCount * CHARACTER_WIDTH_POINTS * fontScale + 2 * SPACING.md;
}

export function TableRow({isHeader, isReversed, children}) {
  const styles = useStyles(createStyles);
  return (
    <View
      role="row"
      style={[
        isReversed ? styles.reversedRow : styles.row,
        isHeader ? styles.headerRow : styles.bodyRow,
      ]}>
      {children}
    </View>
  );
}

export function TableCell({isHeader, columnWidth, children}) {
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const width = getCellWidth(columnWidth, fontScale);
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      style={[styles.cell, {width}]}>
      {children}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {flexDirection: 'row'},
    reversedRow: {flexDirection: 'row-reverse'},
    headerRow: {backgroundColor: colors.surfaceVariant},
    bodyRow: {borderTopColor: colors.outlineVariant, borderTopWidth: 1},
    cell: {
      flexGrow: 1,
      paddingHorizontal: SPACING.md,
      paddingVertical: CELL_VERTICAL_PADDING,
    },
  });
}
