import {fromUint8Array} from 'js-base64';
import {ServiceError} from '../../src/utils/ServiceError';

/** An in-memory file system in which directories are implicit. */
export class FakeFileStorage {
  rootDirectory = '/app/images';
  #clock;
  #files = new Map();

  constructor(clock) {
    this.#clock = clock;
  }

  writeFile(path, bytes) {
    this.#files.set(path, {bytes, modifiedMs: this.#clock.getTime()});
  }

  readFile(path) {
    if (!this.#files.has(path)) {
      throw new ServiceError('fileMissing', `No file exists at path ${path}.`);
    }
    return this.#files.get(path).bytes;
  }

  getPathsUnder(directory) {
    return [...this.#files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  async copyFile(sourcePath, targetPath) {
    this.writeFile(targetPath, this.readFile(sourcePath));
  }

  async moveFile(sourcePath, targetPath) {
    await this.copyFile(sourcePath, targetPath);
    this.#files.delete(sourcePath);
  }

  async deletePath(path) {
    for (const filePath of [path, ...this.getPathsUnder(path)]) {
      this.#files.delete(filePath);
    }
  }

  async hasFile(path) {
    return this.#files.has(path);
  }

  async getFileSize(path) {
    return this.readFile(path).length;
  }

  async readFileHeader(path, byteCount) {
    return this.readFile(path).slice(0, byteCount);
  }

  async listFiles(directory) {
    return this.getPathsUnder(directory)
      .filter(path => path.lastIndexOf('/') === directory.length)
      .map(path => {
        const {bytes, modifiedMs} = this.#files.get(path);
        return {path, size: bytes.length, modifiedMs};
      });
  }

  // Browsers detect a raster image's real type from its bytes.
  getFileUri(path) {
    const bytes = this.#files.get(path)?.bytes ?? new Uint8Array();
    return `data:image/png;base64,${fromUint8Array(bytes)}`;
  }
}
