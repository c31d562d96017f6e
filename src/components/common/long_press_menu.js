import noop from 'lodash/noop';
import {useTheme} from 'react-native-paper';
import {useServices, useStores} from './app_context';

// Shorter than the native menu's delay, so that opening it is not also a press.
const LONG_PRESS_DELAY_MS = 300;

/**
 * Offers `actions` ({id, title, sfSymbol, isDestructive, isDisabled, run}) in
 * the platform's menu and to screen readers. `renderTarget` receives the props
 * for the touchable that opens the menu.
 */
export function LongPressMenu({actions, borderRadius, renderTarget}) {
  const {NativeMenu} = useServices();
  const {lockStore} = useStores();
  const {dark} = useTheme();

  function runAction(actionId) {
    // Android's menu is a window of its own, and stays open above the Lock screen.
    if (!lockStore.isAppLocked) {
      actions.find(action => action.id === actionId).run();
    }
  }

  return (
    <NativeMenu
      actions={actions}
      onSelect={runAction}
      style={{borderRadius}}
      theme={dark ? 'dark' : 'light'}>
      {renderTarget({
        accessibilityActions: actions
          .filter(action => !action.isDisabled)
          .map(action => ({name: action.id, label: action.title})),
        delayLongPress: LONG_PRESS_DELAY_MS,
        onAccessibilityAction: event => runAction(event.nativeEvent.actionName),
        onLongPress: noop,
      })}
    </NativeMenu>
  );
}
