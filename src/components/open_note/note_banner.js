import {useNavigation} from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Info from 'lucide-react-native/icons/info';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import {observer} from 'mobx-react';
import {Keyboard} from 'react-native';
import {formatCount} from '../../utils/format';
import {useStores} from '../common/app_context';
import {Banner, ErrorBanner} from '../common/banner';
import {FAILURE_MESSAGES, NOTICE_MESSAGES} from './note_messages';

const CONFLICT_NOTICE_CODES = ['conflict', 'editingCopy', 'readonlyConflict'];

/** The one thing about an open note that most needs the user's attention. */
export const NoteBanner = observer(({draft}) => {
  const navigation = useNavigation();
  const {conflictStore, imageStore, syncStore} = useStores();
  const {localId, noticeCode, summary} = draft;
  const failedImageCount = imageStore.failedCountsByNoteId[localId];

  async function compareVersions() {
    Keyboard.dismiss();
    if (await conflictStore.openConflict(draft)) {
      navigation.navigate('Conflict');
    }
  }

  if (draft.hasStorageFailed && draft.hasUnsavedEdits) {
    return (
      <ErrorBanner
        message="Your changes couldn’t be saved. Free some space on this phone."
        onRetry={draft.save}
      />
    );
  }
  if (noticeCode && !CONFLICT_NOTICE_CODES.includes(noticeCode)) {
    return (
      <Banner
        actions={[{label: 'OK', onPress: draft.dismissNotice}]}
        icon={Info}
        message={NOTICE_MESSAGES[noticeCode]}
        tone="notice"
      />
    );
  }
  if (failedImageCount) {
    return (
      <ErrorBanner
        message={`${formatCount(failedImageCount, 'image')} couldn’t be uploaded.`}
        onRetry={() => imageStore.retryUploads(localId)}
      />
    );
  }
  if (summary.failureCode) {
    return (
      <ErrorBanner
        message={FAILURE_MESSAGES[summary.failureCode]}
        onRetry={syncStore.runSync}
      />
    );
  }
  if (draft.hasConflict) {
    return (
      <Banner
        actions={[{label: 'Compare', onPress: compareVersions}]}
        icon={GitCompareArrows}
        message={
          NOTICE_MESSAGES[noticeCode] ?? 'There are two versions of this note.'
        }
        tone="notice"
      />
    );
  }
  if (summary.readonly) {
    return (
      <Banner
        icon={PencilOff}
        message="This note is read-only. Its owner can let you edit it."
      />
    );
  }
  return null;
});
