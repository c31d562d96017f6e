import {FailureCode} from '../database/note_codes';
import {buildNote, getVersion} from '../database/note_state';
import {isContentTooLarge} from '../utils/note_text';

/**
 * Returns `serverNote` as this device can hold it. Content that is too large,
 * or is an error message, becomes empty and read-only, so it is never pushed.
 */
export function getStorableNote(serverNote) {
  const emptyNote = {...serverNote, content: '', readonly: true};
  if (serverNote.hasError) {
    // The etag does not change when the note recovers.
    return {...emptyNote, etag: null, failureCode: FailureCode.UNREADABLE};
  }
  return isContentTooLarge(serverNote.content)
    ? {...emptyNote, failureCode: FailureCode.TOO_LARGE}
    : {...serverNote, failureCode: null};
}

/** Builds a synced note. `deviceFields` are those that the server lacks. */
export function buildSyncedNote(serverNote, deviceFields) {
  const storableNote = getStorableNote(serverNote);
  const {remoteId, etag, readonly, failureCode} = storableNote;
  const base = getVersion(storableNote);
  return buildNote({
    ...base,
    base,
    remoteId,
    etag,
    readonly,
    failureCode,
    ...deviceFields,
  });
}

/** Tells whether the server listed `note` but has never been able to read it. */
export function isPlaceholder(note) {
  return note.remoteId !== null && note.etag === null;
}

/** Tells whether `getStorableNote` left out the content of `note`. */
export function isContentMissing(note) {
  return note.readonly && note.content === '' && note.failureCode !== null;
}
