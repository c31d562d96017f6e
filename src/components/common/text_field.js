import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from './app_text';
import {AppTextInput} from './app_text_input';
import {Icon} from './icon';
import {useAnnouncement} from './use_announcement';

/** A labelled field. `error` names what is wrong, and `errorAdvice` the next step. */
export function TextField({label, icon, error, errorAdvice, ...inputProps}) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      <AppText color="onSurfaceVariant" variant="label">
        {label}
      </AppText>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}>
        {icon && <Icon source={icon} />}
        <AppTextInput
          aria-label={label}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          {...inputProps}
        />
      </View>
      {error && (
        <View role="alert">
          <AppText color="error" variant="messageLabel">
            {error}
          </AppText>
          {errorAdvice && (
            <AppText color="onSurfaceVariant" variant="message">
              {errorAdvice}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: {gap: SPACING.sm},
    field: {
      alignItems: 'center',
      backgroundColor: colors.surfaceVariant,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      minHeight: SIZE.control,
      paddingHorizontal: SPACING.md,
    },
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.error},
  });
}
