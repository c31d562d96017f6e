import {screen} from '@testing-library/react-native';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import {KeyboardSpacer} from '../../../src/components/keyboard/keyboard_spacer';
import {renderComponent} from '../../support/render_component';

test.each([
  ['the bottom safe area while the keyboard is closed', 0, 34],
  ['the open keyboard', -300, 300],
])('takes the height of %s', (_, keyboardOffset, expected) => {
  useReanimatedKeyboardAnimation.mockReturnValue({
    height: {value: keyboardOffset},
  });

  renderComponent(<KeyboardSpacer />);

  const spacer = screen.UNSAFE_getByType(KeyboardSpacer).findByType('View');
  expect(spacer).toHaveStyle({height: expected});
});
