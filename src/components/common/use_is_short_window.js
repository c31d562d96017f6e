import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 480;

/** True on a phone in landscape, where decoration would push controls out of view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
