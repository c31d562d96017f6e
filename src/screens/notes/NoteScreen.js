import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import {observer} from 'mobx-react';
import {useStores} from '../../components/common/app_context';
import {FilledButton} from '../../components/common/button';
import {ScreenContainer} from '../../components/common/screen_container';
import {StatusPage} from '../../components/common/status_page';
import {ScreenHeader} from '../../components/header/screen_header';
import {LockedContent} from '../../components/lock/locked_content';
import {EditorPane} from '../../components/open_note/editor_pane';
import {FAILURE_MESSAGES} from '../../components/open_note/note_messages';
import {PreviewPane} from '../../components/open_note/preview_pane';
import {useDraft} from '../../components/open_note/use_draft';

function describeUnavailableNote({summary}) {
  if (summary === null) {
    return {
      title: 'This note can’t be opened',
      message: 'It may have been deleted on another device.',
    };
  }
  return {title: summary.title, message: FAILURE_MESSAGES[summary.failureCode]};
}

export const NoteScreen = observer(({navigation, route}) => {
  const {openNoteStore} = useStores();
  const draft = useDraft(route.params);
  const view = draft?.view ?? 'loading';

  if (view === 'editor') {
    return <EditorPane draft={draft} />;
  }
  if (view === 'preview') {
    return <PreviewPane draft={draft} />;
  }
  return (
    <ScreenContainer>
      <ScreenHeader />
      {view === 'locked' && (
        <LockedContent
          onUnlock={() => openNoteStore.requestAccess(draft)}
          title={draft.summary.title}
        />
      )}
      {view === 'unavailable' && (
        <StatusPage icon={FileWarning} {...describeUnavailableNote(draft)}>
          <FilledButton
            label="Back to notes"
            onPress={() => navigation.popToTop()}
          />
        </StatusPage>
      )}
    </ScreenContainer>
  );
});
