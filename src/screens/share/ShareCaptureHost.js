import {observer} from 'mobx-react';
import {useState} from 'react';
import {useStores} from '../../components/common/app_context';
import {Overlay, Underlay} from '../../components/common/overlay';
import {ShareCaptureScreen} from './ShareCaptureScreen';

/** Shows the oldest pending share above `children`. */
export const ShareCaptureHost = observer(({children}) => {
  const {accountStore, lockStore, shareStore} = useStores();
  const {currentShare, shares} = shareStore;
  // The shares that were pending when the user left this screen to sign in.
  const [deferredShares, setDeferredShares] = useState(null);
  const isDeferred = !accountStore.isSignedIn && shares === deferredShares;
  const isVisible =
    currentShare !== undefined && !isDeferred && !lockStore.isAppLocked;

  return (
    <>
      <Underlay isCovered={isVisible}>{children}</Underlay>
      {isVisible && (
        <Overlay key={currentShare.id}>
          <ShareCaptureScreen
            onDefer={() => setDeferredShares(shares)}
            share={currentShare}
          />
        </Overlay>
      )}
    </>
  );
});
