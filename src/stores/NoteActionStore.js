import {getEnv, getRoot, types} from 'mobx-state-tree';
import {formatCategory, formatCount} from '../utils/format';
import {describeSkippedNotes, getTitleError} from './action_messages';
import {flowWithErrorMessage} from './flow_with_error_message';

function getLocalIds(notes) {
  return notes.map(note => note.localId);
}

function getCommonCategory(notes) {
  const {category} = notes[0];
  return notes.every(note => note.category === category) ? category : null;
}

/**
 * What the user can do to notes, from the list or from inside one. An action
 * on several notes resolves to true when it was carried out.
 */
export const NoteActionStore = types.model('NoteActionStore').actions(self => {
  const {noteRepository, services} = getEnv(self);

  // An open note carries its current text, saved or not; a summary has none.
  function* readContent(note) {
    return note.content ?? (yield noteRepository.getNote(note.localId)).content;
  }

  function* authenticateIfLocked(notes, promptMessage) {
    return (
      !notes.some(note => note.locked) ||
      (yield getRoot(self).lockStore.confirmIdentity(promptMessage))
    );
  }

  function showMessage(message) {
    getRoot(self).snackbarStore.showMessage(message);
  }

  return {
    setFavourite: flowWithErrorMessage(self, function* (notes, favourite) {
      yield noteRepository.setFavourite(getLocalIds(notes), favourite);
      return true;
    }),

    moveNotes: flowWithErrorMessage(self, function* (notes) {
      const selectedPath = getCommonCategory(notes);
      const path = yield getRoot(self).categoryActionStore.pickCategory({
        title: 'Move to category',
        selectedPath,
      });
      if (path === undefined || path === selectedPath) {
        return false;
      }
      const {skippedCount} = yield noteRepository.moveNotes(
        getLocalIds(notes),
        path,
      );
      showMessage(
        skippedCount > 0
          ? describeSkippedNotes(skippedCount, 'moved')
          : `Moved to ${formatCategory(path)}`,
      );
      return true;
    }),

    deleteNotes: flowWithErrorMessage(self, function* (notes) {
      const isSingle = notes.length === 1;
      const subject = isSingle
        ? `“${notes[0].title}”`
        : formatCount(notes.length, 'note');
      const isConfirmed = yield getRoot(self).dialogStore.askConfirmation({
        title: `Delete ${subject}?`,
        message: `${isSingle ? 'It' : 'They'} will be deleted from this phone and from your server.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (
        !isConfirmed ||
        !(yield* authenticateIfLocked(notes, 'Delete a locked note'))
      ) {
        return false;
      }
      const {skippedCount} = yield noteRepository.deleteNotes(
        getLocalIds(notes),
      );
      showMessage(
        skippedCount > 0
          ? describeSkippedNotes(skippedCount, 'deleted')
          : `Deleted ${subject}`,
      );
      return true;
    }),

    renameNote: flowWithErrorMessage(self, function* (note) {
      const answer = yield getRoot(self).dialogStore.askText({
        title: 'Rename note',
        label: 'Title',
        initialText: note.title,
        confirmLabel: 'Rename',
        getError: getTitleError,
      });
      if (answer) {
        yield noteRepository.renameNote(note.localId, answer.text);
      }
    }),

    lockNote: flowWithErrorMessage(self, function* (note) {
      if (yield getRoot(self).lockStore.confirmNoteLock()) {
        yield noteRepository.setLocked(note.localId, true);
        showMessage('Note locked');
      }
    }),

    unlockNote: flowWithErrorMessage(self, function* (note) {
      if (yield* authenticateIfLocked([note], 'Remove the lock')) {
        yield noteRepository.setLocked(note.localId, false);
        showMessage('Lock removed');
      }
    }),

    shareNote: flowWithErrorMessage(self, function* (note) {
      if (yield* authenticateIfLocked([note], 'Share a locked note')) {
        const text = yield* readContent(note);
        yield services.shareSheet.shareText({title: note.title, text});
      }
    }),

    sendToTasks: flowWithErrorMessage(self, function* (note) {
      const description = note.locked ? '' : yield* readContent(note);
      yield getRoot(self).taskStore.createTask({
        title: note.title,
        description,
      });
    }),
  };
});
