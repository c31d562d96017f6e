import {StyleSheet} from 'react-native';
import {DISABLED_OPACITY, RADIUS, SIZE} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {Icon} from './icon';
import {Touchable} from './touchable';

/** Shows `icon`, or `children` for a graphic that is more than one icon. */
export function IconButton({
  icon,
  label,
  color = 'onSurface',
  fill,
  size,
  isSelected,
  isDisabled,
  style,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      style={[
        styles.button,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      {children ?? (
        <Icon
          color={isSelected ? 'primary' : color}
          fill={fill}
          size={size}
          source={icon}
        />
      )}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: RADIUS.card,
      height: SIZE.touchTarget,
      justifyContent: 'center',
      width: SIZE.touchTarget,
    },
    selected: {backgroundColor: colors.primaryContainer},
    disabled: {opacity: DISABLED_OPACITY},
  });
}
