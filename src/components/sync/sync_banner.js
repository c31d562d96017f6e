import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {observer} from 'mobx-react';
import {formatErrorMessage} from '../../stores/error_messages';
import {formatCount} from '../../utils/format';
import {useStores} from '../common/app_context';
import {Banner, ErrorBanner} from '../common/banner';

function describeOffline(unsyncedCount) {
  if (unsyncedCount === 0) {
    return 'Offline. You can keep reading and writing.';
  }
  return `Offline. ${formatCount(unsyncedCount, 'change')} will sync later.`;
}

/** The one sync problem that matters most, with its next step. */
export const SyncBanner = observer(() => {
  const navigation = useNavigation();
  const {accountStore, noteListStore, syncStore} = useStores();
  const {rejectedNotes} = noteListStore;
  const {errorCode, failedDeletes, missingNoteCount, state} =
    syncStore.lastResult;
  const signInAction = {
    label: 'Sign in again',
    onPress: () => navigation.navigate('SignInAgain'),
  };

  if (accountStore.isRevoked) {
    return (
      <ErrorBanner
        actions={[signInAction]}

        message="You were signed out. Your notes are safe on this phone."
      />
    );
  }
  if (state === 'offline') {
    return (
      <Banner
        icon={CloudOff}
        message={describeOffline(syncStore.unsyncedCount)}
      />
    );
  }
  if (state === 'error') {
    return (
      <ErrorBanner
        actions={errorCode === 'redirected' ? [signInAction] : []}
        onRetry={syncStore.runSync}

        message={formatErrorMessage(errorCode)}
      />
    );
  }
  if (missingNoteCount > 0) {
    return (
      <Banner
        actions={[
          {label: 'Remove from phone', onPress: syncStore.removeMissingNotes},
          {label: 'Upload again', onPress: syncStore.uploadMissingNotes},
        ]}
        icon={CircleAlert}
        message={`${formatCount(missingNoteCount, 'note')} have disappeared from your server. If its notes folder was renamed, rename it back and they will return.`}
        tone="notice"
      />
    );
  }
  if (rejectedNotes.length > 0) {
    const {localId} = rejectedNotes[0];
    return (
      <ErrorBanner
        actions={[
          {
            label: 'See why',
            onPress: () => navigation.navigate('Note', {localId}),
          },
        ]}

        message={`${formatCount(rejectedNotes.length, 'note')} couldn’t be synced.`}
      />
    );
  }
  if (failedDeletes.length > 0) {
    const [{title, failureCode}] = failedDeletes;
    return (
      <ErrorBanner
        onRetry={syncStore.runSync}
        message={`“${title}” is still on your server. ${formatErrorMessage(failureCode)}`}
      />
    );
  }
  return null;
});
