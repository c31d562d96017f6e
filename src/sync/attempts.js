// Pure decisions around one write request.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {FailureCode, NoticeCode} from '../database/note_codes';
import {getDirtyFields, getVersion} from '../database/note_state';
import {getBaseTitle} from '../markdown/title';
import {hasRemoteEdit, mergeAppliedAttempt} from './merge';
import {buildSyncedNote} from './server_notes';

/** Records the current version of `note` as its latest attempt. */
export function addAttempt(note) {
  const attempt = getVersion(note);
  const otherAttempts = note.attempts.filter(other => !isEqual(other, attempt));
  return {...note, attempts: [...otherAttempts, attempt]};
}

/** Without `modified`, the server would date new content to the present. */
export function getUpdateFields(note) {
  const fields = getDirtyFields(note);
  return pick(
    note,
    fields.includes('content') ? [...fields, 'modified'] : fields,
  );
}

// The server responds with 200 to a body that it cannot parse. It may also
// sanitise or number a title back to what it was, which leaves the etag too.
function isUpdateApplied(sentNote, serverNote) {
  const {content, favourite} = {...serverNote, ...getUpdateFields(sentNote)};
  if (content !== serverNote.content || favourite !== serverNote.favourite) {
    return false;
  }
  if (serverNote.etag !== sentNote.etag) {
    return true;
  }
  return (
    sentNote.category === serverNote.category &&
    ['', getBaseTitle(serverNote.title)].includes(getBaseTitle(sentNote.title))
  );
}

/** Applies the 200 response to the PUT of `sentNote`; `note` may be newer. */
export function confirmUpdate(note, sentNote, serverNote) {
  if (serverNote.hasError) {
    return {note: {...note, failureCode: FailureCode.UNREADABLE}};
  }
  return isUpdateApplied(sentNote, serverNote)
    ? mergeAppliedAttempt(note, getVersion(sentNote), serverNote)
    : {note: {...note, failureCode: FailureCode.NOT_APPLIED}};
}

/** Applies the 200 response to the POST of `sentNote`; `note` may be newer. */
export function confirmCreate(note, sentNote, serverNote) {
  if (serverNote.hasError) {
    return {note: {...note, failureCode: FailureCode.UNREADABLE}};
  }
  if (serverNote.content === sentNote.content) {
    return mergeAppliedAttempt(note, getVersion(sentNote), serverNote);
  }
  // Another POST would add a second note, so an update completes this one.
  const {remoteId, etag} = serverNote;
  const base = getVersion(serverNote);
  return {
    note: {...note, remoteId, etag, base, attempts: [], failureCode: null},
  };
}

/** Returns the note that replaces `tombstone`, or null if it may be deleted. */
export function getRestoredNote(tombstone, serverNote) {
  if (!serverNote.readonly && !hasRemoteEdit(tombstone, serverNote)) {
    return null;
  }
  return buildSyncedNote(serverNote, {
    localId: tombstone.localId,
    locked: tombstone.locked,
    noticeCode: serverNote.readonly
      ? NoticeCode.READONLY_DELETE_DROPPED
      : NoticeCode.RESTORED,
  });
}
