import {SyncEngine} from '../../../src/sync/SyncEngine';
import {createDatabaseFixture} from '../../support/database_fixture';
import {createNotesServer} from '../../support/sync_fixture';

const REQUEST_METHODS = [
  'listNotes',
  'getNote',
  'createNote',
  'updateNote',
  'deleteNote',
];

/**
 * One launch of the app, whose sync pauses before each step. A step is a
 * request or a database write. An app that is never resumed has been killed.
 */
export class SteppedApp {
  #resumeSync = null;
  #onPauseOrEnd = null;

  constructor({server, clock, storage, sendRequest}) {
    this.fixture = createDatabaseFixture({storage, clock});
    const {database, noteRepository, accountRepository} = this.fixture;
    const notesServer = createNotesServer({server, fetch: sendRequest});
    this.syncEngine = new SyncEngine({
      clock,
      notesServer: this.#createSteps(notesServer, REQUEST_METHODS),
      noteRepository: {
        database,
        ...this.#createSteps(noteRepository, ['runTransaction']),
      },
      accountRepository: {
        getAccount: () => accountRepository.getAccount(),
        ...this.#createSteps(accountRepository, ['saveAccount']),
      },
    });
  }

  get isPaused() {
    return this.#resumeSync !== null;
  }

  /** Runs the next step of the paused sync, or calls `startSync(syncEngine)`. */
  runStep(startSync = syncEngine => syncEngine.runSync()) {
    return new Promise(resolve => {
      const resumeSync = this.#resumeSync;
      this.#resumeSync = null;
      this.#onPauseOrEnd = resolve;
      if (resumeSync) {
        resumeSync();
      } else {
        startSync(this.syncEngine).then(() => this.#onPauseOrEnd());
      }
    });
  }

  #pauseSync() {
    return new Promise(resolve => {
      this.#resumeSync = resolve;
      this.#onPauseOrEnd();
    });
  }

  /** Returns the methods `methodNames` of `target`, each preceded by a pause. */
  #createSteps(target, methodNames) {
    return Object.fromEntries(
      methodNames.map(name => [
        name,
        (...args) => this.#pauseSync().then(() => target[name](...args)),
      ]),
    );
  }
}
