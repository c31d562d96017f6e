import '../support/url_polyfill';
import {EMAIL_LOGIN, TEST_LOGIN} from '../../dev/test_login';
import {checkServer, pollLogin, startLogin} from '../../src/api/login_flow';
import {NotesServer} from '../../src/api/NotesServer';
import {parseServerAddress} from '../../src/utils/server_url';
import {
  createProxyFetch,
  expectErrorCode,
  startServer,
} from '../support/server_fixture';

async function startLoginFixture() {
  const server = await startServer();
  const connection = {serverUrl: server.url, fetch};
  const {loginUrl, pollToken} = await startLogin(connection);
  const pollOnce = options => pollLogin({...connection, pollToken, ...options});
  return {server, loginUrl, pollOnce};
}

test('names the app on the approval page', async () => {
  const {loginUrl} = await startLoginFixture();

  const response = await fetch(loginUrl);

  expect(await response.text()).toContain('<strong>Deckle</strong>');
});

test('yields no credentials before approval', async () => {
  const {pollOnce} = await startLoginFixture();

  expect(await pollOnce()).toBeNull();
});

test('yields the credentials of the account that granted access', async () => {
  const {server, loginUrl, pollOnce} = await startLoginFixture();
  const {loginName, appPassword} = server.addAccount(EMAIL_LOGIN);

  await fetch(loginUrl, {
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    body: `loginName=${encodeURIComponent(loginName)}`,
  });

  expect(await pollOnce()).toEqual({loginName, appPassword});
});

test('treats a dropped poll as still pending', async () => {
  const {server, pollOnce} = await startLoginFixture();
  server.dropNextRequest();

  expect(await pollOnce()).toBeNull();
});

test.each([429, 500, 503])(
  'treats a poll with status %i as still pending',
  async status => {
    const {server, pollOnce} = await startLoginFixture();
    server.failNextRequest({status});

    expect(await pollOnce()).toBeNull();
  },
);

test('refuses a poll response without credentials', async () => {
  const {server, pollOnce} = await startLoginFixture();
  server.failNextRequest({status: 200, body: '<h1>Hotel Wi-Fi</h1>'});

  await expectErrorCode(pollOnce(), 'invalidResponse');
});

test('rejects a poll whose signal has aborted', async () => {
  const {pollOnce} = await startLoginFixture();

  await expectErrorCode(pollOnce({signal: AbortSignal.abort()}), 'aborted');
});

test.each(['http://cloud.example/nextcloud', 'http://172.18.0.2:8080'])(
  'keeps HTTPS when the server reports its URL as %s',
  async reportedUrl => {
    const server = await startServer();
    server.configure({reportedUrl});

    const {loginUrl} = await startLogin({
      serverUrl: 'https://cloud.example/nextcloud',
      fetch: createProxyFetch(server, 'https://cloud.example'),
    });

    expect(loginUrl).toMatch(
      /^https:\/\/cloud\.example\/nextcloud\/index\.php\/login\/v2\/flow\/[\w-]+$/,
    );
  },
);

test.each(['intent://cloud.example', 'file:///data', ''])(
  'refuses a login URL that starts with "%s"',
  async reportedUrl => {
    const server = await startServer();
    server.configure({reportedUrl});

    await expectErrorCode(
      startLogin({serverUrl: server.url, fetch}),
      'invalidResponse',
    );
  },
);

test('keeps the port and the prefix in every request', async () => {
  const server = await startServer({basePath: '/tools/cloud'});
  const address = 'https://host.example:8443/tools/cloud/';
  const fetch = jest.fn(createProxyFetch(server, 'https://host.example:8443'));

  const serverUrl = await checkServer({
    serverUrl: parseServerAddress(address),
    fetch,
  });
  const {pollToken} = await startLogin({serverUrl, fetch});
  server.approveLogin(TEST_LOGIN);
  const credentials = await pollLogin({serverUrl, pollToken, fetch});
  await new NotesServer({serverUrl, fetch, ...credentials}).listNotes();

  const urls = fetch.mock.calls.map(([url]) => url);
  expect(urls).toEqual(Array(5).fill(expect.stringContaining(address)));
});
