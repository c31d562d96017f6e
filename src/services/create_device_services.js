import {appState} from './app_state';
import {createAppearance} from './appearance';
import {backButton} from './back_button';
import {biometrics} from './biometrics';
import {createBrowser} from './browser';
import {clock} from './clock';
import {createConnectivity} from './connectivity';
import {credentialStorage} from './credential_storage';
import {createDatabaseAdapter} from './database_adapter';
import {fileStorage} from './file_storage';
import {fileTransfer} from './file_transfer';
import {imagePicker} from './image_picker';
import {NativeMenu} from './native_menu';
import {preferenceStorage} from './preference_storage';
import {createShareReceiver} from './share_receiver';
import {shareSheet} from './share_sheet';
import {taskLauncher} from './task_launcher';
import {windowPrivacy} from './window_privacy';

export function createDeviceServices() {
  return {
    appearance: createAppearance(),
    appState,
    backButton,
    biometrics,
    browser: createBrowser(),
    clock,
    connectivity: createConnectivity(),
    createDatabaseAdapter,
    credentialStorage,
    fetch,
    fileStorage,
    fileTransfer,
    imagePicker,
    NativeMenu,
    preferenceStorage,
    shareReceiver: createShareReceiver(),
    shareSheet,
    taskLauncher,
    windowPrivacy,
  };
}
