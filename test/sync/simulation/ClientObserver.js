import {isSameText} from './note_texts';

/**
 * Watches one client, and tells the history which extra notes and conflict
 * copies its situation justifies. Each limit of the API is marked "Limit".
 */
export class ClientObserver {
  /** The operation that last ran a whole sync without a fault or a pause. */
  lastCleanSyncNumber = 0;

  // The notes that the user changed, and whose text they changed, since then.
  #changedIds = new Set();
  #editedIds = new Set();
  /** Every `{localId, remoteId}` that this client has had. */
  #idPairs = [];
  #postedNotes = [];
  #noteAtLastGet = null;

  constructor({userName, server, history}) {
    this.userName = userName;
    this.server = server;
    this.history = history;
  }

  recordChange(localId) {
    this.#changedIds.add(localId);
  }

  recordTextChange(localId) {
    this.#changedIds.add(localId);
    this.#editedIds.add(localId);
  }

  recordSummaries(summaries) {
    this.#idPairs.push(...summaries);
  }

  recordCleanSync() {
    this.lastCleanSyncNumber = this.history.operationNumber;
    this.#changedIds.clear();
    this.#editedIds.clear();
  }

  /** `oldNotes` are the server's notes before the request. */
  recordRequest({method, url, oldNotes}) {
    const serverNotes = this.server.getNotes();
    this.history.recordServerNotes(this.userName, serverNotes);
    const oldNote = oldNotes.find(({id}) => url.endsWith(`/notes/${id}`));
    if (serverNotes.length > oldNotes.length) {
      this.#postedNotes.push(serverNotes.at(-1));
    }
    const isDeleted = serverNotes.length < oldNotes.length;
    if (isDeleted && this.#noteAtLastGet?.id === oldNote.id) {
      // Limit: an edit between the GET and the DELETE is deleted with the note.
      this.history.recordEdit(oldNote.content, this.#noteAtLastGet.content);
    }
    this.#noteAtLastGet = method === 'GET' ? oldNote : null;
  }

  /** `loadNotes` returns the client's notes. */
  async recordReturningNotes(loadNotes) {
    const serverNotes = new Map(
      this.server.getNotes().map(note => [note.id, note]),
    );
    const isDirtyAndDeleted = ({localId, remoteId}) =>
      this.#changedIds.has(localId) && remoteId && !serverNotes.has(remoteId);
    if (this.#idPairs.some(isDirtyAndDeleted)) {
      const notes = (await loadNotes()).filter(isDirtyAndDeleted);
      notes.forEach(note => this.expectReturn(note.remoteId, note.content));
    }

    for (const {id, content, modified} of this.#postedNotes) {
      const note = serverNotes.get(id);
      const isIntact =
        note?.modified === modified && isSameText(note.content, content);
      if (!isIntact && !this.#idPairs.some(({remoteId}) => remoteId === id)) {
        // Limit: someone edited, or deleted, an unconfirmed create first.
        this.history.expectNote(`${this.userName} reposts ${id}`, content);
      }
    }
  }

  expectReturn(noteId, content) {
    this.history.expectNote(`${this.userName} returns ${noteId}`, content);
  }

  /** `draft` is given when saving it made the copy. */
  recordConflict({source, copy, draft}) {
    this.history.expectNote(copy.localId, copy.content);
    const hasLocalEdit =
      Boolean(draft) || this.#editedIds.delete(source.localId);
    const hasRemoteEdit = this.history.hasEditByOtherUser({
      userName: this.userName,
      remoteIds: this.#idPairs
        .filter(({localId}) => localId === source.localId)
        .map(({remoteId}) => remoteId),
      afterOperationNumber: (draft ?? this).lastCleanSyncNumber,
    });
    const isTextEqual = isSameText(source.content, copy.content);
    if (!hasLocalEdit || !hasRemoteEdit || isTextEqual) {
      this.history.unjustifiedCopies.push({
        content: copy.content,
        hasLocalEdit,
        hasRemoteEdit,
        isTextEqual,
      });
    }
  }
}
