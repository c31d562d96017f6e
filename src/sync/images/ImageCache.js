import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import createLimiter from 'p-limit';
import {v5 as createNameUuid} from 'uuid';
import {detectImageType} from './image_files';
import {ImageError, ImageErrorCode} from './ImageError';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
// With a revoked app password, 11 parallel requests would get the IP address blocked.
const MAX_PARALLEL_DOWNLOADS = 4;
const FILES_DIRECTORY = 'files';

// On iOS, <Image> can append ".png" to a path that has no extension.
function getLocalFilePath({remotePath, url}) {
  const name = createNameUuid(remotePath ?? url, createNameUuid.URL);
  return `${FILES_DIRECTORY}/${name}.image`;
}

/**
 * The images on the phone. An inserted image is stored where its download would
 * be, so its URI does not change with the upload.
 */
export class ImageCache {
  #clock;
  #fileStorage;
  #maxBytes;
  #notesServer;
  #uploadRepository;
  #lastUseTimes = new Map();
  #limitDownloads = createLimiter(MAX_PARALLEL_DOWNLOADS);
  #limitEvictions = createLimiter(1);
  #runningLoads = new Map();

  constructor({
    notesServer,
    uploadRepository,
    fileStorage,
    clock,
    maxBytes = MAX_CACHE_BYTES,
  }) {
    this.#clock = clock;
    this.#fileStorage = fileStorage;
    this.#maxBytes = maxBytes;
    this.#notesServer = notesServer;
    this.#uploadRepository = uploadRepository;
  }

  /** Returns a URI that needs no network. `source` is from `resolveImageSource`. */
  async getImageUri(source, {allowExternal = false} = {}) {
    if (source.type === 'data') {
      return source.url;
    }
    if (source.type === 'unsupported') {
      throw new ImageError(
        ImageErrorCode.UNSUPPORTED_TYPE,
        'The image link is unsupported.',
      );
    }
    const path = this.getAbsolutePath(getLocalFilePath(source));
    const isDownloadAllowed = source.type !== 'external' || allowExternal;
    this.#lastUseTimes.set(path, this.#clock.getTime());
    if (isDownloadAllowed) {
      await this.#loadOnce(source, path);
    } else if (!(await this.#fileStorage.hasFile(path))) {
      throw new ImageError(
        ImageErrorCode.NOT_REQUESTED,
        'An external image needs allowExternal.',
      );
    }
    return this.#fileStorage.getFileUri(path);
  }

  /** Copies `filePath` in as the image at `remotePath`, and returns its `localFilePath`. */
  async addFile({filePath, remotePath}) {
    const localFilePath = getLocalFilePath({remotePath});
    const path = this.getAbsolutePath(localFilePath);
    this.#lastUseTimes.set(path, this.#clock.getTime());
    await this.#fileStorage.copyFile(filePath, path);
    return localFilePath;
  }

  getAbsolutePath(localFilePath) {
    return `${this.#fileStorage.rootDirectory}/${localFilePath}`;
  }

  /** Deletes the least recently used files until the rest fit in `maxBytes`. */
  evictFiles() {
    return this.#limitEvictions(async () => {
      const files = await this.#listEvictableFiles();
      let excessBytes = sumBy(files, 'size') - this.#maxBytes;
      // The newest file stays even if it exceeds the limit alone: it is on screen.
      while (excessBytes > 0 && files.length > 1) {
        const {path, size} = files.shift();
        await this.#fileStorage.deletePath(path);
        excessBytes -= size;
      }
    });
  }

  /** After `notesServer.close()`, resolves when nothing more will be written. */
  async stop() {
    await Promise.allSettled([...this.#runningLoads.values()]);
  }

  /** Oldest first. A file that awaits its upload is the only copy, and is left out. */
  async #listEvictableFiles() {
    const files = await this.#fileStorage.listFiles(
      this.getAbsolutePath(FILES_DIRECTORY),
    );
    const uploads = await this.#uploadRepository.getUploads();
    const pendingPaths = new Set(
      uploads.map(upload => this.getAbsolutePath(upload.localFilePath)),
    );
    return sortBy(
      files.filter(file => !pendingPaths.has(file.path)),
      file => this.#lastUseTimes.get(file.path) ?? file.modifiedMs,
    );
  }

  #loadOnce(source, path) {
    if (!this.#runningLoads.has(path)) {
      const load = this.#loadFile(source, path).finally(() =>
        this.#runningLoads.delete(path),
      );
      this.#runningLoads.set(path, load);
    }
    return this.#runningLoads.get(path);
  }

  async #loadFile(source, path) {
    if (!(await this.#fileStorage.hasFile(path))) {
      await this.#limitDownloads(() => this.#downloadImage(source, path));
      await this.evictFiles();
    }
  }

  // A captive portal or a login page also responds with 200, and must not be cached.
  async #downloadImage(source, path) {
    const temporaryPath = `${path}.download`;
    try {
      await this.#downloadFile(source, temporaryPath);
      if (!(await detectImageType(this.#fileStorage, temporaryPath))) {
        throw new ImageError(
          ImageErrorCode.UNSUPPORTED_TYPE,
          'The download is not a raster image.',
        );
      }
      await this.#fileStorage.moveFile(temporaryPath, path);
    } finally {
      await this.#fileStorage.deletePath(temporaryPath);
    }
  }

  #downloadFile({type, remotePath, url}, filePath) {
    if (type === 'file') {
      return this.#notesServer.downloadFile({remotePath, filePath});
    }
    return type === 'server'
      ? this.#notesServer.downloadUrl({url, filePath})
      : this.#notesServer.downloadExternalUrl({url, filePath});
  }
}
