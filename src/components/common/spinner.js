import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import {useEffect} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from './icon';

const ROTATION_MS = 1100;

export function Spinner({source = LoaderCircle, ...iconProps}) {
  const degrees = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees.get()}deg`}],
  }));

  useEffect(() => {
    const rotation = withTiming(360, {
      duration: ROTATION_MS,
      easing: Easing.linear,
    });
    degrees.set(withRepeat(rotation, -1));
  }, [degrees]);

  return (
    <Animated.View style={style}>
      <Icon source={source} {...iconProps} />
    </Animated.View>
  );
}
