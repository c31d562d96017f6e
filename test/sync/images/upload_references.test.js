import {SyncEngine} from '../../../src/sync/SyncEngine';
import {createImageFixture} from '../../support/image_fixture';

async function createOfflineFixture() {
  const app = await createImageFixture();
  app.connectivity.setConnected(false);
  return app;
}

test('uploads the image of a new note once that note is saved', async () => {
  const {server, importImage, noteRepository, uploadQueue} =
    await createImageFixture();
  const fileName = await importImage({noteLocalId: null});
  await uploadQueue.run();

  await noteRepository.createNote({content: `![](.images/${fileName})`});
  await uploadQueue.run();

  expect(server.getFilePaths()).toEqual([`Notes/.images/${fileName}`]);
});

test('does not upload the image of a deleted note', async () => {
  const app = await createOfflineFixture();
  const {localId} = await app.insertImage();
  await app.noteRepository.deleteNotes([localId]);
  await app.uploadQueue.run();

  app.connectivity.setConnected(true);
  await app.uploadQueue.run();

  expect(app.server.requests).toEqual([]);
});

test('deletes the image of a deleted note at the next start', async () => {
  const app = await createOfflineFixture();
  const {localId} = await app.insertImage();
  await app.noteRepository.deleteNotes([localId]);

  const {uploadRepository, getStoredPaths} = await app.restartApp();

  expect(await uploadRepository.getUploads()).toEqual([]);
  expect(getStoredPaths()).toEqual([]);
});

test('keeps the image of a deleted note whose link is in another note', async () => {
  const app = await createOfflineFixture();
  const {localId, link} = await app.insertImage();
  await app.noteRepository.createNote({content: link});
  await app.noteRepository.deleteNotes([localId]);

  const {uploadQueue} = await app.restartApp();

  expect(await uploadQueue.getPendingCount()).toBe(1);
});

test('keeps the image of a deleted note that sync can still restore', async () => {
  const app = await createImageFixture();
  app.server.failNextRequest({method: 'PUT', status: 500});
  const {localId} = await app.insertImage();
  await app.accountRepository.saveAccount({serverUrl: app.server.url});
  await new SyncEngine(app).runSync();
  await app.noteRepository.deleteNotes([localId]);

  const {uploadRepository} = await app.restartApp();

  expect(await uploadRepository.getUploads()).toHaveLength(1);
});

test('counts a failure for the conflict copy that has the link', async () => {
  const app = await createImageFixture();
  app.server.configure({isOverQuota: true});
  const note = await app.noteRepository.createNote({content: 'Shed'});
  const fileName = await app.importImage({noteLocalId: note.localId});
  await app.saveContent(note, 'Shed\nChanged elsewhere');
  const copy = await app.saveContent(note, `Shed\n![](.images/${fileName})`);

  await app.runAllAttempts();

  expect(copy.outcome).toBe('conflict');
  expect(app.getFailedCounts()).toEqual({[copy.localId]: 1});
});
