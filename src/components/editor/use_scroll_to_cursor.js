import debounce from 'lodash/debounce';
import {useLayoutEffect, useMemo, useRef} from 'react';
import {Platform} from 'react-native';

// The height changes on each frame of the keyboard's animation, and the tap
// that opens the keyboard reports its selection during that time.
const LAYOUT_DEBOUNCE_MS = 150;

/**
 * Scrolls to the initial cursor, and returns an `onLayout` handler that keeps
 * the cursor visible when the keyboard or the live preview shrinks the input.
 * Android does the latter itself. On iOS, React Native scrolls to the cursor
 * only when it sets the text, the focus or the selection.
 */
export function useScrollToCursor(inputRef, session) {
  const heightRef = useRef(0);
  const scrollToCursor = useMemo(
    () =>
      debounce(() => {
        const {start, end} = session.getSnapshot().selection;
        inputRef.current.setSelection(start, end);
      }, LAYOUT_DEBOUNCE_MS),
    [inputRef, session],
  );
  useLayoutEffect(() => scrollToCursor.cancel, [scrollToCursor]);

  // `autoFocus` scrolls before the initial selection is applied, so focus again.
  useLayoutEffect(() => {
    if (session.getCursorOffset() > 0) {
      inputRef.current.blur();
      inputRef.current.focus();
    }
  }, [inputRef, session]);

  return function handleLayout(event) {
    const {height} = event.nativeEvent.layout;
    if (Platform.OS === 'ios' && height < heightRef.current) {
      scrollToCursor();
    }
    heightRef.current = height;
  };
}
