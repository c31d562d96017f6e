import {ServerError, ServerErrorCode} from './ServerError';

const REQUEST_TIMEOUT_MS = 15000;

export const COMMON_HEADERS = {
  // React Native ignores fetch's `cache` option, apart from changing the URL.
  'Cache-Control': 'no-store',
  // Nextcloud shows this name on the approval page and in its list of devices.
  'User-Agent': 'Deckle',
};

const API_HEADERS = {
  ...COMMON_HEADERS,
  Accept: 'application/json',
  'OCS-APIRequest': 'true',
};

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Resolves with `{status, url, headers, text, json}` for any status; `json` is
 * null unless the body is JSON. Rejects with NETWORK, TIMEOUT or ABORTED.
 */
export async function sendRequest({
  fetch,
  method = 'GET',
  url,
  headers,
  body,
  signal,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const controller = new AbortController();
  let failureCode = ServerErrorCode.NETWORK;
  const abortRequest = code => {
    failureCode = code;
    controller.abort();
  };
  const handleAbort = () => abortRequest(ServerErrorCode.ABORTED);
  const timerId = setTimeout(
    () => abortRequest(ServerErrorCode.TIMEOUT),
    timeoutMs,
  );
  signal?.addEventListener('abort', handleAbort);
  if (signal?.aborted) {
    handleAbort();
  }

  try {
    const response = await fetch(url, {
      method,
      headers: {...API_HEADERS, ...headers},
      body,
      // A session cookie would override Basic auth, even with another account.
      credentials: 'omit',
      signal: controller.signal,
    });
    const text = await response.text();
    return {
      status: response.status,
      url: response.url,
      headers: response.headers,
      text,
      json: parseJson(text),
    };
  } catch (cause) {
    throw new ServerError(
      failureCode,
      `${method} ${url} failed: ${failureCode}.`,
      {cause},
    );
  } finally {
    clearTimeout(timerId);
    signal?.removeEventListener('abort', handleAbort);
  }
}
