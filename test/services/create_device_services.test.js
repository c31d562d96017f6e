import {createFakeServices} from '../../dev/fake_services/create_fake_services';
import {createDeviceServices} from '../../src/services/create_device_services';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-menu/menu', () => ({}));
jest.mock('react-native-keychain', () => ({}));

test('provides every service that the fakes provide', () => {
  expect(Object.keys(createDeviceServices())).toEqual(
    expect.arrayContaining(Object.keys(createFakeServices())),
  );
});
