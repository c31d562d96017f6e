import {TouchableRipple, useTheme} from 'react-native-paper';

/** A pressable area with the platform's pressed feedback, clipped to its corners. */
export function Touchable({children, isDisabled = false, ...props}) {
  const {colors} = useTheme();
  return (
    <TouchableRipple
      borderless
      disabled={isDisabled}
      rippleColor={colors.pressedOverlay}
      role="button"
      underlayColor={colors.pressedOverlay}
      {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
