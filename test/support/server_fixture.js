import {FakeNextcloud} from '../../dev/fake_server/FakeNextcloud';
import {createFakeServices} from '../../dev/fake_services/create_fake_services';
import {TEST_LOGIN} from '../../dev/test_login';
import {NotesServer} from '../../src/api/NotesServer';

const openClients = [];
const runningServers = [];

afterEach(async () => {
  openClients.splice(0).forEach(notesServer => notesServer.close());
  await Promise.all(runningServers.splice(0).map(server => server.close()));
});

/** Starts a fake server that closes after the current test. */
export async function startServer({basePath, ...options} = {}) {
  const server = await new FakeNextcloud(options).listen({basePath});
  runningServers.push(server);
  return server;
}

export async function createServerFixture({
  login = TEST_LOGIN,
  notesPath,
  timeoutMs,
} = {}) {
  const services = createFakeServices();
  const server = await startServer({clock: services.clock, login, notesPath});
  const onUnauthorized = jest.fn();

  function createNotesServer() {
    const notesServer = new NotesServer({
      serverUrl: server.url,
      loginName: login.loginName,
      appPassword: login.appPassword,
      fetch: services.fetch,
      fileTransfer: services.fileTransfer,
      onUnauthorized,
      timeoutMs,
    });
    openClients.push(notesServer);
    return notesServer;
  }

  return {
    ...services,
    server,
    notesServer: createNotesServer(),
    createNotesServer,
    onUnauthorized,
  };
}

/** Returns a fetch that shows `server` at `publicOrigin`, like a reverse proxy. */
export function createProxyFetch(server, publicOrigin) {
  const {origin} = new URL(server.url);
  return async (url, options) => {
    if (!url.startsWith(`${publicOrigin}/`)) {
      throw new TypeError('Network request failed');
    }
    const response = await fetch(url.replace(publicOrigin, origin), options);
    const publicUrl = response.url.replace(origin, publicOrigin);
    return Object.defineProperty(response, 'url', {value: publicUrl});
  };
}

export function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({code});
}
