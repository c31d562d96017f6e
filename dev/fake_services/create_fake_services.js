import {
  FakeAppState,
  FakeBackButton,
  FakeConnectivity,
  FakeShareReceiver,
} from './fake_events';
import {createFakeFileTransfer} from './fake_file_transfer';
import {
  createFakeCredentialStorage,
  createFakePreferenceStorage,
  createMemoryStorage,
} from './fake_storage';
import {
  FakeAppearance,
  FakeBiometrics,
  FakeBrowser,
  FakeImagePicker,
  FakeShareSheet,
  FakeTaskLauncher,
  FakeWindowPrivacy,
} from './fake_system_apps';
import {FakeClock} from './FakeClock';
import {FakeFileStorage} from './FakeFileStorage';

/**
 * Builds the services that need neither a database nor a renderer. The caller
 * adds `createDatabaseAdapter` and `NativeMenu` through `otherServices`.
 */
export function createFakeServices({
  clock = new FakeClock(),
  fileStorage = new FakeFileStorage(clock),
  storage = createMemoryStorage(),
  ...otherServices
} = {}) {
  const connectivity = new FakeConnectivity();

  async function fetchWhenConnected(url, options) {
    if (!connectivity.isConnected) {
      throw new TypeError('Network request failed');
    }
    return fetch(url, options);
  }

  return {
    appearance: new FakeAppearance(),
    appState: new FakeAppState(),
    backButton: new FakeBackButton(),
    biometrics: new FakeBiometrics(),
    browser: new FakeBrowser(),
    clock,
    connectivity,
    credentialStorage: createFakeCredentialStorage(storage),
    fetch: fetchWhenConnected,
    fileStorage,
    fileTransfer: createFakeFileTransfer({
      fetch: fetchWhenConnected,
      fileStorage,
    }),
    imagePicker: new FakeImagePicker(),
    preferenceStorage: createFakePreferenceStorage(storage),
    shareReceiver: new FakeShareReceiver(),
    shareSheet: new FakeShareSheet(),
    taskLauncher: new FakeTaskLauncher(),
    windowPrivacy: new FakeWindowPrivacy(),
    ...otherServices,
  };
}
