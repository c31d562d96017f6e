import {
  fetchFailedDeletes,
  fetchNoteCount,
  HAS_REMOTE_ID,
} from '../database/note_queries';
import {pullChanges} from './pull';
import {pushChanges} from './push';
import {EngineState, getFailureStatus, INITIAL_STATUS} from './sync_status';
import {SyncSession} from './SyncSession';

// A faulty server must not keep the engine running without a trigger.
const MAX_FOLLOW_UP_COUNT = 3;

/** Runs one sync at a time: push deletes, creates and updates, then pull. */
export class SyncEngine {
  #session;
  #status = INITIAL_STATUS;
  #listeners = new Set();
  #runningSyncs = null;
  #isTriggered = false;
  #isPushNeeded = false;
  #missingIds = [];

  /** `options` is `{notesServer, noteRepository, accountRepository, clock}`. */
  constructor(options) {
    this.#session = new SyncSession({
      ...options,
      onProgress: progress => this.#setStatus({progress}),
      onPushNeeded: () => {
        this.#isPushNeeded = true;
      },
    });
  }

  getStatus() {
    return this.#status;
  }

  subscribe(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /**
   * Starts a sync, or queues one more if one is running. Resolves when both
   * have ended. A failure is reported through the status.
   */
  runSync() {
    this.#isTriggered = true;
    // The start is deferred so that a status listener can call runSync.
    this.#runningSyncs ??= Promise.resolve().then(() => this.#runQueuedSyncs());
    return this.#runningSyncs;
  }

  uploadMissingNotes() {
    return this.#answerMassDeletion({shouldUpload: true});
  }

  /** Missing notes with unsynced changes are uploaded all the same. */
  removeMissingNotes() {
    return this.#answerMassDeletion({shouldUpload: false});
  }

  /** Resolves when this engine will write and request nothing more. */
  stop() {
    this.#listeners.clear();
    return this.#session.stop();
  }

  // The next pull applies the answer, because the notes may have returned.
  #answerMassDeletion({shouldUpload}) {
    if (this.#missingIds.length > 0) {
      const localIds = new Set(this.#missingIds);
      this.#session.massDeletionAnswer = {localIds, shouldUpload};
      this.#setMissingIds([]);
    }
    return this.runSync();
  }

  async #runQueuedSyncs() {
    let followUpCount = 0;
    let result;
    do {
      followUpCount = this.#isTriggered ? 0 : followUpCount + 1;
      this.#isTriggered = false;
      this.#isPushNeeded = false;
      this.#setStatus({
        state: EngineState.SYNCING,
        errorCode: null,
        progress: null,
      });
      result = await this.#runOneSync().catch(getFailureStatus);
    } while (
      this.#isTriggered ||
      (this.#isPushNeeded &&
        result.state === EngineState.IDLE &&
        followUpCount < MAX_FOLLOW_UP_COUNT)
    );
    this.#runningSyncs = null;
    this.#setStatus({...result, progress: null});
  }

  async #runOneSync() {
    const session = this.#session;
    const noteCount = await session.runQuery(fetchNoteCount, HAS_REMOTE_ID);
    await pushChanges(session);
    const missingIds = await pullChanges(session, noteCount);
    // An answer given during this pull has queued the sync that applies it.
    this.#setMissingIds(session.massDeletionAnswer ? [] : missingIds);
    const {lastSyncAt} = await session.saveAccount({
      lastSyncAt: session.clock.getTime(),
    });
    const failedDeletes = await session.runQuery(fetchFailedDeletes);
    this.#setStatus({failedDeletes, lastSyncAt});
    return {state: EngineState.IDLE};
  }

  #setMissingIds(missingIds) {
    this.#missingIds = missingIds;
    this.#setStatus({missingNoteCount: missingIds.length});
  }

  #setStatus(changes) {
    this.#status = {...this.#status, ...changes};
    this.#listeners.forEach(listener => listener(this.#status));
  }
}
