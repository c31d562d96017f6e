import fs from 'node:fs';
import {fileStorage} from '../../src/services/file_storage';
import {createFile} from './support/files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/file_system_mock'),
);

const {rootDirectory} = fileStorage;
const SOURCE_PATH = `${rootDirectory}/source.png`;
const TARGET_PATH = `${rootDirectory}/cache/target.png`;

describe.each(['copyFile', 'moveFile'])('%s', methodName => {
  test('creates the directory of the target', async () => {
    createFile(SOURCE_PATH, 'new');

    await fileStorage[methodName](SOURCE_PATH, TARGET_PATH);

    expect(await fileStorage.hasFile(TARGET_PATH)).toBe(true);
  });

  test('replaces an existing target', async () => {
    createFile(SOURCE_PATH, 'new');
    createFile(TARGET_PATH, 'old');

    await fileStorage[methodName](SOURCE_PATH, TARGET_PATH);

    expect(fs.readFileSync(TARGET_PATH, 'utf8')).toBe('new');
  });

  test('rejects when the source is missing', async () => {
    await expect(
      fileStorage[methodName](SOURCE_PATH, TARGET_PATH),
    ).rejects.toMatchObject({code: 'ENOENT'});
  });
});

test('deletes a directory with its files', async () => {
  createFile(TARGET_PATH, 'image');

  await fileStorage.deletePath(rootDirectory);

  expect(fs.existsSync(rootDirectory)).toBe(false);
});

test('accepts the deletion of a missing path', async () => {
  await expect(fileStorage.deletePath(SOURCE_PATH)).resolves.toBeUndefined();
});

test.each([
  ['a long file', [0xff, 0xd8, 0xff, 0xe0], [0xff, 0xd8, 0xff]],
  ['a short file', [0xff], [0xff]],
  ['an empty file', [], []],
])('reads the header of %s', async (name, bytes, expectedBytes) => {
  createFile(SOURCE_PATH, Buffer.from(bytes));

  const header = await fileStorage.readFileHeader(SOURCE_PATH, 3);

  expect([...header]).toEqual(expectedBytes);
});

test('lists the files of a directory without its subdirectories', async () => {
  createFile(SOURCE_PATH, 'image');
  createFile(TARGET_PATH, 'nested');
  fs.utimesSync(SOURCE_PATH, 7, 7);

  expect(await fileStorage.listFiles(rootDirectory)).toEqual([
    {path: SOURCE_PATH, size: 5, modifiedMs: 7000},
  ]);
});

test('lists no files for a missing directory', async () => {
  expect(await fileStorage.listFiles(rootDirectory)).toEqual([]);
});

test('percent-encodes a file URI', () => {
  expect(fileStorage.getFileUri('/Application Support/50% #1.png')).toBe(
    'file:///Application%20Support/50%25%20%231.png',
  );
});
