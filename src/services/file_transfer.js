import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import uniqueId from 'lodash/uniqueId';
import {ServiceError} from '../utils/ServiceError';
import {fileStorage} from './file_storage';

const INACTIVITY_TIMEOUT_MS = 15000;

// fetch reports no progress, and the transfer functions of react-native-fs send
// cookies and do not settle on every failure.
function sendRequest({method, url, headers, signal, body, responseType}) {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    let timerId;

    function stopMonitoring() {
      clearTimeout(timerId);
      signal?.removeEventListener('abort', handleAbort);
    }

    function failRequest(code) {
      stopMonitoring();
      xhr.abort();
      reject(new ServiceError(code, `${method} transfer failed: ${code}.`));
    }

    function handleAbort() {
      failRequest('aborted');
    }

    function restartTimer() {
      clearTimeout(timerId);
      timerId = setTimeout(() => failRequest('timeout'), INACTIVITY_TIMEOUT_MS);
    }

    if (signal?.aborted) {
      handleAbort();
      return;
    }
    signal?.addEventListener('abort', handleAbort);

    xhr.open(method, url);
    xhr.withCredentials = false;
    xhr.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = restartTimer;
    xhr.onprogress = restartTimer;
    xhr.onerror = () => failRequest('network');
    xhr.ontimeout = () => failRequest('timeout');
    xhr.onload = () => {
      stopMonitoring();
      resolve({status: xhr.status, url: xhr.responseURL, body: xhr.response});
    };
    restartTimer();
    xhr.send(body);
  });
}

// FileReader encodes in native code, which keeps the JavaScript thread free.
function readBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').pop());
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** `filePath` never holds a partial file, even if the process is killed. */
async function writeBlob(blob, filePath) {
  const temporaryPath = `${CachesDirectoryPath}/${uniqueId('download-')}`;
  await writeFile(temporaryPath, await readBase64(blob), 'base64');
  await fileStorage.moveFile(temporaryPath, filePath);
}

export const fileTransfer = {
  async uploadFile({filePath, headers, ...request}) {
    // On iOS, a request with a missing body file never settles.
    if (!(await fileStorage.hasFile(filePath))) {
      throw new ServiceError('fileMissing', `No file at filePath ${filePath}.`);
    }
    const {status, url} = await sendRequest({
      ...request,
      // Android rejects a body without a Content-Type.
      headers: {'Content-Type': 'application/octet-stream', ...headers},
      body: {uri: fileStorage.getFileUri(filePath)},
      responseType: 'text',
    });
    return {status, url};
  },

  async downloadFile({filePath, ...request}) {
    const {status, url, body} = await sendRequest({
      ...request,
      responseType: 'blob',
    });
    try {
      if (status === 200) {
        await writeBlob(body, filePath);
      }
      return {status, url};
    } finally {
      body.close();
    }
  },
};
