import {ServerErrorCode} from '../api/ServerError';
import {FailureCode, SyncState} from '../database/note_codes';
import {
  fetchNoteIds,
  matchLocalIds,
  matchSyncState,
} from '../database/note_queries';
import {getSyncState, getVersion} from '../database/note_state';
import {
  addAttempt,
  confirmCreate,
  confirmUpdate,
  getRestoredNote,
  getUpdateFields,
} from './attempts';
import {mergeUnlessDeleted} from './merge';
import {getFailureAfterError, isNoteError} from './note_failures';

const MAX_UPDATE_REQUEST_COUNT = 3;

/** Stores the attempt. Returns the note to send, if it is still `syncState`. */
async function storeAttempt(session, localId, syncState) {
  const note = await session.changeNote(localId, current => ({
    note: getSyncState(current) === syncState ? addAttempt(current) : current,
  }));
  return note && getSyncState(note) === syncState ? note : null;
}

function storeFailure(session, localId, errorCode) {
  return session.changeNote(localId, note => ({
    note: {...note, failureCode: getFailureAfterError(note, errorCode)},
  }));
}

async function pushDelete(session, localId) {
  const tombstone = await session.getNote(localId);
  if (tombstone.remoteId === null) {
    // The pull either adopts this unconfirmed create or removes it.
    return;
  }
  // DELETE ignores If-Match, so compare the content first.
  const serverNote = await session.getServer().getNote(tombstone.remoteId);
  if (serverNote.hasError) {
    await storeFailure(session, localId, FailureCode.INTERNAL_ERROR);
    return;
  }
  const restoredNote = getRestoredNote(tombstone, serverNote);
  if (restoredNote) {
    await session.changeNote(localId, () => ({note: restoredNote}));
    return;
  }
  await session.getServer().deleteNote(tombstone.remoteId);
  await session.runTransaction(async transaction => {
    const [note] = await transaction.getNotes(matchLocalIds([localId]));
    transaction.removeNote(note);
  });
}

/** Sends one PUT. Returns the server's current note after a 412, or null. */
async function sendUpdate(session, localId) {
  const sentNote = await storeAttempt(session, localId, SyncState.DIRTY);
  if (!sentNote) {
    return null;
  }
  try {
    const serverNote = await session
      .getServer()
      .updateNote(sentNote.remoteId, sentNote.etag, getUpdateFields(sentNote));
    await session.changeNote(localId, note =>
      confirmUpdate(note, sentNote, serverNote),
    );
    return null;
  } catch (error) {
    if (error.code === ServerErrorCode.PRECONDITION_FAILED) {
      return error.serverNote;
    }
    throw error;
  }
}

async function pushUpdate(session, localId) {
  const {remoteId, attempts, failureCode} = await session.getNote(localId);
  // Offline, this GET fails before an attempt is stored. Without it, every
  // save would add one more copy of the text to the attempts.
  const needsRead =
    attempts.length > 0 || failureCode === FailureCode.UNREADABLE;
  let serverNote = needsRead
    ? await session.getServer().getNote(remoteId)
    : null;

  for (let count = 0; count < MAX_UPDATE_REQUEST_COUNT; count++) {
    if (serverNote) {
      await session.changeNote(localId, note =>
        mergeUnlessDeleted(note, serverNote),
      );
      if (serverNote.hasError) {
        return;
      }
    }
    serverNote = await sendUpdate(session, localId);
    if (!serverNote) {
      return;
    }
  }
  await storeFailure(session, localId, FailureCode.NOT_APPLIED);
}

async function pushCreate(session, localId) {
  const storedNote = await session.getNote(localId);
  const isRepostable = session.repostableIds.delete(localId);
  if (storedNote?.attempts.length > 0 && !isRepostable) {
    session.hasDeferredCreate = true;
    return;
  }
  const sentNote = await storeAttempt(session, localId, SyncState.NEW);
  if (!sentNote) {
    return;
  }
  const serverNote = await session.getServer().createNote(getVersion(sentNote));
  await session.changeNote(localId, note =>
    confirmCreate(note, sentNote, serverNote),
  );
  if (!serverNote.hasError && serverNote.content !== sentNote.content) {
    await pushUpdate(session, localId);
  }
}

const PUSH_ORDER = [
  [SyncState.DELETED, pushDelete],
  [SyncState.NEW, pushCreate],
  [SyncState.DIRTY, pushUpdate],
];

/** Sends one request at a time, because parallel writes give false errors. */
export async function pushChanges(session) {
  const tasks = [];
  for (const [syncState, pushNote] of PUSH_ORDER) {
    const localIds = await session.runQuery(
      fetchNoteIds,
      matchSyncState(syncState),
    );
    localIds.forEach(localId => tasks.push({localId, pushNote}));
  }
  for (const [completedCount, {localId, pushNote}] of tasks.entries()) {
    session.onProgress({
      phase: 'push',
      completedCount,
      totalCount: tasks.length,
    });
    try {
      await pushNote(session, localId);
    } catch (error) {
      if (!isNoteError(error)) {
        throw error;
      }
      await storeFailure(session, localId, error.code);
    }
  }
}
