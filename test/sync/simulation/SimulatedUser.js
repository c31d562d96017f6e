import sortBy from 'lodash/sortBy';
import {createContent, isSameText, TEXT_EDITS} from './note_texts';

/**
 * The operations that change text, which the history records. A subclass has
 * the others, and getNotes, addNote, writeContent and removeNote for its side.
 */
export class SimulatedUser {
  #lastEdit = null;

  constructor({userName, server, history}) {
    this.userName = userName;
    this.server = server;
    this.history = history;
  }

  /** Runs `operation`, unless it needs a note and this user sees none. */
  async runOperation({type, noteIndex, ...parameters}) {
    if (noteIndex === undefined) {
      await this[type](parameters);
      return;
    }
    const notes = await this.getSortedNotes();
    if (notes.length > 0) {
      await this[type]({...parameters, note: notes[noteIndex % notes.length]});
    }
  }

  // Local ids are random, so a reproducible order must not depend on them.
  async getSortedNotes() {
    return sortBy(await this.getNotes(), ['remoteId', 'content', 'title']);
  }

  async createNote({title, category}) {
    const tokenNumber = this.history.operationNumber;
    const content = createContent({title, category, tokenNumber});
    this.history.recordCreate(content);
    await this.addNote({content, category});
  }

  getEditedContent({note, editName}) {
    return TEXT_EDITS[editName](note.content, this.history.operationNumber);
  }

  editNote({note, editName}) {
    return this.saveDraft({
      note,
      content: this.getEditedContent({note, editName}),
    });
  }

  async saveDraft(draft) {
    const {note, content} = draft;
    const discard = this.history.recordEdit(note.content, content);
    this.#lastEdit = {oldContent: note.content, content, discard};
    await this.writeContent(draft);
  }

  async revertEdit() {
    if (!this.#lastEdit) {
      return;
    }
    const {oldContent, content, discard} = this.#lastEdit;
    const notes = await this.getSortedNotes();
    const note = notes.find(other => isSameText(other.content, content));
    if (note) {
      this.history.recordRevert(discard);
      await this.saveDraft({note, content: oldContent});
    }
  }

  deleteNote({note}) {
    this.history.recordDelete(note.content);
    return this.removeNote(note);
  }
}
