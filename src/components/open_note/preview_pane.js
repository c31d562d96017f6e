import {useIsFocused} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {FLOATING_BUTTON_CLEARANCE} from '../../theme/layout';
import {AppText} from '../common/app_text';
import {DoubleTapGuard} from '../common/double_tap_guard';
import {FloatingButton} from '../common/floating_button';
import {Underlay} from '../common/overlay';
import {ScreenContainer} from '../common/screen_container';
import {useBackHandler} from '../common/use_back_handler';
import {useBottomPadding} from '../common/use_bottom_padding';
import {PreviewHeader} from '../header/preview_header';
import {ImageViewer} from '../images/image_viewer';
import {FindBar} from '../markdown/find_bar';
import {useFind} from '../markdown/use_find';
import {DraftPreview} from './draft_preview';
import {NoteBanner} from './note_banner';
import {NoteDetails} from './note_details';

export const PreviewPane = observer(({draft}) => {
  const previewRef = useRef(null);
  const find = useFind(draft.searchQuery);
  const [isFinding, setIsFinding] = useState(false);
  const [openImage, setOpenImage] = useState(null);
  const {paddingBottom} = useBottomPadding(FLOATING_BUTTON_CLEARANCE);
  const isFocused = useIsFocused();
  const {summary} = draft;

  function closeFindBar() {
    find.setQuery('');
    setIsFinding(false);
  }

  useBackHandler(closeFindBar, isFinding && isFocused);

  return (
    <>
      <Underlay isCovered={openImage !== null}>
        <ScreenContainer>
          {isFinding ? (
            <FindBar
              autoFocus={find.query === ''}
              find={find}
              onClose={closeFindBar}
            />
          ) : (
            <PreviewHeader draft={draft} onFind={() => setIsFinding(true)} />
          )}
          <NoteBanner draft={draft} />
          <DraftPreview
            activeMatchIndex={find.activeMatchIndex}
            bottomPadding={paddingBottom}
            content={draft.text}
            draft={draft}
            findQuery={find.query}
            footer={
              draft.text === '' && (
                <AppText color="onSurfaceVariant" variant="note">
                  Nothing here yet.
                </AppText>
              )
            }
            header={<NoteDetails note={summary} />}
            initialOffset={draft.cursorOffset}
            onMatchCountChange={find.setMatchCount}
            onOpenImage={setOpenImage}
            onToggleCheckbox={
              summary.readonly ? undefined : draft.toggleCheckbox
            }
            previewRef={previewRef}
            title={draft.getCurrentNote().title}
          />
          {!summary.readonly && (
            <FloatingButton
              icon={Pencil}
              label="Edit"
              onPress={() =>
                draft.startEditing(previewRef.current.getFirstVisibleOffset())
              }
            />
          )}
          <DoubleTapGuard />
        </ScreenContainer>
      </Underlay>
      {openImage && (
        <ImageViewer image={openImage} onClose={() => setOpenImage(null)} />
      )}
    </>
  );
});
