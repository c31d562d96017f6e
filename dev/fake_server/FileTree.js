import {posix} from 'node:path';

function normalizePath(path) {
  return posix.resolve('/', path);
}

/** The WebDAV files of one account. Paths are relative to its root. */
export class FileTree {
  directories = new Set(['/']);
  files = new Map();

  hasPath(path) {
    const absolutePath = normalizePath(path);
    return this.directories.has(absolutePath) || this.files.has(absolutePath);
  }

  hasParentDirectory(path) {
    return this.directories.has(posix.dirname(normalizePath(path)));
  }

  /** Creates missing parent directories too. */
  createDirectory(path) {
    let directory = normalizePath(path);
    while (!this.directories.has(directory)) {
      this.directories.add(directory);
      directory = posix.dirname(directory);
    }
  }

  putFile(path, bytes) {
    this.createDirectory(posix.dirname(path));
    this.files.set(normalizePath(path), Buffer.from(bytes));
  }

  getFile(path) {
    return this.files.get(normalizePath(path)) ?? null;
  }

  getFilePaths() {
    return Array.from(this.files.keys(), path => path.slice(1));
  }

  deletePath(path) {
    const prefix = `${normalizePath(path)}/`;
    for (const entries of [this.directories, this.files]) {
      Array.from(entries.keys())
        .filter(entryPath => `${entryPath}/`.startsWith(prefix))
        .forEach(entryPath => entries.delete(entryPath));
    }
  }
}
