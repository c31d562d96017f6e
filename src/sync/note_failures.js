import {ServerErrorCode} from '../api/ServerError';
import {FailureCode} from '../database/note_codes';
import {getDirtyFields} from '../database/note_state';

// These last until the server returns content that this device can hold.
const READ_FAILURES = [FailureCode.UNREADABLE, FailureCode.TOO_LARGE];

const NOTE_ERROR_CODES = [
  ServerErrorCode.BAD_REQUEST,
  ServerErrorCode.FORBIDDEN,
  ServerErrorCode.NOT_FOUND,
  ServerErrorCode.LOCKED,
  ServerErrorCode.INTERNAL_ERROR,
  ServerErrorCode.INSUFFICIENT_STORAGE,
];

/** Tells whether `error` concerns one note, so that the sync can go on. */
export function isNoteError(error) {
  return NOTE_ERROR_CODES.includes(error.code);
}

export function getFailureAfterError(note, errorCode) {
  if (READ_FAILURES.includes(note.failureCode)) {
    return note.failureCode;
  }
  if (errorCode !== ServerErrorCode.NOT_FOUND) {
    return errorCode;
  }
  // Only a completed pull decides that a note is gone.
  return note.remoteId === null ? FailureCode.NOT_APPLIED : note.failureCode;
}

export function getFailureAfterMerge(note, server) {
  const hasWriteFailure =
    !READ_FAILURES.includes(note.failureCode) &&
    getDirtyFields(note).length > 0;
  return server.failureCode ?? (hasWriteFailure ? note.failureCode : null);
}
