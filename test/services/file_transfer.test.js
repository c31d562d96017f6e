import fs from 'node:fs';
import {fileStorage} from '../../src/services/file_storage';
import {fileTransfer} from '../../src/services/file_transfer';
import {createFile} from './support/files';
import {
  createMockBlob,
  interceptRequest,
  MockFileReader,
} from './support/network_mocks';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/file_system_mock'),
);

const FILE_PATH = `${fileStorage.rootDirectory}/photo.png`;
const FILE_URL = 'https://cloud.example/remote.php/webdav/photo.png';
const REQUEST = {url: FILE_URL, headers: {}, filePath: FILE_PATH};

async function startUpload(options) {
  createFile(FILE_PATH, 'image');
  const sentRequest = interceptRequest();
  const result = fileTransfer.uploadFile({
    ...REQUEST,
    method: 'PUT',
    ...options,
  });
  return {xhr: await sentRequest, result};
}

async function startDownload() {
  const sentRequest = interceptRequest();
  const result = fileTransfer.downloadFile({...REQUEST, method: 'GET'});
  return {xhr: await sentRequest, result};
}

beforeEach(() => {
  global.FileReader = MockFileReader;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('uploadFile', () => {
  test('sends the file with the given headers and no cookies', async () => {
    const headers = {'Content-Type': 'image/png', 'If-None-Match': '*'};

    const {xhr} = await startUpload({headers});

    expect(xhr).toMatchObject({
      method: 'PUT',
      url: FILE_URL,
      headers,
      body: {uri: fileStorage.getFileUri(FILE_PATH)},
      withCredentials: false,
    });
  });

  test('resolves to the status and the URL after redirects', async () => {
    const {xhr, result} = await startUpload();
    const response = {status: 401, url: 'https://cloud.example/login'};

    xhr.sendResponse(response);

    expect(await result).toEqual(response);
  });

  test('rejects with fileMissing when the file does not exist', async () => {
    await expect(fileTransfer.uploadFile(REQUEST)).rejects.toMatchObject({
      code: 'fileMissing',
    });
  });

  test('cancels the request when the signal aborts', async () => {
    const controller = new AbortController();
    const {xhr, result} = await startUpload({signal: controller.signal});

    controller.abort();

    await expect(result).rejects.toMatchObject({code: 'aborted'});
    expect(xhr.abort).toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  test('writes the body of a 200 response', async () => {
    const {xhr, result} = await startDownload();

    xhr.sendResponse({status: 200, body: createMockBlob('image')});
    await result;

    expect(fs.readFileSync(FILE_PATH, 'utf8')).toBe('image');
  });

  test('writes no file for another status', async () => {
    const {xhr, result} = await startDownload();

    xhr.sendResponse({status: 404, body: createMockBlob('Not found')});

    expect(await result).toEqual({status: 404, url: FILE_URL});
    expect(fs.existsSync(FILE_PATH)).toBe(false);
  });

  test.each([200, 404])('releases the blob of a %i response', async status => {
    const {xhr, result} = await startDownload();
    const body = createMockBlob('image');

    xhr.sendResponse({status, body});
    await result;

    expect(body.close).toHaveBeenCalledTimes(1);
  });

  test('rejects when the signal has already aborted', async () => {
    interceptRequest();

    const result = fileTransfer.downloadFile({
      ...REQUEST,
      signal: AbortSignal.abort(),
    });

    await expect(result).rejects.toMatchObject({code: 'aborted'});
  });
});

describe.each([
  ['an upload', startUpload, xhr => xhr.upload.onprogress()],
  ['a download', startDownload, xhr => xhr.onprogress()],
])('%s', (name, startTransfer, emitProgress) => {
  test('rejects with network when the connection fails', async () => {
    const {xhr, result} = await startTransfer();

    xhr.onerror();

    await expect(result).rejects.toMatchObject({code: 'network'});
  });

  test('rejects with timeout after 15 s without progress', async () => {
    const {result} = await startTransfer();

    jest.advanceTimersByTime(15000);

    await expect(result).rejects.toMatchObject({code: 'timeout'});
  });

  test('continues beyond 15 s while it makes progress', async () => {
    const {xhr} = await startTransfer();

    jest.advanceTimersByTime(14000);
    emitProgress(xhr);
    jest.advanceTimersByTime(14000);

    expect(xhr.abort).not.toHaveBeenCalled();
  });
});
