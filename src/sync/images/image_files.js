import sample from 'lodash/sample';
import times from 'lodash/times';
import {filetypemime} from 'magic-bytes.js';
import moment from 'moment';
import {ImageError, ImageErrorCode} from './ImageError';

const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const SIGNATURE_BYTES = 32;
const NAME_SUFFIX_CHARACTERS = 'abcdefghijklmnopqrstuvwxyz0123456789';
const NAME_SUFFIX_LENGTH = 4;

const EXTENSIONS_BY_MIME_TYPE = {
  'image/gif': 'gif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

/** Returns the MIME type in a raster image's signature, or undefined. */
export async function detectImageType(fileStorage, filePath) {
  const header = await fileStorage.readFileHeader(filePath, SIGNATURE_BYTES);
  return filetypemime(header).find(
    mimeType => mimeType.startsWith('image/') && mimeType !== 'image/svg+xml',
  );
}

async function readFileProperties(fileStorage, filePath) {
  try {
    return {
      mimeType: await detectImageType(fileStorage, filePath),
      byteCount: await fileStorage.getFileSize(filePath),
    };
  } catch (cause) {
    throw new ImageError(
      ImageErrorCode.UNREADABLE,
      `Cannot read ${filePath}.`,
      {cause},
    );
  }
}

/**
 * Returns `{mimeType, extension}` of a file that can be inserted into a note.
 * Pickers and other apps mislabel files, so the file name is ignored.
 */
export async function inspectImage(fileStorage, filePath) {
  const {mimeType, byteCount} = await readFileProperties(fileStorage, filePath);
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType];
  if (!extension) {
    throw new ImageError(
      ImageErrorCode.UNSUPPORTED_TYPE,
      `${filePath} is not JPEG, PNG, GIF or WebP.`,
    );
  }
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new ImageError(
      ImageErrorCode.TOO_LARGE,
      `${filePath} has ${byteCount} bytes, over ${MAX_IMAGE_BYTES}.`,
    );
  }
  return {mimeType, extension};
}

export function createImageFileName(timeMs, extension) {
  const timestamp = moment(timeMs).format('YYYYMMDD-HHmmss');
  const suffix = times(NAME_SUFFIX_LENGTH, () =>
    sample(NAME_SUFFIX_CHARACTERS),
  ).join('');
  return `${timestamp}-${suffix}.${extension}`;
}
