// Paths relative to the server URL. Without "/index.php", a path would depend
// on the web server's rewrite rules.
export const STATUS_PATH = '/status.php';
export const LOGIN_PATH = '/index.php/login/v2';
export const NOTES_PATH = '/index.php/apps/notes/api/v1/notes';
export const SETTINGS_PATH = '/index.php/apps/notes/api/v1/settings';
export const USER_PATH = '/ocs/v2.php/cloud/user';
export const APP_PASSWORD_PATH = '/ocs/v2.php/core/apppassword';

/** `remotePath` is not encoded, and starts at the root of the user's files. */
export function getWebdavPath(remotePath) {
  const segments = remotePath.split('/').map(encodeURIComponent);
  return `/remote.php/webdav/${segments.join('/')}`;
}
