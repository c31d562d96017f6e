import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {TextButton} from '../common/button';
import {SYNC_STATE_LABELS, SyncIcon} from '../sync/sync_icon';
import {useManualSync} from '../sync/use_manual_sync';
import {StatusRow} from './settings_rows';

export const SyncRow = observer(() => {
  const {accountStore, dateStore, syncStore} = useStores();
  const {lastSyncAt, state} = syncStore;
  const runManualSync = useManualSync();
  return (
    <StatusRow
      description={
        lastSyncAt
          ? `Last synced ${dateStore.formatDate(lastSyncAt)}`
          : 'Not synced yet'
      }
      graphic={<SyncIcon state={state} />}
      title={SYNC_STATE_LABELS[state]}>
      <TextButton
        isDisabled={accountStore.isRevoked}
        label="Sync now"
        onPress={runManualSync}
      />
    </StatusRow>
  );
});
