import {FakeClock} from '../../dev/fake_services/FakeClock';
import {AccountRepository} from '../../src/database/AccountRepository';
import {CategoryRepository} from '../../src/database/CategoryRepository';
import {ConflictRepository} from '../../src/database/ConflictRepository';
import {createDatabase} from '../../src/database/create_database';
import {IS_LISTED} from '../../src/database/note_queries';
import {compareSummaries} from '../../src/database/note_summary';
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

  /** Returns every listed note with its content, in list order. */
  function getNotes() {
    return noteRepository.runReadTransaction(async transaction => {
      const notes = await transaction.getNotes(IS_LISTED);
      return notes
        .map(note => transaction.describeNote(note))
        .sort(compareSummaries);
    });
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
