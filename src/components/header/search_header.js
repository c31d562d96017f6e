import {useNavigation} from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import {observer} from 'mobx-react';
import {Keyboard, StyleSheet} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStores} from '../common/app_context';
import {IconButton} from '../common/icon_button';
import {SearchField} from '../common/search_field';
import {SyncButton} from '../sync/sync_button';
import {HeaderBar} from './header_bar';
import {ThemeButton} from './theme_button';

export const SearchHeader = observer(() => {
  const navigation = useNavigation();
  const {searchStore} = useStores();

  function openDrawer() {
    Keyboard.dismiss();
    navigation.openDrawer();
  }

  return (
    <HeaderBar>
      <IconButton icon={Menu} label="Open categories" onPress={openDrawer} />
      <SearchField
        onBlur={() => searchStore.setFieldFocused(false)}
        onChangeText={searchStore.setQuery}
        onFocus={() => searchStore.setFieldFocused(true)}
        style={styles.searchField}
        value={searchStore.query}
      />
      <ThemeButton />
      <SyncButton />
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  searchField: {flex: 1, marginHorizontal: SPACING.xs},
});
