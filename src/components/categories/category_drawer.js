import {useDrawerStatus} from '@react-navigation/drawer';
import {FlashList} from '@shopify/flash-list';
import Settings from 'lucide-react-native/icons/settings';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';
import {ListRow} from '../common/list_row';
import {ScreenContainer} from '../common/screen_container';
import {useBottomPadding} from '../common/use_bottom_padding';
import {CategoryRow} from './category_row';
import {DrawerHeader} from './drawer_header';

export const CategoryDrawer = observer(({navigation}) => {
  const styles = useStyles(createStyles);
  const {categoryStore} = useStores();
  const isOpen = useDrawerStatus() === 'open';
  const bottomPadding = useBottomPadding(SPACING.sm);

  function selectCategory(path) {
    categoryStore.selectCategory(path);
    navigation.closeDrawer();
  }

  function openSettings() {
    navigation.closeDrawer();
    navigation.navigate('Settings');
  }

  return (
    <ScreenContainer aria-hidden={!isOpen} style={styles.drawer}>
      <FlashList
        data={categoryStore.visibleRows}
        keyExtractor={category => category.path}
        ListEmptyComponent={
          <AppText
            color="onSurfaceVariant"
            style={styles.hint}
            variant="excerpt">
            Add a category to group your notes.
          </AppText>
        }
        ListHeaderComponent={<DrawerHeader onSelect={selectCategory} />}
        renderItem={({item}) => (
          <CategoryRow category={item} onSelect={selectCategory} />
        )}
      />
      <View style={[styles.footer, bottomPadding]}>
        <ListRow icon={Settings} label="Settings" onPress={openSettings} />
      </View>
    </ScreenContainer>
  );
});

function createStyles(colors) {
  return StyleSheet.create({
    drawer: {paddingRight: 0},
    hint: {paddingHorizontal: SPACING.xl},
    footer: {
      borderTopColor: colors.outlineVariant,
      borderTopWidth: 1,
      paddingTop: SPACING.sm,
    },
  });
}
