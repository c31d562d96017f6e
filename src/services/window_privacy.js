import {NativeModules, Platform} from 'react-native';

export const windowPrivacy = {
  /** On iOS, SceneDelegate.swift covers the window whenever it is inactive. */
  setSecure(isSecure) {
    if (Platform.OS === 'android') {
      NativeModules.DeckleSystem.setWindowSecure(isSecure);
    }
  },
};
