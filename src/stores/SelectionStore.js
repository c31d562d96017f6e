import {observable} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';

/** The notes in the list that an action is about to apply to: selected or swiped. */
export const SelectionStore = types
  .model('SelectionStore', {swipedId: types.maybeNull(types.string)})
  .volatile(() => ({selectedIds: observable.set()}))
  .views(self => ({
    get selectedNotes() {
      if (self.selectedIds.size === 0) {
        return [];
      }
      return getRoot(self).noteListStore.visibleNotes.filter(note =>
        self.selectedIds.has(note.localId),
      );
    },
    get isSelecting() {
      return self.selectedNotes.length > 0;
    },
  }))
  .actions(self => ({
    setSwiped(localId, isSwiped) {
      if (isSwiped || self.swipedId === localId) {
        self.swipedId = isSwiped ? localId : null;
      }
    },

    selectNotes(notes) {
      self.selectedIds.replace(notes.map(note => note.localId));
    },

    toggleNote({localId}) {
      if (self.selectedIds.has(localId)) {
        self.selectedIds.delete(localId);
      } else {
        self.selectedIds.add(localId);
      }
    },

    clearSelection() {
      self.selectedIds.clear();
    },
  }));
