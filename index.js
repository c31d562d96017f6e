import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/screens/App';
import {createDeviceServices} from './src/services/create_device_services';
import {createRootStore} from './src/stores/RootStore';

const rootStore = createRootStore(createDeviceServices());
rootStore.start();

function DeviceApp() {
  return <App rootStore={rootStore} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
