import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Icon} from '../common/icon';
import {Spinner} from '../common/spinner';

export const SYNC_STATE_LABELS = {
  idle: 'Up to date',
  syncing: 'Syncing',
  offline: 'Offline',
  error: 'Sync error',
};

const ICONS = {idle: CloudCheck, offline: CloudOff, error: CloudAlert};

export function SyncIcon({state}) {
  if (state === 'syncing') {
    return <Spinner color="primary" source={RefreshCw} />;
  }
  return (
    <Icon
      color={state === 'error' ? 'error' : 'onSurfaceVariant'}
      source={ICONS[state]}
    />
  );
}
