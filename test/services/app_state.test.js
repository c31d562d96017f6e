import {AppState} from 'react-native';
import {appState} from '../../src/services/app_state';
import {mockEventEmitter} from './support/events';

test('reports state changes until the listener unsubscribes', () => {
  const emitAppState = mockEventEmitter(AppState);
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);

  emitAppState('background');
  unsubscribe();
  emitAppState('active');

  expect(listener.mock.calls).toEqual([['background']]);
});
