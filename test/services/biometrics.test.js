import {biometrics} from '../../src/services/biometrics';

const mockIsSensorAvailable = jest.fn();
const mockSimplePrompt = jest.fn();

jest.mock('react-native-biometrics', () =>
  jest.fn(({allowDeviceCredentials = false} = {}) => ({
    isSensorAvailable: () => mockIsSensorAvailable({allowDeviceCredentials}),
    simplePrompt: options =>
      mockSimplePrompt({allowDeviceCredentials, ...options}),
  })),
);

test.each([
  {hasBiometrics: true, hasScreenLock: true, expected: 'biometrics'},
  {hasBiometrics: false, hasScreenLock: true, expected: 'deviceCredential'},
  {hasBiometrics: false, hasScreenLock: false, expected: 'none'},
])(
  'reports the availability $expected',
  async ({hasBiometrics, hasScreenLock, expected}) => {
    mockIsSensorAvailable.mockImplementation(async options => ({
      available: options.allowDeviceCredentials ? hasScreenLock : hasBiometrics,
    }));

    expect(await biometrics.getAvailability()).toBe(expected);
  },
);

test('reports no availability when the check rejects', async () => {
  mockIsSensorAvailable.mockRejectedValue(new Error('Service unavailable'));

  expect(await biometrics.getAvailability()).toBe('none');
});

test.each([
  ['success', {success: true}],
  ['cancelled', {success: false, error: 'User cancellation'}],
])('resolves to %s for the result %j', async (expected, result) => {
  mockSimplePrompt.mockResolvedValue(result);

  expect(await biometrics.authenticate('Unlock')).toBe(expected);
});

test('resolves to failed on a lockout', async () => {
  mockSimplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});

test('accepts the device credential in the prompt', async () => {
  mockSimplePrompt.mockResolvedValue({success: true});

  await biometrics.authenticate('Unlock Deckle');

  expect(mockSimplePrompt).toHaveBeenLastCalledWith({
    allowDeviceCredentials: true,
    promptMessage: 'Unlock Deckle',
  });
});
