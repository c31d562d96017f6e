import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {uncheckAll} from '../markdown/checkboxes';
import {resolveNoteLink} from '../markdown/note_links';
import {formatCategory} from '../utils/format';
import {flowWithErrorMessage} from './flow_with_error_message';
import {NoteDraft} from './models/NoteDraft';

/**
 * One draft for each note screen in the stack. A draft is a tree of its own,
 * because its last save ends after its screen has closed.
 */
export const OpenNoteStore = types
  .model('OpenNoteStore')
  .volatile(() => ({drafts: []}))
  .views(self => ({
    get hasLockedNote() {
      return self.drafts.some(draft => draft.summary?.locked);
    },
  }))
  .actions(self => {
    const {noteRepository, services} = getEnv(self);

    function addDraft(snapshot) {
      const draft = NoteDraft.create(snapshot, getEnv(self));
      // Opening a note leaves the one below it.
      self.revokeAccess();
      self.drafts = [...self.drafts, draft];
      return draft;
    }

    function confirmDiscard(draft) {
      return getRoot(self).dialogStore.askConfirmation({
        title: `“${draft.getCurrentNote().title}” couldn’t be saved`,
        message: 'Free some space on this phone, then try again.',
        cancelLabel: 'Try again',
        confirmLabel: 'Discard changes',
        isDestructive: true,
      });
    }

    return {
      openDraft(localId, searchQuery) {
        const draft = addDraft({localId, searchQuery});
        self.loadDraft(draft);
        return draft;
      },

      loadDraft: flow(function* (draft) {
        yield draft.load();
        if (draft.view === 'locked') {
          yield self.requestAccess(draft);
        }
      }),

      openNewDraft() {
        return addDraft({
          startCategory: getRoot(self).categoryStore.selectedPath ?? '',
          isEditing: true,
          isNew: true,
        });
      },

      closeDraft: flowWithErrorMessage(self, function* (draft) {
        yield draft.save();
        while (draft.hasUnsavedEdits && !(yield confirmDiscard(draft))) {
          yield draft.save();
        }
        self.drafts = self.drafts.filter(openDraft => openDraft !== draft);
        if (draft.isBlankNewNote) {
          yield noteRepository.deleteNotes([draft.localId]);
        }
      }),

      saveDrafts: () => Promise.all(self.drafts.map(draft => draft.save())),

      /** Resolves when no draft will write to the database again. */
      discardDrafts: flow(function* () {
        yield self.saveDrafts();
        self.drafts.forEach(draft => draft.discardEdits());
        self.drafts = [];
      }),

      handleNoteChange(change) {
        self.drafts.forEach(draft => draft.handleNoteChange(change));
      },

      requestAccess: flow(function* (draft) {
        if (yield getRoot(self).lockStore.authenticate('Show a locked note')) {
          yield draft.grantAccess();
        }
      }),

      revokeAccess() {
        self.drafts.forEach(draft => draft.revokeAccess());
      },

      uncheckAll: flow(function* (draft) {
        const checkedText = draft.text;
        const uncheckedText = uncheckAll(checkedText);
        yield draft.saveText(uncheckedText);
        getRoot(self).snackbarStore.showMessage('All boxes unchecked', {
          label: 'Undo',
          // After a later edit, restoring the text would discard that edit.
          onPress: () =>
            draft.text === uncheckedText &&
            draft.view === 'preview' &&
            draft.saveText(checkedText),
        });
      }),

      openUrl: flowWithErrorMessage(self, function* (url) {
        yield services.browser.openUrl(url);
      }),

      /** Resolves to the localId of the linked note, which the user may have just created. */
      findLinkedNote: flowWithErrorMessage(self, function* (link, category) {
        const {dialogStore, noteListStore, snackbarStore} = getRoot(self);
        const target = resolveNoteLink({
          link,
          category,
          summaries: noteListStore.summaries,
        });
        if (target === null) {
          snackbarStore.showMessage('This link doesn’t lead to a note.');
          return undefined;
        }
        if (target.localId) {
          return target.localId;
        }
        const isConfirmed = yield dialogStore.askConfirmation({
          title: `Create “${target.title}”?`,
          message: `No note has this title yet. It will be created in ${formatCategory(target.category)}.`,
          confirmLabel: 'Create',
        });
        if (!isConfirmed) {
          return undefined;
        }
        const note = yield noteRepository.createNote({
          ...target,
          content: `# ${target.title}\n\n`,
        });
        return note.localId;
      }),
    };
  });
