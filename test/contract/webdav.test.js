import {createFakeServices} from '../../dev/fake_services/create_fake_services';
import {NotesServer} from '../../src/api/NotesServer';
import {createImageBytes} from '../support/image_bytes';
import {setUpContractClient} from './contract_client';

const client = setUpContractClient();

function putFile(path, body, headers) {
  return client.sendWebdavRequest('PUT', path, {body, headers});
}

function getAttachment(noteId, path) {
  const query = new URLSearchParams({path});
  return client.sendRequest(
    'GET',
    `/index.php/apps/notes/api/v1/attachment/${noteId}?${query}`,
  );
}

// The note creates the directory of the test's category.
beforeEach(() => client.createNote());

test.each([
  ['a new directory', '.images', 201],
  ['an existing directory', '', 405],
  ['a directory without a parent', 'missing/.images', 409],
])('MKCOL of %s', async (description, path, expectedStatus) => {
  const {status} = await client.sendWebdavRequest('MKCOL', path);

  expect(status).toBe(expectedStatus);
});

test('PUT without a parent directory gives 409', async () => {
  const {status} = await putFile('missing/a.png', 'first');

  expect(status).toBe(409);
});

test('PUT with If-None-Match keeps an existing file', async () => {
  await putFile('a.png', 'first');

  const {status} = await putFile('a.png', 'second', {'If-None-Match': '*'});

  const {text} = await client.sendWebdavRequest('GET', 'a.png');
  expect(status).toBe(412);
  expect(text).toBe('first');
});

test('GET of a missing file gives 404', async () => {
  const {status} = await client.sendWebdavRequest('GET', 'missing.png');

  expect(status).toBe(404);
});

test('PROPFIND of a missing file gives no size', async () => {
  const notesServer = new NotesServer({...client.connection, fetch});

  const size = await notesServer.getFileSize(client.getRemotePath('a.png'));

  expect(size).toBeNull();
});

test.each([
  ['../a.png', 200],
  ['a.png', 404],
])(
  'the attachment "%s" of a note one level below the file gives %i',
  async (path, expectedStatus) => {
    await putFile('a.png', 'first');
    const {id} = await client.createNote({category: `${client.category}/Sub`});

    const {status} = await getAttachment(id, path);

    expect(status).toBe(expectedStatus);
  },
);

describe('a file that NotesServer uploaded', () => {
  const bytes = createImageBytes();

  async function uploadImage() {
    const {fileStorage, fileTransfer} = createFakeServices();
    const notesServer = new NotesServer({
      ...client.connection,
      fetch,
      fileTransfer,
    });
    const directory = client.getRemotePath('Über/.images');
    const remotePath = `${directory}/tür (1) #50%.png`;
    fileStorage.writeFile('/source', bytes);
    await notesServer.createDirectory(directory);
    await notesServer.uploadFile({
      remotePath,
      filePath: '/source',
      mimeType: 'image/png',
    });
    return {fileStorage, notesServer, remotePath};
  }

  test('has its size', async () => {
    const {notesServer, remotePath} = await uploadImage();

    expect(await notesServer.getFileSize(remotePath)).toBe(bytes.length);
  });

  test('downloads unchanged', async () => {
    const {fileStorage, notesServer, remotePath} = await uploadImage();

    await notesServer.downloadFile({remotePath, filePath: '/target'});

    expect(Buffer.from(fileStorage.readFile('/target'))).toEqual(bytes);
  });
});
