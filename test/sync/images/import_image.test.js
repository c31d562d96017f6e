import {createImageBytes} from '../../support/image_bytes';
import {createImageFixture, PICKED_PATH} from '../../support/image_fixture';
import {expectErrorCode} from '../../support/server_fixture';

const LIMIT_BYTES = 20 * 1024 * 1024;

test('names the file after the local time and 4 random characters', async () => {
  const {clock, importImage} = await createImageFixture();
  clock.setTime(new Date(2027, 0, 8, 17, 5, 9).getTime());

  expect(await importImage()).toMatch(/^20270108-170509-[a-z\d]{4}\.png$/);
});

test.each(['gif', 'jpg', 'png', 'webp'])(
  'takes the extension %s from the signature',
  async format => {
    const {importImage} = await createImageFixture();

    const fileName = await importImage({bytes: createImageBytes({format})});

    expect(fileName.split('.').pop()).toBe(format);
  },
);

test('accepts exactly 20 MB', async () => {
  const {importImage, getStoredPaths} = await createImageFixture();

  await importImage({bytes: createImageBytes({byteCount: LIMIT_BYTES})});

  expect(getStoredPaths()).toHaveLength(1);
});

test.each([
  ['HEIC', createImageBytes({format: 'heic'}), 'unsupportedType'],
  ['SVG', Buffer.from('<svg></svg>'), 'unsupportedType'],
  ['WAV', Buffer.from('RIFF$\0\0\0WAVEfmt '), 'unsupportedType'],
  ['an empty file', Buffer.alloc(0), 'unsupportedType'],
  [
    'more than 20 MB',
    createImageBytes({byteCount: LIMIT_BYTES + 1}),
    'imageTooLarge',
  ],
])(
  'refuses %s and stores nothing',
  async (description, bytes, expectedCode) => {
    const {importImage, getStoredPaths} = await createImageFixture();

    await expectErrorCode(importImage({bytes}), expectedCode);

    expect(getStoredPaths()).toEqual([]);
  },
);

test('reports a missing file as unreadable', async () => {
  const {uploadQueue} = await createImageFixture();

  const result = uploadQueue.importImage({
    filePath: '/missing',
    notesPath: 'Notes',
  });

  await expectErrorCode(result, 'imageUnreadable');
});

test('queues nothing when the file cannot be copied', async () => {
  const {importImage, fileStorage, uploadRepository} =
    await createImageFixture();
  jest.spyOn(fileStorage, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await expectErrorCode(importImage(), 'imageNotSaved');

  expect(await uploadRepository.getUploads()).toEqual([]);
});

test('displays the image offline after the picked file is gone', async () => {
  const {connectivity, fileStorage, getImageUri, insertImage} =
    await createImageFixture();
  connectivity.setConnected(false);
  const {source} = await insertImage();

  await fileStorage.deletePath(PICKED_PATH);

  expect(await getImageUri(source)).toContain(
    createImageBytes().toString('base64'),
  );
});

test('refuses an image after the queue has stopped', async () => {
  const {importImage, stopApp} = await createImageFixture();

  await stopApp();

  await expectErrorCode(importImage(), 'imageNotSaved');
});
