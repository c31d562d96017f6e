import {ConflictChoice} from './note_codes';
import {editContent, prepareContent} from './note_edits';
import {fetchConflictIds} from './note_queries';
import {getContentForCategory, getUnixTime, hasSameText} from './note_state';
import {NoteError, NoteErrorCode} from './NoteError';

function getChoices(note, copy) {
  if (copy.readonly) {
    return [ConflictChoice.KEEP_BOTH];
  }
  return note.readonly
    ? [ConflictChoice.KEEP_SERVER, ConflictChoice.KEEP_BOTH]
    : Object.values(ConflictChoice);
}

async function getUnchangedNote(transaction, shownNote) {
  const note = await transaction.getListedNote(shownNote.localId);
  if (!note || !hasSameText(note, shownNote)) {
    throw new NoteError(NoteErrorCode.CHANGED);
  }
  return note;
}

export class ConflictRepository {
  constructor({noteRepository, clock}) {
    this.noteRepository = noteRepository;
    this.clock = clock;
  }

  /** Tells whether `getConflict` finds a pair, without reading any content. */
  async hasConflict(localId) {
    const {database} = this.noteRepository;
    const ids = await database.read(() => fetchConflictIds(database, localId));
    return ids !== null;
  }

  /** `localId` is that of a note or of its copy. Returns null without a pair. */
  getConflict(localId) {
    return this.noteRepository.runReadTransaction(async transaction => {
      const ids = await fetchConflictIds(transaction.database, localId);
      if (!ids) {
        return null;
      }
      const note = await transaction.getListedNote(ids.sourceId);
      const copy = await transaction.getListedNote(ids.copyId);
      return {
        note: transaction.describeNote(note),
        copy: transaction.describeNote(copy),
        serverContent: note.content,
        localContent: getContentForCategory(copy, note.category),
        baseContent: getContentForCategory(copy.conflictBase, note.category),
        isLocked: note.locked || copy.locked,
        choices: getChoices(note, copy),
      };
    });
  }

  /** `conflict` is the result of `getConflict` that the user saw. */
  resolveConflict({conflict, choice, mergedContent}) {
    return this.noteRepository.runTransaction(async transaction => {
      const source = await getUnchangedNote(transaction, conflict.note);
      const copy = await getUnchangedNote(transaction, conflict.copy);
      if (!getChoices(source, copy).includes(choice)) {
        throw new NoteError(NoteErrorCode.READONLY);
      }
      // The two share most of their text, so a lock on either covers both.
      const locked = source.locked || copy.locked;
      const keptContent = {
        [ConflictChoice.KEEP_LOCAL]: conflict.localContent,
        [ConflictChoice.MERGE]: mergedContent,
      }[choice];
      const note =
        keptContent === undefined
          ? source
          : this.replaceText(source, {...conflict.note, content: keptContent});
      transaction.putNote({...note, locked, noticeCode: null});

      const detachedCopy = {
        ...copy,
        locked,
        conflictSourceId: null,
        conflictBase: null,
      };
      if (choice === ConflictChoice.KEEP_BOTH) {
        transaction.putNote(detachedCopy);
      } else {
        transaction.deleteNote(detachedCopy);
      }
      return {localId: note.localId};
    });
  }

  replaceText(note, version) {
    const content = getContentForCategory(version, note.category);
    return editContent(note, prepareContent(content), getUnixTime(this.clock));
  }
}
