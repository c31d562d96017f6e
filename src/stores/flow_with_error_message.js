import {flow, getRoot} from 'mobx-state-tree';

/**
 * A flow for something that the user started. If it throws, a snackbar names
 * the cause and the flow resolves to undefined.
 */
export function flowWithErrorMessage(store, generator) {
  return flow(function* (...parameters) {
    try {
      return yield* generator(...parameters);
    } catch (error) {
      getRoot(store).snackbarStore.showError(error);
      return undefined;
    }
  });
}
