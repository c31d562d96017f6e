import {FlashList} from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {findMatches} from '../../markdown/find';
import {findRowIndex, parseRows} from '../../markdown/rows';
import {SPACING} from '../../theme/layout';
import {
  getFirstVisibleOffset,
  scrollToMatch,
  scrollToSourceOffset,
} from './list_scrolling';
import {RenderImageContext} from './markdown_image';
import {PreviewRow} from './preview_row';
import {PreviewSurface} from './preview_surface';
import {getRowGap} from './row_layout';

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
  footer,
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
  const isLive = variant === 'live';
  const listRef = useRef(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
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
  useLayoutEffect(() => {
    onMatchCountChange?.(matches.length);
  }, [matches.length, onMatchCountChange]);

  // The list scrolls when another match is selected, not when `content` changes.
  const scrollToActiveMatch = useLatestCallback(async () => {
    if (activeMatch && listRef.current) {
      await scrollToMatch(listRef.current, rows, activeMatch);
    }
  });
  useEffect(() => {
    if (isListLoaded) {
      // A long jump can stop short, because rows are measured as they mount.
      // The second attempt can run after the list has unmounted.
      scrollToActiveMatch().then(scrollToActiveMatch);
    }
  }, [isListLoaded, findQuery, activeMatchIndex, scrollToActiveMatch]);

  useImperativeHandle(ref, () => ({
    getFirstVisibleOffset: () => getFirstVisibleOffset(listRef.current, rows),
    scrollToOffset: offset =>
      scrollToSourceOffset(listRef.current, rows, offset),
  }));

  const toggleCheckbox = useLatestCallback(onToggleCheckbox);
  const openLink = useLatestCallback(({url, noteLink}) =>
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
    <PreviewSurface isLive={isLive}>
      <RenderImageContext value={renderImage}>
        <FlashList
          contentContainerStyle={{paddingBottom: bottomPadding}}
          data={rows}
          getItemType={getRowType}
          initialScrollIndex={initialRowIndex}

          keyboardShouldPersistTaps={isLive ? 'always' : 'handled'}
          keyExtractor={getRowKey}
          ListFooterComponent={
            footer ? <View style={styles.footer}>{footer}</View> : null
          }
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          onLoad={() => setIsListLoaded(true)}
          onScrollBeginDrag={isLive ? undefined : Keyboard.dismiss}
          ref={listRef}
          renderItem={renderRow}
        />
      </RenderImageContext>
    </PreviewSurface>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: SPACING.xl, paddingTop: SPACING.md},
  header: {
    minHeight: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
});
