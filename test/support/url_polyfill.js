// Installs the phone's URL, which unlike Node's does not encode international domains.
import 'react-native-url-polyfill/auto';

jest.mock('react-native', () => ({
  NativeModules: {},
  Platform: {OS: 'android'},
}));
