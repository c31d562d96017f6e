import times from 'lodash/times';
import {createImageBytes} from '../../support/image_bytes';
import {createImageFixture} from '../../support/image_fixture';
import {expectErrorCode, startServer} from '../../support/server_fixture';

const IMAGE_BYTES = createImageBytes({byteCount: 100});
// The fake file storage embeds a file's bytes in its URI.
const IMAGE_URI = `data:image/png;base64,${IMAGE_BYTES.toString('base64')}`;

async function createCacheFixture(options) {
  const app = await createImageFixture(options);
  ['a', 'b', 'c'].forEach(name =>
    app.server.putFile(`Notes/${name}.png`, IMAGE_BYTES),
  );

  async function loadInOrder(...sources) {
    for (const source of sources) {
      await app.clock.advance(1000);
      await app.getImageUri(source);
    }
  }

  return {...app, loadInOrder};
}

async function startImageHost() {
  const imageHost = await startServer();
  imageHost.failNextRequest({status: 200, body: IMAGE_BYTES});
  return imageHost;
}

describe('images on the server', () => {
  test.each([
    [
      '.attachments.55/t%C3%BCr%20%281%29.png',
      'Notes/Home/Shed/.attachments.55/tür (1).png',
    ],
    ['../plan.png?fileId=9#x', 'Notes/Home/plan.png'],
  ])(
    'loads %s, and has it offline after a restart',
    async (source, remotePath) => {
      const app = await createImageFixture();
      app.server.putFile(remotePath, IMAGE_BYTES);
      await app.getImageUri(source, {category: 'Home/Shed'});
      app.connectivity.setConnected(false);

      const {getImageUri} = await app.restartApp();

      expect(await getImageUri(source, {category: 'Home/Shed'})).toBe(
        IMAGE_URI,
      );
    },
  );

  test('loads a full URL that needs credentials', async () => {
    const {server, getImageUri} = await createCacheFixture();

    const uri = await getImageUri(
      `${server.url}/remote.php/webdav/Notes/a.png#x`,
    );

    expect(uri).toBe(IMAGE_URI);
  });

  test('shares one download among parallel calls', async () => {
    const {server, getImageUri} = await createCacheFixture();

    await Promise.all([getImageUri('a.png'), getImageUri('./a.png')]);

    expect(server.requests).toHaveLength(1);
  });

  test('does not download an image that it uploaded', async () => {
    const {connectivity, getImageUri, insertImage, uploadQueue} =
      await createImageFixture();
    const {source} = await insertImage();

    await uploadQueue.run();
    connectivity.setConnected(false);

    expect(await getImageUri(source)).toBe(IMAGE_URI);
  });

  test.each([
    [{status: 404}, 'notFound'],
    [{status: 200, body: '<h1>Hotel Wi-Fi</h1>'}, 'unsupportedType'],
  ])('does not cache the response %j', async (response, expectedCode) => {
    const {server, getImageUri} = await createCacheFixture();
    server.failNextRequest(response);
    await expectErrorCode(getImageUri('a.png'), expectedCode);

    expect(await getImageUri('a.png')).toBe(IMAGE_URI);
  });

  test('makes at most 4 requests for 20 images when the session is revoked', async () => {
    const {server, getImageUri} = await createImageFixture();
    server.revokeSessions();

    await Promise.allSettled(times(20, index => getImageUri(`${index}.png`)));

    expect(server.requests.length).toBeLessThanOrEqual(4);
  });

  test('stores nothing from a download that is running at stop', async () => {
    const app = await createCacheFixture();
    const heldResponse = app.server.holdNextResponse();
    const outcome = app.getImageUri('a.png').catch(error => error.code);
    await heldResponse.received;

    await app.stopApp();
    heldResponse.release();

    expect(await outcome).toBe('aborted');
    expect(app.getStoredPaths()).toEqual([]);
  });
});

describe('other sources', () => {
  test('does not contact another host unasked', async () => {
    const {getImageUri} = await createImageFixture();
    const imageHost = await startImageHost();

    await expectErrorCode(
      getImageUri(`${imageHost.url}/a.png`),
      'notRequested',
    );

    expect(imageHost.requests).toEqual([]);
  });

  test('loads from another host on request, without credentials', async () => {
    const {getImageUri} = await createImageFixture();
    const imageHost = await startImageHost();

    await getImageUri(`${imageHost.url}/a.png`, {allowExternal: true});

    expect(imageHost.requests[0].headers).not.toHaveProperty('authorization');
  });

  test('returns a cached external image unasked', async () => {
    const {getImageUri} = await createImageFixture();
    const {url} = await startImageHost();
    await getImageUri(url, {allowExternal: true});

    expect(await getImageUri(url)).toBe(IMAGE_URI);
  });

  test('returns a data URL as it is', async () => {
    const {getImageUri} = await createImageFixture();

    expect(await getImageUri(IMAGE_URI)).toBe(IMAGE_URI);
  });

  test('refuses a file URL', async () => {
    const {getImageUri} = await createImageFixture();

    await expectErrorCode(getImageUri('file:///app/a.png'), 'unsupportedType');
  });
});

describe('size limit', () => {
  test('evicts the least recently used image', async () => {
    const {connectivity, getImageUri, loadInOrder} = await createCacheFixture({
      maxBytes: 200,
    });

    await loadInOrder('a.png', 'b.png', 'a.png', 'c.png');

    connectivity.setConnected(false);
    expect(await getImageUri('a.png')).toBe(IMAGE_URI);
    await expectErrorCode(getImageUri('b.png'), 'network');
  });

  test('keeps a new image that alone exceeds it', async () => {
    const {getImageUri} = await createCacheFixture({maxBytes: 50});

    expect(await getImageUri('a.png')).toBe(IMAGE_URI);
  });

  test('never evicts an image that is not uploaded yet', async () => {
    const app = await createCacheFixture({maxBytes: 100});
    app.server.configure({isOverQuota: true});
    const {source} = await app.insertImage();

    await app.loadInOrder('a.png', 'b.png');

    expect(await app.getImageUri(source)).toBe(IMAGE_URI);
  });
});
