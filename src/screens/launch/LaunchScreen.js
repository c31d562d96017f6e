import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/common/logo';
import {useStyles} from '../../theme/use_styles';

const LOGO_SIZE = 96;

/** Continues the native launch screen, and covers the app in the background. */
export function LaunchScreen() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    screen: {
      alignItems: 'center',
      backgroundColor: colors.background,
      inset: 0,
      justifyContent: 'center',
      position: 'absolute',
    },
  });
}
