import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useStores} from '../../components/common/app_context';
import {ScreenContainer} from '../../components/common/screen_container';
import {useBackHandler} from '../../components/common/use_back_handler';
import {SearchHeader} from '../../components/header/search_header';
import {SelectionHeader} from '../../components/header/selection_header';
import {CardList} from '../../components/notes/card_list';
import {CreateNoteButton} from '../../components/notes/create_note_button';

export const NoteListScreen = observer(() => {
  const {noteListStore, searchStore, selectionStore, syncStore} = useStores();
  const {isSelecting, selectedNotes} = selectionStore;
  const isFocused = useIsFocused();
  useBackHandler(
    () => searchStore.setQuery(''),
    isFocused && searchStore.isSearching,
  );
  useBackHandler(selectionStore.clearSelection, isFocused && isSelecting);

  // The empty state has its own New note button.
  const hasCards =
    noteListStore.categoryNotes.length > 0 || syncStore.isFirstSync;
  return (
    <ScreenContainer>
      {isSelecting ? (
        <SelectionHeader notes={selectedNotes} />
      ) : (
        <SearchHeader />
      )}
      <CardList />
      {hasCards && !isSelecting && !searchStore.isSearching && (
        <CreateNoteButton isFloating />
      )}
    </ScreenContainer>
  );
});
