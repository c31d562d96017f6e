import '../support/url_polyfill';
import {
  createServerFixture,
  expectErrorCode,
  startServer,
} from '../support/server_fixture';

const REQUESTS = Object.entries({
  listNotes: notesServer => notesServer.listNotes(),
  getNote: notesServer => notesServer.getNote(1),
  createNote: notesServer => notesServer.createNote({content: 'Plan'}),
  updateNote: notesServer =>
    notesServer.updateNote(1, 'etag', {content: 'Plan'}),
  deleteNote: notesServer => notesServer.deleteNote(1),
  getSettings: notesServer => notesServer.getSettings(),
  getUser: notesServer => notesServer.getUser(),
  revokeAppPassword: notesServer => notesServer.revokeAppPassword(),
});

describe('error codes', () => {
  test.each([
    [400, 'badRequest'],
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [404, 'notFound'],
    [405, 'invalidResponse'],
    [413, 'badRequest'],
    [423, 'locked'],
    [429, 'rateLimited'],
    [500, 'internalError'],
    [502, 'unavailable'],
    [503, 'unavailable'],
    [504, 'unavailable'],
    [507, 'insufficientStorage'],
  ])('reports status %i as %s', async (status, expectedCode) => {
    const {server, notesServer} = await createServerFixture();
    server.failNextRequest({status});

    await expectErrorCode(
      notesServer.createNote({content: 'Plan'}),
      expectedCode,
    );
  });

  test.each([
    [{addOnState: 'disabled'}, 'addonMissing'],
    [{addOnState: 'restricted'}, 'addonMissing'],
    [{addOnState: 'outdated'}, 'addonOutdated'],
    [{isInMaintenance: true}, 'maintenance'],
  ])('reports a server with %j as %s', async (config, expectedCode) => {
    const {server, notesServer} = await createServerFixture();
    server.configure(config);

    await expectErrorCode(notesServer.getSettings(), expectedCode);
  });

  test('does not report a 412 without a note as a failed precondition', async () => {
    const {server, notesServer} = await createServerFixture();
    server.failNextRequest({
      status: 412,
      headers: {'X-Notes-API-Versions': '1.4'},
      body: {},
    });

    await expectErrorCode(
      notesServer.updateNote(1, 'etag', {}),
      'invalidResponse',
    );
  });

  test.each(REQUESTS)(
    '%s refuses a 200 with HTML',
    async (name, sendRequest) => {
      const {server, notesServer} = await createServerFixture();
      server.failNextRequest({status: 200, body: '<h1>Hotel Wi-Fi</h1>'});

      await expectErrorCode(sendRequest(notesServer), 'invalidResponse');
    },
  );

  test.each(REQUESTS)(
    '%s refuses a 200 with other JSON',
    async (name, sendRequest) => {
      const {server, notesServer} = await createServerFixture();
      server.failNextRequest({status: 200, body: {message: 'Welcome'}});

      await expectErrorCode(sendRequest(notesServer), 'invalidResponse');
    },
  );

  test.each([null, {}, {id: '1'}, {id: 1, title: 'No content'}])(
    'refuses a list with the entry %j',
    async entry => {
      const {server, notesServer} = await createServerFixture();
      server.failNextRequest({status: 200, body: [entry]});

      await expectErrorCode(notesServer.listNotes(), 'invalidResponse');
    },
  );

  test('reports a lost response as a network error', async () => {
    const {server, notesServer} = await createServerFixture();
    server.dropNextResponse();

    await expectErrorCode(notesServer.listNotes(), 'network');
  });

  test('times out when the server does not respond', async () => {
    const {server, notesServer} = await createServerFixture({timeoutMs: 20});
    server.ignoreNextRequest();

    await expectErrorCode(notesServer.listNotes(), 'timeout');
  });
});

describe('redirects', () => {
  test('refuses a 200 from another URL', async () => {
    const {server, notesServer} = await createServerFixture();
    const otherServer = await startServer();
    server.configure({redirectUrl: otherServer.url});
    otherServer.failNextRequest({status: 200, body: []});

    await expectErrorCode(notesServer.listNotes(), 'redirected');
  });

  test('does not take a 401 from another URL for a revoked session', async () => {
    const {server, notesServer, onUnauthorized} = await createServerFixture();
    const otherServer = await startServer();
    server.configure({redirectUrl: otherServer.url});
    otherServer.revokeSessions();

    await expectErrorCode(notesServer.listNotes(), 'redirected');

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe('after a 401', () => {
  test('calls onUnauthorized once for parallel requests', async () => {
    const {server, notesServer, onUnauthorized} = await createServerFixture();
    server.revokeSessions();

    await Promise.allSettled([notesServer.listNotes(), notesServer.getUser()]);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('sends no further request, images included', async () => {
    const {server, notesServer} = await createServerFixture();
    server.failNextRequest({status: 401});
    await expectErrorCode(notesServer.listNotes(), 'unauthorized');

    await Promise.allSettled([
      notesServer.getUser(),
      notesServer.downloadFile({remotePath: 'a.png', filePath: '/a.png'}),
    ]);

    expect(server.requests).toHaveLength(1);
  });
});

describe('close', () => {
  test('aborts a running request', async () => {
    const {server, notesServer} = await createServerFixture();
    server.holdNextResponse().received.then(() => notesServer.close());

    await expectErrorCode(notesServer.listNotes(), 'aborted');
  });

  test('refuses later requests', async () => {
    const {server, notesServer} = await createServerFixture();

    notesServer.close();

    await expectErrorCode(notesServer.listNotes(), 'aborted');
    expect(server.requests).toEqual([]);
  });
});
