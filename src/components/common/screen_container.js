import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../theme/use_styles';

/** Applies every safe-area inset but the bottom one, which content scrolls under. */
export function ScreenContainer({style, ...props}) {
  const styles = useStyles(createStyles);
  const {top, left, right} = useSafeAreaInsets();
  const padding = {paddingLeft: left, paddingRight: right, paddingTop: top};
  return <View style={[styles.screen, padding, style]} {...props} />;
}

function createStyles(colors) {
  return StyleSheet.create({
    screen: {backgroundColor: colors.background, flex: 1},
  });
}
