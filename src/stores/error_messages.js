import {ServerErrorCode} from '../api/ServerError';
import {NoteErrorCode} from '../database/NoteError';
import {ImageErrorCode} from '../sync/images/ImageError';

// Each error code with what happened and what to do next, in the user's words.
const ERROR_MESSAGES = {
  // Connecting
  empty: ['Enter your server’s address', 'It looks like cloud.example.com.'],
  invalid: [
    'That isn’t a valid address',
    'Enter the address that opens Nextcloud in your browser, such as cloud.example.com.',
  ],
  insecure: [
    'This address isn’t secure',
    'Use https://. Plain http:// works only on a private network.',
  ],
  approvalTimeout: [
    'The approval timed out',
    'Connect again and grant access within 20 minutes.',
  ],
  wrongAccount: [
    'That is a different account',
    'Log out of Nextcloud in your browser, then connect with the account named above.',
  ],

  // The server
  [ServerErrorCode.NETWORK]: [
    'Can’t reach this server',
    'Check the address and your connection. A self-signed certificate must be installed on this phone first.',
  ],
  [ServerErrorCode.TIMEOUT]: [
    'The server took too long to answer',
    'Check your connection, then try again.',
  ],
  [ServerErrorCode.UNAUTHORIZED]: [
    'The server refused the sign-in',
    'Connect again.',
  ],
  [ServerErrorCode.ADDON_MISSING]: [
    'Notes add-on not found on this server',
    'Turn on Notes under Apps in Nextcloud, then try again.',
  ],
  [ServerErrorCode.ADDON_OUTDATED]: [
    'The Notes add-on is too old',
    'Update Notes under Apps in Nextcloud, then try again.',
  ],
  [ServerErrorCode.NOT_NEXTCLOUD]: [
    'This isn’t a Nextcloud server',
    'Enter the address that opens Nextcloud in your browser.',
  ],
  [ServerErrorCode.UNTRUSTED_DOMAIN]: [
    'Nextcloud doesn’t accept this address',
    'Use its usual address, or add this one to its trusted domains.',
  ],
  [ServerErrorCode.MAINTENANCE]: [
    'The server is in maintenance mode',
    'Try again in a few minutes.',
  ],
  [ServerErrorCode.RATE_LIMITED]: [
    'The server has had too many requests',
    'Try again in half an hour.',
  ],
  [ServerErrorCode.UNAVAILABLE]: [
    'The server is unavailable',
    'Try again in a few minutes.',
  ],
  [ServerErrorCode.REDIRECTED]: [
    'The server redirects to another address',
    'Log in to this Wi-Fi if it asks you to. If your server has moved, sign in again.',
  ],
  [ServerErrorCode.INSECURE_REDIRECT]: [
    'The server redirects to an insecure address',
    'Check its HTTPS settings.',
  ],
  [ServerErrorCode.INVALID_RESPONSE]: [
    'The server sent an unexpected answer',
    'Log in to this Wi-Fi if it asks you to, then try again.',
  ],
  [ServerErrorCode.BAD_REQUEST]: [
    'The server rejected the request',
    'Check its log for the reason.',
  ],
  [ServerErrorCode.FORBIDDEN]: [
    'The server refused access',
    'Check your account’s permissions.',
  ],
  [ServerErrorCode.LOCKED]: [
    'It is open in Nextcloud’s web editor',
    'Close it there, then try again.',
  ],
  [ServerErrorCode.INTERNAL_ERROR]: [
    'The server ran into a problem',
    'Try again later, or check its log.',
  ],
  [ServerErrorCode.INSUFFICIENT_STORAGE]: [
    'Your server is out of space',
    'Free some space in Nextcloud, then try again.',
  ],

  // Notes
  [NoteErrorCode.TOO_LARGE]: [
    'That is too much text for one note',
    'A note holds up to 1 MB.',
  ],
  [NoteErrorCode.READONLY]: [
    'This note is read-only',
    'Its owner can let you edit it.',
  ],
  [NoteErrorCode.MISSING]: [
    'This note no longer exists',
    'It may have been deleted on another device.',
  ],
  [NoteErrorCode.CHANGED]: [
    'One of the notes has changed',
    'Check the comparison, then choose again.',
  ],

  // Images
  [ImageErrorCode.UNSUPPORTED_TYPE]: [
    'That kind of file can’t go in a note',
    'Use a JPEG, PNG, GIF or WebP image.',
  ],
  [ImageErrorCode.TOO_LARGE]: [
    'That image is larger than 20 MB',
    'Choose a smaller one.',
  ],
  [ImageErrorCode.UNREADABLE]: [
    'That image couldn’t be read',
    'Choose it again.',
  ],
  [ImageErrorCode.NOT_SAVED]: [
    'That image couldn’t be saved',
    'Free some space on this phone, then try again.',
  ],

  // The phone
  unsupportedShare: ['Deckle can’t save that', 'Share text, links or images.'],
  permissionDenied: [
    'Deckle doesn’t have permission',
    'Allow the camera and photos in your phone’s settings.',
  ],
  cameraUnavailable: [
    'The camera isn’t available',
    'Choose a photo from your library instead.',
  ],
  pickerFailed: ['That image couldn’t be opened', 'Try again.'],
  openFailed: [
    'That couldn’t be opened',
    'Check that an app for it is installed.',
  ],
  storageFailed: [
    'Deckle couldn’t write to this phone',
    'Free some space, then try again.',
  ],
};

const UNKNOWN_ERROR_MESSAGE = [
  'Something went wrong',
  'Check that this phone has free space, then try again.',
];

export function getErrorMessage(errorCode) {
  const [cause, advice] = ERROR_MESSAGES[errorCode] ?? UNKNOWN_ERROR_MESSAGE;
  return {cause, advice};
}

export function formatErrorMessage(errorCode) {
  const {cause, advice} = getErrorMessage(errorCode);
  return `${cause}. ${advice}`;
}
