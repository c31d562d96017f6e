import {EMAIL_LOGIN, TEST_LOGIN} from '../../dev/test_login';
import {getErrorMessage} from '../../src/stores/error_messages';
import {
  createSignedOutFixture,
  createStoreFixture,
  waitUntil,
} from '../support/store_fixture';

const APPROVAL_TIMEOUT_MS = 20 * 60 * 1000;

async function startLogin(app) {
  const {connectStore} = app.stores;
  connectStore.setAddress(app.server.url);
  const login = connectStore.connect();
  await waitUntil(() => connectStore.phase === 'waiting');
  return {app, connectStore, login};
}

async function startFirstLogin() {
  return startLogin(await createSignedOutFixture());
}

test.each([
  ['', 'Enter your server’s address'],
  ['my cloud', 'That isn’t a valid address'],
  ['http://cloud.example.com', 'This address isn’t secure'],
])('explains why the address %j is refused', async (address, expectedCause) => {
  const {connectStore} = (await createSignedOutFixture()).stores;
  connectStore.setAddress(address);

  await connectStore.connect();

  expect(getErrorMessage(connectStore.errorCode).cause).toBe(expectedCause);
});

test.each([
  [
    'Can’t reach this server',
    server => server.dropNextRequest({count: Infinity}),
  ],
  [
    'The server is in maintenance mode',
    server => server.configure({isInMaintenance: true}),
  ],
  [
    'This isn’t a Nextcloud server',
    server => server.failNextRequest({status: 404, count: Infinity}),
  ],
])(
  'reports "%s" without opening the browser',
  async (expectedCause, breakServer) => {
    const {server, services, stores} = await createSignedOutFixture();
    breakServer(server);
    stores.connectStore.setAddress(server.url);

    await stores.connectStore.connect();

    expect(getErrorMessage(stores.connectStore.errorCode).cause).toBe(
      expectedCause,
    );
    expect(services.browser.loginUrls).toEqual([]);
  },
);

test('stores the app password in the keychain and not in the account', async () => {
  const {app, login} = await startFirstLogin();
  app.server.approveLogin();

  await app.clock.advance(2000);
  await login;

  expect(await app.services.credentialStorage.getCredentials()).toMatchObject({
    appPassword: TEST_LOGIN.appPassword,
  });
  expect(JSON.stringify(app.stores.accountStore.account)).not.toContain(
    TEST_LOGIN.appPassword,
  );
});

test('polls once more when the browser closes after the deadline', async () => {
  const {app, login} = await startFirstLogin();
  app.server.approveLogin();
  app.clock.setTime(app.clock.getTime() + APPROVAL_TIMEOUT_MS);

  app.services.browser.closeLoginPage();

  expect(await login).toBe(true);
});

test('times out after 20 minutes without approval', async () => {
  const {app, connectStore, login} = await startFirstLogin();

  await app.clock.advance(APPROVAL_TIMEOUT_MS);
  await login;

  expect(connectStore.errorCode).toBe('approvalTimeout');
});

test('returns to the form without an error on Cancel', async () => {
  const {connectStore, login} = await startFirstLogin();

  connectStore.cancelLogin();
  await login;

  expect(connectStore).toMatchObject({phase: 'idle', errorCode: null});
});

test('revokes the new app password when the add-on is too old', async () => {
  const {app, connectStore, login} = await startFirstLogin();
  app.server.configure({addOnState: 'outdated'});
  app.server.approveLogin();

  await app.clock.advance(2000);
  await login;

  expect(connectStore.errorCode).toBe('addonOutdated');
  expect(app.server.account.appPasswords.size).toBe(0);
});

test('refuses to sign in again as another user, and uploads nothing', async () => {
  const app = await createStoreFixture();
  await app.noteRepository.createNote({content: 'Private'});
  app.server.addAccount(EMAIL_LOGIN);
  app.server.revokeSessions();
  await app.runSync();
  const {connectStore, login} = await startLogin(app);
  app.server.clearRequests();

  app.server.approveLogin(EMAIL_LOGIN);
  await app.clock.advance(2000);
  await login;
  await app.runSync();

  expect(connectStore.errorCode).toBe('wrongAccount');
  expect(app.server.requests.map(request => request.path)).toEqual([
    '/index.php/login/v2/poll',
    '/ocs/v2.php/cloud/user',
    '/ocs/v2.php/core/apppassword',
  ]);
});
