import * as fileSystem from '@dr.pogodin/react-native-fs';
import {toUint8Array} from 'js-base64';
import {DATA_DIRECTORY} from './data_directory';

async function deletePath(path) {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

// iOS rejects a copy or a move onto an existing file.
async function prepareTarget(targetPath) {
  await fileSystem.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  await deletePath(targetPath);
}

async function copyFile(sourcePath, targetPath) {
  await prepareTarget(targetPath);
  await fileSystem.copyFile(sourcePath, targetPath);
}

async function moveFile(sourcePath, targetPath) {
  await prepareTarget(targetPath);
  await fileSystem.moveFile(sourcePath, targetPath);
}

async function getFileSize(path) {
  const {size} = await fileSystem.stat(path);
  return size;
}

async function readFileHeader(path, byteCount) {
  // Android rejects a read of an empty file.
  if ((await getFileSize(path)) === 0) {
    return new Uint8Array();
  }
  return toUint8Array(await fileSystem.read(path, byteCount, 0, 'base64'));
}

async function listFiles(directory) {
  if (!(await fileSystem.exists(directory))) {
    return [];
  }
  const entries = await fileSystem.readDir(directory);
  return entries
    .filter(entry => entry.isFile())
    .map(entry => ({
      // On iOS, entry.path can start with /private/var instead of /var.
      path: `${directory}/${entry.name}`,
      size: entry.size,
      modifiedMs: Number(entry.mtime),
    }));
}

function getFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const fileStorage = {
  // iOS changes this path on an app update. Persist only paths relative to it.
  rootDirectory: `${DATA_DIRECTORY}/images`,
  hasFile: path => fileSystem.exists(path),
  copyFile,
  moveFile,
  deletePath,
  getFileSize,
  readFileHeader,
  listFiles,
  getFileUri,
};
