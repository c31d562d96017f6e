export const ServerErrorCode = {
  // No response arrived.
  NETWORK: 'network',
  TIMEOUT: 'timeout',
  ABORTED: 'aborted',

  // The server as a whole cannot be used.
  UNAUTHORIZED: 'unauthorized',
  ADDON_MISSING: 'addonMissing',
  ADDON_OUTDATED: 'addonOutdated',
  NOT_NEXTCLOUD: 'notNextcloud',
  UNTRUSTED_DOMAIN: 'untrustedDomain',
  MAINTENANCE: 'maintenance',
  RATE_LIMITED: 'rateLimited',
  UNAVAILABLE: 'unavailable',
  REDIRECTED: 'redirected',
  INSECURE_REDIRECT: 'insecureRedirect',
  INVALID_RESPONSE: 'invalidResponse',

  // The server refused one note or file.
  PRECONDITION_FAILED: 'preconditionFailed',
  NOT_FOUND: 'notFound',
  BAD_REQUEST: 'badRequest',
  FORBIDDEN: 'forbidden',
  LOCKED: 'locked',
  INTERNAL_ERROR: 'internalError',
  INSUFFICIENT_STORAGE: 'insufficientStorage',
};

/** `serverNote` is the current note after a note's PRECONDITION_FAILED. */
export class ServerError extends Error {
  constructor(code, message, {cause, serverNote} = {}) {
    super(message, {cause});
    this.name = 'ServerError';
    this.code = code;
    this.serverNote = serverNote;
  }
}

export function isOfflineError(error) {
  return [ServerErrorCode.NETWORK, ServerErrorCode.TIMEOUT].includes(
    error.code,
  );
}
