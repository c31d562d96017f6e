import {AccessibilityInfo} from 'react-native';
import {useStores} from '../common/app_context';
import {SYNC_STATE_LABELS} from './sync_icon';

/** Returns a function that syncs, then tells screen readers the result. */
export function useManualSync() {
  const {syncStore} = useStores();
  return async () => {
    await syncStore.runSync();
    AccessibilityInfo.announceForAccessibility(
      SYNC_STATE_LABELS[syncStore.state],
    );
  };
}
