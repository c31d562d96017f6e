import {MenuView} from '@react-native-menu/menu';
import {Platform} from 'react-native';

// The `error` colour token. On Android, `attributes.destructive` gives pure
// red, whose contrast is below 4.5 in both themes.
const DESTRUCTIVE_COLORS = {light: '#B42318', dark: '#FF9A8F'};

function createMenuAction(action, theme) {
  const {
    id,
    title,
    sfSymbol,
    isDestructive = false,
    isDisabled = false,
  } = action;
  if (Platform.OS === 'ios') {
    const attributes = {destructive: isDestructive, disabled: isDisabled};
    return {id, title, image: sfSymbol, attributes};
  }
  const titleColor = isDestructive ? DESTRUCTIVE_COLORS[theme] : undefined;
  return {id, title, titleColor, attributes: {disabled: isDisabled}};
}

/**
 * With trigger 'press', the menu is the button and `children` only draw it.
 * With 'longPress', `children` keep their taps and their accessibility.
 */
export function NativeMenu({
  actions,
  onSelect,
  trigger,
  title,
  theme,
  accessibilityLabel,
  style,
  children,
}) {
  const isButton = trigger !== 'longPress';
  const buttonProps = isButton && {
    accessible: true,
    accessibilityLabel,
    accessibilityRole: 'button',
  };

  return (
    <MenuView
      {...buttonProps}
      actions={actions.map(action => createMenuAction(action, theme))}
      isAnchoredToRight
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}
      preferredMenuElementOrder="fixed"
      shouldOpenOnLongPress={!isButton}
      style={style}
      themeVariant={theme}
      title={title}>
      {children}
    </MenuView>
  );
}
