import {createDrawerNavigator} from '@react-navigation/drawer';
import {useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CategoryDrawer} from '../../components/categories/category_drawer';
import {RADIUS, SIZE} from '../../theme/layout';
import {NoteListScreen} from '../notes/NoteListScreen';

const Drawer = createDrawerNavigator();

const DRAWER_WIDTH = 316;

function renderDrawerContent({navigation}) {
  return <CategoryDrawer navigation={navigation} />;
}

export function HomeDrawer() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const screenOptions = {
    drawerStyle: {
      borderBottomRightRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      overflow: 'hidden',
      width: Math.min(DRAWER_WIDTH + insets.left, width - SIZE.touchTarget),
    },
    drawerType: 'front',
    headerShown: false,
    overlayAccessibilityLabel: 'Close categories',
    overlayColor: colors.backdrop,
  };
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={screenOptions}>
      <Drawer.Screen component={NoteListScreen} name="NoteList" />
    </Drawer.Navigator>
  );
}
