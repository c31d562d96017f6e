import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {Platform} from 'react-native';
import {createDatabaseAdapter} from '../../src/services/database_adapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
}));
jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());

test('opens SQLite without JSI, in storage that is not backed up', () => {
  const options = {schema: {}, migrations: {}, onSetUpError: jest.fn()};

  createDatabaseAdapter(options);

  expect(SQLiteAdapter).toHaveBeenCalledWith({
    ...options,
    dbName: Platform.select({
      android: 'deckle',
      ios: '/Library/Application Support/deckle.db',
    }),
    jsi: false,
  });
});
