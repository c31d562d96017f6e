import pick from 'lodash/pick';

const FAULTS = {
  requestLost: server => server.dropNextRequest(),
  responseLost: server => server.dropNextResponse(),
  locked: server => server.failNextRequest({status: 423}),
  errorBeforeWrite: server => server.failNextRequest({status: 500}),
  errorAfterWrite: failAfterWrite,
  errorAfterContentWrite: failAfterWrite,
};

export const FAULT_NAMES = Object.keys(FAULTS);

function failAfterWrite(server) {
  server.failNextRequest({status: 500, afterWrite: true});
}

/** Sends one request, with the fault `faultName` if there is one. */
export function fetchWithFault({server, faultName, url, options}) {
  FAULTS[faultName]?.(server);
  if (faultName !== 'errorAfterContentWrite' || options.method !== 'PUT') {
    return fetch(url, options);
  }
  // A PUT is not atomic: the content can be written before a rename fails.
  const fields = pick(JSON.parse(options.body), ['content', 'modified']);
  return fetch(url, {...options, body: JSON.stringify(fields)});
}
