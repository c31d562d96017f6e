import ReactNativeBiometrics from 'react-native-biometrics';

const biometricAuthenticator = new ReactNativeBiometrics();
const fallbackAuthenticator = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

async function isAvailable(authenticator) {
  try {
    const {available} = await authenticator.isSensorAvailable();
    return available;
  } catch {
    // Android rejects when the system's biometric service throws.
    return false;
  }
}

export const biometrics = {
  async getAvailability() {
    if (await isAvailable(biometricAuthenticator)) {
      return 'biometrics';
    }
    if (await isAvailable(fallbackAuthenticator)) {
      return 'deviceCredential';
    }
    return 'none';
  },

  async authenticate(promptMessage) {
    try {
      const {success} = await fallbackAuthenticator.simplePrompt({
        promptMessage,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // The library rejects on lockout and when the phone has no screen lock.
      return 'failed';
    }
  },
};
