import isString from 'lodash/isString';
import {getCandidateServerUrls, isRedirectAllowed} from '../utils/server_url';
import {LOGIN_PATH, NOTES_PATH, STATUS_PATH} from './endpoints';
import {sendRequest} from './http_client';
import {
  assertNotRedirected,
  assertStatus,
  assertValidResponse,
  createResponseError,
} from './response_checks';
import {isOfflineError, ServerError, ServerErrorCode} from './ServerError';

const UNTRUSTED_DOMAIN_ERROR_CODE = 15;
const LOGIN_PAGE_URL = /^(https?):\/\/\S+\/login\/v2\/flow\/(\S+)$/;

async function sendLoginRequest({serverUrl, path, ...request}) {
  const url = serverUrl + path;
  const response = await sendRequest({...request, url});
  assertNotRedirected(response, url);
  return response;
}

function isTemporaryFailure({status}) {
  return status === 429 || status >= 500;
}

/** Returns the server URL after redirects, or null if Nextcloud does not respond there. */
async function resolveServerUrl({candidateUrl, fetch, signal}) {
  const response = await sendRequest({
    url: candidateUrl + STATUS_PATH,
    fetch,
    signal,
  });
  const {json} = response;
  const {origin, pathname} = new URL(response.url);
  if (!isRedirectAllowed(candidateUrl, response.url)) {
    throw createResponseError(response, ServerErrorCode.INSECURE_REDIRECT);
  }
  if (json?.code === UNTRUSTED_DOMAIN_ERROR_CODE) {
    throw createResponseError(response, ServerErrorCode.UNTRUSTED_DOMAIN);
  }
  if (isTemporaryFailure(response)) {
    assertStatus(response);
  }
  if (json?.installed !== true || !pathname.endsWith(STATUS_PATH)) {
    return null;
  }
  if (json.maintenance || json.needsDbUpgrade) {
    throw createResponseError(response, ServerErrorCode.MAINTENANCE);
  }
  return origin + pathname.slice(0, -STATUS_PATH.length);
}

async function findServerUrl({serverUrl, fetch, signal}) {
  for (const candidateUrl of getCandidateServerUrls(serverUrl)) {
    const canonicalUrl = await resolveServerUrl({candidateUrl, fetch, signal});
    if (canonicalUrl) {
      return canonicalUrl;
    }
  }
  throw new ServerError(
    ServerErrorCode.NOT_NEXTCLOUD,
    `No Nextcloud status was found for ${serverUrl}.`,
  );
}

/** Returns the canonical URL of a Nextcloud server that has the Notes add-on. */
export async function checkServer({serverUrl, fetch, signal}) {
  const canonicalUrl = await findServerUrl({serverUrl, fetch, signal});
  // Without credentials the add-on responds with 401, which Nextcloud does not
  // count as a failed authentication.
  const response = await sendLoginRequest({
    serverUrl: canonicalUrl,
    path: NOTES_PATH,
    fetch,
    signal,
  });
  if (response.status === 404) {
    throw createResponseError(response, ServerErrorCode.ADDON_MISSING);
  }
  assertStatus(response, [401]);
  return canonicalUrl;
}

export async function startLogin({serverUrl, fetch, signal}) {
  const response = await sendLoginRequest({
    method: 'POST',
    serverUrl,
    path: LOGIN_PATH,
    fetch,
    signal,
  });
  assertStatus(response);
  const pollToken = response.json?.poll?.token;
  const match = LOGIN_PAGE_URL.exec(response.json?.login);
  assertValidResponse(response, isString(pollToken) && match !== null);

  // Behind a misconfigured proxy, Nextcloud reports its internal HTTP address.
  const [reportedUrl, scheme, loginToken] = match;
  const loginUrl =
    scheme === 'https'
      ? reportedUrl
      : `${serverUrl}${LOGIN_PATH}/flow/${loginToken}`;
  return {loginUrl, pollToken};
}

function parsePollResponse(response) {
  if (response.status === 404 || isTemporaryFailure(response)) {
    return null;
  }
  assertStatus(response);
  const {loginName, appPassword} = response.json ?? {};
  assertValidResponse(response, isString(loginName) && isString(appPassword));
  return {loginName, appPassword};
}

/** Returns null while approval is pending or the server cannot be reached. */
export async function pollLogin({serverUrl, pollToken, fetch, signal}) {
  try {
    const response = await sendLoginRequest({
      method: 'POST',
      serverUrl,
      path: `${LOGIN_PATH}/poll`,
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: new URLSearchParams({token: pollToken}).toString(),
      fetch,
      signal,
    });
    return parsePollResponse(response);
  } catch (error) {
    if (isOfflineError(error)) {
      return null;
    }
    throw error;
  }
}
