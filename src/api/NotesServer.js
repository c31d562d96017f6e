import isString from 'lodash/isString';
import pickBy from 'lodash/pickBy';
import {getParentPath} from '../utils/category_path';
import {
  APP_PASSWORD_PATH,
  getWebdavPath,
  NOTES_PATH,
  SETTINGS_PATH,
  USER_PATH,
} from './endpoints';
import {
  assertNotesSuccess,
  parseListResponse,
  parseNoteResponse,
  parseSettingsResponse,
} from './notes_responses';
import {
  assertStatus,
  assertValidResponse,
  createResponseError,
} from './response_checks';
import {ServerErrorCode} from './ServerError';
import {ServerSession} from './ServerSession';

const JSON_HEADERS = {'Content-Type': 'application/json'};
const CONTENT_LENGTH_PROPERTY = /getcontentlength>(\d+)</;

// Lists the fields, because an `id` in the body would override the path's.
function serializeFields({title, content, category, favourite, modified}) {
  return JSON.stringify({
    title,
    content,
    category,
    favorite: favourite,
    modified,
  });
}

/** The interface to one account on a Nextcloud server. Failures have a ServerErrorCode. */
export class NotesServer {
  #serverUrl;
  #session;

  /** `options` is `{serverUrl, loginName, appPassword, fetch, fileTransfer, onUnauthorized, timeoutMs}`. */
  constructor(options) {
    this.#serverUrl = options.serverUrl;
    this.#session = new ServerSession(options);
  }

  async listNotes({pruneBefore, chunkSize, chunkCursor} = {}) {
    const parameters = pickBy({pruneBefore, chunkSize, chunkCursor});
    const query = new URLSearchParams(parameters).toString();
    const path = query ? `${NOTES_PATH}?${query}` : NOTES_PATH;
    return parseListResponse(await this.#sendNotesRequest({path}));
  }

  async getNote(remoteId) {
    const path = `${NOTES_PATH}/${remoteId}`;
    return parseNoteResponse(await this.#sendNotesRequest({path}));
  }

  async createNote(fields) {
    const response = await this.#sendNotesRequest({
      method: 'POST',
      path: NOTES_PATH,
      headers: JSON_HEADERS,
      body: serializeFields(fields),
    });
    return parseNoteResponse(response);
  }

  async updateNote(remoteId, etag, fields) {
    const response = await this.#sendNotesRequest({
      method: 'PUT',
      path: `${NOTES_PATH}/${remoteId}`,
      headers: {...JSON_HEADERS, 'If-Match': `"${etag}"`},
      body: serializeFields(fields),
    });
    return parseNoteResponse(response);
  }

  async deleteNote(remoteId) {
    const path = `${NOTES_PATH}/${remoteId}`;
    const response = await this.#sendNotesRequest({method: 'DELETE', path});
    assertValidResponse(response, Array.isArray(response.json));
  }

  async getSettings() {
    const response = await this.#sendNotesRequest({path: SETTINGS_PATH});
    return parseSettingsResponse(response);
  }

  async getUser() {
    const response = await this.#sendOcsRequest({path: USER_PATH});
    const user = response.json.ocs.data;
    assertValidResponse(response, isString(user?.id));
    return {userId: user.id, displayName: user['display-name'] || user.id};
  }

  async revokeAppPassword() {
    await this.#sendOcsRequest({method: 'DELETE', path: APP_PASSWORD_PATH});
  }

  /** Creates missing parent directories too. An existing directory is no error. */
  async createDirectory(remotePath) {
    const request = {method: 'MKCOL', path: getWebdavPath(remotePath)};
    const parentPath = getParentPath(remotePath);
    let response = await this.#session.sendRequest(request);
    if (response.status === 409 && parentPath) {
      await this.createDirectory(parentPath);
      response = await this.#session.sendRequest(request);
    }
    assertStatus(response, [201, 405]);
  }

  /** Returns the size in bytes, or null if no file is at `remotePath`. */
  async getFileSize(remotePath) {
    // Apache with PHP-FPM omits Content-Length, so a HEAD request would not do.
    const response = await this.#session.sendRequest({
      method: 'PROPFIND',
      path: getWebdavPath(remotePath),
      headers: {Depth: '0'},
    });
    assertStatus(response, [207, 404]);
    // Nextcloud can send 207 before it finds that the file is missing.
    const match = response.text.match(CONTENT_LENGTH_PROPERTY);
    return match && Number(match[1]);
  }

  /** Rejects with PRECONDITION_FAILED if a file exists at `remotePath`. */
  async uploadFile({remotePath, filePath, mimeType}) {
    const response = await this.#session.transferFile({
      method: 'PUT',
      path: getWebdavPath(remotePath),
      headers: {'Content-Type': mimeType, 'If-None-Match': '*'},
      filePath,
    });
    assertStatus(response, [201]);
  }

  async downloadFile({remotePath, filePath}) {
    const path = getWebdavPath(remotePath);
    assertStatus(
      await this.#session.transferFile({method: 'GET', path, filePath}),
    );
  }

  /** Sends credentials only if `url` is under the server URL. */
  async downloadUrl({url, filePath}) {
    const {href} = new URL(url);
    if (!href.startsWith(`${this.#serverUrl}/`)) {
      return this.downloadExternalUrl({url, filePath});
    }
    const response = await this.#session.transferFile({
      method: 'GET',
      path: href.slice(this.#serverUrl.length),
      filePath,
      isUnauthorizedExpected: true,
    });
    // A note can link to an endpoint that refuses a valid app password, such as
    // a public share. Only a 401 from getUser() shows that it is revoked.
    if (response.status === 401) {
      await this.getUser();
      throw createResponseError(response, ServerErrorCode.FORBIDDEN);
    }
    return assertStatus(response);
  }

  /** Sends no credentials, and accepts redirects. */
  async downloadExternalUrl({url, filePath}) {
    const request = {method: 'GET', url, filePath};
    const response = await this.#session.transferFileAnonymously(request);
    if (response.status !== 200) {
      throw createResponseError(response, ServerErrorCode.NOT_FOUND);
    }
  }

  /** Aborts running requests and refuses later ones. */
  close() {
    this.#session.close();
  }

  async #sendNotesRequest(request) {
    const response = await this.#session.sendRequest(request);
    assertNotesSuccess(response);
    return response;
  }

  async #sendOcsRequest(request) {
    const response = await this.#session.sendRequest(request);
    assertStatus(response);
    assertValidResponse(response, response.json?.ocs?.meta?.status === 'ok');
    return response;
  }
}
