import intersection from 'lodash/intersection';
import {FailureCode, NoticeCode} from '../database/note_codes';
import {buildConflict} from '../database/note_edits';
import {
  getContentForCategory,
  getDirtyFields,
  getVersion,
  hasSameText,
} from '../database/note_state';
import {isTitleDerived} from '../markdown/title';
import {getFailureAfterMerge} from './note_failures';
import {getStorableNote} from './server_notes';

/** Tells whether the server has a text that did not come from this device. */
export function hasRemoteEdit(note, serverNote) {
  return ![note.base, ...note.attempts].some(version =>
    hasSameText(version, serverNote),
  );
}

// An attempt counts, because reverting an edit that the server may have
// applied is an edit too.
function hasLocalEdit(note) {
  return ![note, ...note.attempts].every(version =>
    hasSameText(version, note.base),
  );
}

/** Returns `note` on the base `server`, with its own values in `localFields`. */
function rebaseNote(note, server, localFields) {
  const getSource = field => (localFields.includes(field) ? note : server);
  const {category} = getSource('category');
  const content = getContentForCategory(getSource('content'), category);
  const hasLocalText = !hasSameText({content, category}, server);
  return {
    ...note,
    title: getSource('title').title,
    favourite: getSource('favourite').favourite,
    category,
    content,
    modified: hasLocalText ? note.modified : server.modified,
    remoteId: server.remoteId,
    etag: server.etag,
    readonly: server.readonly,
    base: getVersion(server),
    attempts: [],
  };
}

function splitConflict(note, source) {
  // A title that the user typed would otherwise be lost.
  const isRenamed =
    note.title !== note.base.title && !isTitleDerived(note.title, note.content);
  return buildConflict({
    source,
    localVersion: {...note, title: isRenamed ? note.title : source.title},
    conflictBase: note.base,
  });
}

function mergeFields(note, server) {
  const dirtyFields = getDirtyFields(note);
  const rebaseWith = fields =>
    rebaseNote(note, server, intersection(dirtyFields, fields));
  const hasUnsyncedText = hasLocalEdit(note) && !hasSameText(note, server);

  if (server.readonly) {
    const merged = rebaseWith(['favourite']);
    if (hasUnsyncedText) {
      return splitConflict(note, merged);
    }
    const hasDroppedChange = intersection(dirtyFields, [
      'title',
      'category',
    ]).some(field => note[field] !== merged[field]);
    return hasDroppedChange
      ? {note: {...merged, noticeCode: NoticeCode.READONLY_CHANGE_DROPPED}}
      : {note: merged};
  }
  if (!hasRemoteEdit(note, server)) {
    return {note: rebaseNote(note, server, dirtyFields)};
  }
  return hasUnsyncedText
    ? splitConflict(note, rebaseWith(['category', 'favourite']))
    : {note: rebaseWith(['title', 'category', 'favourite'])};
}

/**
 * Merges `serverNote` into `note`, for a 412, a pull and an adoption alike.
 * Returns `{note, copy}`; `copy` holds the local text after a conflict.
 */
export function mergeServerNote(note, serverNote) {
  if (serverNote.hasError) {
    return {note: {...note, failureCode: FailureCode.UNREADABLE}};
  }
  const server = getStorableNote(serverNote);
  // With the same etag, an attempt can still be applied, so it is kept.
  const merged = server.etag === note.etag ? {note} : mergeFields(note, server);
  const failureCode = getFailureAfterMerge(merged.note, server);
  return {...merged, note: {...merged.note, failureCode}};
}

/** Merges `serverNote`, which is known to be the result of `attempt`. */
export function mergeAppliedAttempt(note, attempt, serverNote) {
  return mergeServerNote(
    {...note, base: attempt, attempts: [], etag: null, failureCode: null},
    serverNote,
  );
}

/** Leaves a tombstone alone: its base decides whether the delete is safe. */
export function mergeUnlessDeleted(note, serverNote) {
  return note.isDeleted ? {note} : mergeServerNote(note, serverNote);
}
