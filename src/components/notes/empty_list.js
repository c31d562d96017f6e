import FolderOpen from 'lucide-react-native/icons/folder-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {FilledButton} from '../common/button';
import {StatusMessage} from '../common/status_message';
import {CreateNoteButton} from './create_note_button';
import {SkeletonCards} from './skeleton_cards';

export const EmptyList = observer(() => {
  const {categoryStore, noteListStore, searchStore, syncStore} = useStores();
  const hasCategoryFilter = categoryStore.selectedPath !== null;

  if (
    !noteListStore.isLoaded ||
    searchStore.isLoading ||
    syncStore.isFirstSync
  ) {
    return <SkeletonCards />;
  }
  if (searchStore.isSearching && hasCategoryFilter) {
    return (
      <StatusMessage
        icon={SearchX}
        message="Nothing in this category has all of those words."
        title="No notes match">
        <FilledButton
          label="Search all notes"
          onPress={() => categoryStore.selectCategory(null)}
        />
      </StatusMessage>
    );
  }
  if (searchStore.isSearching) {
    return (
      <StatusMessage
        icon={SearchX}
        message="Check the spelling, or try fewer words."
        title="No notes match">
        <FilledButton
          label="Show all notes"
          onPress={() => searchStore.setQuery('')}
        />
      </StatusMessage>
    );
  }
  if (hasCategoryFilter) {
    return (
      <StatusMessage
        icon={FolderOpen}
        message="This category is empty. Write a note here, or move one in."
        title="No notes match">
        <CreateNoteButton />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon={NotebookPen}
      message="What you write here is saved on this phone and on your server."
      title="No notes yet">
      <CreateNoteButton />
    </StatusMessage>
  );
});
