import {
  LOGIN_PATH,
  NOTES_PATH,
  SETTINGS_PATH,
  STATUS_PATH,
  USER_PATH,
} from '../../src/api/endpoints';
import {checkServer, startLogin} from '../../src/api/login_flow';
import {setUpContractClient} from './contract_client';

const client = setUpContractClient();

test('identifies itself without credentials', async () => {
  const {json} = await client.sendAnonymousRequest('GET', STATUS_PATH);

  expect(json).toMatchObject({
    installed: true,
    maintenance: false,
    needsDbUpgrade: false,
  });
});

test('responds to a notes request without credentials with 401', async () => {
  const {status} = await client.sendAnonymousRequest('GET', NOTES_PATH);

  expect(status).toBe(401);
});

test('responds for a missing add-on with a 404 that has no API header', async () => {
  const {status, headers} = await client.sendRequest(
    'GET',
    '/index.php/apps/deckle_missing/api/v1/notes',
  );

  expect(status).toBe(404);
  expect(headers.has('X-Notes-API-Versions')).toBe(false);
});

test('is found from the URL of its files page', async () => {
  const {serverUrl} = client.connection;

  expect(await checkServer({serverUrl: `${serverUrl}/apps/files`, fetch})).toBe(
    serverUrl,
  );
});

test('starts a login with a page URL and a poll token', async () => {
  const {json} = await client.sendAnonymousRequest('POST', LOGIN_PATH);

  expect(json).toEqual({
    login: expect.stringContaining('/login/v2/flow/'),
    poll: {
      token: expect.any(String),
      endpoint: expect.stringMatching(/\/login\/v2\/poll$/),
    },
  });
});

test('responds to the poll of a pending login with 404', async () => {
  const {pollToken} = await startLogin({...client.connection, fetch});

  const {status} = await client.sendAnonymousRequest(
    'POST',
    `${LOGIN_PATH}/poll`,
    {
      body: new URLSearchParams({token: pollToken}),
    },
  );

  expect(status).toBe(404);
});

test('returns the user id and display name', async () => {
  const {json} = await client.sendRequest('GET', USER_PATH);

  expect(json.ocs).toMatchObject({
    meta: {status: 'ok'},
    data: {id: expect.any(String), 'display-name': expect.any(String)},
  });
});

test('returns the notes path with the API versions', async () => {
  const {json, headers} = await client.sendRequest('GET', SETTINGS_PATH);

  expect(json.notesPath).toEqual(expect.any(String));
  expect(headers.get('X-Notes-API-Versions')).toMatch(/^0\.2(, 1\.\d+)+$/);
});
