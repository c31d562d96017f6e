import {migrations} from './migrations';
import {modelClasses} from './models';
import {QueuedDatabase} from './QueuedDatabase';
import {schema} from './schema';

export function createDatabase({createDatabaseAdapter, onSetUpError}) {
  const adapter = createDatabaseAdapter({schema, migrations, onSetUpError});
  return new QueuedDatabase({adapter, modelClasses});
}

export function resetDatabase(database) {
  return database.write(() => database.unsafeResetDatabase());
}
