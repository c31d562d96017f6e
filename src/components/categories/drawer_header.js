import Inbox from 'lucide-react-native/icons/inbox';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';
import {IconButton} from '../common/icon_button';
import {Logo} from '../common/logo';
import {FilterRow} from './filter_row';

const LOGO_SIZE = 40;

/** Everything in the drawer above the category tree. */
export const DrawerHeader = observer(({onSelect}) => {
  const {accountStore, categoryActionStore, categoryStore, noteListStore} =
    useStores();
  return (
    <>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <View style={styles.text}>
          <AppText variant="subtitle">Deckle</AppText>
          <AppText
            color="onSurfaceVariant"
            numberOfLines={1}
            variant="metadata">
            {accountStore.serverName}
          </AppText>
        </View>
      </View>
      <FilterRow
        icon={NotebookText}
        noteCount={noteListStore.summaries.length}
        onSelect={onSelect}
        path={null}
      />
      <FilterRow
        icon={Inbox}
        noteCount={categoryStore.uncategorisedCount}
        onSelect={onSelect}
        path=""
      />
      <View style={styles.section}>
        <AppText
          color="onSurfaceVariant"
          role="heading"
          style={styles.text}
          variant="label">
          Categories
        </AppText>
        <IconButton
          color="primary"
          icon={Plus}
          label="Add category"
          onPress={() =>
            categoryActionStore.addCategory(categoryStore.selectedPath)
          }
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  section: {
    alignItems: 'center',
    flexDirection: 'row',
    marginTop: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  text: {flex: 1},
});
