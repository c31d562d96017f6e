import {cloneElement, useState} from 'react';
import {Portal} from 'react-native-paper';
import {OptionSheet} from '../../src/components/sheets/option_sheet';

/** Shows the actions of the platform's long-press menu in a sheet. */
export function FakeNativeMenu({actions, onSelect, children}) {
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu(action) {
    setIsOpen(false);
    if (action) {
      onSelect(action.id);
    }
  }

  return (
    <>
      {cloneElement(children, {onLongPress: () => setIsOpen(true)})}
      {isOpen && (
        <Portal>
          <OptionSheet onClose={closeMenu} options={actions} title="Menu" />
        </Portal>
      )}
    </>
  );
}
