import {createStoreFixture} from '../support/store_fixture';

describe('app lock', () => {
  async function enableAppLock() {
    const app = await createStoreFixture();
    await app.stores.lockStore.toggleAppLock();
    return app;
  }

  test.each([
    [59999, false],
    [60000, true],
  ])(
    'after %i ms in the background, locked is %s',
    async (durationMs, expected) => {
      const app = await enableAppLock();

      await app.spendTimeInBackground(durationMs);

      expect(app.stores.lockStore.isAppLocked).toBe(expected);
    },
  );

  test.each([
    ['was set backwards', 0, -1000],
    ['ran on while the monotonic clock slept', 0, 60000],
    ['was set back to hide a long absence', 60000, 1000],
  ])(
    'locks when the wall clock %s',
    async (description, monotonicMs, wallMs) => {
      const {clock, services, stores} = await enableAppLock();
      const startMs = clock.getTime();
      services.appState.emit('background');
      await clock.advance(monotonicMs);
      clock.setTime(startMs + wallMs);

      services.appState.emit('active');

      expect(stores.lockStore.isAppLocked).toBe(true);
    },
  );

  test.each([
    ['success', false],
    ['cancelled', true],
  ])(
    'after two minutes away during a prompt that ends in %s, locked is %s',
    async (result, expected) => {
      const app = await enableAppLock();
      app.services.biometrics.authenticate = () =>
        app.spendTimeInBackground(120000).then(() => result);

      await app.stores.lockStore.unlockApp();

      expect(app.stores.lockStore.isAppLocked).toBe(expected);
    },
  );

  test('cannot be turned off without authentication', async () => {
    const {services, stores} = await enableAppLock();
    services.biometrics.result = 'failed';

    await stores.lockStore.toggleAppLock();

    expect(stores.preferenceStore.appLock).toBe(true);
  });

  test('opens with the PIN after the fingerprints were removed', async () => {
    const app = await enableAppLock();
    await app.relaunch();
    app.services.biometrics.availability = 'deviceCredential';

    await app.stores.lockStore.unlockApp();

    expect(app.stores.lockStore.isAppLocked).toBe(false);
  });
});

describe('locking a note', () => {
  test('explains the lock the first time only', async () => {
    const app = await createStoreFixture([
      {content: 'First'},
      {content: 'Second'},
    ]);
    const {noteActionStore} = app.stores;
    await Promise.all([
      noteActionStore.lockNote(app.getSummary('First')),
      app.answerDialog(true),
    ]);

    await noteActionStore.lockNote(app.getSummary('Second'));

    expect(app.getSummary('Second').locked).toBe(true);
  });

  test('is refused without biometrics', async () => {
    const app = await createStoreFixture([{content: 'Router'}]);
    app.services.biometrics.availability = 'deviceCredential';

    await Promise.all([
      app.stores.noteActionStore.lockNote(app.getSummary('Router')),
      app.answerDialog(true),
    ]);

    expect(app.getSummary('Router').locked).toBe(false);
  });
});

describe('a locked note after a cancelled prompt', () => {
  async function createLockedNote() {
    const app = await createStoreFixture([{content: 'Router\nmarker7301'}]);
    await app.lockNote('Router');
    app.services.biometrics.result = 'cancelled';
    return {app, note: app.getSummary('Router'), ...app.stores};
  }

  test('is not unlocked', async () => {
    const {app, note, noteActionStore} = await createLockedNote();

    await noteActionStore.unlockNote(note);

    expect(app.getSummary('Router').locked).toBe(true);
  });

  test('is not deleted', async () => {
    const {app, note, noteActionStore} = await createLockedNote();

    await Promise.all([
      noteActionStore.deleteNotes([note]),
      app.answerDialog(true),
    ]);

    expect(app.visibleTitles).toEqual(['Router']);
  });

  test('is not shared', async () => {
    const {app, note, noteActionStore} = await createLockedNote();

    await noteActionStore.shareNote(note);

    expect(app.services.shareSheet.shares).toEqual([]);
  });

  test('is not appended to', async () => {
    const {app, note, shareStore} = await createLockedNote();
    await shareStore.receiveShare({subject: '', text: 'link', filePaths: []});

    await shareStore.saveShare(note);

    expect(app.getSummary('Router').syncState).toBe('synced');
  });

  test('gives a task its title only', async () => {
    const {app, note, noteActionStore} = await createLockedNote();

    await noteActionStore.sendToTasks(note);

    expect(app.services.taskLauncher.tasks).toEqual([
      {appId: 'org.tasks', title: 'Router', description: ''},
    ]);
  });
});

describe('a cancelled and then a successful prompt that each change the app state', () => {
  async function openLockedNote() {
    const app = await createStoreFixture([{content: 'Router'}]);
    await app.lockNote('Router');
    const results = ['cancelled', 'success'];
    app.services.biometrics.authenticate = jest.fn(() =>
      app.spendTimeInBackground(1000).then(() => results.shift()),
    );
    const draft = await app.openDraft('Router');
    await app.stores.openNoteStore.requestAccess(draft);
    return {app, draft};
  }

  test('open the note without a third prompt', async () => {
    const {app, draft} = await openLockedNote();

    expect(draft.view).toBe('preview');
    expect(app.services.biometrics.authenticate).toHaveBeenCalledTimes(2);
  });

  test('cause no write to the server', async () => {
    const {app, draft} = await openLockedNote();

    await app.stores.openNoteStore.closeDraft(draft);
    await app.runSync();

    expect(app.writeMethods).toEqual([]);
  });
});
