import {observer} from 'mobx-react';
import {StatusBar} from 'react-native';
import {RootStoreContext} from '../components/common/app_context';
import {ErrorBoundary} from '../components/common/ErrorBoundary';
import {InterfaceProviders} from '../components/common/interface_providers';
import {DialogHost} from '../components/dialogs/dialog_host';
import {SnackbarHost} from '../components/dialogs/snackbar_host';
import {LaunchScreen} from './launch/LaunchScreen';
import {StorageFailureScreen} from './launch/StorageFailureScreen';
import {AppLockBoundary} from './lock/AppLockBoundary';
import {RootStack} from './stacks/RootStack';

export const App = observer(({rootStore}) => {
  const {dialogStore, status} = rootStore;
  const {theme} = rootStore.preferenceStore;
  return (
    <RootStoreContext value={rootStore}>
      <InterfaceProviders theme={theme}>
        <StatusBar
          barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {status === 'loading' && <LaunchScreen />}
        {status === 'storageFailed' && <StorageFailureScreen />}
        {status === 'ready' && (
          <AppLockBoundary>
            <DialogHost dialogStore={dialogStore}>
              <ErrorBoundary>
                <RootStack />
              </ErrorBoundary>
              <SnackbarHost />
            </DialogHost>
          </AppLockBoundary>
        )}
      </InterfaceProviders>
    </RootStoreContext>
  );
});
