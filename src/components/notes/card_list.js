import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, RefreshControl, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {FLOATING_BUTTON_CLEARANCE} from '../../theme/layout';
import {useStores} from '../common/app_context';
import {TextButton} from '../common/button';
import {useBottomPadding} from '../common/use_bottom_padding';
import {useManualSync} from '../sync/use_manual_sync';
import {EmptyList} from './empty_list';
import {ListHeading} from './list_heading';
import {NoteRow} from './note_row';

// Following the first visible card would hide a note that has moved above it.
const FIXED_SCROLL_POSITION = {disabled: true};

function getNoteKey(note) {
  return note.localId;
}

function renderNote({item}) {
  return <NoteRow note={item} />;
}

export const CardList = observer(() => {
  const {colors} = useTheme();
  const {categoryStore, noteListStore, searchStore} = useStores();
  const {selectedPath} = categoryStore;
  const {visibleNotes} = noteListStore;
  const bottomPadding = useBottomPadding(FLOATING_BUTTON_CLEARANCE);
  const runManualSync = useManualSync();
  const listRef = useRef(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [selectedPath, searchStore.query]);

  async function refreshNotes() {
    setIsRefreshing(true);
    await runManualSync();
    setIsRefreshing(false);
  }

  const canWidenSearch =
    searchStore.isSearching && selectedPath !== null && visibleNotes.length > 0;
  return (
    <FlashList
      contentContainerStyle={[
        bottomPadding,
        visibleNotes.length === 0 && styles.empty,
      ]}
      data={visibleNotes}

      keyboardShouldPersistTaps="handled"
      keyExtractor={getNoteKey}
      ListEmptyComponent={<EmptyList />}
      ListFooterComponent={
        canWidenSearch ? (
          <TextButton
            label="Search all notes"
            onPress={() => categoryStore.selectCategory(null)}
            style={styles.footer}
          />
        ) : null
      }
      ListHeaderComponent={<ListHeading />}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      onScrollBeginDrag={Keyboard.dismiss}
      ref={listRef}
      refreshControl={
        <RefreshControl
          colors={[colors.primary]}
          onRefresh={refreshNotes}
          progressBackgroundColor={colors.surface}
          refreshing={isRefreshing}
          tintColor={colors.primary}
        />
      }
      renderItem={renderNote}
    />
  );
});

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  footer: {alignSelf: 'center'},
});
