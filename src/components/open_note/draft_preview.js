import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {useStores} from '../common/app_context';
import {NoteImage} from '../images/note_image';
import {MarkdownPreview} from '../markdown/markdown_preview';

/** A markdown preview whose links and images belong to the open note. */
export const DraftPreview = observer(
  ({draft, previewRef, onOpenImage, ...previewProps}) => {
    const navigation = useNavigation();
    const {openNoteStore} = useStores();
    const category = draft.startCategory;
    const {remoteId} = draft.summary;

    const renderImage = useCallback(
      image => (
        <NoteImage
          {...image}
          category={category}
          onOpen={onOpenImage}
          remoteId={remoteId}
        />
      ),
      [category, onOpenImage, remoteId],
    );

    async function openLinkedNote(link) {
      const localId = await openNoteStore.findLinkedNote(link, category);
      await draft.save();
      if (localId && localId !== draft.localId && navigation.isFocused()) {
        navigation.push('Note', {localId});
      }
    }

    return (
      <MarkdownPreview
        onOpenNoteLink={openLinkedNote}
        onOpenUrl={openNoteStore.openUrl}
        ref={previewRef}
        renderImage={renderImage}
        {...previewProps}
      />
    );
  },
);
