import {insertBlock} from './block_commands';
import {EditHistory} from './EditHistory';
import {getActiveFormats, toggleFormat} from './formats';
import {insertLineBreak, removeRepeatedMarker} from './line_commands';
import {
  normalizeLineEndings,
  toNormalizedOffset,
  toSourceEdit,
  toSourceOffset,
} from './line_endings';
import {findStaleEdit, mapRange, rebaseEdit} from './remote_change';
import {
  applyEditAtCursor,
  applyEdits,
  createCursor,
  findEdit,
  isInsideSurrogatePair,
} from './text_edit';

function clampOffset(text, offset) {
  const clamped = Math.max(0, Math.min(offset, text.length));
  return isInsideSurrogatePair(text, clamped) ? clamped - 1 : clamped;
}

function applyTypedEdit(text, edit) {
  if (edit.insertedText === '\n') {
    return insertLineBreak({
      text,
      selection: {start: edit.start, end: edit.end},
    });
  }
  const state = applyEditAtCursor(text, edit);
  return edit.insertedText === ' ' ? removeRepeatedMarker(state) : state;
}

/**
 * The state of one open editor. `sourceText` is the note as it is stored, and
 * `text` is the same with LF line endings, as the input and the commands see it.
 *
 * `onChangeText(sourceText)` returns false to refuse an edit. `onUpdate()` is
 * called whenever `getSnapshot()` may have changed.
 */
export class EditorSession {
  #state;
  #history = new EditHistory();
  #onChangeText;
  #onUpdate;
  // The selection that the input must adopt. It is undefined during typing,
  // because setting the selection interrupts autocorrect and IME composition.
  #requestedSelection;
  // An input reports its selection after its text. When that text was refused
  // or rewritten, this is the obsolete cursor offset that it will report.
  #staleCursorOffset = null;
  // What the input shows until it has adopted a remote change.
  #staleState = null;

  constructor({sourceText, cursorOffset, onChangeText, onUpdate}) {
    const text = normalizeLineEndings(sourceText);
    const offset = toNormalizedOffset(sourceText, cursorOffset);
    const selection = createCursor(clampOffset(text, offset));
    this.#state = {sourceText, text, selection};
    this.#requestedSelection = selection;
    this.#onChangeText = onChangeText;
    this.#onUpdate = onUpdate;
  }

  getSnapshot() {
    return {
      text: this.#state.text,
      selection: this.#state.selection,
      requestedSelection: this.#requestedSelection,
      cursorOffset: this.getCursorOffset(),
      activeFormats: getActiveFormats(this.#state),
      canUndo: this.#history.canUndo,
      canRedo: this.#history.canRedo,
    };
  }

  /** Returns the offset of the cursor in `sourceText`. */
  getCursorOffset() {
    return toSourceOffset(this.#state, this.#state.selection.end);
  }

  handleSelectionChange({start, end}) {
    const isStale = start === end && end === this.#staleCursorOffset;
    this.#staleCursorOffset = null;
    if (isStale) {
      return;
    }
    const {text} = this.#state;
    const selection = {
      start: clampOffset(text, start),
      end: clampOffset(text, end),
    };
    this.#state = {...this.#state, selection};
    this.#staleState = null;
    this.#releaseSelection();
  }

  handleTextChange(rawText) {
    const inputText = normalizeLineEndings(rawText);
    const {edit, inputEdit} = this.#findTypedEdit(inputText);
    const nextState = applyTypedEdit(this.#state.text, edit);
    if (nextState.text === inputText) {
      this.#commitEdit(edit, nextState, {isTyping: true});
    } else {
      this.#commitState(nextState);
    }

    if (this.#state.text === rawText) {
      this.#staleCursorOffset = null;
      this.#releaseSelection();
      return;
    }
    const pastedCrCount = rawText.length - inputText.length;
    this.#staleCursorOffset =
      inputEdit.start + inputEdit.insertedText.length + pastedCrCount;
    this.#requestSelection();
  }

  toggleFormat(format) {
    this.#commitState(toggleFormat(this.#state, format));
    this.#requestSelection();
  }

  /** Returns false when the edit is refused. */
  insertBlock(markdown) {
    const block = normalizeLineEndings(markdown);
    const isAccepted = this.#commitState(insertBlock(this.#state, block));
    this.#requestSelection();
    return isAccepted;
  }

  undo() {
    this.#history.undo(step => this.#applyStep(step));
    this.#requestSelection();
  }

  redo() {
    this.#history.redo(step => this.#applyStep(step));
    this.#requestSelection();
  }

  /** Adopts a change that was not made in this editor, and clears the history. */
  replaceText(sourceText) {
    const oldState = this.#state;
    if (sourceText === oldState.sourceText) {
      return;
    }
    const text = normalizeLineEndings(sourceText);
    const selection = mapRange(oldState.selection, oldState.text, text);
    this.#state = {sourceText, text, selection};
    this.#staleState = oldState;
    this.#history = new EditHistory();
    this.#requestSelection();
  }

  /** `inputEdit` is what the user did in the input, and `edit` applies it here. */
  #findTypedEdit(inputText) {
    const {text, selection} = this.#state;
    const staleState = this.#staleState;
    const staleEdit =
      staleState && findStaleEdit(staleState, this.#state, inputText);
    if (staleEdit) {
      this.#staleState = applyEditAtCursor(staleState.text, staleEdit);
      const edit = rebaseEdit(staleEdit, staleState.text, text);
      return {edit, inputEdit: staleEdit};
    }
    this.#staleState = null;
    const edit = findEdit(text, inputText, selection.end);
    return {edit, inputEdit: edit};
  }

  #commitState(nextState) {
    const {text, selection} = this.#state;
    const edit = findEdit(text, nextState.text, selection.end);
    return this.#commitEdit(edit, nextState, {isTyping: false});
  }

  #commitEdit(edit, {text, selection}, {isTyping}) {
    const oldState = this.#state;
    if (text === oldState.text) {
      this.#state = {...oldState, selection};
      return true;
    }
    const sourceEdit = toSourceEdit(oldState, edit);
    // With LF line endings the two texts are equal, which saves a copy.
    const sourceText =
      oldState.sourceText === oldState.text
        ? text
        : applyEdits(oldState.sourceText, [sourceEdit]);
    if (!this.#proposeState({sourceText, text, selection})) {
      return false;
    }
    const step = {
      start: sourceEdit.start,
      removedText: oldState.sourceText.slice(sourceEdit.start, sourceEdit.end),
      insertedText: sourceEdit.insertedText,
      selectionBefore: oldState.selection,
      selectionAfter: selection,
    };
    if (isTyping) {
      this.#history.recordTyping(step);
    } else {
      this.#history.recordStep(step);
    }
    return true;
  }

  #applyStep({start, removedText, insertedText, selectionAfter}) {
    const edit = {start, end: start + removedText.length, insertedText};
    const sourceText = applyEdits(this.#state.sourceText, [edit]);
    const text = normalizeLineEndings(sourceText);
    return this.#proposeState({sourceText, text, selection: selectionAfter});
  }

  // The state is set first, so that `onChangeText` may pass the same text back
  // to `replaceText`.
  #proposeState(state) {
    const oldState = this.#state;
    this.#state = state;
    const isAccepted = this.#onChangeText(state.sourceText) !== false;
    if (!isAccepted) {
      this.#state = oldState;
    }
    return isAccepted;
  }

  #requestSelection() {
    this.#requestedSelection = {...this.#state.selection};
    this.#onUpdate();
  }

  #releaseSelection() {
    this.#requestedSelection = undefined;
    this.#onUpdate();
  }
}
