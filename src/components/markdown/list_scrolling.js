import {estimateMatchPosition} from '../../markdown/find';
import {findRowIndex} from '../../markdown/rows';
import {SPACING} from '../../theme/layout';

// A fraction of the list's height, which keeps the match above the keyboard.
const MATCH_VIEW_POSITION = 0.25;
// A row that shows less than this shows no readable text.
const MIN_VISIBLE_HEIGHT = SPACING.lg;

/** Returns the source offset of the first row that the FlashList `list` shows. */
export function getFirstVisibleOffset(list, rows) {
  const scrollY =
    list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  if (scrollY <= 0 || rows.length === 0) {
    return 0;
  }
  const index = Math.max(list.getFirstVisibleIndex(), 0);
  const {y, height} = list.getLayout(index);
  const isReadable = y + height - scrollY >= MIN_VISIBLE_HEIGHT;
  return rows[isReadable ? index : Math.min(index + 1, rows.length - 1)].offset;
}

export function scrollToSourceOffset(list, rows, sourceOffset) {
  const index = findRowIndex(rows, sourceOffset);
  if (index === 0) {
    list.scrollToTop({animated: false});
  } else {
    list.scrollToIndex({index, animated: false});
  }
}

export function scrollToMatch(list, rows, match) {
  // `viewPosition` aligns that fraction of the row with the same fraction of
  // the list, and `viewOffset` moves it from there. No row height is needed.
  const viewPosition = estimateMatchPosition(rows, match);
  const {height} = list.getWindowSize();
  list.scrollToIndex({
    index: match.rowIndex,
    viewPosition,
    viewOffset: (viewPosition - MATCH_VIEW_POSITION) * height,
    animated: false,
  });
}
