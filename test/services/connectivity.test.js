import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from '../../src/services/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = {type: 'wifi', isConnected: true};
const CELLULAR = {type: 'cellular', isConnected: true};
const OFFLINE = {type: 'none', isConnected: false};

test('disables the reachability requests to a third party', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['ignores the initial state', [WIFI], []],
  [
    'reports a lost and regained connection',
    [WIFI, OFFLINE, WIFI],
    [false, true],
  ],
  ['reports a change of network', [CELLULAR, WIFI], [true]],
  [
    'ignores a change of signal strength',
    [WIFI, {...WIFI, details: {strength: 40}}],
    [],
  ],
  [
    'treats a LAN without internet as connected',
    [OFFLINE, {...WIFI, isInternetReachable: false}],
    [true],
  ],
  [
    'treats an unknown state as connected',
    [OFFLINE, {type: 'unknown', isConnected: null}],
    [true],
  ],
])('%s', (name, states, expectedValues) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  states.forEach(emitState);

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

test('removes its NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
