import {fireEvent, screen} from '@testing-library/react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../../../src/components/common/banner';
import {renderComponent} from '../../support/render_component';

test('announces its message to screen readers', () => {
  renderComponent(<Banner icon={CloudOff} message="Offline." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline.',
  );
});

test('runs the action that the user presses', () => {
  const onPress = jest.fn();
  renderComponent(
    <Banner
      actions={[{label: 'Retry', onPress}]}
      icon={CloudOff}
      message="Failed."
    />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(onPress).toHaveBeenCalledTimes(1);
});
