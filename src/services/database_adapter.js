import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {Platform} from 'react-native';
import {DATA_DIRECTORY} from './data_directory';

// Android accepts only a name. On iOS, a name would put the file in Documents,
// which is backed up.
const DATABASE_NAME = Platform.select({
  android: 'deckle',
  ios: `${DATA_DIRECTORY}/deckle.db`,
});

export function createDatabaseAdapter({schema, migrations, onSetUpError}) {
  return new SQLiteAdapter({
    dbName: DATABASE_NAME,
    schema,
    migrations,
    onSetUpError,
    // The JSI mode is installed through the legacy bridge.
    jsi: false,
  });
}
