import {API_VERSIONS, NOTES_API_PATH} from './routes/notes_routes';

// Statuses that the add-on itself produces, and so marks with its header.
const ADD_ON_STATUSES = [400, 403, 404, 423, 500, 507];

function matchesRequest({method, path = ''}, request) {
  if (method && method !== request.method) {
    return false;
  }
  return typeof path === 'string'
    ? request.url.includes(path)
    : path.test(request.path);
}

/** Calls `onResponse(sendResponse)` after the route has run, before any byte is sent. */
function interceptResponse(response, onResponse) {
  const {end} = response;
  response.end = (...args) => {
    response.end = end;
    onResponse(() => response.end(...args));
    return response;
  };
}

function sendFailure(response, {status, headers = {}, body}) {
  response.getHeaderNames().forEach(name => response.removeHeader(name));
  const isAddOnRequest = response.req.originalUrl.includes(NOTES_API_PATH);
  if (isAddOnRequest && ADD_ON_STATUSES.includes(status)) {
    response.set('X-Notes-API-Versions', API_VERSIONS);
  }
  response
    .status(status)
    .set(headers)
    .send(body ?? {errorType: 'Exception'});
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * Faults for individual requests. Each method takes a filter:
 * `method`; `path`, a substring of path and query or a RegExp for the path;
 * `skipCount`, the matches to let through first; `count`, the matches to affect.
 */
export class FaultInjector {
  faults = [];

  /** Responds with `status`; with `afterWrite`, after applying the request. */
  failNextRequest({afterWrite, status, headers, body, ...filter}) {
    this.addFault(filter, (request, response, next) => {
      const failure = {status, headers, body};
      if (afterWrite) {
        interceptResponse(response, () => sendFailure(response, failure));
        next();
      } else if (status === 412 && !body && request.get('If-Match')) {
        // The route then responds with the current note, as in a real 412.
        request.headers['if-match'] = '"stale"';
        next();
      } else {
        sendFailure(response, failure);
      }
    });
  }

  /** Closes the connection without applying the request. */
  dropNextRequest(filter) {
    this.addFault(filter, request => request.socket.destroy());
  }

  /** Applies the request, then closes the connection. */
  dropNextResponse(filter) {
    this.addFault(filter, (request, response, next) => {
      interceptResponse(response, () => request.socket.destroy());
      next();
    });
  }

  /** Neither applies the request nor responds, so that the client times out. */
  ignoreNextRequest(filter) {
    this.holdNextRequest(filter);
  }

  /** Applies the request on `release()`. `received` resolves on its arrival. */
  holdNextRequest(filter) {
    const arrival = createDeferred();
    const release = createDeferred();
    this.addFault(filter, (request, response, next) => {
      arrival.resolve();
      release.promise.then(() => next());
    });
    return {received: arrival.promise, release: release.resolve};
  }

  /** Applies the request, resolves `received` and responds on `release()`. */
  holdNextResponse(filter) {
    const arrival = createDeferred();
    const release = createDeferred();
    this.addFault(filter, (request, response, next) => {
      interceptResponse(response, sendResponse => {
        arrival.resolve();
        release.promise.then(sendResponse);
      });
      next();
    });
    return {received: arrival.promise, release: release.resolve};
  }

  addFault(filter, handleRequest) {
    this.faults.push({count: 1, skipCount: 0, ...filter, handleRequest});
  }

  /** Express middleware that applies the oldest matching fault. */
  applyFault = (request, response, next) => {
    const fault = this.faults.find(entry => matchesRequest(entry, request));
    if (!fault) {
      next();
    } else if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      next();
    } else {
      fault.count -= 1;
      this.faults = this.faults.filter(entry => entry.count > 0);
      fault.handleRequest(request, response, next);
    }
  };
}
