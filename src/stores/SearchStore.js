import {getEnv, getRoot, types} from 'mobx-state-tree';
import {createSnippet} from '../markdown/snippet';
import {filterSummaries} from '../utils/search_filter';
import {parseQuery} from '../utils/search_text';
import {flowWithErrorMessage} from './flow_with_error_message';

/**
 * Holds the folded text of all notes for the duration of a search. Filtering
 * is synchronous, so an older query's result cannot replace a newer one.
 */
export const SearchStore = types
  .model('SearchStore', {isFieldFocused: false})
  .volatile(() => ({textsById: null}))
  .views(self => ({
    get query() {
      return getRoot(self).preferenceStore.searchText;
    },
    get words() {
      return parseQuery(self.query);
    },
    get isSearching() {
      return self.words.length > 0;
    },
    get isLoading() {
      return self.isSearching && self.textsById === null;
    },
    get needsTexts() {
      return self.isFieldFocused || self.isSearching;
    },
    filterNotes(summaries) {
      const {textsById, words} = self;
      if (!self.isSearching) {
        return summaries;
      }
      return self.isLoading ? [] : filterSummaries(summaries, textsById, words);
    },
  }))
  .actions(self => {
    const {noteRepository} = getEnv(self);
    let isReadingTexts = false;

    return {
      /** Loads the texts when a search begins, and releases them when it ends. */
      updateTexts: flowWithErrorMessage(self, function* () {
        if (self.needsTexts && self.textsById === null && !isReadingTexts) {
          isReadingTexts = true;
          try {
            self.textsById = yield noteRepository.getSearchTexts();
          } finally {
            isReadingTexts = false;
          }
        }
        if (!self.needsTexts) {
          self.textsById = null;
        }
      }),

      setFieldFocused(isFieldFocused) {
        self.isFieldFocused = isFieldFocused;
        return self.updateTexts();
      },

      setQuery(searchText) {
        getRoot(self).preferenceStore.setPreferences({searchText});
        return self.updateTexts();
      },

      handleNoteChange: flowWithErrorMessage(
        self,
        function* ({changedSummaries}) {
          if (!self.needsTexts) {
            return;
          }
          const changedTexts = yield noteRepository.getSearchTexts(
            changedSummaries.map(summary => summary.localId),
          );
          if (self.textsById !== null) {
            self.textsById = new Map([...self.textsById, ...changedTexts]);
          }
        },
      ),

      /** Resolves to the text around the first match in the note's content, or null. */
      loadSnippet: flowWithErrorMessage(self, function* (localId, words) {
        const note = yield noteRepository.getNote(localId);
        return note && !note.locked
          ? createSnippet(note.content, words, note.title)
          : null;
      }),

      reset() {
        self.isFieldFocused = false;
        self.textsById = null;
      },
    };
  });
