import {FlashList} from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {findMatches} from '../../markdown/find';
import {findRowIndex, parseRows} from '../../markdown/rows';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {RenderImageContext} from './markdown_image';
import {PreviewRow} from './preview_row';
import {getRowGap} from './row_layout';
import {useMatchScrolling} from './use_match_scrolling';
import {useStableCallback} from './use_stable_callback';

function getRowKey(_, index) {
  return String(index);
}

function getRowType(row) {
  return row.type;
}

/**
 * Renders markdown `content` as a virtualised list. `variant` is 'page' or
 * 'live'. Without `onToggleCheckbox` the checkboxes are read-only. Every offset,
 * in props and in the methods of `ref`, is an index into `content`.
 */
export function MarkdownPreview({
  ref,
  content,
  title,
  header,
  variant = 'page',
  bottomPadding = SPACING.lg,
  initialOffset = 0,
  findQuery = '',
  activeMatchIndex = 0,
  renderImage,
  onToggleCheckbox,
  onOpenUrl,
  onOpenNoteLink,
  onMatchCountChange,
}) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const rows = useMemo(() => parseRows(content, title), [content, title]);
  // Starting at row 0 would scroll the header out of view.
  const [initialRowIndex] = useState(
    () => findRowIndex(rows, initialOffset) || undefined,
  );

  const matches = useMemo(
    () => findMatches(rows, findQuery),
    [rows, findQuery],
  );
  const matchesByRow = useMemo(() => groupBy(matches, 'rowIndex'), [matches]);
  const activeMatch = matches[activeMatchIndex];
  const handleListLoad = useMatchScrolling({
    listRef,
    activeMatch,
    findQuery,
    activeMatchIndex,
  });
  useLayoutEffect(() => {
    onMatchCountChange?.(matches.length);
  }, [matches.length, onMatchCountChange]);

  useImperativeHandle(ref, () => ({
    getFirstVisibleOffset: () =>
      rows[listRef.current.getFirstVisibleIndex()]?.offset ?? 0,
    scrollToOffset(sourceOffset) {
      const index = findRowIndex(rows, sourceOffset);
      if (index === 0) {
        listRef.current.scrollToTop({animated: false});
      } else {
        listRef.current.scrollToIndex({index, animated: false});
      }
    },
  }));

  const toggleCheckbox = useStableCallback(onToggleCheckbox);
  const openLink = useStableCallback(({url, noteLink}) =>
    url ? onOpenUrl(url) : onOpenNoteLink(noteLink),
  );

  const renderRow = ({item: row, index}) => (
    <PreviewRow
      activeMatch={activeMatch?.rowIndex === index ? activeMatch : undefined}
      gap={getRowGap(row, rows[index - 1])}
      matches={matchesByRow[index]}
      onOpenLink={openLink}
      onToggleCheckbox={onToggleCheckbox && toggleCheckbox}
      row={row}
    />
  );

  return (
    <View style={styles[variant]}>
      <RenderImageContext value={renderImage}>
        <FlashList
          contentContainerStyle={{paddingBottom: bottomPadding}}
          data={rows}
          getItemType={getRowType}
          initialScrollIndex={initialRowIndex}
          keyboardDismissMode={variant === 'live' ? 'none' : 'on-drag'}
          keyboardShouldPersistTaps={variant === 'live' ? 'always' : 'handled'}
          keyExtractor={getRowKey}
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          onLoad={handleListLoad}
          ref={listRef}
          renderItem={renderRow}
        />
      </RenderImageContext>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    page: {backgroundColor: colors.background, flex: 1},
    live: {
      backgroundColor: colors.noteSurface,
      borderTopLeftRadius: RADIUS.floatingButton,
      borderTopRightRadius: RADIUS.floatingButton,
      flex: 1,
      overflow: 'hidden',
    },
    header: {paddingBottom: SPACING.md, paddingHorizontal: SPACING.xl},
  });
}
