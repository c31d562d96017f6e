import {ServiceError} from '../../src/utils/ServiceError';

/** Transfers the files of a FakeFileStorage over real HTTP. */
export function createFakeFileTransfer({fetch, fileStorage}) {
  async function sendRequest({method, url, headers, signal}, body) {
    try {
      const response = await fetch(url, {
        method,
        headers,
        signal,
        body,
        credentials: 'omit',
      });
      const bytes = new Uint8Array(await response.arrayBuffer());
      return {status: response.status, url: response.url, bytes};
    } catch (cause) {
      const code = signal?.aborted ? 'aborted' : 'network';
      throw new ServiceError(code, `${method} ${url} failed.`, {cause});
    }
  }

  return {
    async uploadFile(request) {
      const {status, url} = await sendRequest(
        request,
        fileStorage.readFile(request.filePath),
      );
      return {status, url};
    },

    async downloadFile(request) {
      const {status, url, bytes} = await sendRequest(request);
      if (status === 200) {
        fileStorage.writeFile(request.filePath, bytes);
      }
      return {status, url};
    },
  };
}
