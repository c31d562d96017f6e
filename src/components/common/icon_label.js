import {StyleSheet, View} from 'react-native';
import {SIZE, SPACING} from '../../theme/layout';
import {AppText} from './app_text';
import {Icon} from './icon';

export function IconLabel({
  icon,
  label,
  color = 'onSurfaceVariant',
  variant = 'metadata',
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon color={color} size={SIZE.smallIcon} source={icon} />}
      <AppText
        color={color}
        ellipsizeMode="head"
        numberOfLines={1}
        style={styles.label}
        variant={variant}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
  label: {flexShrink: 1},
});
