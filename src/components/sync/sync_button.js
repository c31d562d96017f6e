import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {IconButton} from '../common/icon_button';
import {SYNC_STATE_LABELS, SyncIcon} from './sync_icon';
import {useManualSync} from './use_manual_sync';

export const SyncButton = observer(() => {
  const {state} = useStores().syncStore;
  const runManualSync = useManualSync();
  return (
    <IconButton
      aria-valuetext={SYNC_STATE_LABELS[state]}
      label="Sync now"
      onPress={runManualSync}>
      <SyncIcon state={state} />
    </IconButton>
  );
});
