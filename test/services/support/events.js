/** Replaces `emitter.addEventListener`. Returns a function that emits a value. */
export function mockEventEmitter(emitter) {
  const listeners = new Set();
  jest
    .spyOn(emitter, 'addEventListener')
    .mockImplementation((type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return value => [...listeners].map(listener => listener(value));
}

/** Resolves after every promise callback that is already queued has run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
