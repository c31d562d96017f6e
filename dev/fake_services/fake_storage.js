const CREDENTIALS_KEY = 'fake-keychain';

/** The subset of the Web Storage interface that the fake storages use. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

export function createFakePreferenceStorage(storage) {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
  };
}

export function createFakeCredentialStorage(storage) {
  return {
    getCredentials: async () => JSON.parse(storage.getItem(CREDENTIALS_KEY)),
    setCredentials: async credentials =>
      storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clearCredentials: async () => storage.removeItem(CREDENTIALS_KEY),
  };
}
