import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';

/** Returns the marker of a note that is not in sync, or null. */
export function getSyncMarker({failureCode, noticeCode, syncState}) {
  if (failureCode) {
    return {icon: CloudAlert, color: 'error', label: 'Sync failed'};
  }
  if (syncState === 'conflict') {
    return {icon: GitCompareArrows, color: 'primary', label: 'Conflict'};
  }
  if (noticeCode) {
    return {icon: CloudAlert, color: 'primary', label: 'Restored'};
  }
  if (syncState !== 'synced') {
    return {icon: CloudUpload, label: 'Not synced yet', isIconOnly: true};
  }
  return null;
}
