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

/** Opens on a long press. `children` keep their taps and accessibility. */
export function NativeMenu({actions, onSelect, theme, style, children}) {
  return (
    <MenuView
      actions={actions.map(action => createMenuAction(action, theme))}
      isAnchoredToRight
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}
      preferredMenuElementOrder="fixed"
      shouldOpenOnLongPress
      style={style}
      themeVariant={theme}>
      {children}
    </MenuView>
  );
}
