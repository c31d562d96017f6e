import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {FormattingToolbar} from '../keyboard/formatting_toolbar';
import {NoteTextInput} from './note_text_input';
import {useEditorSession} from './use_editor_session';
import {useScrollToCursor} from './use_scroll_to_cursor';

/**
 * The markdown input with its toolbar. It must reach the bottom of the window,
 * where it makes room for the keyboard.
 *
 * `initialText` and `initialCursorOffset` are read at mount; pass later changes
 * to `ref.replaceText`. `onChangeText(text)` returns false to refuse an edit.
 * All texts and offsets have the note's own line endings.
 */
export function NoteEditor({ref, livePreview, onInsertImage, ...sessionProps}) {
  const {session, snapshot} = useEditorSession(sessionProps);
  const {width, height} = useWindowDimensions();
  const inputRef = useRef(null);
  const handleInputLayout = useScrollToCursor(inputRef, session);
  const handleInsertImage = useLatestCallback(() => onInsertImage());
  const handleToggleFormat = useLatestCallback(format =>
    focusSession().toggleFormat(format),
  );

  function focusSession() {
    inputRef.current.focus();
    return session;
  }

  useImperativeHandle(ref, () => ({
    undo: () => focusSession().undo(),
    redo: () => focusSession().redo(),
    insertBlock: markdown => focusSession().insertBlock(markdown),

    replaceText: text => session.replaceText(text),
  }));

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, width > height && styles.landscape]}>
        <View style={styles.fill}>
          <NoteTextInput
            ref={inputRef}
            onChangeText={text => session.handleTextChange(text)}
            onLayout={handleInputLayout}
            onSelectionChange={event =>
              session.handleSelectionChange(event.nativeEvent.selection)
            }
            selection={snapshot.requestedSelection}
            value={snapshot.text}
          />
        </View>
        {livePreview && <View style={styles.fill}>{livePreview}</View>}
      </View>
      <FormattingToolbar
        activeFormats={snapshot.activeFormats}
        onInsertImage={handleInsertImage}
        onToggleFormat={handleToggleFormat}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  landscape: {flexDirection: 'row'},
});
