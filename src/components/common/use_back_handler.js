import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useServices} from './app_context';

/** Handles Android's back button. The handler that was enabled last runs. */
export function useBackHandler(onBack, isEnabled = true) {
  const {backButton} = useServices();
  const handleBack = useLatestCallback(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return backButton.subscribe(() => {
      handleBack();
      return true;
    });
  }, [backButton, handleBack, isEnabled]);
}
