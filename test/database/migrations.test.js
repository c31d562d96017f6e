import {migrations} from '../../src/database/migrations';
import {schema} from '../../src/database/schema';
import {createDatabaseFixture} from '../support/database_fixture';
import {createSqliteStorage} from '../support/sqlite_adapter';

// schemaMigrations itself rejects a list with a gap.
test('has a migration path from version 1 to the current version', () => {
  expect(migrations).toMatchObject({minVersion: 1, maxVersion: schema.version});
});

test('gives the migrations to the adapter', () => {
  const storage = createSqliteStorage();
  jest.spyOn(storage, 'createDatabaseAdapter');

  createDatabaseFixture({storage});

  expect(storage.createDatabaseAdapter).toHaveBeenCalledWith({
    schema,
    migrations,
  });
});

test('keeps the notes when the database is opened again', async () => {
  const fixture = createDatabaseFixture();
  const note = await fixture.noteRepository.createNote({content: 'Plan'});

  const reopened = createDatabaseFixture(fixture);

  expect(await reopened.getNotes()).toEqual([note]);
});
