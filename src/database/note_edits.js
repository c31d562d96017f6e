import {createConflictCopyTitle, getTitleAfterEdit} from '../markdown/title';
import {isContentTooLarge, normalizeContent} from '../utils/note_text';
import {NoticeCode} from './note_codes';
import {buildNote, getContentForCategory, getDirtyFields} from './note_state';
import {NoteError, NoteErrorCode} from './NoteError';

/** Returns `text` as it can be stored, or throws when it is too large. */
export function prepareContent(text) {
  const content = normalizeContent(text);
  if (isContentTooLarge(content)) {
    throw new NoteError(NoteErrorCode.TOO_LARGE);
  }
  return content;
}

// Content that is back at its base is not pushed, so the server keeps its date.
function restoreModified(note) {
  const isContentClean = note.base && !getDirtyFields(note).includes('content');
  return isContentClean ? {...note, modified: note.base.modified} : note;
}

export function editContent(note, content, modified) {
  if (content === note.content) {
    return note;
  }
  const title = getTitleAfterEdit({
    title: note.title,
    oldContent: note.content,
    newContent: content,
  });
  return restoreModified({...note, title, content, modified});
}

export function moveNote(note, category) {
  const content = getContentForCategory(note, category);
  return restoreModified({...note, category, content});
}

/** Returns `content`, a blank line in its own line ending, and `text`. */
export function appendParagraph(content, text) {
  const lineEnding = content.includes('\r\n') ? '\r\n' : '\n';
  const blankLine = lineEnding.repeat(2);
  if (content === '' || content.endsWith(blankLine)) {
    return content + text;
  }
  return content + (content.endsWith('\n') ? lineEnding : blankLine) + text;
}

/** Returns `{note, copy}`: `source` flagged, and a copy with `localVersion`. */
export function buildConflict({source, localVersion, conflictBase}) {
  // The category of a read-only note may refuse new notes.
  const category = source.readonly ? '' : source.category;
  const copy = buildNote({
    title: createConflictCopyTitle(localVersion.title),
    content: getContentForCategory(localVersion, category),
    category,
    modified: localVersion.modified,
    locked: source.locked,
    conflictSourceId: source.localId,
    conflictBase,
  });
  const noticeCode = source.readonly
    ? NoticeCode.READONLY_CONFLICT
    : NoticeCode.CONFLICT;
  return {note: {...source, noticeCode}, copy};
}

/** Calls `changeNote` for each of `notes` that is not read-only. */
export function changeWritableNotes(notes, changeNote) {
  const writableNotes = notes.filter(note => !note.readonly);
  writableNotes.forEach(changeNote);
  return {skippedCount: notes.length - writableNotes.length};
}
