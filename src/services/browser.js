import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {ServiceError} from '../utils/ServiceError';
import {appState} from './app_state';

const LOGIN_PAGE_OPTIONS = {
  animated: true,
  dismissButtonStyle: 'close',
  modalEnabled: true,
  // Otherwise Android destroys the tab on a switch to a second-factor app.
  showInRecents: true,
};

async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new ServiceError('openFailed', 'No app opened the URL.', {cause});
  }
}

function waitUntilActive() {
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(state => {
      if (state === 'active') {
        unsubscribe();
        resolve();
      }
    });
  });
}

export function createBrowser() {
  let isInAppBrowserOpen = false;

  /** Resolves to true when the page closes, or to false if it did not open. */
  async function openInAppBrowser(url) {
    if (!(await InAppBrowser.isAvailable())) {
      return false;
    }
    isInAppBrowserOpen = true;
    try {
      await InAppBrowser.open(url, LOGIN_PAGE_OPTIONS);
      return true;
    } catch {
      return false;
    } finally {
      isInAppBrowserOpen = false;
    }
  }

  async function openLoginPage(url) {
    if (await openInAppBrowser(url)) {
      return;
    }
    await openUrl(url);
    await waitUntilActive();
  }

  function closeLoginPage() {
    // On iOS, close() dismisses whichever view controller is presented.
    if (isInAppBrowserOpen) {
      isInAppBrowserOpen = false;
      InAppBrowser.close();
    }
  }

  return {openLoginPage, closeLoginPage, openUrl};
}
