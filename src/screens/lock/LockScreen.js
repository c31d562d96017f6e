import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useServices, useStores} from '../../components/common/app_context';
import {FilledButton, TextButton} from '../../components/common/button';
import {ScreenContainer} from '../../components/common/screen_container';
import {StatusPage} from '../../components/common/status_page';
import {useBackHandler} from '../../components/common/use_back_handler';
import {DialogHost} from '../../components/dialogs/dialog_host';

export const LockScreen = observer(() => {
  const {backButton} = useServices();
  const {accountStore, lockDialogStore, lockStore} = useStores();
  useBackHandler(() => backButton.exitApp());

  useEffect(() => {
    Keyboard.dismiss();
    lockStore.unlockApp();
  }, [lockStore]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <DialogHost dialogStore={lockDialogStore}>
        <ScreenContainer>
          <StatusPage
            icon={Fingerprint}
            message={
              lockStore.failureMessage ??
              'Use your fingerprint, face or screen lock.'
            }
            title="Deckle is locked">
            <FilledButton label="Try again" onPress={lockStore.unlockApp} />
            <TextButton
              color="onSurfaceVariant"
              label="Sign out"
              onPress={accountStore.signOut}
            />
          </StatusPage>
        </ScreenContainer>
      </DialogHost>
    </View>
  );
});
