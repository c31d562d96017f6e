import {randomUUID} from 'node:crypto';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

// The ios and android projects resolve this module to the native dispatcher.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual(
    '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  ),
);

logger.silence();

/**
 * Creates one in-memory database on better-sqlite3. Each call of its
 * `createDatabaseAdapter` opens the same data, as a restart of the app does.
 */
export function createSqliteStorage() {
  const dbName = `file:${randomUUID()}?mode=memory&cache=shared`;
  return {
    createDatabaseAdapter: options => new SQLiteAdapter({...options, dbName}),
  };
}
