import {encode as encodeBase64} from 'js-base64';
import {COMMON_HEADERS, sendRequest} from './http_client';
import {assertNotRedirected, createResponseError} from './response_checks';
import {ServerError, ServerErrorCode} from './ServerError';

/** Sends authenticated requests until it is closed or receives a 401. */
export class ServerSession {
  #abortController = new AbortController();
  #authorization;
  #closeCode = null;
  #options;

  constructor({loginName, appPassword, ...options}) {
    this.#authorization = `Basic ${encodeBase64(`${loginName}:${appPassword}`)}`;
    this.#options = options;
  }

  async sendRequest({path, headers, ...request}) {
    const {serverUrl, fetch, timeoutMs} = this.#options;
    const url = serverUrl + path;
    const response = await this.#runWhileOpen(signal =>
      sendRequest({
        ...request,
        fetch,
        url,
        headers: {...headers, Authorization: this.#authorization},
        signal,
        timeoutMs,
      }),
    );
    assertNotRedirected(response, url);
    this.#assertAuthorized(response);
    return response;
  }

  /** With `isUnauthorizedExpected`, a 401 is returned and the session continues. */
  async transferFile({path, headers, isUnauthorizedExpected, ...request}) {
    const url = this.#options.serverUrl + path;
    const response = await this.transferFileAnonymously({
      ...request,
      url,
      headers: {...headers, Authorization: this.#authorization},
    });
    assertNotRedirected(response, url);
    if (!isUnauthorizedExpected) {
      this.#assertAuthorized(response);
    }
    return response;
  }

  /** Rejects with a ServiceError, whose transport codes equal ServerErrorCode's. */
  transferFileAnonymously({method, url, headers, filePath}) {
    const {fileTransfer} = this.#options;
    const request = {
      method,
      url,
      headers: {...COMMON_HEADERS, ...headers},
      filePath,
    };
    return this.#runWhileOpen(signal =>
      method === 'GET'
        ? fileTransfer.downloadFile({...request, signal})
        : fileTransfer.uploadFile({...request, signal}),
    );
  }

  /** Running and later requests reject with `code`. */
  close(code = ServerErrorCode.ABORTED) {
    this.#closeCode ??= code;
    this.#abortController.abort();
  }

  async #runWhileOpen(startRequest) {
    this.#assertOpen();
    try {
      return await startRequest(this.#abortController.signal);
    } finally {
      // Replaces the outcome of a request that was running during close().
      this.#assertOpen();
    }
  }

  #assertOpen() {
    if (this.#closeCode) {
      throw new ServerError(
        this.#closeCode,
        `The session is closed: ${this.#closeCode}.`,
      );
    }
  }

  // Nextcloud blocks the whole IP address after 11 failed authentications.
  #assertAuthorized(response) {
    if (response.status === 401) {
      this.#assertOpen();
      this.close(ServerErrorCode.UNAUTHORIZED);
      this.#options.onUnauthorized?.();
      throw createResponseError(response, ServerErrorCode.UNAUTHORIZED);
    }
  }
}
