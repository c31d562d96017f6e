import {collapseWhitespace, readLines, stripMarks} from './plain_text';
import {takeCodePoints, takeUtf8Bytes} from './text_length';

export const DEFAULT_TITLE = 'New note';

const MAX_TITLE_CODE_POINTS = 100;
const MAX_TITLE_BYTES = 200;
const CONFLICT_SUFFIX = ' (conflict copy)';
// Includes a number, or the server would cut the suffix to number a duplicate.
const RESERVED_SUFFIX_LENGTH = `${CONFLICT_SUFFIX} (99)`.length;
const NUMBER_SUFFIX = / \(\d+\)$/;
const ALL_SUFFIXES = /(?: \((?:\d+|conflict copy)\))+$/;

function truncateTitle(text, reservedLength = 0) {
  return takeUtf8Bytes(
    takeCodePoints(text, MAX_TITLE_CODE_POINTS - reservedLength),
    MAX_TITLE_BYTES - reservedLength,
  ).trimEnd();
}

/** Removes what the server does not keep in a file name. */
function sanitizeFileName(text) {
  return collapseWhitespace(text.replace(/[*|/\\:"<>?]/g, ''))
    .replace(/^[. ]+/, '')
    .normalize('NFC');
}

function getFirstLine(content) {
  for (const line of readLines(content)) {
    const text = stripMarks(line);
    if (text) {
      return text;
    }
  }
  return '';
}

/** Tells whether sanitising, cutting and numbering `line` can give `title`. */
function isTitleOfLine(title, line) {
  const fileName = sanitizeFileName(title);
  const suffix = NUMBER_SUFFIX.exec(fileName)?.[0] ?? '';
  // Other clients send the whole line, and this app sends it truncated.
  return [line, truncateTitle(line.normalize('NFC'))].some(sentTitle => {
    const sentName = sanitizeFileName(sentTitle);
    const stem = takeCodePoints(
      suffix ? sentName.replace(NUMBER_SUFFIX, '') : sentName,
      MAX_TITLE_CODE_POINTS - suffix.length,
    );
    return fileName === stem.trimEnd() + suffix;
  });
}

/** Returns the first line of text in `content`, within the title limits. */
export function deriveTitle(content) {
  return truncateTitle(getFirstLine(content).normalize('NFC')) || DEFAULT_TITLE;
}

/** Returns what the server keeps of the title `text`, which may be nothing. */
export function sanitizeTitle(text) {
  return truncateTitle(sanitizeFileName(text));
}

/** Tells whether `title` is a placeholder or came from the first line. */
export function isTitleDerived(title, content) {
  return (
    title.replace(NUMBER_SUFFIX, '') === DEFAULT_TITLE ||
    isTitleOfLine(title, getFirstLine(content))
  );
}

/** A title follows the first line, unless the note was given another title. */
export function getTitleAfterEdit({title, oldContent, newContent}) {
  const newTitle = deriveTitle(newContent);
  const hasFirstLineChanged = newTitle !== deriveTitle(oldContent);
  return hasFirstLineChanged && isTitleDerived(title, oldContent)
    ? newTitle
    : title;
}

function truncateForSuffix(title) {
  return truncateTitle(sanitizeFileName(title), RESERVED_SUFFIX_LENGTH);
}

export function createConflictCopyTitle(title) {
  return (truncateForSuffix(title) || DEFAULT_TITLE) + CONFLICT_SUFFIX;
}

/**
 * Returns the part that `title` shares with its numbered duplicates and its
 * conflict copies. A long title is truncated, as it is in a conflict copy.
 */
export function getBaseTitle(title) {
  return truncateForSuffix(title.replace(ALL_SUFFIXES, ''));
}

/** Tells whether the plain text `line` would be redundant beside `title`. */
export function isTitleRepeated(title, line) {
  return title.includes(CONFLICT_SUFFIX)
    ? getBaseTitle(title) === getBaseTitle(line)
    : title === line || isTitleOfLine(title, line);
}

export function isTitleInFirstLine(title, content) {
  return isTitleRepeated(title, getFirstLine(content));
}
