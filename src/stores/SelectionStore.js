import {observable} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';

/** The notes that are selected in the list, for an action on all of them. */
export const SelectionStore = types
  .model('SelectionStore')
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
