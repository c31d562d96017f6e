import {posix} from 'node:path';
import {Router} from 'express';
import {NOTE_FILE_SUFFIX} from '../file_names';
import {HttpError} from '../HttpError';
import {computeHash} from '../NotesDirectory';
import {selectChunk} from './note_listing';
import {applyCreate, applyDelete, applyUpdate} from './note_writes';

export const NOTES_API_PATH = '/index.php/apps/notes/api/v1';
export const API_VERSIONS = '0.2, 1.3, 1.4';

const OUTDATED_API_VERSIONS = '0.2, 1.1';
const READ_ERROR_TYPE = 'OCP\\Files\\GenericFileException';

function serializeNote(note, {notesPath}) {
  const {id, title, modified, category, favorite, etag, isUnreadable} = note;
  return {
    id,
    title,
    modified,
    category,
    favorite,
    readonly: note.readonly || isUnreadable,
    internalPath: posix.join(
      '/',
      notesPath,
      category,
      title + NOTE_FILE_SUFFIX,
    ),
    shareTypes: [],
    isShared: false,
    error: isUnreadable,
    errorType: isUnreadable ? READ_ERROR_TYPE : '',
    content: isUnreadable ? `Error: ${READ_ERROR_TYPE}` : note.content,
    etag,
  };
}

function sendError(error, request, response, next) {
  if (!(error instanceof HttpError)) {
    return next(error);
  }
  return response.status(error.status).json({errorType: 'Exception'});
}

export function createNotesRoutes(server) {
  const router = Router();

  function setEtag(response, etag) {
    const suffix = server.config.hasGzipProxy ? '-gzip' : '';
    response.set('ETag', `"${etag}${suffix}"`);
  }

  router.use((request, response, next) => {
    const {addOnState} = server.config;
    if (addOnState === 'disabled') {
      return next('router');
    }
    if (!request.account) {
      return response
        .status(401)
        .json({message: 'Current user is not logged in'});
    }
    if (addOnState === 'restricted') {
      return response.status(412).json({message: 'App is not enabled'});
    }
    const versions =
      addOnState === 'outdated' ? OUTDATED_API_VERSIONS : API_VERSIONS;
    response.set('X-Notes-API-Versions', versions);
    return next();
  });

  router.get('/settings', ({account}, response) => {
    if (server.config.addOnState === 'outdated') {
      throw new HttpError(400, 'The settings endpoint needs API 1.2');
    }
    const {notesPath} = account;
    response.json({fileSuffix: NOTE_FILE_SUFFIX, notesPath, noteMode: 'rich'});
  });

  router.get('/notes', ({account, query}, response) => {
    const chunk = selectChunk(account.notes, query);
    const notes = chunk.notes.map(note => serializeNote(note, account));
    const body = JSON.stringify([...notes, ...chunk.stubs]);
    account.files.createDirectory(account.notesPath);
    setEtag(response, computeHash(body));
    response.set(
      'Last-Modified',
      new Date(chunk.startedAt * 1000).toUTCString(),
    );
    if (chunk.chunkCursor) {
      response.set('X-Notes-Chunk-Cursor', chunk.chunkCursor);
      response.set('X-Notes-Chunk-Pending', chunk.pendingCount);
    }
    response.type('json').send(body);
  });

  router.post('/notes', ({account, body}, response) => {
    const note = applyCreate({
      directory: account.notes,
      config: server.config,
      parameters: body,
    });
    account.files.createDirectory(posix.join(account.notesPath, note.category));
    response.json(serializeNote(note, account));
  });

  router.get('/notes/:id', ({account, params}, response) => {
    const note = account.notes.getNote(Number(params.id));
    setEtag(response, note.etag);
    response.json(serializeNote(note, account));
  });

  router.put('/notes/:id', ({account, body, headers, params}, response) => {
    const id = Number(body.id ?? params.id);
    const oldNote = account.notes.getNote(id);
    const expectedEtags = headers['if-match']?.split(/,\s*/);
    if (expectedEtags && !expectedEtags.includes(`"${oldNote.etag}"`)) {
      return response.status(412).json(serializeNote(oldNote, account));
    }
    const note = applyUpdate({
      directory: account.notes,
      config: server.config,
      id,
      parameters: body,
    });
    return response.json(serializeNote(note, account));
  });

  router.delete('/notes/:id', ({account, params}, response) => {
    applyDelete({directory: account.notes, id: Number(params.id)});
    response.json([]);
  });

  router.get('/attachment/:id', ({account, params, query}, response) => {
    const {category} = account.notes.getNote(Number(params.id));
    // Joining onto "/" first stops ".." at the notes directory.
    const path = account.notesPath + posix.join('/', category, query.path);
    const bytes = account.files.getFile(path);
    if (!bytes) {
      throw new HttpError(404, `No file at "${path}"`);
    }
    response.type(posix.extname(path)).send(bytes);
  });

  return router.use(sendError);
}
