import {NativeModules, Platform} from 'react-native';
import {windowPrivacy} from '../../src/services/window_privacy';

test.each([true, false])('passes isSecure %s only to Android', isSecure => {
  const setWindowSecure = jest.fn();
  NativeModules.DeckleSystem = {setWindowSecure};

  windowPrivacy.setSecure(isSecure);

  expect(setWindowSecure.mock.calls).toEqual(
    Platform.select({android: [[isSecure]], ios: []}),
  );
});
