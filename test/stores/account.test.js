import {TEST_LOGIN} from '../../dev/test_login';
import {
  createSignedOutFixture,
  createStoreFixture,
  waitUntil,
} from '../support/store_fixture';

async function signOut(app) {
  const completion = app.stores.accountStore.signOut();
  const question = await app.answerDialog(true);
  await completion;
  return question;
}

async function createUnsyncedFixture() {
  const app = await createStoreFixture();
  app.services.connectivity.setConnected(false);
  const content = await app.stores.imageStore.importImages(
    [app.createImageFile()],
    {category: ''},
  );
  await app.noteRepository.createNote({content});
  return app;
}

describe('sign-out', () => {
  test('revokes the app password', async () => {
    const app = await createStoreFixture();

    await signOut(app);

    expect(app.server.account.appPasswords.size).toBe(0);
  });

  test('says how many changes and images are unsynced', async () => {
    const question = await signOut(await createUnsyncedFixture());

    expect(question.message).toContain('1 change and 1 image');
  });

  test('wipes the database, images, preferences and keychain while offline', async () => {
    const app = await createUnsyncedFixture();
    const {credentialStorage, fileStorage, preferenceStorage} = app.services;
    await app.stores.searchStore.setQuery('diagnosis');

    await signOut(app);

    expect(await app.noteRepository.getSummaries()).toEqual([]);
    expect(fileStorage.getPathsUnder(fileStorage.rootDirectory)).toEqual([]);
    expect(await preferenceStorage.getItem('preferences')).toBeNull();
    expect(await credentialStorage.getCredentials()).toBeNull();
  });

  test('says when the app password could not be revoked', async () => {
    const app = await createUnsyncedFixture();

    await signOut(app);

    expect((await app.answerDialog(true)).message).toContain(
      'couldn’t be revoked',
    );
  });

  test('drops the shares and the dialog that waited below the Lock screen', async () => {
    const {stores} = await createStoreFixture();
    await stores.shareStore.receiveShare({
      subject: '',
      text: 'private',
      filePaths: [],
    });
    stores.dialogStore.showNotice({title: 'Private'});

    await stores.deleteLocalData();

    expect(stores.shareStore.shares).toEqual([]);
    expect(stores.dialogStore.request).toBeNull();
  });

  test('stores nothing from a sync that was running', async () => {
    const app = await createStoreFixture();
    app.server.createNote({content: 'Late'});
    const response = app.server.holdNextResponse({method: 'GET'});
    const sync = app.runSync();
    await response.received;

    await signOut(app);
    response.release();
    await sync;

    expect(await app.noteRepository.getSummaries()).toEqual([]);
  });

  test('stores nothing from an editor that closes afterwards', async () => {
    const app = await createStoreFixture([{content: 'Plan'}]);
    const draft = await app.openDraft('Plan');
    draft.setText('Plan v2');

    await signOut(app);
    await app.stores.openNoteStore.closeDraft(draft);

    expect(await app.noteRepository.getSummaries()).toEqual([]);
  });
});

describe('launch', () => {
  test('sends no request with a session that was revoked earlier', async () => {
    const app = await createStoreFixture([{content: 'Plan'}]);
    app.server.revokeSessions();
    await app.runSync();
    app.server.clearRequests();

    await app.relaunch();
    await app.runSync();

    expect(app.server.requests).toEqual([]);
  });

  test('keeps the notes and asks to sign in again when the keychain fails', async () => {
    const app = await createStoreFixture([{content: 'Plan'}]);
    await app.kill();
    app.services.credentialStorage.getCredentials = () =>
      Promise.reject(new Error('The key is invalid.'));

    await app.stores.start();

    expect(app.stores.accountStore.isRevoked).toBe(true);
    expect(app.visibleTitles).toEqual(['Plan']);
  });

  test('clears credentials that survived a reinstall', async () => {
    const app = await createSignedOutFixture();
    await app.services.credentialStorage.setCredentials(TEST_LOGIN);

    await app.relaunch();

    expect(await app.services.credentialStorage.getCredentials()).toBeNull();
  });

  test('takes the system theme when none is stored', async () => {
    const app = await createStoreFixture();
    await app.kill();
    app.services.appearance.systemTheme = 'dark';

    await app.stores.start();

    expect(app.stores.preferenceStore.theme).toBe('dark');
  });
});

test('every request from sign-in to sign-out goes to the user’s server', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');
  const app = await createSignedOutFixture([{content: 'Plan'}]);
  const {connectStore, imageStore, shareStore} = app.stores;
  // The same host outside the server's sub-directory counts as another party.
  const externalUrl = new URL('/tracker.png', app.server.url).href;

  connectStore.setAddress(app.server.url);
  const login = connectStore.connect();
  await waitUntil(() => connectStore.phase === 'waiting');
  app.server.approveLogin();
  await app.clock.advance(2000);
  await login;
  await shareStore.receiveShare({
    subject: '',
    text: externalUrl,
    filePaths: [app.createImageFile()],
  });
  await shareStore.saveShare({category: ''});
  await Promise.all([app.runSync(), imageStore.runUploads()]);
  await imageStore.loadImage({source: externalUrl, category: ''});
  await imageStore.loadImage({source: 'photo.png', category: ''});
  await signOut(app);

  const urls = [
    ...fetchSpy.mock.calls.map(([url]) => url),
    ...app.services.browser.loginUrls,
  ];
  expect(urls).toContainEqual(
    expect.stringContaining('/remote.php/webdav/Notes/photo.png'),
  );
  expect(urls.filter(url => !url.startsWith(`${app.server.url}/`))).toEqual([]);
});
