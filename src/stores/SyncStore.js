import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {INITIAL_STATUS} from '../sync/sync_status';
import {SyncEngine} from '../sync/SyncEngine';
import {formatCount} from '../utils/format';
import {Timer} from '../utils/Timer';
import {flowWithErrorMessage} from './flow_with_error_message';

const SYNC_DELAY_AFTER_SAVE_MS = 2000;
const SYNC_INTERVAL_MS = 5 * 60 * 1000;

/** Triggers the sync engine, and holds its status for the screens. */
export const SyncStore = types
  .model('SyncStore', {unsyncedCount: 0})
  .volatile(() => ({
    status: INITIAL_STATUS,
    // The status after the last finished sync, so that a banner stays during a retry.
    lastResult: INITIAL_STATUS,
  }))
  .views(self => ({
    /** 'idle', 'syncing', 'offline' or 'error' */
    get state() {
      const {accountStore, noteListStore} = getRoot(self);
      const {failedDeletes, missingNoteCount, state} = self.status;
      const needsAttention =
        missingNoteCount > 0 ||
        failedDeletes.length > 0 ||
        noteListStore.rejectedNotes.length > 0;
      return accountStore.isRevoked || (state === 'idle' && needsAttention)
        ? 'error'
        : state;
    },
    get lastSyncAt() {
      return (
        self.status.lastSyncAt ?? getRoot(self).accountStore.account?.lastSyncAt
      );
    },
    get isFirstSync() {
      return self.state === 'syncing' && !self.lastSyncAt;
    },
  }))
  .actions(self => {
    const {accountRepository, noteRepository, services} = getEnv(self);
    const {clock, connectivity} = services;
    const timer = new Timer(clock);
    let engine = null;
    let unsubscribeFunctions = [];

    function handleNoteChange({needsSync}) {
      if (needsSync) {
        timer.start(self.runSync, SYNC_DELAY_AFTER_SAVE_MS);
        self.loadUnsyncedCount();
      }
    }

    return {
      start() {
        const {notesServer} = getRoot(self).accountStore;
        engine = new SyncEngine({
          accountRepository,
          clock,
          noteRepository,
          notesServer,
        });
        self.setStatus(engine.getStatus());
        unsubscribeFunctions = [
          engine.subscribe(self.setStatus),
          noteRepository.subscribe(handleNoteChange),
          // Losing the connection is a trigger too: only a failed request
          // shows that a server on the local network is unreachable.
          connectivity.subscribe(self.runSync),
        ];
      },

      stop: flow(function* () {
        const stoppedEngine = engine;
        engine = null;
        timer.cancel();
        unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
        if (stoppedEngine) {
          yield stoppedEngine.stop();
        }
      }),

      setStatus(status) {
        self.status = status;
        if (status.state !== 'syncing') {
          self.lastResult = status;
        }
      },

      loadUnsyncedCount: flowWithErrorMessage(self, function* () {
        self.unsyncedCount = yield noteRepository.getUnsyncedCount();
      }),

      runSync: flow(function* () {
        const {accountStore, imageStore, isInBackground} = getRoot(self);
        timer.cancel();
        if (engine === null || accountStore.isRevoked) {
          return;
        }
        if (!isInBackground) {
          timer.start(self.runSync, SYNC_INTERVAL_MS);
        }
        imageStore.runUploads();
        yield engine.runSync();
        // Sign-out may have stopped the engine and be resetting the database.
        if (engine !== null) {
          yield self.loadUnsyncedCount();
        }
      }),

      uploadMissingNotes: () => engine.uploadMissingNotes(),

      removeMissingNotes: flow(function* () {
        const isConfirmed = yield getRoot(self).dialogStore.askConfirmation({
          title: `Remove ${formatCount(self.status.missingNoteCount, 'note')}?`,
          message:
            'They are no longer on your server, so this phone may hold the only copies. Notes with unsynced changes are kept.',
          confirmLabel: 'Remove',
          isDestructive: true,
        });
        if (isConfirmed) {
          yield engine.removeMissingNotes();
        }
      }),
    };
  });
