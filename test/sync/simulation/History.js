import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import {getCreateToken, getTokens, isSameText} from './note_texts';

/**
 * The model: what the users did and what reached the server. It reads no base,
 * attempt or sync state, so that it cannot share a mistake with the engine.
 */
export class History {
  /** Increases with every operation. */
  operationNumber = 0;
  unjustifiedCopies = [];

  #savedTokens = new Set();
  /** Each `{tokens}` that a user saw and then removed or deleted. */
  #discards = new Set();
  #serverContents = new Map();
  #serverEdits = [];
  /** For each reason to expect one server note, its create token. */
  #expectedNotes = new Map();

  recordCreate(content) {
    this.recordEdit('', content);
    this.expectNote(getCreateToken(content), content);
  }

  /** Returns the record that `recordRevert` takes. */
  recordEdit(oldContent, newContent) {
    const [oldTokens, newTokens] = [oldContent, newContent].map(getTokens);
    difference(newTokens, oldTokens).forEach(token =>
      this.#savedTokens.add(token),
    );
    const discard = {tokens: difference(oldTokens, newTokens)};
    this.#discards.add(discard);
    return discard;
  }

  /** Tokens that a revert restores must be kept again. */
  recordRevert(discard) {
    this.#discards.delete(discard);
  }

  recordDelete(content) {
    this.recordEdit(content, '');
  }

  /** Allows one more server note for the create of `content`, once per reason. */
  expectNote(reason, content) {
    this.#expectedNotes.set(reason, getCreateToken(content));
  }

  /** Attributes what changed on the server since the last call to `userName`. */
  recordServerNotes(userName, serverNotes) {
    for (const {id, content} of serverNotes) {
      const oldContent = this.#serverContents.get(id);
      if (oldContent !== undefined && !isSameText(oldContent, content)) {
        this.#serverEdits.push({
          id,
          userName,
          operationNumber: this.operationNumber,
        });
      }
      this.#serverContents.set(id, content);
    }
  }

  hasEditByOtherUser({userName, remoteIds, afterOperationNumber}) {
    return this.#serverEdits.some(
      edit =>
        remoteIds.includes(edit.id) &&
        edit.userName !== userName &&
        edit.operationNumber > afterOperationNumber,
    );
  }

  getLostTokens(serverNotes) {
    return difference(
      [...this.#savedTokens],
      [...this.#discards].flatMap(discard => discard.tokens),
      serverNotes.flatMap(note => getTokens(note.content)),
    );
  }

  /** Counts every note that was ever on the server, deleted ones included. */
  getDuplicatedCreates() {
    const expectedCounts = countBy([...this.#expectedNotes.values()]);
    const counts = countBy([...this.#serverContents.values()], getCreateToken);
    return Object.keys(counts).filter(
      token => counts[token] > expectedCounts[token],
    );
  }
}
