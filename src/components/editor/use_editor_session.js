import {useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {EditorSession} from '../../markdown/editing/EditorSession';

/** Creates an `EditorSession` at mount, and returns it with its current snapshot. */
export function useEditorSession({
  initialText,
  initialCursorOffset,
  onChangeText,
  onCursorChange,
  onHistoryChange,
}) {
  const handleChangeText = useLatestCallback(onChangeText);
  const handleUpdate = useLatestCallback(publishSnapshot);
  const [session] = useState(
    () =>
      new EditorSession({
        sourceText: initialText,
        cursorOffset: initialCursorOffset ?? initialText.length,
        onChangeText: handleChangeText,
        onUpdate: handleUpdate,
      }),
  );
  const [snapshot, setSnapshot] = useState(() => session.getSnapshot());
  const publishedSnapshotRef = useRef(snapshot);

  function publishSnapshot() {
    const previous = publishedSnapshotRef.current;
    const current = session.getSnapshot();
    publishedSnapshotRef.current = current;
    setSnapshot(current);

    const {cursorOffset, canUndo, canRedo} = current;
    if (cursorOffset !== previous.cursorOffset) {
      onCursorChange?.(cursorOffset);
    }
    if (canUndo !== previous.canUndo || canRedo !== previous.canRedo) {
      onHistoryChange?.({canUndo, canRedo});
    }
  }

  return {session, snapshot};
}
