import {ServerError, ServerErrorCode} from './ServerError';

const ERROR_CODES_BY_STATUS = {
  400: ServerErrorCode.BAD_REQUEST,
  401: ServerErrorCode.UNAUTHORIZED,
  403: ServerErrorCode.FORBIDDEN,
  404: ServerErrorCode.NOT_FOUND,
  412: ServerErrorCode.PRECONDITION_FAILED,
  // A proxy's size limit concerns one note, and must not stop the others.
  413: ServerErrorCode.BAD_REQUEST,
  423: ServerErrorCode.LOCKED,
  429: ServerErrorCode.RATE_LIMITED,
  500: ServerErrorCode.INTERNAL_ERROR,
  507: ServerErrorCode.INSUFFICIENT_STORAGE,
};

/** `headers` is absent from the result of a file transfer. */
function getErrorCode({status, headers}) {
  if (headers?.has('X-Nextcloud-Maintenance-Mode')) {
    return ServerErrorCode.MAINTENANCE;
  }
  const defaultCode =
    status > 500
      ? ServerErrorCode.UNAVAILABLE
      : ServerErrorCode.INVALID_RESPONSE;
  return ERROR_CODES_BY_STATUS[status] ?? defaultCode;
}

export function createResponseError(response, code, details) {
  const message = `${response.url} responded with status ${response.status}: ${code}.`;
  return new ServerError(code, message, details);
}

export function assertStatus(response, expectedStatuses = [200]) {
  if (!expectedStatuses.includes(response.status)) {
    throw createResponseError(response, getErrorCode(response));
  }
}

export function assertValidResponse(response, isValid) {
  if (!isValid) {
    throw createResponseError(response, ServerErrorCode.INVALID_RESPONSE);
  }
}

// OkHttp and NSURL report a URL with their own choice of percent-encoding.
function normalizeUrl(url) {
  const {origin, pathname, search} = new URL(url);
  return origin + unescape(pathname + search);
}

/**
 * React Native always follows redirects. Android then turns a write into a GET,
 * which can return 200, and iOS drops `Authorization`, which gives a false 401.
 * Call this before reading the status.
 */
export function assertNotRedirected(response, requestUrl) {
  if (normalizeUrl(response.url) !== normalizeUrl(requestUrl)) {
    throw createResponseError(response, ServerErrorCode.REDIRECTED);
  }
}
