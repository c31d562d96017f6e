import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {parseRowContent} from '../../markdown/row_content';
import {SPACING} from '../../theme/layout';
import {ContainerMarker} from './container_marker';
import {RowBody} from './row_body';
import {CHECKLIST_PADDING, isRowReversed} from './row_layout';

function Row({row, gap, matches, activeMatch, onOpenLink, onToggleCheckbox}) {
  const {tokens, text} = parseRowContent(row);
  return (
    <View style={[styles.row, isRowReversed(row) && styles.reversedRow]}>
      {row.containers.map((_, depth) => (
        <ContainerMarker
          depth={depth}
          gap={gap}
          key={depth}
          label={text}
          onToggleCheckbox={onToggleCheckbox}
          row={row}
        />
      ))}
      <View
        style={[
          styles.body,
          row.hasCheckbox && styles.checklistBody,
          {marginTop: gap},
        ]}>
        <RowBody
          activeMatch={activeMatch}
          matches={matches}
          onOpenLink={onOpenLink}
          row={row}
          tokens={tokens}
        />
      </View>
    </View>
  );
}

// Each edit creates new row objects, so the props are compared by value.
export const PreviewRow = memo(Row, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.xl},
  reversedRow: {flexDirection: 'row-reverse'},
  body: {flex: 1, gap: SPACING.md},
  checklistBody: {paddingVertical: CHECKLIST_PADDING},
});
