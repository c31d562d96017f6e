import {Platform, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACING} from '../../theme/layout';
import {TEXT_STYLES} from '../../theme/typography';
import {useStyles} from '../../theme/use_styles';
import {AppTextInput} from '../common/app_text_input';

export function NoteTextInput(props) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <AppTextInput
      aria-label="Note text"
      autoComplete="off"
      autoFocus
      cursorColor={colors.primary}
      multiline
      placeholder="Start writing"
      // Android fills the selection with this colour. iOS draws the cursor with
      // it, and derives a translucent fill.
      selectionColor={
        Platform.OS === 'android' ? colors.textSelection : colors.primary
      }
      selectionHandleColor={colors.primary}
      style={styles.input}
      {...props}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    input: {
      ...TEXT_STYLES.note,
      color: colors.onSurface,
      flex: 1,
      paddingBottom: SPACING.sm,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.xs,
      textAlignVertical: 'top',
    },
  });
}
