import {posix} from 'node:path';
import {Router} from 'express';
import escape from 'lodash/escape';
import {HttpError} from '../HttpError';

function getFilePath(request) {
  return request.params.segments.join('/');
}

function getRequestedFile(request) {
  const bytes = request.account.files.getFile(getFilePath(request));
  if (!bytes) {
    throw new HttpError(404, `No file at "${getFilePath(request)}"`);
  }
  return bytes;
}

function sendXml(response, status, rootName, innerXml) {
  const namespaces = 'xmlns:d="DAV:" xmlns:s="http://sabredav.org/ns"';
  response
    .status(status)
    .type('xml')
    .send(
      `<?xml version="1.0"?><${rootName} ${namespaces}>${innerXml}</${rootName}>`,
    );
}

function sendError(error, request, response, next) {
  if (!(error instanceof HttpError)) {
    return next(error);
  }
  const messageXml = `<s:message>${escape(error.message)}</s:message>`;
  return sendXml(response, error.status, 'd:error', messageXml);
}

export function createWebdavRoutes(server) {
  const router = Router();

  router.use((request, response, next) => {
    if (!request.account) {
      throw new HttpError(401, 'Username or password was incorrect');
    }
    next();
  });

  router.get('/*segments', (request, response) => {
    const extension = posix.extname(getFilePath(request));
    response.type(extension).send(getRequestedFile(request));
  });

  router.propfind('/*segments', (request, response) => {
    const byteCount = getRequestedFile(request).length;
    const responseXml = `<d:response>
      <d:href>${escape(request.originalUrl)}</d:href>
      <d:propstat>
        <d:prop><d:getcontentlength>${byteCount}</d:getcontentlength></d:prop>
        <d:status>HTTP/1.1 200 OK</d:status>
      </d:propstat>
    </d:response>`;
    sendXml(response, 207, 'd:multistatus', responseXml);
  });

  router.mkcol('/*segments', (request, response) => {
    const {files} = request.account;
    const path = getFilePath(request);
    if (files.hasPath(path)) {
      throw new HttpError(405, `"${path}" already exists`);
    }
    if (!files.hasParentDirectory(path)) {
      throw new HttpError(409, `"${path}" has no parent directory`);
    }
    files.createDirectory(path);
    response.status(201).end();
  });

  router.put('/*segments', (request, response) => {
    const {files} = request.account;
    const path = getFilePath(request);
    const isOverwrite = files.hasPath(path);
    if (!files.hasParentDirectory(path)) {
      throw new HttpError(409, `"${path}" has no parent directory`);
    }
    if (isOverwrite && request.get('If-None-Match') === '*') {
      throw new HttpError(412, `"${path}" already exists`);
    }
    if (server.config.isOverQuota) {
      throw new HttpError(507, `Insufficient space for "${path}"`);
    }
    files.putFile(path, request.bytes);
    response.status(isOverwrite ? 204 : 201).end();
  });

  router.delete('/*segments', (request, response) => {
    request.account.files.deletePath(getFilePath(request));
    response.status(204).end();
  });

  return router.use(sendError);
}
