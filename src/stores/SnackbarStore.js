import uniqueId from 'lodash/uniqueId';
import {types} from 'mobx-state-tree';
import {formatErrorMessage} from './error_messages';

export const SnackbarStore = types
  .model('SnackbarStore')
  .volatile(() => ({message: null}))
  .actions(self => ({
    /** `action` is an optional {label, onPress}. */
    showMessage(text, action) {
      self.message = {id: uniqueId(), text, action};
    },

    showError(error) {
      self.showMessage(formatErrorMessage(error.code));
    },

    dismissMessage() {
      self.message = null;
    },
  }));
