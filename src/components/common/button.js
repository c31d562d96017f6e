import {StyleSheet} from 'react-native';
import {DISABLED_OPACITY, RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from './app_text';
import {Icon} from './icon';
import {Touchable} from './touchable';

export function TextButton({
  label,
  icon,
  color = 'primary',
  textVariant = 'button',
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...props}>
      {icon && <Icon color={color} source={icon} />}
      <AppText color={color} style={styles.label} variant={textVariant}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FilledButton({style, ...props}) {
  const styles = useStyles(createStyles);
  return (
    <TextButton color="onAccent" style={[styles.filled, style]} {...props} />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: RADIUS.card,
      flexDirection: 'row',
      gap: SPACING.sm,
      justifyContent: 'center',
      minHeight: SIZE.touchTarget,
      minWidth: SIZE.touchTarget,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
    },
    filled: {
      backgroundColor: colors.accent,
      minHeight: SIZE.control,
      paddingHorizontal: SPACING.xl,
    },
    disabled: {opacity: DISABLED_OPACITY},
    label: {flexShrink: 1, textAlign: 'center'},
  });
}
