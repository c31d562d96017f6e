import {StyleSheet} from 'react-native';
import {DISABLED_OPACITY, RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from './app_text';
import {Icon} from './icon';
import {Touchable} from './touchable';

// Deeper rows share one indent, so that their labels stay readable.
const MAX_INDENT_DEPTH = 4;

/** A row of a drawer, sheet or picker. `children` follow the label. */
export function ListRow({
  icon,
  label,
  color,
  depth = 0,
  isSelected,
  isDisabled,
  style,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  const paddingLeft =
    SPACING.md + Math.min(depth, MAX_INDENT_DEPTH) * SPACING.xl;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      style={[
        styles.row,
        {paddingLeft},
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      <Icon color={isSelected ? 'primary' : color} source={icon} />
      <AppText
        color={color}
        numberOfLines={1}
        style={styles.label}
        variant={isSelected ? 'button' : 'body'}>
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      alignItems: 'center',
      borderRadius: RADIUS.block,
      flexDirection: 'row',
      gap: SPACING.md,
      marginHorizontal: SPACING.sm,
      minHeight: SIZE.row,
      paddingRight: SPACING.md,
    },
    selected: {backgroundColor: colors.primaryContainer},
    disabled: {opacity: DISABLED_OPACITY},
    label: {flex: 1, textAlign: 'left'},
  });
}
