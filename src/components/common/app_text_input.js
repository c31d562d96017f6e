import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACING} from '../../theme/layout';
import {TEXT_STYLES} from '../../theme/typography';
import {useStyles} from '../../theme/use_styles';

/** A themed single-line input that fills the row it is in. */
export function AppTextInput(props) {
  const {colors, dark} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <TextInput
      disableFullscreenUI
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.accent}
      style={styles.input}
      {...props}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // A lineHeight would move the text of a single-line input off centre on iOS.
    input: {
      alignSelf: 'stretch',
      color: colors.onSurface,
      flex: 1,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.body.fontSize,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: SPACING.sm,
    },
  });
}
