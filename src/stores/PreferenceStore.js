import {applySnapshot, flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {flowWithErrorMessage} from './flow_with_error_message';

const STORAGE_KEY = 'preferences';

export const PreferenceStore = types
  .model('PreferenceStore', {
    theme: types.optional(types.enumeration(['light', 'dark']), 'light'),
    appLock: false,
    // null selects all notes, and '' the uncategorised ones.
    selectedCategory: types.maybeNull(types.string),
    searchText: '',
    hasLivePreview: false,
    hasSeenLockExplanation: false,
    taskAppId: types.maybeNull(types.string),
  })
  .actions(self => {
    const {appearance, preferenceStorage} = getEnv(self).services;

    return {
      afterCreate() {
        self.theme = appearance.getSystemTheme();
      },

      load: flow(function* () {
        const storedText = yield preferenceStorage.getItem(STORAGE_KEY);
        applySnapshot(self, {
          theme: appearance.getSystemTheme(),
          ...JSON.parse(storedText),
        });
        appearance.setTheme(self.theme);
      }),

      setPreferences: flowWithErrorMessage(self, function* (preferences) {
        Object.assign(self, preferences);
        yield preferenceStorage.setItem(
          STORAGE_KEY,
          JSON.stringify(getSnapshot(self)),
        );
      }),

      toggleTheme() {
        const theme = self.theme === 'dark' ? 'light' : 'dark';
        appearance.setTheme(theme);
        return self.setPreferences({theme});
      },

      deletePreferences: flow(function* () {
        yield preferenceStorage.removeItem(STORAGE_KEY);
        applySnapshot(self, {theme: self.theme});
      }),
    };
  });
