import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {compareSummaries} from '../database/note_summary';
import {isInCategory} from '../utils/category_path';
import {mergeSorted} from '../utils/merge_sorted';

const FIRST_PAGE_SIZE = 50;

function applyChange(summaries, {changedSummaries, removedIds}) {
  const staleIds = new Set([
    ...removedIds,
    ...changedSummaries.map(summary => summary.localId),
  ]);
  return mergeSorted(
    summaries.filter(summary => !staleIds.has(summary.localId)),
    [...changedSummaries].sort(compareSummaries),
    compareSummaries,
  );
}

/** Holds every note's frozen summary, in list order. */
export const NoteListStore = types
  .model('NoteListStore', {isLoaded: false})
  .volatile(() => ({summaries: []}))
  .views(self => ({
    get categoryNotes() {
      const {selectedCategory} = getRoot(self).preferenceStore;
      if (selectedCategory === null) {
        return self.summaries;
      }
      return self.summaries.filter(summary =>
        isInCategory(summary.category, selectedCategory),
      );
    },
    get visibleNotes() {
      return getRoot(self).searchStore.filterNotes(self.categoryNotes);
    },
    /** Notes with a change that the server did not accept. */
    get rejectedNotes() {
      return self.summaries.filter(
        summary => summary.failureCode && summary.syncState !== 'synced',
      );
    },
  }))
  .actions(self => {
    const {noteRepository} = getEnv(self);

    return {
      loadFirstPage: flow(function* () {
        self.summaries = yield noteRepository.getSummaries({
          limit: FIRST_PAGE_SIZE,
        });
      }),

      // The first page is already on screen, so a note can change while this
      // query runs. Applying such a change again is harmless.
      loadAllPages: flow(function* () {
        const changes = [];
        const unsubscribe = noteRepository.subscribe(change =>
          changes.push(change),
        );
        const summaries = yield noteRepository
          .getSummaries()
          .finally(unsubscribe);
        self.summaries = changes.reduce(applyChange, summaries);
        self.isLoaded = true;
      }),

      handleNoteChange(change) {
        self.summaries = applyChange(self.summaries, change);
      },

      reset() {
        self.summaries = [];
        self.isLoaded = false;
      },
    };
  });
