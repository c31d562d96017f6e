import memoize from 'lodash/memoize';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import {RADIUS} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';

// Code and table headers use surfaceVariant, which is too close to noteSurface.
const getLiveTheme = memoize(theme => ({
  ...theme,
  colors: {...theme.colors, surfaceVariant: theme.colors.background},
}));

export function PreviewSurface({isLive, children}) {
  const styles = useStyles(createStyles);
  const theme = useTheme();
  if (!isLive) {
    return <View style={styles.page}>{children}</View>;
  }
  return (
    <View style={styles.live}>
      <ThemeProvider theme={getLiveTheme(theme)}>{children}</ThemeProvider>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    page: {backgroundColor: colors.background, flex: 1},
    live: {
      backgroundColor: colors.noteSurface,
      borderTopLeftRadius: RADIUS.floatingButton,
      borderTopRightRadius: RADIUS.floatingButton,
      flex: 1,
      overflow: 'hidden',
    },
  });
}
