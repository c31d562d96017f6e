import {BackHandler} from 'react-native';
import {backButton} from '../../src/services/back_button';
import {mockEventEmitter} from './support/events';

test('lets a handler consume a press', () => {
  const emitBackPress = mockEventEmitter(BackHandler);

  backButton.subscribe(() => true);

  expect(emitBackPress()).toEqual([true]);
});

test('removes a handler that unsubscribes', () => {
  const emitBackPress = mockEventEmitter(BackHandler);
  const unsubscribe = backButton.subscribe(() => true);

  unsubscribe();

  expect(emitBackPress()).toEqual([]);
});

test('exits the app', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

  backButton.exitApp();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
