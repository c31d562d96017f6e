import {read} from '@dr.pogodin/react-native-fs';
import {AppState, Linking, Platform} from 'react-native';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import {fileStorage} from './file_storage';
import {listInboxShares, takeInboxShare} from './share_inbox';

// Twice the size limit of a note, so that a truncated file is always refused.
const MAX_TEXT_FILE_BYTES = 2 * 1024 * 1024;

const UNSUPPORTED_SHARE = {subject: '', text: '', filePaths: []};

async function takeFileText({path}) {
  const fileSize = await fileStorage.getFileSize(path);
  const byteCount = Math.min(fileSize, MAX_TEXT_FILE_BYTES);
  // Android rejects a read of an empty file.
  const text = byteCount > 0 ? await read(path, byteCount, 0, 'utf8') : '';
  await fileStorage.deletePath(path);
  return text;
}

async function createShare({subject, text, files}) {
  const textFiles = files.filter(file => file.isText);
  const fileTexts = await Promise.all(textFiles.map(takeFileText));
  return {
    subject,
    text: [text, ...fileTexts].filter(Boolean).join('\n\n'),
    filePaths: files.filter(file => !file.isText).map(file => file.path),
  };
}

// The patched library reports each intent once, as [{subject, text, files}],
// and reports [] when the app becomes active without a share.
function watchShareIntents(deliverShare) {
  const deliverFailure = () => deliverShare(UNSUPPORTED_SHARE);

  ReceiveSharingIntent.getReceivedFiles(([content]) => {
    if (content) {
      createShare(content).then(deliverShare, deliverFailure);
    }
  }, deliverFailure);
}

// The extension opens the app through its URL scheme. If iOS refuses that, the
// share stays in the inbox until the user opens the app.
function watchShareInbox(deliverShare) {
  const deliverFailure = () => deliverShare(UNSUPPORTED_SHARE);
  const takenDirectories = new Set();

  async function readInbox() {
    for (const directory of await listInboxShares()) {
      // One share causes two overlapping reads: the URL and the app state.
      if (!takenDirectories.has(directory)) {
        takenDirectories.add(directory);
        await takeInboxShare(directory)
          .then(createShare)
          .then(deliverShare, deliverFailure);
      }
    }
  }

  AppState.addEventListener('change', state => {
    if (state === 'active') {
      readInbox();
    }
  });
  Linking.addEventListener('url', readInbox);
  readInbox();
}

const watchShares = Platform.select({
  android: watchShareIntents,
  ios: watchShareInbox,
});

/** Delivers each share once. A share waits while there is no listener. */
export function createShareReceiver() {
  const pendingShares = [];
  let currentListener = null;
  let isWatching = false;

  function deliverShare(share) {
    if (currentListener) {
      currentListener(share);
    } else {
      pendingShares.push(share);
    }
  }

  function subscribe(listener) {
    currentListener = listener;
    pendingShares.splice(0).forEach(deliverShare);
    // getReceivedFiles has no way to unsubscribe, so it is called only once.
    if (!isWatching) {
      isWatching = true;
      watchShares(deliverShare);
    }
    return () => {
      currentListener = null;
    };
  }

  return {subscribe};
}
