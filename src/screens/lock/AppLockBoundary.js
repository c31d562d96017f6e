import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useServices, useStores} from '../../components/common/app_context';
import {Underlay} from '../../components/common/overlay';
import {LaunchScreen} from '../launch/LaunchScreen';
import {LockScreen} from './LockScreen';

/**
 * Mounts `children` after the first unlock. A later lock covers them without
 * unmounting, so that the open note and the cursor survive it.
 */
export const AppLockBoundary = observer(({children}) => {
  const {windowPrivacy} = useServices();
  const {isInBackground, lockStore} = useStores();
  const {hasProtectedContent, isAppLocked} = lockStore;
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!isAppLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }

  useEffect(() => {
    windowPrivacy.setSecure(hasProtectedContent);
  }, [hasProtectedContent, windowPrivacy]);

  // The last frame is on screen again before the app can decide whether to lock.
  const hasBackgroundCover =
    isInBackground && hasProtectedContent && !isAppLocked;
  return (
    <>
      <Underlay isCovered={isAppLocked || hasBackgroundCover}>
        {hasUnlocked && children}
      </Underlay>
      {hasBackgroundCover && <LaunchScreen />}
      {isAppLocked && <LockScreen />}
    </>
  );
});
