import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import {AppRegistry, BackHandler} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/screens/App';
import {createRootStore} from '../../src/stores/RootStore';
import {createFakeServices} from '../fake_services/create_fake_services';
import {FakeNativeMenu} from '../fake_services/fake_native_menu';
import {addGalleryImage, createPreviewControls} from './preview_controls';
import {PreviewBrowser} from './PreviewBrowser';
import {PreviewClock} from './PreviewClock';

logger.silence();

const services = createFakeServices({
  browser: new PreviewBrowser(),
  clock: new PreviewClock(),
  createDatabaseAdapter: options =>
    new LokiJSAdapter({
      ...options,
      dbName: 'deckle',
      extraLokiOptions: {autosaveInterval: 50},
      // The incremental adapter intermittently logs an error when it is reset.
      useIncrementalIndexedDB: false,
      useWebWorker: false,
    }),
  NativeMenu: FakeNativeMenu,
  storage: localStorage,
});

if (window.matchMedia('(prefers-color-scheme: dark)').matches) {
  services.appearance.systemTheme = 'dark';
}

// react-native-actions-sheet calls BackHandler directly, and the one in
// react-native-web only logs an error.
BackHandler.addEventListener = (eventName, handler) => ({
  remove: services.backButton.subscribe(handler),
});

const rootStore = createRootStore(services);
rootStore.connectStore.setAddress(`${window.location.origin}/nextcloud`);
addGalleryImage(services).then(rootStore.start);
window.previewControls = createPreviewControls(services, rootStore);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: {rootStore},
  rootTag: document.getElementById('root'),
});
