import '../support/url_polyfill';
import {createImageBytes} from '../support/image_bytes';
import {
  createServerFixture,
  expectErrorCode,
  startServer,
} from '../support/server_fixture';

const IMAGE_BYTES = createImageBytes();
const filePath = '/tmp/image.png';

test.each(['tür (1).png', '50% #1?.png', "a+b&c'.png"])(
  'uploads to the literal path "%s"',
  async remotePath => {
    const {server, notesServer, fileStorage} = await createServerFixture();
    fileStorage.writeFile(filePath, IMAGE_BYTES);

    await notesServer.uploadFile({remotePath, filePath, mimeType: 'image/png'});

    expect(server.getFilePaths()).toEqual([remotePath]);
  },
);

test('does not take a 200 for a completed upload', async () => {
  const {server, notesServer, fileStorage} = await createServerFixture();
  fileStorage.writeFile(filePath, IMAGE_BYTES);
  server.failNextRequest({status: 200, body: '<h1>Hotel Wi-Fi</h1>'});

  const upload = notesServer.uploadFile({
    remotePath: 'a.png',
    filePath,
    mimeType: 'image/png',
  });

  await expectErrorCode(upload, 'invalidResponse');
});

test('returns no size for a 207 that ends in an error', async () => {
  const {server, notesServer} = await createServerFixture();
  server.failNextRequest({status: 207, body: '<d:multistatus<d:error/>'});

  expect(await notesServer.getFileSize('missing.png')).toBeNull();
});

test('ends the session on a 401 for a file', async () => {
  const {server, notesServer, onUnauthorized} = await createServerFixture();
  server.revokeSessions();

  await expectErrorCode(
    notesServer.downloadFile({remotePath: 'a.png', filePath}),
    'unauthorized',
  );

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

describe('downloadUrl', () => {
  test('sends no credentials to another host', async () => {
    const {notesServer} = await createServerFixture();
    const otherServer = await startServer();

    await notesServer.downloadUrl({
      url: `${otherServer.url}/status.php`,
      filePath,
    });

    expect(otherServer.requests[0].headers).not.toHaveProperty('authorization');
  });

  test.each(['-other/a.png', '/../a.png', '/%2e%2e/a.png'])(
    'sends no credentials to the server URL followed by "%s"',
    async suffix => {
      const {server, notesServer, fileTransfer} = await createServerFixture();
      const downloadFile = jest.spyOn(fileTransfer, 'downloadFile');

      await expectErrorCode(
        notesServer.downloadUrl({url: server.url + suffix, filePath}),
        'notFound',
      );

      expect(downloadFile.mock.calls[0][0].headers).not.toHaveProperty(
        'Authorization',
      );
    },
  );

  test('omits the header that bypasses Nextcloud’s CSRF check', async () => {
    const {server, notesServer} = await createServerFixture();

    await notesServer.downloadUrl({url: `${server.url}/status.php`, filePath});

    expect(server.requests[0].headers).not.toHaveProperty('ocs-apirequest');
  });

  test('keeps the session when only that URL responds with 401', async () => {
    const {server, notesServer, onUnauthorized} = await createServerFixture();
    const url = `${server.url}/public.php/webdav/a.png`;
    server.failNextRequest({status: 401});

    await expectErrorCode(
      notesServer.downloadUrl({url, filePath}),
      'forbidden',
    );

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('ends the session when the app password is revoked', async () => {
    const {server, notesServer} = await createServerFixture();
    const url = `${server.url}/remote.php/webdav/a.png`;
    server.revokeSessions();

    await expectErrorCode(
      notesServer.downloadUrl({url, filePath}),
      'unauthorized',
    );
  });
});
