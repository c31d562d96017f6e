import {SaveOutcome} from './note_codes';
import {buildConflict, editContent} from './note_edits';
import {matchConflictCopies} from './note_queries';
import {
  buildNote,
  getContentForCategory,
  getVersion,
  hasSameText,
} from './note_state';

function applyEdit(transaction, note, edited) {
  const content = getContentForCategory(edited, note.category);
  const editedNote = editContent(note, content, edited.modified);
  transaction.putNote(editedNote);
  return editedNote;
}

function recreateNote(transaction, {start, edited, summary}) {
  const note = buildNote({
    ...getVersion({...summary, content: start.content}),
    locked: summary.locked,
  });
  return applyEdit(transaction, note, edited);
}

async function saveToCopy(transaction, note, {start, edited}) {
  // A sync may have moved the start content to a copy just before this save.
  const copies = await transaction.getNotes(matchConflictCopies(note.localId));
  const existingCopy = copies.find(
    copy => !copy.readonly && hasSameText(copy, start),
  );
  if (existingCopy) {
    const locked = existingCopy.locked || note.locked;
    return applyEdit(transaction, {...existingCopy, locked}, edited);
  }
  const conflict = buildConflict({
    source: note,
    localVersion: {...edited, title: note.title},
    conflictBase: getVersion({...note, ...start}),
  });
  transaction.putNoteWithCopy(conflict);
  return conflict.copy;
}

function describeSave(outcome, {localId, content, category}) {
  return {outcome, localId, content, category};
}

/**
 * Saves `content`, which an editor derived from `startContent` while the note
 * was in `startCategory`. `summary` recreates the note if it is gone.
 */
export async function saveEdit(
  transaction,
  {localId, content, startContent, startCategory, summary, modified},
) {
  const note = await transaction.getListedNote(localId);
  const start = {content: startContent, category: startCategory};
  const edited = {content, category: startCategory, modified};

  if (content === startContent) {
    return describeSave(SaveOutcome.UNCHANGED, note ?? {...start, localId});
  }
  if (!note) {
    const newNote = recreateNote(transaction, {start, edited, summary});
    return describeSave(SaveOutcome.RECREATED, newNote);
  }
  if (hasSameText(note, start) && !note.readonly) {
    return describeSave(
      SaveOutcome.SAVED,
      applyEdit(transaction, note, edited),
    );
  }
  if (hasSameText(note, edited)) {
    return describeSave(SaveOutcome.UNCHANGED, note);
  }
  const copy = await saveToCopy(transaction, note, {start, edited});
  return describeSave(SaveOutcome.CONFLICT, copy);
}
