import {UploadRepository} from '../../src/database/UploadRepository';
import {
  createImageLink,
  resolveImageSource,
} from '../../src/markdown/image_links';
import {ImageCache} from '../../src/sync/images/ImageCache';
import {RETRY_DELAYS_MS, UploadQueue} from '../../src/sync/images/UploadQueue';
import {createDatabaseFixture} from './database_fixture';
import {createImageBytes} from './image_bytes';
import {createServerFixture} from './server_fixture';

export const PICKED_PATH = '/tmp/picked.jpg';

async function launchApp(serverFixture, {storage, maxBytes}) {
  const {clock, fileStorage, server} = serverFixture;
  const databaseFixture = createDatabaseFixture({storage, clock});
  const {database, noteRepository} = databaseFixture;
  const notesServer = serverFixture.createNotesServer();
  const uploadRepository = new UploadRepository(database);
  const dependencies = {
    clock,
    fileStorage,
    noteRepository,
    notesServer,
    uploadRepository,
  };
  const imageCache = new ImageCache({...dependencies, maxBytes});
  const uploadQueue = new UploadQueue({...dependencies, imageCache});
  let failedCounts = {};
  uploadQueue.subscribe(counts => {
    failedCounts = counts;
  });
  await uploadQueue.start();

  function importImage({bytes = createImageBytes(), noteLocalId = null} = {}) {
    fileStorage.writeFile(PICKED_PATH, bytes);
    const {notesPath} = server.account;
    return uploadQueue.importImage({
      filePath: PICKED_PATH,
      noteLocalId,
      notesPath,
    });
  }

  /** Inserts an image into a new note, without waiting for its upload. */
  async function insertImage() {
    const note = await noteRepository.createNote({content: 'Shed'});
    const fileName = await importImage({noteLocalId: note.localId});
    const link = createImageLink({fileName, category: ''});
    await databaseFixture.saveContent(note, `Shed\n${link}`);
    const source = `.images/${fileName}`;
    return {localId: note.localId, link, source, remotePath: `Notes/${source}`};
  }

  function getImageUri(source, {category = '', allowExternal} = {}) {
    const resolvedSource = resolveImageSource({
      source,
      category,
      remoteId: 55,
      notesPath: 'Notes',
      serverUrl: server.url,
    });
    return imageCache.getImageUri(resolvedSource, {allowExternal});
  }

  async function runAllAttempts() {
    await uploadQueue.run();
    for (const delayMs of RETRY_DELAYS_MS) {
      await clock.advance(delayMs);
      await uploadQueue.run();
    }
  }

  async function stopApp() {
    notesServer.close();
    await uploadQueue.stop();
    await imageCache.stop();
  }

  async function restartApp() {
    await stopApp();
    return launchApp(serverFixture, {
      storage: databaseFixture.storage,
      maxBytes,
    });
  }

  return {
    ...serverFixture,
    ...databaseFixture,
    uploadQueue,
    uploadRepository,
    getFailedCounts: () => failedCounts,
    getImageUri,
    getStoredPaths: () => fileStorage.getPathsUnder(fileStorage.rootDirectory),
    getPutCount: () =>
      server.requests.filter(({method}) => method === 'PUT').length,
    importImage,
    insertImage,
    restartApp,
    runAllAttempts,
    stopApp,
  };
}

/** A started upload queue and an image cache, on SQLite and the fake server. */
export async function createImageFixture({notesPath, maxBytes} = {}) {
  return launchApp(await createServerFixture({notesPath}), {maxBytes});
}
