import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 15000});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The native dispatcher calls the phone's SQLite; this one calls better-sqlite3.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual(
    '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  ),
);
