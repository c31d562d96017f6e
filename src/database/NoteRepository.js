import {deriveTitle, sanitizeTitle} from '../markdown/title';
import {normalizeContent} from '../utils/note_text';
import {ChangeOrigin} from './note_codes';
import {
  appendParagraph,
  changeWritableNotes,
  editContent,
  moveNote,
  prepareContent,
} from './note_edits';
import {
  fetchIdsContainingText,
  fetchNoteCount,
  fetchSearchTexts,
  fetchSummaries,
  IS_UNSYNCED,
  matchListedIds,
} from './note_queries';
import {buildNote, getUnixTime} from './note_state';
import {NoteError, NoteErrorCode} from './NoteError';
import {NoteTransaction} from './NoteTransaction';
import {saveEdit} from './save_content';

async function getExistingNotes(transaction, localIds) {
  const notes = await transaction.getNotes(matchListedIds(localIds));
  if (notes.length === 0) {
    throw new NoteError(NoteErrorCode.MISSING);
  }
  return notes;
}

export class NoteRepository {
  constructor({database, clock}) {
    this.database = database;
    this.clock = clock;
    this.listeners = new Set();
  }

  /** Calls `listener` after each transaction that changes what users see. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `work(transaction)` with no write in between its reads. */
  runReadTransaction(work) {
    return this.database.read(() => work(new NoteTransaction(this.database)));
  }

  /** Runs `work(transaction)`, and commits its changes unless it throws. */
  runTransaction(work, origin = ChangeOrigin.USER) {
    return this.database.write(async () => {
      const transaction = new NoteTransaction(this.database);
      const result = await work(transaction);
      this.notifyListeners(await transaction.commit(), origin);
      return result;
    });
  }

  notifyListeners(change, origin) {
    const {changedSummaries, removedIds, localCategories} = change;
    if (changedSummaries.length + removedIds.length > 0 || localCategories) {
      const needsSync = change.needsSync && origin === ChangeOrigin.USER;
      this.listeners.forEach(listener =>
        listener({...change, origin, needsSync}),
      );
    }
  }

  getSummaries({limit} = {}) {
    return this.database.read(() => fetchSummaries(this.database, limit));
  }

  /** Returns a Map from localId to folded text; only the title if locked. */
  getSearchTexts(localIds) {
    return this.database.read(() => fetchSearchTexts(this.database, localIds));
  }

  getUnsyncedCount() {
    return this.database.read(() => fetchNoteCount(this.database, IS_UNSYNCED));
  }

  /** Includes tombstones, because a sync can restore them. */
  findIdsContainingText(text) {
    return this.database.read(() =>
      fetchIdsContainingText(this.database, text),
    );
  }

  getNote(localId) {
    return this.runReadTransaction(async transaction => {
      const note = await transaction.getListedNote(localId);
      return note ? transaction.describeNote(note) : null;
    });
  }

  createNote({content: text, category = '', title = ''}) {
    return this.runTransaction(transaction => {
      const content = prepareContent(text);
      const note = buildNote({
        title: sanitizeTitle(normalizeContent(title)) || deriveTitle(content),
        content,
        category,
        modified: getUnixTime(this.clock),
      });
      transaction.putNote(note);
      return transaction.describeNote(note);
    });
  }

  saveContent({content, ...edit}) {
    return this.runTransaction(transaction =>
      saveEdit(transaction, {
        ...edit,
        content: prepareContent(content),
        modified: getUnixTime(this.clock),
      }),
    );
  }

  appendContent(localId, text) {
    return this.editNote(localId, note => {
      const content = prepareContent(appendParagraph(note.content, text));
      return editContent(note, content, getUnixTime(this.clock));
    });
  }

  renameNote(localId, text) {
    return this.editNote(localId, note => {
      const title = sanitizeTitle(normalizeContent(text));
      if (title === '') {
        throw new NoteError(NoteErrorCode.EMPTY_TITLE);
      }
      return {...note, title};
    });
  }

  setFavourite(localIds, favourite) {
    return this.setFields(localIds, {favourite});
  }

  setLocked(localId, locked) {
    return this.setFields([localId], {locked});
  }

  clearNotice(localId) {
    return this.runTransaction(async transaction => {
      const note = await transaction.getListedNote(localId);
      if (note) {
        transaction.putNote({...note, noticeCode: null});
      }
    });
  }

  moveNotes(localIds, category) {
    return this.runTransaction(async transaction => {
      const notes = await getExistingNotes(transaction, localIds);
      return changeWritableNotes(notes, note =>
        transaction.putNote(moveNote(note, category)),
      );
    });
  }

  deleteNotes(localIds) {
    return this.runTransaction(async transaction => {
      const notes = await transaction.getNotes(matchListedIds(localIds));
      return changeWritableNotes(notes, note => transaction.deleteNote(note));
    });
  }

  /** Sets `fields` that a read-only note accepts too. */
  setFields(localIds, fields) {
    return this.runTransaction(async transaction => {
      const notes = await getExistingNotes(transaction, localIds);
      notes.forEach(note => transaction.putNote({...note, ...fields}));
    });
  }

  editNote(localId, getEditedNote) {
    return this.runTransaction(async transaction => {
      const [note] = await getExistingNotes(transaction, [localId]);
      if (note.readonly) {
        throw new NoteError(NoteErrorCode.READONLY);
      }
      const editedNote = getEditedNote(note);
      transaction.putNote(editedNote);
      return transaction.describeNote(editedNote);
    });
  }
}
