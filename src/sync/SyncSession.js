import chunk from 'lodash/chunk';
import {ChangeOrigin} from '../database/note_codes';
import {matchLocalIds} from '../database/note_queries';

const NOTES_PER_TRANSACTION = 50;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * The only access that push and pull have to the server and the database, so
 * that `stop` can end them between any two steps.
 */
export class SyncSession {
  /** Where an interrupted pull continues. */
  pullPosition = null;
  /** Unconfirmed creates that a completed pull did not find on the server. */
  repostableIds = new Set();
  /** Whether a push skipped an unconfirmed create to wait for the pull. */
  hasDeferredCreate = false;
  /** `{localIds, shouldUpload}`, from the answer until a pull applies it. */
  massDeletionAnswer = null;

  #isStopped = false;
  #storageTask = null;

  constructor({
    notesServer,
    noteRepository,
    accountRepository,
    clock,
    onProgress,
    onPushNeeded,
  }) {
    this.notesServer = notesServer;
    this.noteRepository = noteRepository;
    this.accountRepository = accountRepository;
    this.clock = clock;
    this.onProgress = onProgress;
    this.onPushNeeded = onPushNeeded;
  }

  async stop() {
    this.#isStopped = true;
    await Promise.allSettled([this.#storageTask]);
  }

  #assertRunning() {
    if (this.#isStopped) {
      throw new Error('The sync session is stopped');
    }
  }

  #runStorageTask(task) {
    this.#assertRunning();
    this.#storageTask = task();
    return this.#storageTask;
  }

  getServer() {
    this.#assertRunning();
    return this.notesServer;
  }

  getAccount() {
    return this.#runStorageTask(() => this.accountRepository.getAccount());
  }

  saveAccount(fields) {
    return this.#runStorageTask(() =>
      this.accountRepository.saveAccount(fields),
    );
  }

  /** Runs `query`, a function of note_queries.js. */
  runQuery(query, condition) {
    const {database} = this.noteRepository;
    return this.#runStorageTask(() =>
      database.read(() => query(database, condition)),
    );
  }

  runTransaction(work) {
    return this.#runStorageTask(() =>
      this.noteRepository.runTransaction(work, ChangeOrigin.SYNC),
    );
  }

  /** Runs `work(transaction, batch)` over `items`, and lets the UI render. */
  async runInBatches(items, work) {
    const batches = chunk(items, NOTES_PER_TRANSACTION);
    for (const [index, batch] of batches.entries()) {
      if (index > 0) {
        await yieldToEventLoop();
      }
      await this.runTransaction(transaction => work(transaction, batch));
    }
  }

  /**
   * Stores the `{note, copy}` that `getResult` makes of the current note.
   * Returns that note, or undefined if it was removed in the meantime.
   */
  changeNote(localId, getResult) {
    return this.runTransaction(async transaction => {
      const [storedNote] = await transaction.getNotes(matchLocalIds([localId]));
      if (!storedNote) {
        return undefined;
      }
      const result = getResult(storedNote);
      transaction.putNoteWithCopy(result);
      if (result.copy) {
        this.onPushNeeded();
      }
      return result.note;
    });
  }

  getNote(localId) {
    return this.changeNote(localId, note => ({note}));
  }
}
