import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Info from 'lucide-react-native/icons/info';
import ListTodo from 'lucide-react-native/icons/list-todo';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {useStores} from '../../components/common/app_context';
import {ScreenContainer} from '../../components/common/screen_container';
import {useBottomPadding} from '../../components/common/use_bottom_padding';
import {ScreenHeader} from '../../components/header/screen_header';
import {AccountCard} from '../../components/settings/account_card';
import {SettingsGroup} from '../../components/settings/settings_group';
import {
  ButtonRow,
  LinkRow,
  SwitchRow,
} from '../../components/settings/settings_rows';
import {SyncRow} from '../../components/settings/sync_row';
import {SyncBanner} from '../../components/sync/sync_banner';
import {BIOMETRICS_ADVICE} from '../../stores/LockStore';
import {SPACING} from '../../theme/layout';

export const SettingsScreen = observer(({navigation}) => {
  const {accountStore, isInBackground, lockStore, preferenceStore, taskStore} =
    useStores();
  const bottomPadding = useBottomPadding();
  // A lock that is on can still be turned off, with the phone's PIN.
  const canToggleAppLock = lockStore.hasBiometrics || preferenceStore.appLock;
  const taskAppPlaceholder =
    taskStore.installedApps.length > 0 ? 'Not chosen' : 'None';

  // The user may install a task app while this screen waits in the background.
  useEffect(() => {
    if (!isInBackground) {
      taskStore.loadInstalledApps();
    }
  }, [isInBackground, taskStore]);

  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" />
      <SyncBanner />
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <AccountCard
          name={accountStore.account.displayName}
          serverName={accountStore.serverName}
        />
        <SettingsGroup title="Sync">
          <SyncRow />
        </SettingsGroup>
        <SettingsGroup title="Privacy">
          <SwitchRow
            description={
              canToggleAppLock
                ? 'Ask at launch and after a minute away'
                : BIOMETRICS_ADVICE
            }
            icon={Fingerprint}
            isChecked={preferenceStore.appLock}
            isDisabled={!canToggleAppLock}
            onPress={lockStore.toggleAppLock}
            title="App lock"
          />
        </SettingsGroup>
        <SettingsGroup title="Preferences">
          <SwitchRow
            icon={Moon}
            isChecked={preferenceStore.theme === 'dark'}
            onPress={preferenceStore.toggleTheme}
            title="Dark mode"
          />
          <Divider bold />
          <LinkRow
            icon={ListTodo}
            onPress={taskStore.pickApp}
            title="Task app"
            value={taskStore.selectedApp?.name ?? taskAppPlaceholder}
          />
        </SettingsGroup>
        <SettingsGroup>
          <LinkRow
            icon={Info}
            onPress={() => navigation.navigate('About')}
            title="About Deckle"
          />
        </SettingsGroup>
        <SettingsGroup>
          <ButtonRow
            color="error"
            icon={LogOut}
            onPress={accountStore.signOut}
            title="Sign out"
          />
        </SettingsGroup>
      </ScrollView>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
