import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Takes the height of the keyboard, or of the bottom safe area while the
 * keyboard is closed. It must sit at the bottom edge of the window.
 */
export function KeyboardSpacer() {
  // `height` is a translation, so it is negative while the keyboard is open.
  const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
  const {bottom: bottomInset} = useSafeAreaInsets();
  const style = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffset.value, bottomInset),
  }));
  return <Animated.View style={style} />;
}
