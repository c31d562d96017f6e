import {
  CachesDirectoryPath,
  exists,
  moveFile,
  pathForGroup,
  readdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The iOS share extension (ShareInbox.swift) adds one directory per share to
// the inbox. Its name starts with a timestamp, and it holds the shared files
// and a manifest: {subject, text, files: [{name, isText}]}.
const APP_GROUP = 'group.app.deckle.notes';
const INBOX_NAME = 'ShareInbox';
const MANIFEST_NAME = 'share.json';

/** Resolves to the directories of the waiting shares, oldest first. */
export async function listInboxShares() {
  const inboxDirectory = `${await pathForGroup(APP_GROUP)}/${INBOX_NAME}`;
  if (!(await exists(inboxDirectory))) {
    return [];
  }
  const directoryNames = await readdir(inboxDirectory);
  return directoryNames.sort().map(name => `${inboxDirectory}/${name}`);
}

/** Moves a share out of the inbox, and resolves to {subject, text, files}. */
export async function takeInboxShare(sourceDirectory) {
  const directory = `${CachesDirectoryPath}/${sourceDirectory.split('/').pop()}`;
  await moveFile(sourceDirectory, directory);

  const manifestPath = `${directory}/${MANIFEST_NAME}`;
  const manifest = JSON.parse(await readFile(manifestPath));
  await unlink(manifestPath);

  const files = manifest.files.map(({name, isText}) => ({
    path: `${directory}/${name}`,
    isText,
  }));
  return {subject: manifest.subject, text: manifest.text, files};
}
