import {HttpError} from './HttpError';

const MAX_TITLE_CODE_POINTS = 100;
const MAX_FILE_NAME_BYTES = 250;
const NUMBER_SUFFIX = / \((\d+)\)$/;

export const NOTE_FILE_SUFFIX = '.md';

function sanitizeSegment(text) {
  return text
    .replace(/[*|/\\:"<>?]/g, '')
    .replace(/^[.\s]+/, '')
    .trim();
}

function truncateText(text, codePointCount) {
  return Array.from(text).slice(0, codePointCount).join('');
}

export function sanitizeTitle(title) {
  const [firstLine] = sanitizeSegment(title).split(/[\r\n]/);
  const spacedLine = firstLine.trim().replace(/\s/g, ' ');
  return (
    truncateText(spacedLine, MAX_TITLE_CODE_POINTS).normalize() || 'New note'
  );
}

export function sanitizeCategory(category) {
  const segments = category.split('/').map(sanitizeSegment);
  return segments.filter(Boolean).join('/').normalize();
}

/** Maps "Plan" to "Plan (2)", and "Plan (2)" to "Plan (3)". */
export function incrementTitle(title) {
  const number = Number(title.match(NUMBER_SUFFIX)?.[1] ?? 1);
  const suffix = ` (${number + 1})`;
  const baseTitle = title.replace(NUMBER_SUFFIX, '');
  return (
    truncateText(baseTitle, MAX_TITLE_CODE_POINTS - suffix.length) + suffix
  );
}

function isValidFileName(fileName) {
  return (
    Buffer.byteLength(fileName) <= MAX_FILE_NAME_BYTES &&
    !/\p{Cc}/u.test(fileName) &&
    !fileName.endsWith('.part')
  );
}

export function assertValidNotePath({title, category}) {
  const fileNames = [...category.split('/'), title + NOTE_FILE_SUFFIX];
  if (!fileNames.every(isValidFileName)) {
    throw new HttpError(500, `Invalid note path "${fileNames.join('/')}"`);
  }
}
