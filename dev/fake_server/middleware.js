function rejectLoneSurrogates(key, value) {
  if (typeof value === 'string' && !value.isWellFormed()) {
    throw new SyntaxError(`Lone surrogate in "${key}"`);
  }
  return value;
}

function parseParameters(request) {
  if (request.is('urlencoded')) {
    return Object.fromEntries(new URLSearchParams(request.bytes.toString()));
  }
  if (!request.is('json')) {
    return {};
  }
  try {
    return JSON.parse(request.bytes.toString(), rejectLoneSurrogates);
  } catch {
    // Nextcloud treats a body that PHP cannot decode as having no parameters.
    return {};
  }
}

/** Sets `request.bytes` to the raw body and `request.body` to its parameters. */
export function parseBody(request, response, next) {
  request.bytes = request.body ?? Buffer.alloc(0);
  request.body = parseParameters(request);
  next();
}

/** Appends to `server.requests`. `status` stays null until a response is sent. */
export function createRequestLogger(server) {
  return (request, response, next) => {
    const entry = {
      method: request.method,
      path: request.path,
      query: {...request.query},
      headers: {...request.headers},
      body: request.body,

      status: null,
      responseByteCount: 0,
    };
    server.requests.push(entry);
    response.on('finish', () => {
      entry.status = response.statusCode;
      entry.responseByteCount = Number(response.get('Content-Length') ?? 0);
    });
    next();
  };
}

/** Sets `request.account` and `request.appPassword` for valid Basic credentials. */
export function createAuthenticator(server) {
  return (request, response, next) => {
    const token = request.get('Authorization')?.replace(/^Basic /, '') ?? '';
    const [loginName, appPassword] = Buffer.from(token, 'base64')
      .toString()
      .split(':');
    request.appPassword = appPassword;
    request.account = server.accounts.find(
      account =>
        account.loginName === loginName &&
        account.appPasswords.has(appPassword),
    );
    next();
  };
}

export function createRedirector(server) {
  return (request, response, next) => {
    const {redirectUrl} = server.config;
    if (redirectUrl) {
      response.redirect(302, redirectUrl + request.url);
    } else {
      next();
    }
  };
}

export function createMaintenanceGuard(server) {
  return (request, response, next) => {
    if (server.config.isInMaintenance) {
      response
        .status(503)
        .set({'X-Nextcloud-Maintenance-Mode': '1', 'Retry-After': '120'})
        .send('<h1>Maintenance mode</h1>');
    } else {
      next();
    }
  };
}
