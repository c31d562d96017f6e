import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {ConflictChoice} from '../database/note_codes';
import {NoteErrorCode} from '../database/NoteError';
import {compareTexts} from '../markdown/comparison';
import {mergeTexts} from '../markdown/text_merge';
import {flowWithErrorMessage} from './flow_with_error_message';

const DISCARD_QUESTIONS = {
  keepServer: {
    title: 'Discard your version?',
    message: 'The lines that only your version has will be deleted.',
  },
  keepLocal: {
    title: 'Discard the server version?',
    message: 'The lines that only the server version has will be deleted.',
  },
};

const RESULT_MESSAGES = {
  keepBoth: 'Kept both notes',
  keepLocal: 'Kept your version',
  keepServer: 'Kept the server version',
  merge: 'Merged both versions',
};

/** Adds `rows`, and `mergedContent`, which is null unless the merge is clean. */
function addComparison(conflict) {
  const texts = {
    baseText: conflict.baseContent,
    serverText: conflict.serverContent,
    localText: conflict.localContent,
  };
  return {
    ...conflict,
    rows: compareTexts(texts),
    mergedContent: conflict.choices.includes(ConflictChoice.MERGE)
      ? mergeTexts(texts)
      : null,
  };
}

/** The note and conflict copy on the comparison screen, as they were when it opened. */
export const ConflictStore = types
  .model('ConflictStore', {hasAccess: false})
  .volatile(() => ({conflict: null}))
  .views(self => ({
    get isLocked() {
      return Boolean(self.conflict?.isLocked);
    },
    get isHidden() {
      return self.isLocked && !self.hasAccess;
    },
  }))
  .actions(self => {
    const {conflictRepository} = getEnv(self);
    let sourceDraft = null;

    function* readConflict(localId) {
      const conflict = yield conflictRepository.getConflict(localId);
      return conflict && addComparison(conflict);
    }

    return {
      /** Resolves to whether the draft's note still has a conflict to compare. */
      openConflict: flowWithErrorMessage(self, function* (draft) {
        sourceDraft = draft;
        yield draft.save();
        if (draft.hasUnsavedEdits) {
          return false;
        }
        self.conflict = yield* readConflict(draft.localId);
        self.hasAccess = draft.hasAccess;
        return self.conflict !== null;
      }),

      closeConflict() {
        self.conflict = null;
        sourceDraft = null;
      },

      requestAccess: flow(function* () {
        self.hasAccess = yield getRoot(self).lockStore.authenticate(
          'Compare a locked note',
        );
      }),

      revokeAccess() {
        self.hasAccess = false;
      },

      /** Resolves to whether the choice was applied. */
      resolveConflict: flowWithErrorMessage(self, function* (choice) {
        const {dialogStore, snackbarStore} = getRoot(self);
        const {conflict} = self;
        const {mergedContent} = conflict;
        const question = DISCARD_QUESTIONS[choice];
        if (
          question &&
          !(yield dialogStore.askConfirmation({
            ...question,
            confirmLabel: 'Discard',
            isDestructive: true,
          }))
        ) {
          return false;
        }
        try {
          yield conflictRepository.resolveConflict({
            conflict,
            choice,
            mergedContent,
          });
        } catch (error) {
          if (error.code === NoteErrorCode.CHANGED) {
            self.conflict = yield* readConflict(conflict.copy.localId);
          }
          throw error;
        }
        sourceDraft?.switchToNote(conflict.note.localId);
        snackbarStore.showMessage(RESULT_MESSAGES[choice]);
        return true;
      }),
    };
  });
