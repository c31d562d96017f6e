import {BackHandler} from 'react-native';

export const backButton = {
  /** The last `handler` runs first, and returns true to consume the press. */
  subscribe(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },

  exitApp: () => BackHandler.exitApp(),
};
