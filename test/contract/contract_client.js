import {randomUUID} from 'node:crypto';
import {FakeNextcloud} from '../../dev/fake_server/FakeNextcloud';
import {TEST_LOGIN} from '../../dev/test_login';
import {
  getWebdavPath,
  NOTES_PATH,
  SETTINGS_PATH,
} from '../../src/api/endpoints';
import {sendRequest} from '../../src/api/http_client';
import {parseServerAddress} from '../../src/utils/server_url';

function readRealConnection() {
  const {NEXTCLOUD_URL, NEXTCLOUD_LOGIN_NAME, NEXTCLOUD_APP_PASSWORD} =
    process.env;
  if (!NEXTCLOUD_LOGIN_NAME || !NEXTCLOUD_APP_PASSWORD) {
    throw new Error(
      'NEXTCLOUD_URL needs NEXTCLOUD_LOGIN_NAME and NEXTCLOUD_APP_PASSWORD.',
    );
  }
  return {
    serverUrl: parseServerAddress(NEXTCLOUD_URL),
    loginName: NEXTCLOUD_LOGIN_NAME,
    appPassword: NEXTCLOUD_APP_PASSWORD,
  };
}

// Its clock advances with each reading, so that waiting for it takes no time.
function createFakeServer() {
  let timeMs = Date.now();
  return new FakeNextcloud({clock: {getTime: () => (timeMs += 100)}});
}

/** Returns raw responses. Its notes and files are all inside `category`. */
class ContractClient {
  sendAnonymousRequest(method, path, options) {
    const url = this.connection.serverUrl + path;
    return sendRequest({...options, fetch, method, url});
  }

  sendRequest(method, path, {headers, body} = {}) {
    const {loginName, appPassword} = this.connection;
    const token = Buffer.from(`${loginName}:${appPassword}`).toString('base64');
    return this.sendAnonymousRequest(method, path, {
      headers: {Authorization: `Basic ${token}`, ...headers},
      body,
    });
  }

  sendJson(method, path, fields, headers) {
    return this.sendRequest(method, path, {
      headers: {'Content-Type': 'application/json', ...headers},
      body: JSON.stringify(fields),
    });
  }

  postNote(fields) {
    return this.sendJson('POST', NOTES_PATH, {
      category: this.category,
      ...fields,
    });
  }

  async createNote(fields) {
    const {status, json} = await this.postNote({title: 'Plan', ...fields});
    expect(status).toBe(200);
    return json;
  }

  getNote(id) {
    return this.sendRequest('GET', `${NOTES_PATH}/${id}`);
  }

  putNote(id, fields, headers) {
    return this.sendJson('PUT', `${NOTES_PATH}/${id}`, fields, headers);
  }

  deleteNote(id, headers) {
    return this.sendRequest('DELETE', `${NOTES_PATH}/${id}`, {headers});
  }

  listNotes(query) {
    return this.sendRequest(
      'GET',
      `${NOTES_PATH}?${new URLSearchParams(query)}`,
    );
  }

  /** `path` is relative to the directory of `category`. */
  getRemotePath(path) {
    return [this.notesPath, this.category, path].filter(Boolean).join('/');
  }

  sendWebdavRequest(method, path, options) {
    return this.sendRequest(
      method,
      getWebdavPath(this.getRemotePath(path)),
      options,
    );
  }
}

/**
 * Connects to NEXTCLOUD_URL or, without it, to the fake. Each test gets a new
 * category, whose directory is deleted afterwards.
 */
export function setUpContractClient() {
  const client = new ContractClient();
  const fakeServer = process.env.NEXTCLOUD_URL ? null : createFakeServer();

  beforeAll(async () => {
    await fakeServer?.listen();
    client.connection = fakeServer
      ? {...TEST_LOGIN, serverUrl: fakeServer.url}
      : readRealConnection();
    const {status, json} = await client.sendRequest('GET', SETTINGS_PATH);
    if (status !== 200) {
      // Further requests with a wrong password would get the IP address blocked.
      client.connection = null;
      throw new Error(`GET ${SETTINGS_PATH} responded with status ${status}.`);
    }
    client.notesPath = json.notesPath;
  });

  beforeEach(() => {
    client.category = `deckle-contract-${randomUUID()}`;
  });

  afterEach(async () => {
    // Without a category, this path would be the whole notes directory.
    if (client.category) {
      await client.sendWebdavRequest('DELETE', '');
    }
  });

  afterAll(() => fakeServer?.close());

  return client;
}
