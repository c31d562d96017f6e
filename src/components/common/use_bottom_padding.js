import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme/layout';

/** Returns a style that keeps content `clearance` points above the home bar. */
export function useBottomPadding(clearance = SPACING.lg) {
  return {paddingBottom: useSafeAreaInsets().bottom + clearance};
}
