import {Database} from '@nozbe/watermelondb';
import {migrations} from './migrations';
import {modelClasses} from './models';
import {schema} from './schema';

export function createDatabase({createDatabaseAdapter, onSetUpError}) {
  const adapter = createDatabaseAdapter({schema, migrations, onSetUpError});
  return new Database({adapter, modelClasses});
}

export function resetDatabase(database) {
  return database.write(() => database.unsafeResetDatabase());
}
