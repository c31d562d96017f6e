import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TEXT_STYLES} from '../../theme/typography';

/** `variant` is a key of TEXT_STYLES, and `color` the name of a colour token. */
export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[TEXT_STYLES[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
