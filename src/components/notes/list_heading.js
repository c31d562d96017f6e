import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {getCategoryName} from '../../utils/category_path';
import {formatCategory, formatCount} from '../../utils/format';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';
import {SyncBanner} from '../sync/sync_banner';
import {SyncProgress} from '../sync/sync_progress';

export const ListHeading = observer(() => {
  const {categoryStore, noteListStore, searchStore} = useStores();
  const {selectedPath} = categoryStore;
  const noteCount = noteListStore.visibleNotes.length;
  return (
    <>
      <View style={styles.row}>
        <AppText
          numberOfLines={2}
          role="heading"
          style={styles.title}
          variant="title">
          {selectedPath
            ? getCategoryName(selectedPath)
            : formatCategory(selectedPath)}
        </AppText>
        {noteListStore.isLoaded && noteCount > 0 && (
          <AppText color="onSurfaceVariant" variant="metadata">
            {searchStore.isSearching
              ? formatCount(noteCount, 'match', 'matches')
              : formatCount(noteCount, 'note')}
          </AppText>
        )}
      </View>
      <SyncBanner />
      <SyncProgress />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  title: {flexShrink: 1},
});
