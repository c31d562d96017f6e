import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react';
import {useStores} from '../../components/common/app_context';
import {NAVIGATION_THEMES} from '../../theme/navigation_theme';
import {ConnectScreen} from '../connect/ConnectScreen';
import {ConflictScreen} from '../notes/ConflictScreen';
import {NoteScreen} from '../notes/NoteScreen';
import {AboutScreen} from '../settings/AboutScreen';
import {LicenceScreen} from '../settings/LicenceScreen';
import {SettingsScreen} from '../settings/SettingsScreen';
import {ShareCaptureHost} from '../share/ShareCaptureHost';
import {HomeDrawer} from './HomeDrawer';

const Stack = createNativeStackNavigator();

export const RootStack = observer(() => {
  const {accountStore, preferenceStore} = useStores();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[preferenceStore.theme]}>
      <ShareCaptureHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {accountStore.isSignedIn ? (
            <>
              <Stack.Screen component={HomeDrawer} name="Home" />
              <Stack.Screen component={NoteScreen} name="Note" />
              <Stack.Screen component={ConflictScreen} name="Conflict" />
              <Stack.Screen component={SettingsScreen} name="Settings" />
              <Stack.Screen component={AboutScreen} name="About" />
              <Stack.Screen component={LicenceScreen} name="Licence" />
              <Stack.Screen component={ConnectScreen} name="SignInAgain" />
            </>
          ) : (
            <Stack.Screen component={ConnectScreen} name="Connect" />
          )}
        </Stack.Navigator>
      </ShareCaptureHost>
    </NavigationContainer>
  );
});
