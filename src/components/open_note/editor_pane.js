import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {reaction, untracked} from 'mobx';
import {observer} from 'mobx-react';
import {useLayoutEffect, useRef, useState} from 'react';
import {useStores} from '../common/app_context';
import {DoubleTapGuard} from '../common/double_tap_guard';
import {ScreenContainer} from '../common/screen_container';
import {NoteEditor} from '../editor/note_editor';
import {EditorHeader} from '../header/editor_header';
import {LivePreview} from './live_preview';
import {NoteBanner} from './note_banner';

const IMAGE_SOURCES = [
  {id: 'library', title: 'Choose from library', icon: Images},
  {id: 'camera', title: 'Take a photo', icon: Camera},
];

export const EditorPane = observer(({draft}) => {
  const navigation = useNavigation();
  const {dialogStore, imageStore, preferenceStore} = useStores();
  const editorRef = useRef(null);
  const [history, setHistory] = useState({canUndo: false, canRedo: false});
  // Untracked, so that a keystroke does not render this component again.
  const [initialText, initialCursorOffset] = untracked(() => [
    draft.text,
    draft.cursorOffset,
  ]);

  useLayoutEffect(
    () =>
      reaction(
        () => draft.replacementCount,
        () => editorRef.current.replaceText(draft.text),
      ),
    [draft],
  );

  async function insertImages() {
    const source = await dialogStore.askOption({
      title: 'Insert image',
      options: IMAGE_SOURCES,
    });
    const markdown = source && (await imageStore.pickImages(source.id, draft));
    if (!markdown) {
      return;
    }
    // A locked note closes its editor when the camera stays open for a minute.
    if (editorRef.current) {
      editorRef.current.insertBlock(markdown);
    } else {
      draft.setText(`${draft.text}\n\n${markdown}`);
    }
  }

  async function finishEditing() {
    await draft.save();
    if (draft.localId !== null) {
      draft.stopEditing();
    } else if (!draft.hasUnsavedEdits) {
      navigation.goBack();
    }
  }

  return (
    <ScreenContainer>
      <EditorHeader
        draft={draft}
        history={history}
        onDone={finishEditing}
        onRedo={() => editorRef.current.redo()}
        onUndo={() => editorRef.current.undo()}
      />
      <NoteBanner draft={draft} />
      <NoteEditor
        initialCursorOffset={initialCursorOffset}
        initialText={initialText}
        livePreview={
          preferenceStore.hasLivePreview && <LivePreview draft={draft} />
        }
        onChangeText={draft.setText}
        onCursorChange={draft.setCursorOffset}
        onHistoryChange={setHistory}
        onInsertImage={insertImages}
        ref={editorRef}
      />
      <DoubleTapGuard />
    </ScreenContainer>
  );
});
