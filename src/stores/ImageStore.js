import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {isOfflineError} from '../api/ServerError';
import {createImageLink, resolveImageSource} from '../markdown/image_links';
import {inspectImage} from '../sync/images/image_files';
import {ImageCache} from '../sync/images/ImageCache';
import {ImageErrorCode} from '../sync/images/ImageError';
import {UploadQueue} from '../sync/images/UploadQueue';
import {flowWithErrorMessage} from './flow_with_error_message';

function getFailureState(error) {
  if (error.code === ImageErrorCode.NOT_REQUESTED) {
    return 'external';
  }
  return isOfflineError(error) ? 'offline' : 'unavailable';
}

export const ImageStore = types
  .model('ImageStore')
  .volatile(() => ({failedCountsByNoteId: {}}))
  .actions(self => {
    const {noteRepository, services, uploadRepository} = getEnv(self);
    const {clock, fileStorage, imagePicker} = services;
    let imageCache = null;
    let uploadQueue = null;

    return {
      start() {
        const {notesServer} = getRoot(self).accountStore;
        const dependencies = {
          clock,
          fileStorage,
          notesServer,
          uploadRepository,
        };
        imageCache = new ImageCache(dependencies);
        uploadQueue = new UploadQueue({
          ...dependencies,
          imageCache,
          noteRepository,
        });
        self.failedCountsByNoteId = {};
        uploadQueue.subscribe(self.setFailedCounts);
        uploadQueue.start();
      },

      stop: flow(function* () {
        if (uploadQueue) {
          yield uploadQueue.stop();
          yield imageCache.stop();
        }
      }),

      setFailedCounts(failedCountsByNoteId) {
        self.failedCountsByNoteId = failedCountsByNoteId;
      },

      runUploads: () => uploadQueue.run(),

      retryUploads: flowWithErrorMessage(self, function* (localId) {
        yield uploadQueue.retryUploads(localId);
      }),

      getPendingCount: () => uploadQueue.getPendingCount(),

      /** Queues all of the files for upload, or none. Resolves to their markdown. */
      importImages: flow(function* (filePaths, {localId = null, category}) {
        const {notesPath} = getRoot(self).accountStore.account;
        yield Promise.all(
          filePaths.map(filePath => inspectImage(fileStorage, filePath)),
        );
        const links = [];
        for (const filePath of filePaths) {
          const fileName = yield uploadQueue.importImage({
            filePath,
            noteLocalId: localId,
            notesPath,
          });
          links.push(createImageLink({fileName, category}));
        }
        return links.join('\n\n');
      }),

      deleteTemporaryFiles: filePaths =>
        Promise.all(
          filePaths.map(filePath => fileStorage.deletePath(filePath)),
        ),

      /** Resolves to the markdown for the picked images: empty if there are none. */
      pickImages: flowWithErrorMessage(self, function* (source, draft) {
        const filePaths = yield imagePicker.pickImages(source);
        try {
          return yield self.importImages(filePaths, {
            localId: draft.localId,
            category: draft.startCategory,
          });
        } finally {
          yield self.deleteTemporaryFiles(filePaths);
        }
      }),

      /** Resolves to {state: 'loaded', uri}, or to why the image cannot be shown. */
      loadImage: flow(function* ({source, category, remoteId, allowExternal}) {
        const {notesPath, serverUrl} = getRoot(self).accountStore.account;
        const location = resolveImageSource({
          source,
          category,
          remoteId,
          notesPath,
          serverUrl,
        });
        try {
          const uri = yield imageCache.getImageUri(location, {allowExternal});
          return {state: 'loaded', uri};
        } catch (error) {
          return {state: getFailureState(error), url: location.url};
        }
      }),
    };
  });
