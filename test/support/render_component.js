import {render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {InterfaceProviders} from '../../src/components/common/interface_providers';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Supplies the safe area that the native view reports on a phone. */
export function PhoneSafeArea({children}) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {children}
    </SafeAreaProvider>
  );
}

function ComponentProviders({children}) {
  return (
    <PhoneSafeArea>
      <InterfaceProviders theme="light">{children}</InterfaceProviders>
    </PhoneSafeArea>
  );
}

export function renderComponent(element) {
  return render(element, {wrapper: ComponentProviders});
}
