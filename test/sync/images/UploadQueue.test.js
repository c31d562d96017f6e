import {createImageBytes} from '../../support/image_bytes';
import {createImageFixture} from '../../support/image_fixture';

/** Returns a fixture with one inserted image that no request has named yet. */
async function createQueuedUpload(options) {
  const app = await createImageFixture(options);
  app.connectivity.setConnected(false);
  const image = await app.insertImage();
  await app.uploadQueue.run();
  app.connectivity.setConnected(true);
  return {...app, ...image};
}

async function createFailedUpload() {
  const app = await createQueuedUpload();
  app.server.failNextRequest({method: 'PUT', status: 507, count: 5});
  await app.runAllAttempts();
  return app;
}

describe('uploading', () => {
  test('starts by itself after an import', async () => {
    const {server, insertImage} = await createImageFixture();
    const heldResponse = server.holdNextResponse({method: 'PUT'});

    const {remotePath} = await insertImage();

    await heldResponse.received;
    expect(server.getFile(remotePath)).toEqual(createImageBytes());
  });

  test.each([
    ['Notes', 'Notes/'],
    ['Meine Dokumente/Notizen', 'Meine Dokumente/Notizen/'],
    ['', ''],
  ])('creates the image directory inside "%s"', async (notesPath, prefix) => {
    const {server, uploadQueue, source} = await createQueuedUpload({notesPath});

    await uploadQueue.run();

    expect(server.getFilePaths()).toEqual([prefix + source]);
  });

  test('sends a file once when passes overlap', async () => {
    const {uploadQueue, getPutCount} = await createQueuedUpload();

    await Promise.all([
      uploadQueue.run(),
      uploadQueue.run(),
      uploadQueue.run(),
    ]);

    expect(getPutCount()).toBe(1);
  });

  test('continues after a restart that moves the root directory', async () => {
    const app = await createQueuedUpload();
    const {fileStorage} = app;
    const [path] = app.getStoredPaths();
    await fileStorage.moveFile(
      path,
      path.replace(fileStorage.rootDirectory, '/new'),
    );
    fileStorage.rootDirectory = '/new';

    await app.restartApp();

    expect(app.server.getFile(app.remotePath)).toEqual(createImageBytes());
  });

  test('finishes without a second PUT when the response is lost', async () => {
    const {server, uploadQueue, getPutCount} = await createQueuedUpload();
    server.dropNextResponse({method: 'PUT'});

    await uploadQueue.run();

    expect(await uploadQueue.getPendingCount()).toBe(0);
    expect(getPutCount()).toBe(1);
  });

  test('finishes without a second PUT when the app ends before the response', async () => {
    const {server, uploadQueue, getPutCount, restartApp} =
      await createQueuedUpload();
    const heldResponse = server.holdNextResponse({method: 'PUT'});
    uploadQueue.run();
    await heldResponse.received;

    const restartedApp = await restartApp();

    expect(await restartedApp.uploadQueue.getPendingCount()).toBe(0);
    expect(getPutCount()).toBe(1);
  });

  test('fails instead of overwriting another file with the same name', async () => {
    const app = await createQueuedUpload();
    app.server.putFile(app.remotePath, 'other');

    await app.runAllAttempts();

    expect(app.server.getFile(app.remotePath).toString()).toBe('other');
    expect(app.getFailedCounts()).toEqual({[app.localId]: 1});
  });

  test('goes on to the next image after a failure', async () => {
    const {server, uploadQueue, insertImage} = await createQueuedUpload();
    server.failNextRequest({method: 'PUT', status: 500});
    await insertImage();

    await uploadQueue.run();

    expect(server.getFilePaths()).toHaveLength(1);
  });

  test('drops an upload whose local file is gone', async () => {
    const {fileStorage, uploadQueue} = await createQueuedUpload();
    await fileStorage.deletePath(fileStorage.rootDirectory);

    await uploadQueue.run();

    expect(await uploadQueue.getPendingCount()).toBe(0);
  });
});

describe('attempts', () => {
  test.each([
    [4999, 1],
    [5000, 2],
  ])(
    '%i ms after a failure, %i have been made',
    async (elapsedMs, expectedCount) => {
      const {server, clock, uploadQueue, getPutCount} =
        await createQueuedUpload();
      server.configure({isOverQuota: true});
      await uploadQueue.run();

      await clock.advance(elapsedMs);
      await uploadQueue.run();

      expect(getPutCount()).toBe(expectedCount);
    },
  );

  test('end after the fifth', async () => {
    const {runAllAttempts, getPutCount} = await createFailedUpload();

    await runAllAttempts();

    expect(getPutCount()).toBe(5);
  });

  test.each([
    ['being offline', ({connectivity}) => connectivity.setConnected(false)],
    [
      'going offline during the PUT',
      ({server}) => server.dropNextRequest({skipCount: 1, count: Infinity}),
    ],
    ['a revoked session', ({server}) => server.revokeSessions()],
  ])('are not used by %s', async (description, injectFault) => {
    const app = await createQueuedUpload();
    injectFault(app);

    await app.runAllAttempts();

    expect(await app.uploadRepository.getUploads()).toMatchObject([
      {attempts: 0},
    ]);
  });

  test('are used when a reachable server resets every PUT', async () => {
    const app = await createQueuedUpload();
    app.server.dropNextRequest({method: 'PUT', count: Infinity});

    await app.runAllAttempts();

    expect(app.getFailedCounts()).toEqual({[app.localId]: 1});
  });

  test('are not made after stop', async () => {
    const app = await createQueuedUpload();
    app.server.configure({isOverQuota: true});
    await app.uploadQueue.run();

    await app.uploadQueue.stop();
    await app.runAllAttempts();

    expect(app.getPutCount()).toBe(1);
  });
});

describe('a failed upload', () => {
  test('is still counted after a restart', async () => {
    const {localId, restartApp} = await createFailedUpload();

    const app = await restartApp();

    expect(app.getFailedCounts()).toEqual({[localId]: 1});
  });

  test('is sent on a retry of its note', async () => {
    const {server, uploadQueue, localId, remotePath} =
      await createFailedUpload();

    await uploadQueue.retryUploads(localId);

    expect(server.getFilePaths()).toEqual([remotePath]);
  });

  test('is not sent on a retry of another note', async () => {
    const {server, uploadQueue} = await createFailedUpload();

    await uploadQueue.retryUploads('other-note');

    expect(server.getFilePaths()).toEqual([]);
  });

  test('is withdrawn from subscribers on a retry', async () => {
    const {uploadQueue, localId} = await createFailedUpload();
    const listener = jest.fn();
    uploadQueue.subscribe(listener);

    await uploadQueue.retryUploads(localId);

    expect(listener.mock.calls).toEqual([[{}]]);
  });
});
