import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../theme/layout';
import {DoubleTapGuard} from './double_tap_guard';

/** Fades in above its earlier siblings. */
export function Overlay({children}) {
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      style={StyleSheet.absoluteFill}>
      {children}
      <DoubleTapGuard />
    </Animated.View>
  );
}

/** Content that touches and screen readers cannot reach while an overlay covers it. */
export function Underlay({isCovered, children}) {
  return (
    // Fabric would otherwise add and remove the native view as its props change.
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[styles.underlay, isCovered && styles.covered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {flex: 1},
  covered: {pointerEvents: 'none'},
});
