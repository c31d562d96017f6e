import {FakeClock} from '../../dev/fake_services/FakeClock';
import {AccountRepository} from '../../src/database/AccountRepository';
import {CategoryRepository} from '../../src/database/CategoryRepository';
import {ConflictRepository} from '../../src/database/ConflictRepository';
import {createDatabase} from '../../src/database/create_database';
import {NoteRepository} from '../../src/database/NoteRepository';
import {createSqliteStorage} from './sqlite_adapter';

export const START_TIME_MS = Date.UTC(2026, 0, 15, 9);

/** Opens `storage` with every repository. Pass a fixture to reopen its data. */
export function createDatabaseFixture({
  storage = createSqliteStorage(),
  clock = new FakeClock(START_TIME_MS),
} = {}) {
  const database = createDatabase(storage);
  const noteRepository = new NoteRepository({database, clock});
  const changes = [];
  noteRepository.subscribe(change => changes.push(change));

  /** Saves `content` as an editor does that last read `note`. */
  function saveContent(note, content) {
    return noteRepository.saveContent({
      localId: note.localId,
      content,
      startContent: note.content,
      startCategory: note.category,
      summary: note,
    });
  }

  async function getNotes() {
    const notes = [];
    for (const {localId} of await noteRepository.getSummaries()) {
      notes.push(await noteRepository.getNote(localId));
    }
    return notes;
  }

  return {
    storage,
    clock,
    database,
    noteRepository,
    accountRepository: new AccountRepository(database),
    categoryRepository: new CategoryRepository({database, noteRepository}),
    conflictRepository: new ConflictRepository({noteRepository, clock}),
    changes,
    saveContent,
    getNotes,
  };
}
