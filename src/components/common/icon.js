import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {ICON_STROKE_WIDTH, SIZE} from '../../theme/layout';

/** `source` is a Lucide component; `color` and `fill` name colour tokens. */
export function Icon({
  source: Source,
  color = 'onSurfaceVariant',
  fill,
  size = SIZE.icon,
}) {
  const {colors} = useTheme();
  return (
    <Source
      aria-hidden
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      size={size}
      strokeWidth={ICON_STROKE_WIDTH}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({icon: {flexShrink: 0}});
