import uniqueId from 'lodash/uniqueId';
import {types} from 'mobx-state-tree';

/**
 * The one dialog or sheet on screen. Each request resolves to the user's
 * answer, or to null when it is dismissed or replaced by another request.
 */
export const DialogStore = types
  .model('DialogStore')
  .volatile(() => ({request: null}))
  .actions(self => {
    function openRequest(type, props) {
      self.dismissRequest();
      return new Promise(resolve => {
        self.request = {id: uniqueId(), type, props, resolve};
      });
    }

    return {
      /** {title, message, confirmLabel, cancelLabel, isDestructive} -> true */
      askConfirmation: props => openRequest('confirmation', props),

      /** {title, message} */
      showNotice: props =>
        openRequest('confirmation', {
          ...props,
          confirmLabel: 'OK',
          cancelLabel: null,
        }),

      /** {title, label, initialText, confirmLabel, optionLabel, getError} -> {text, isOptionChecked} */
      askText: props => openRequest('text', props),

      /** {title, options} -> the chosen option */
      askOption: props => openRequest('option', props),

      /** {title, selectedPath} -> {path}, or {isNew: true} for "New category" */
      askCategory: props => openRequest('category', props),

      /** {apps, selectedAppId} -> the chosen app */
      askTaskApp: props => openRequest('taskApp', props),

      dismissRequest() {
        self.request?.resolve(null);
        self.request = null;
      },

      // A sheet answers after its closing animation, when it may have been replaced.
      answerRequest(request, answer) {
        request.resolve(answer);
        if (self.request === request) {
          self.request = null;
        }
      },
    };
  });
