import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {FilledButton} from '../common/button';
import {StatusPage} from '../common/status_page';

/** Stands where the content of a locked note would be. */
export const LockedContent = observer(({title, onUnlock}) => {
  const {failureMessage} = useStores().lockStore;
  return (
    <StatusPage
      icon={Lock}
      message={failureMessage ?? 'This note is locked on this phone.'}
      title={title}>
      <FilledButton icon={Fingerprint} label="Show note" onPress={onUnlock} />
    </StatusPage>
  );
});
