// react-native-fs on a temporary directory. Where the platforms differ, each
// function fails as the stricter one does.
import fs from 'node:fs';
import os from 'node:os';

const rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/deckle-`);
const groupDirectory = `${rootDirectory}/AppGroup`;

export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const LibraryDirectoryPath = `${rootDirectory}/Library`;

beforeEach(() => {
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
});
afterEach(() => fs.rmSync(rootDirectory, {recursive: true}));

function assertMissing(path) {
  if (fs.existsSync(path)) {
    throw new Error(`A file already exists at path ${path}.`);
  }
}

export const exists = async path => fs.existsSync(path);
export const mkdir = path => fs.promises.mkdir(path, {recursive: true});
export const pathForGroup = async () => groupDirectory;
export const readFile = path => fs.promises.readFile(path, 'utf8');
export const unlink = path => fs.promises.rm(path, {recursive: true});
export const {readdir, stat, writeFile} = fs.promises;

export async function copyFile(sourcePath, targetPath) {
  assertMissing(targetPath);
  fs.copyFileSync(sourcePath, targetPath);
}

export async function moveFile(sourcePath, targetPath) {
  assertMissing(targetPath);
  fs.renameSync(sourcePath, targetPath);
}

export async function read(path, length, position, encoding) {
  const bytes = fs.readFileSync(path).subarray(position, position + length);
  if (bytes.length === 0) {
    throw new Error(`No bytes at position ${position}.`);
  }
  return bytes.toString(encoding);
}

export async function readDir(directory) {
  return fs.readdirSync(directory).map(name => {
    const stats = fs.statSync(`${directory}/${name}`);
    return {
      name,
      path: `/private${directory}/${name}`,
      size: stats.size,
      mtime: stats.mtime,
      isFile: () => stats.isFile(),
    };
  });
}
