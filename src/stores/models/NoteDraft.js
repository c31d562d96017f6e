import {flow, getEnv, types} from 'mobx-state-tree';
import {SaveOutcome} from '../../database/note_codes';
import {countCheckboxes, toggleCheckbox} from '../../markdown/checkboxes';
import {ByteCounter} from '../../markdown/editing/ByteCounter';
import {getTypingOffset} from '../../markdown/editing/lines';
import {rewriteImageLinks} from '../../markdown/image_links';
import {
  DEFAULT_TITLE,
  getTitleAfterEdit,
  isTitleDerived,
} from '../../markdown/title';
import {MAX_CONTENT_BYTES, normalizeContent} from '../../utils/note_text';
import {Timer} from '../../utils/Timer';

const SAVE_DELAY_MS = 1000;

/** The text of an open note, and the stored note that its edits started from. */
export const NoteDraft = types
  .model('NoteDraft', {
    // null until a new note is saved for the first time.
    localId: types.maybeNull(types.string),
    startCategory: '',
    // The search that the note was opened from, until the user starts editing.
    searchQuery: '',
    isNew: false,
    isEditing: false,
    hasAccess: false,
    hasConflict: false,
    hasStorageFailed: false,
    // A NoticeCode, or 'editingCopy', 'deleted' or 'editTooLarge'.
    noticeCode: types.maybeNull(types.string),
  })
  .volatile(self => ({
    isLoaded: self.localId === null,
    summary:
      self.localId === null
        ? {title: DEFAULT_TITLE, category: self.startCategory}
        : null,
    startContent: '',
    text: '',
    cursorOffset: 0,
    // Counts the changes to `text` that did not come from the user.
    replacementCount: 0,
  }))
  .views(self => ({
    get hasUnsavedEdits() {
      return self.text !== self.startContent;
    },
    /** Whether this draft stored a new note and has since emptied it. */
    get isBlankNewNote() {
      return (
        self.isNew &&
        self.localId !== null &&
        self.startContent.trim() === '' &&
        isTitleDerived(self.summary.title, '')
      );
    },
    get canUncheckAll() {
      return (
        !self.summary.readonly && countCheckboxes(self.text).checkedCount > 0
      );
    },
    /** 'loading', 'locked', 'unavailable', 'editor' or 'preview' */
    get view() {
      const {summary} = self;
      if (summary === null) {
        return self.isLoaded || self.hasStorageFailed
          ? 'unavailable'
          : 'loading';
      }
      if (summary.locked && !self.hasAccess) {
        return 'locked';
      }
      if (self.isEditing) {
        return 'editor';
      }
      // A note that is too large or unreadable is stored without its content.
      const isContentMissing =
        summary.readonly && summary.failureCode && self.text === '';
      return isContentMissing ? 'unavailable' : 'preview';
    },
    /** The note as it will be after the next save. */
    getCurrentNote() {
      const title = getTitleAfterEdit({
        title: self.summary.title,
        oldContent: self.startContent,
        newContent: self.text,
      });
      return {...self.summary, title, content: self.text};
    },
  }))
  .actions(self => {
    const {conflictRepository, noteRepository, services} = getEnv(self);
    const byteCounter = new ByteCounter();
    const saveTimer = new Timer(services.clock);
    let lastTask = Promise.resolve();

    // Reads and writes run one at a time, so each starts from the result of the last.
    function enqueueTask(task) {
      lastTask = lastTask.then(task).catch(self.markStorageFailed);
      return lastTask;
    }

    function replaceText(text) {
      if (text !== self.text) {
        self.text = text;
        self.replacementCount += 1;
      }
    }

    function* writeContent(content) {
      const {localId, startCategory, startContent, summary} = self;
      if (localId === null) {
        return yield noteRepository.createNote({
          content,
          category: startCategory,
        });
      }
      return yield noteRepository.saveContent({
        localId,
        content,
        startContent,
        startCategory,
        summary,
      });
    }

    return {
      readNote: flow(function* () {
        const note = yield noteRepository.getNote(self.localId);
        self.isLoaded = true;
        if (note === null) {
          return;
        }
        const {content, ...summary} = note;
        self.summary = summary;
        if (!self.hasUnsavedEdits) {
          self.startCategory = note.category;
          self.startContent = content;
          self.isEditing &&= !note.readonly;
          replaceText(content);
        }
        if (note.noticeCode) {
          self.noticeCode = note.noticeCode;
        }
        self.hasConflict = yield conflictRepository.hasConflict(self.localId);
        if (note.noticeCode && self.view !== 'locked') {
          yield noteRepository.clearNotice(self.localId);
        }
      }),

      writeNote: flow(function* () {
        const {startCategory, text} = self;
        const {category, content, localId, outcome} = yield* writeContent(text);
        if (self.text === text) {
          self.startContent = content;
          replaceText(content);
        } else {
          // The user typed during the write, so those edits start from `text`.
          self.startContent = rewriteImageLinks(
            normalizeContent(text),
            startCategory,
            category,
          );
          replaceText(rewriteImageLinks(self.text, startCategory, category));
        }
        self.localId = localId;
        self.startCategory = category;
        self.hasStorageFailed = false;
        if (outcome === SaveOutcome.CONFLICT) {
          self.noticeCode = 'editingCopy';
        } else if (outcome === SaveOutcome.RECREATED) {
          self.noticeCode = null;
        }
      }),

      applyChange: flow(function* ({changedSummaries, conflicts, removedIds}) {
        const conflict = conflicts.find(
          ({sourceId}) => sourceId === self.localId,
        );
        if (conflict && self.isEditing) {
          self.localId = conflict.copyId;
          self.noticeCode = 'editingCopy';
        }
        if (removedIds.includes(self.localId)) {
          self.noticeCode = 'deleted';
        }
        // A conflict also ends with a change to the other note of the pair.
        if (
          self.hasConflict ||
          changedSummaries.some(({localId}) => localId === self.localId)
        ) {
          yield self.readNote();
        }
      }),

      load: () => enqueueTask(self.readNote),

      /** Shows another note in place of this one, which has no unsaved edits. */
      switchToNote(localId) {
        self.localId = localId;
        self.isNew = false;
        self.isEditing = false;
        self.noticeCode = null;
        return self.load();
      },

      handleNoteChange: change => enqueueTask(() => self.applyChange(change)),

      /** Never rejects: a failure sets `hasStorageFailed` and keeps the text. */
      save: flow(function* () {
        saveTimer.cancel();
        yield enqueueTask(() => self.hasUnsavedEdits && self.writeNote());
        // The write has queued the read that updates `summary`.
        yield lastTask;
      }),

      /** Returns false, and keeps the current text, if `text` is over the size limit. */
      setText(text) {
        if (byteCounter.countBytes(text) > MAX_CONTENT_BYTES) {
          self.noticeCode = 'editTooLarge';
          return false;
        }
        self.text = text;
        saveTimer.start(self.save, SAVE_DELAY_MS);
        // The edits that were just undone may have held back a remote change.
        if (self.localId !== null && !self.hasUnsavedEdits) {
          self.load();
        }
        return true;
      },

      saveText(text) {
        self.setText(text);
        return self.save();
      },

      toggleCheckbox: offset =>
        self.saveText(toggleCheckbox(self.text, offset)),

      startEditing(blockOffset) {
        self.cursorOffset = getTypingOffset(self.text, blockOffset);
        self.isEditing = true;
        self.searchQuery = '';
      },

      stopEditing() {
        self.isEditing = false;
      },

      setCursorOffset(cursorOffset) {
        self.cursorOffset = cursorOffset;
      },

      // Reading the note again clears a notice that the lock has hidden so far.
      grantAccess() {
        self.hasAccess = true;
        return self.load();
      },

      revokeAccess() {
        self.hasAccess = false;
      },

      discardEdits() {
        self.text = self.startContent;
      },

      dismissNotice() {
        self.noticeCode = null;
      },

      markStorageFailed() {
        self.hasStorageFailed = true;
      },
    };
  });
