import {flow, getEnv, types} from 'mobx-state-tree';
import {AccountRepository} from '../database/AccountRepository';
import {CategoryRepository} from '../database/CategoryRepository';
import {ConflictRepository} from '../database/ConflictRepository';
import {createDatabase, resetDatabase} from '../database/create_database';
import {NoteRepository} from '../database/NoteRepository';
import {UploadRepository} from '../database/UploadRepository';
import {AccountStore} from './AccountStore';
import {CategoryActionStore} from './CategoryActionStore';
import {CategoryStore} from './CategoryStore';
import {ConflictStore} from './ConflictStore';
import {ConnectStore} from './ConnectStore';
import {DateStore} from './DateStore';
import {DialogStore} from './DialogStore';
import {ImageStore} from './ImageStore';
import {LockStore} from './LockStore';
import {NoteActionStore} from './NoteActionStore';
import {NoteListStore} from './NoteListStore';
import {OpenNoteStore} from './OpenNoteStore';
import {PreferenceStore} from './PreferenceStore';
import {SearchStore} from './SearchStore';
import {SelectionStore} from './SelectionStore';
import {ShareStore} from './ShareStore';
import {SnackbarStore} from './SnackbarStore';
import {SyncStore} from './SyncStore';
import {TaskStore} from './TaskStore';

/** Owns the other stores, and the order in which they start and stop. */
const RootStore = types
  .model('RootStore', {
    status: types.optional(
      types.enumeration(['loading', 'ready', 'storageFailed']),
      'loading',
    ),
    isInBackground: false,
    accountStore: types.optional(AccountStore, {}),
    categoryActionStore: types.optional(CategoryActionStore, {}),
    categoryStore: types.optional(CategoryStore, {}),
    conflictStore: types.optional(ConflictStore, {}),
    connectStore: types.optional(ConnectStore, {}),
    dateStore: types.optional(DateStore, {}),
    dialogStore: types.optional(DialogStore, {}),
    imageStore: types.optional(ImageStore, {}),
    // The Lock screen's own dialogs. Those of dialogStore stay hidden below it.
    lockDialogStore: types.optional(DialogStore, {}),
    lockStore: types.optional(LockStore, {}),
    noteActionStore: types.optional(NoteActionStore, {}),
    noteListStore: types.optional(NoteListStore, {}),
    openNoteStore: types.optional(OpenNoteStore, {}),
    preferenceStore: types.optional(PreferenceStore, {}),
    searchStore: types.optional(SearchStore, {}),
    selectionStore: types.optional(SelectionStore, {}),
    shareStore: types.optional(ShareStore, {}),
    snackbarStore: types.optional(SnackbarStore, {}),
    syncStore: types.optional(SyncStore, {}),
    taskStore: types.optional(TaskStore, {}),
  })
  .actions(self => {
    const {categoryRepository, database, noteRepository, services} =
      getEnv(self);

    function* startSession() {
      self.syncStore.start();
      self.imageStore.start();
      yield Promise.all([
        self.noteListStore.loadFirstPage(),
        self.categoryStore.load(),
      ]);
      self.status = 'ready';
      yield Promise.all([
        self.noteListStore.loadAllPages(),
        self.searchStore.updateTexts(),
      ]);
      self.syncStore.runSync();
    }

    function* stopSession() {
      self.accountStore.notesServer?.close();
      yield Promise.all([self.syncStore.stop(), self.imageStore.stop()]);
    }

    function* deleteDataOutsideDatabase() {
      yield services.fileStorage.deletePath(services.fileStorage.rootDirectory);
      yield services.credentialStorage.clearCredentials();
      yield self.preferenceStore.deletePreferences();
    }

    function flowWithStorageFailure(generator) {
      return flow(function* () {
        self.status = 'loading';
        try {
          yield* generator();
        } catch {
          self.markStorageFailed();
        }
      });
    }

    return {
      afterCreate() {
        categoryRepository.subscribe(self.categoryStore.setLocalPaths);
        noteRepository.subscribe(self.handleNoteChange);
        services.appState.subscribe(self.handleAppState);
        services.shareReceiver.subscribe(self.shareStore.receiveShare);
      },

      start: flowWithStorageFailure(function* () {
        yield* stopSession();
        self.dateStore.updateToday();
        yield Promise.all([
          self.preferenceStore.load(),
          self.lockStore.loadAvailability(),
          self.accountStore.load(),
        ]);
        if (self.accountStore.isSignedIn) {
          yield* startSession();
          return;
        }
        // The keychain survives a reinstall on iOS, and a sign-out can be interrupted.
        yield* deleteDataOutsideDatabase();
        self.status = 'ready';
      }),

      signIn: flow(function* (session) {
        yield* stopSession();
        yield self.accountStore.saveSession(session);
        yield* startSession();
      }),

      // The notes go first: until then, the app lock preference protects them.
      deleteLocalData: flowWithStorageFailure(function* () {
        yield* stopSession();
        yield self.openNoteStore.discardDrafts();
        yield resetDatabase(database);
        self.accountStore.reset();
        self.dialogStore.dismissRequest();
        self.categoryStore.reset();
        self.noteListStore.reset();
        self.searchStore.reset();
        self.snackbarStore.dismissMessage();
        yield self.shareStore.discardAllShares();
        yield* deleteDataOutsideDatabase();
        self.status = 'ready';
      }),

      markStorageFailed() {
        self.status = 'storageFailed';
      },

      handleNoteChange(change) {
        self.noteListStore.handleNoteChange(change);
        self.searchStore.handleNoteChange(change);
        self.openNoteStore.handleNoteChange(change);
      },

      // iOS reports 'inactive' on the way in and out of the background, and the
      // user can close the app from that state, so every state saves.
      handleAppState: flow(function* (appState) {
        const wasInBackground = self.isInBackground;
        if (appState === 'background' && !wasInBackground) {
          self.isInBackground = true;
          self.lockStore.handleBackground();
        } else if (appState === 'active' && wasInBackground) {
          self.isInBackground = false;
          self.lockStore.handleForeground();
          self.dateStore.updateToday();
        }
        const shouldSync = self.isInBackground !== wasInBackground;
        yield self.openNoteStore.saveDrafts();
        if (shouldSync) {
          yield self.syncStore.runSync();
        }
      }),
    };
  });

export function createRootStore(services) {
  const {clock, createDatabaseAdapter} = services;
  const database = createDatabase({
    createDatabaseAdapter,
    onSetUpError: () => rootStore.markStorageFailed(),
  });
  const noteRepository = new NoteRepository({database, clock});
  const rootStore = RootStore.create(
    {},
    {
      accountRepository: new AccountRepository(database),
      categoryRepository: new CategoryRepository({database, noteRepository}),
      conflictRepository: new ConflictRepository({noteRepository, clock}),
      database,
      noteRepository,
      services,
      uploadRepository: new UploadRepository(database),
    },
  );
  return rootStore;
}
