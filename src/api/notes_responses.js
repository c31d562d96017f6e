import conformsTo from 'lodash/conformsTo';
import isBoolean from 'lodash/isBoolean';
import isString from 'lodash/isString';
import partition from 'lodash/partition';
import {
  assertStatus,
  assertValidResponse,
  createResponseError,
} from './response_checks';
import {ServerErrorCode} from './ServerError';

const API_VERSIONS_HEADER = 'X-Notes-API-Versions';
// API 1.2 added etags, `readonly`, chunks and the settings endpoint.
const MIN_API_MINOR_VERSION = 2;

const NOTE_SHAPE = {
  id: Number.isInteger,
  etag: isString,
  title: isString,
  content: isString,
  category: isString,
  favorite: isBoolean,
  readonly: isBoolean,
  modified: Number.isInteger,
};

function isNote(json) {
  return conformsTo(json, NOTE_SHAPE);
}

function isStub(json) {
  return Number.isInteger(json?.id) && Object.keys(json).length === 1;
}

function createServerNote(json) {
  return {
    remoteId: json.id,
    etag: json.etag,
    title: json.title,
    content: json.content,
    category: json.category,
    favourite: json.favorite,
    readonly: json.readonly,
    modified: json.modified,
    hasError: json.error === true,
  };
}

/** Returns 4 for the header "0.2, 1.3, 1.4". */
function getApiMinorVersion({headers}) {
  const matches = headers.get(API_VERSIONS_HEADER).matchAll(/\b1\.(\d+)/g);
  return Math.max(...Array.from(matches, match => Number(match[1])));
}

function assertAddOnUsable(response) {
  if (response.headers.has(API_VERSIONS_HEADER)) {
    if (getApiMinorVersion(response) < MIN_API_MINOR_VERSION) {
      throw createResponseError(response, ServerErrorCode.ADDON_OUTDATED);
    }
  } else if ([404, 412].includes(response.status)) {
    // Nextcloud responds with 412 when the add-on is restricted to other groups.
    throw createResponseError(response, ServerErrorCode.ADDON_MISSING);
  }
}

export function assertNotesSuccess(response) {
  if (response.status === 412 && isNote(response.json)) {
    throw createResponseError(response, ServerErrorCode.PRECONDITION_FAILED, {
      serverNote: createServerNote(response.json),
    });
  }
  assertAddOnUsable(response);
  assertValidResponse(response, response.status !== 412);
  assertStatus(response);
  assertValidResponse(response, response.json !== null);
}

export function parseNoteResponse(response) {
  assertValidResponse(response, isNote(response.json));
  return createServerNote(response.json);
}

export function parseListResponse(response) {
  const {json, headers} = response;
  assertValidResponse(response, Array.isArray(json));
  const [stubs, notes] = partition(json, isStub);
  assertValidResponse(response, notes.every(isNote));
  return {
    notes: notes.map(createServerNote),
    stubIds: stubs.map(stub => stub.id),
    chunkCursor: headers.get('X-Notes-Chunk-Cursor'),
    pendingCount: Number(headers.get('X-Notes-Chunk-Pending')),
    // If a proxy removes the header, 0 makes the next listing unpruned.
    lastModified: Date.parse(headers.get('Last-Modified')) / 1000 || 0,
  };
}

export function parseSettingsResponse(response) {
  const {notesPath} = response.json;
  assertValidResponse(
    response,
    isString(notesPath) && response.headers.has(API_VERSIONS_HEADER),
  );
  return {notesPath, notesApiVersion: `1.${getApiMinorVersion(response)}`};
}
