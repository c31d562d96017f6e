import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.deckle.notes';

export const credentialStorage = {
  async getCredentials() {
    const entry = await getGenericPassword({service: KEYCHAIN_SERVICE});
    if (!entry) {
      return null;
    }
    return {loginName: entry.username, appPassword: entry.password};
  },

  async setCredentials({loginName, appPassword}) {
    const result = await setGenericPassword(loginName, appPassword, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword returned false.');
    }
  },

  async clearCredentials() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
