import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {TEST_LOGIN} from '../../dev/test_login';
import {credentialStorage} from '../../src/services/credential_storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'aesGcmNoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SERVICE = 'app.deckle.notes';
const {loginName, appPassword} = TEST_LOGIN;

test('returns the stored credentials', async () => {
  getGenericPassword.mockResolvedValue({
    username: loginName,
    password: appPassword,
    service: SERVICE,
  });

  expect(await credentialStorage.getCredentials()).toEqual({
    loginName,
    appPassword,
  });
});

test('returns null when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await credentialStorage.getCredentials()).toBeNull();
});

test('does not report a keystore failure as a missing entry', async () => {
  getGenericPassword.mockRejectedValue(new Error('Keystore unavailable'));

  await expect(credentialStorage.getCredentials()).rejects.toThrow('Keystore');
});

test('stores credentials for this device only, without a prompt', async () => {
  setGenericPassword.mockResolvedValue({service: SERVICE});

  await credentialStorage.setCredentials({loginName, appPassword});

  expect(setGenericPassword).toHaveBeenCalledWith(loginName, appPassword, {
    service: SERVICE,
    accessible: 'thisDeviceOnly',
    storage: 'aesGcmNoAuth',
  });
});

test('rejects when the keychain does not store the credentials', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(credentialStorage.setCredentials(TEST_LOGIN)).rejects.toThrow(
    'returned false',
  );
});

test('clears the entry', async () => {
  await credentialStorage.clearCredentials();

  expect(resetGenericPassword).toHaveBeenCalledWith({service: SERVICE});
});
