import {screen, waitFor} from '@testing-library/react-native';
import {
  editNote,
  findRow,
  findSyncIndicator,
  launchApp,
  openSettings,
  pressControl,
  pressRow,
  renderApp,
} from '../support/app_fixture';

describe('sync problems', () => {
  test('the error indicator comes with its reason', async () => {
    const app = await launchApp();
    app.server.configure({isInMaintenance: true});

    await pressControl('Sync now');

    expect(
      await screen.findByText(/The server is in maintenance mode/),
    ).toBeOnTheScreen();
    expect(await findSyncIndicator('Sync error')).toBeOnTheScreen();
  });

  test('a rejected note is marked, with the reason inside', async () => {
    const app = await launchApp([{content: 'Plan', isOpenInWebEditor: true}]);
    await editNote('Plan', 'Plan\nFriday');
    await pressControl('Back');
    await screen.findByText('Friday');
    await app.runSync();
    await screen.findByText('Sync failed');

    await pressControl('See why');

    expect(
      await screen.findByText(/open in Nextcloud’s web editor/),
    ).toBeOnTheScreen();
  });

  test('a refused delete is reported with its reason', async () => {
    const app = await launchApp([{content: 'Plan'}]);
    await app.noteRepository.deleteNotes([app.getSummary('Plan').localId]);
    app.server.failNextRequest({method: 'DELETE', status: 423});

    await app.runSync();

    expect(
      await screen.findByText(/“Plan” is still on your server. It is open in/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['too large', {content: 'a'.repeat(3000000)}, /too large for this phone/],
    [
      'unreadable',
      {content: 'a', isUnreadable: true},
      /can’t read this note’s file/,
    ],
  ])(
    'a note that is %s says so when opened',
    async (description, fields, message) => {
      await launchApp([{title: 'Log', ...fields}]);

      await pressRow('Log');

      expect(await screen.findByText(message)).toBeOnTheScreen();
    },
  );

  test('Sign in again resumes a revoked session', async () => {
    const app = await launchApp([{content: 'Plan'}]);
    app.server.revokeSessions();
    await app.runSync();
    await pressControl('Sign in again');
    await pressControl('Connect');
    await screen.findByText('Waiting for approval');

    app.server.approveLogin();
    await app.clock.advance(2000);

    expect(await findSyncIndicator('Up to date')).toBeOnTheScreen();
  });
});

describe('when most notes disappear from the server', () => {
  async function deleteAllServerNotes() {
    const app = await launchApp([
      {content: 'A'},
      {content: 'B'},
      {content: 'C'},
    ]);
    app.server.getNotes().forEach(note => app.server.deleteNote(note.id));
    await app.runSync();
    await screen.findByText(/3 notes have disappeared/);
    return app;
  }

  test('Upload again restores them', async () => {
    const app = await deleteAllServerNotes();

    await pressControl('Upload again');

    await waitFor(() =>
      expect(app.serverContents.sort()).toEqual(['A', 'B', 'C']),
    );
  });

  test('Remove from phone removes them after a confirmation', async () => {
    await deleteAllServerNotes();

    await pressControl('Remove from phone');
    await pressControl('Remove');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the time of the last sync', async () => {
    const app = await launchApp();
    await openSettings();
    await app.clock.advance(2 * 60 * 1000);

    await pressControl('Sync now');

    expect(await screen.findByText('Last synced 09:43')).toBeOnTheScreen();
  });

  test('leads to the text of a licence', async () => {
    await launchApp();
    await openSettings();
    await pressControl('About Deckle');

    await pressControl('Inter');

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});

describe('failures of the app', () => {
  test('Try again recovers from a storage failure at launch', async () => {
    const app = await launchApp([{content: 'Plan'}]);
    screen.unmount();
    await app.kill();
    jest
      .spyOn(app.services.preferenceStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Disk I/O error'));
    await renderApp(app).stores.start();
    await screen.findByText('Your notes can’t be opened');

    await pressControl('Try again');

    expect(await findRow('Plan')).toBeOnTheScreen();
  });

  test('Back to notes recovers from a render error', async () => {
    const app = await launchApp([{content: 'Plan'}]);
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    app.stores.categoryStore.setLocalPaths(null);
    await screen.findByText('Something went wrong');
    app.stores.categoryStore.setLocalPaths([]);
    errorLog.mockRestore();

    await pressControl('Back to notes');

    expect(await findRow('Plan')).toBeOnTheScreen();
  });
});
