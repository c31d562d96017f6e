import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';
import {Platform, ReactNativeVersion} from 'react-native';

configure({asyncUtilTimeout: 15000});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The preset reports version 1000, for which the drawer loads a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});
