import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {COLORS} from '../../theme/colors';
import {CONTROL_SHADOW, RADIUS, TRANSITION_MS} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control. */
export function SwitchIndicator({isChecked}) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    track: {
      backgroundColor: colors.outlineVariant,
      borderRadius: RADIUS.full,
      padding: 3,
    },
    checkedTrack: {backgroundColor: colors.accent},
    thumb: {
      backgroundColor: COLORS.light.surface,
      boxShadow: CONTROL_SHADOW,
      borderRadius: RADIUS.full,
      height: THUMB_SIZE,
      marginRight: THUMB_TRAVEL,
      width: THUMB_SIZE,
    },
  });
}
