import FolderInput from 'lucide-react-native/icons/folder-input';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';

/**
 * Every note action, for the menus, the swipe buttons and the headers.
 * Favourite, move and delete apply to all of `notes`, the rest to the first.
 */
export function createNoteActions(noteActionStore, notes) {
  const [note] = notes;
  const isFavourite = notes.every(({favourite}) => favourite);
  const isReadonly = notes.every(({readonly}) => readonly);
  return {
    favourite: {
      id: 'favourite',
      title: isFavourite ? 'Remove favourite' : 'Favourite',
      icon: isFavourite ? StarOff : Star,
      sfSymbol: isFavourite ? 'star.slash' : 'star',
      run: () => noteActionStore.setFavourite(notes, !isFavourite),
    },
    lock: {
      id: 'lock',
      title: note.locked ? 'Unlock' : 'Lock',
      icon: note.locked ? LockOpen : Lock,
      sfSymbol: note.locked ? 'lock.open' : 'lock',
      run: () =>
        note.locked
          ? noteActionStore.unlockNote(note)
          : noteActionStore.lockNote(note),
    },
    sendToTasks: {
      id: 'sendToTasks',
      title: 'Send to tasks',
      icon: ListTodo,
      sfSymbol: 'checklist',
      run: () => noteActionStore.sendToTasks(note),
    },
    move: {
      id: 'move',
      title: 'Move to category',
      icon: FolderInput,
      sfSymbol: 'folder',
      isDisabled: isReadonly,
      run: () => noteActionStore.moveNotes(notes),
    },
    rename: {
      id: 'rename',
      title: 'Rename',
      icon: PencilLine,
      sfSymbol: 'pencil',
      isDisabled: isReadonly,
      run: () => noteActionStore.renameNote(note),
    },
    share: {
      id: 'share',
      title: 'Share text',
      icon: Share,
      sfSymbol: 'square.and.arrow.up',
      run: () => noteActionStore.shareNote(note),
    },
    delete: {
      id: 'delete',
      title: 'Delete',
      icon: Trash,
      sfSymbol: 'trash',
      isDestructive: true,
      isDisabled: isReadonly,
      run: () => noteActionStore.deleteNotes(notes),
    },
  };
}
