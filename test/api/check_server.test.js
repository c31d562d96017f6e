import '../support/url_polyfill';
import {checkServer} from '../../src/api/login_flow';
import {parseServerAddress} from '../../src/utils/server_url';
import {
  createProxyFetch,
  expectErrorCode,
  startServer,
} from '../support/server_fixture';

function checkAddress(address, options) {
  return checkServer({
    serverUrl: parseServerAddress(address),
    fetch,
    ...options,
  });
}

function createRedirectedFetch(finalUrl) {
  return async () =>
    Object.defineProperty(Response.json({installed: true}), 'url', {
      value: finalUrl,
    });
}

test.each([
  ['', '/'],
  ['', '/apps/files/'],
  ['/nextcloud', '/login?clear=1'],
  ['/nextcloud', '/index.php/apps/notes/note/12'],
  ['/nextcloud', '/remote.php/dav'],
  ['/tools/cloud', '/apps/files/files/12?dir=/Notes'],
  ['/tools/cloud', '/settings/apps/installed'],
  ['/apps/cloud', ''],
  ['/apps/cloud', '/apps/notes/note/12'],
])(
  'finds the server at "%s" from its page "%s"',
  async (basePath, pagePath) => {
    const server = await startServer({basePath});

    expect(await checkAddress(server.url + pagePath)).toBe(server.url);
  },
);

test('reaches an international domain by its ASCII name', async () => {
  const server = await startServer({basePath: ''});
  const origin = 'https://xn--bcher-kva.example';

  const serverUrl = await checkAddress('Bücher.example', {
    fetch: createProxyFetch(server, origin),
  });

  expect(serverUrl).toBe(origin);
});

test('returns the URL to which the address redirects', async () => {
  const oldServer = await startServer();
  const newServer = await startServer({basePath: '/cloud'});
  oldServer.configure({redirectUrl: newServer.url});

  expect(await checkAddress(oldServer.url)).toBe(newServer.url);
});

test.each([
  ['https://cloud.example', 'http://cloud.example'],
  ['https://nas.local', 'http://nas.local'],
  ['http://nas.local', 'http://cloud.example'],
])('refuses a redirect from %s to %s', async (address, targetUrl) => {
  const fetch = createRedirectedFetch(`${targetUrl}/status.php`);

  await expectErrorCode(checkAddress(address, {fetch}), 'insecureRedirect');
});

test.each([
  [{addOnState: 'disabled'}, 'addonMissing'],
  [{isInMaintenance: true}, 'maintenance'],
])('reports a server with %j as %s', async (config, expectedCode) => {
  const server = await startServer();
  server.configure(config);

  await expectErrorCode(checkAddress(server.url), expectedCode);
});

test.each([
  [404, '<h1>Not found</h1>', 'notNextcloud'],
  [200, '<h1>A blog</h1>', 'notNextcloud'],
  [200, {status: 'ok'}, 'notNextcloud'],
  [200, {installed: false}, 'notNextcloud'],
  [200, {installed: true, needsDbUpgrade: true}, 'maintenance'],
  [400, {error: 'Trusted domain error.', code: 15}, 'untrustedDomain'],
  [429, '', 'rateLimited'],
  [502, '<h1>Bad gateway</h1>', 'unavailable'],
])(
  'reports the status response %i %j as %s',
  async (status, body, expectedCode) => {
    const server = await startServer();
    server.failNextRequest({path: '/status.php', status, body});

    await expectErrorCode(checkAddress(server.url), expectedCode);
  },
);

test('reports a dropped connection as a network error', async () => {
  const server = await startServer();
  server.dropNextRequest();

  await expectErrorCode(checkAddress(server.url), 'network');
});

test('stops when the signal aborts', async () => {
  const server = await startServer();
  const controller = new AbortController();
  server.holdNextRequest().received.then(() => controller.abort());

  const check = checkAddress(server.url, {signal: controller.signal});

  await expectErrorCode(check, 'aborted');
});
