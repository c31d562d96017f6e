import {useEffect, useState} from 'react';
import {useStableCallback} from './use_stable_callback';

// A fraction of the list's height, which keeps the match above the keyboard.
const MATCH_VIEW_POSITION = 0.25;

/**
 * Scrolls the list to `activeMatch` when the user selects another match, and not
 * when the text changes. Returns the list's `onLoad` handler, because the list
 * cannot scroll before its first layout.
 */
export function useMatchScrolling({
  listRef,
  activeMatch,
  findQuery,
  activeMatchIndex,
}) {
  const [isListLoaded, setIsListLoaded] = useState(false);

  const scrollToActiveMatch = useStableCallback(() => {
    if (!activeMatch) {
      return;
    }
    // `viewPosition` aligns that fraction of the row with the same fraction of
    // the list, and `viewOffset` moves it from there. No row height is needed.
    const {rowIndex, relativePosition} = activeMatch;
    const {height} = listRef.current.getWindowSize();
    listRef.current.scrollToIndex({
      index: rowIndex,
      viewPosition: relativePosition,
      viewOffset: (relativePosition - MATCH_VIEW_POSITION) * height,
      animated: false,
    });
  });

  useEffect(() => {
    if (isListLoaded) {
      scrollToActiveMatch();
    }
  }, [isListLoaded, findQuery, activeMatchIndex, scrollToActiveMatch]);

  return () => setIsListLoaded(true);
}
