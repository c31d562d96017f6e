import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FLOATING_SHADOW, RADIUS, SIZE, SPACING} from '../../theme/layout';
import {FilledButton} from './button';

export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.container,
        {marginBottom: insets.bottom, marginRight: insets.right},
      ]}>
      <FilledButton style={styles.button} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    borderRadius: RADIUS.floatingButton,
    bottom: SPACING.lg,
    boxShadow: FLOATING_SHADOW,
    position: 'absolute',
    right: SPACING.lg,
  },
  button: {borderRadius: RADIUS.floatingButton, minHeight: SIZE.floatingButton},
});
