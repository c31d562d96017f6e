import {splitPath} from '../utils/split_path';
import {replaceImageDestinations} from './image_destinations';
import {getLinkPath, isUrl, resolvePath} from './link_paths';
import {decodePercent} from './parser';

/** The directory for inserted images, inside the notes directory. */
export const IMAGE_DIRECTORY = '.images';

// Other clients move a note without rewriting its links, so a link into the
// image directory is accepted with any number of `../` segments.
const IMAGE_DIRECTORY_PREFIX = /^(?:\.\.?\/)*(?=\.images\/)/;
// The server moves this directory together with its note.
const ATTACHMENT_DIRECTORY = /^(?:\.\/)?\.attachments\.\d+\//;
const UNSUPPORTED_SOURCE = {type: 'unsupported'};

/** Percent-encodes `path`, including the parentheses that would end a link. */
function encodePath(path) {
  return splitPath(path)
    .map(encodeURIComponent)
    .join('/')
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
}

/** Returns the segments of a relative image `path`, from the notes directory. */
function resolveImagePath(category, path) {
  return IMAGE_DIRECTORY_PREFIX.test(path)
    ? resolvePath('', path.replace(IMAGE_DIRECTORY_PREFIX, ''))
    : resolvePath(category, path);
}

function getRelativePath(category, encodedSegments) {
  const directories = splitPath(category);
  let sharedCount = 0;
  while (
    sharedCount < encodedSegments.length - 1 &&
    decodePercent(encodedSegments[sharedCount]) === directories[sharedCount]
  ) {
    sharedCount++;
  }
  return (
    '../'.repeat(directories.length - sharedCount) +
    encodedSegments.slice(sharedCount).join('/')
  );
}

/** Replaces each image path that depends on the note's `category`. */
function replaceRelativePaths(content, category, formatSegments) {
  return replaceImageDestinations(content, destination => {
    const path = getLinkPath(destination);
    const isRelative = path !== '' && !path.startsWith('/') && !isUrl(path);
    if (!isRelative || ATTACHMENT_DIRECTORY.test(path)) {
      return destination;
    }
    const segments = resolveImagePath(encodePath(category), path);
    return formatSegments(segments) + destination.slice(path.length);
  });
}

/** Returns the markdown for a file of the image directory. */
export function createImageLink({fileName, category}) {
  const segments = [IMAGE_DIRECTORY, encodePath(fileName)];
  return `![](${getRelativePath(category, segments)})`;
}

/** Rewrites relative image links so that they name the same files after a move. */
export function rewriteImageLinks(content, oldCategory, newCategory) {
  if (oldCategory === newCategory) {
    return content;
  }
  return replaceRelativePaths(content, oldCategory, segments =>
    getRelativePath(newCategory, segments),
  );
}

/**
 * Returns a comparison key that is equal for texts that differ only by
 * `rewriteImageLinks`.
 */
export function normalizeImageLinks(content, category) {
  return replaceRelativePaths(content, category, segments =>
    decodePercent(segments.join('/')),
  );
}

function resolveFile(path, {category, notesPath}) {
  const segments = path.startsWith('/')
    ? resolvePath('', path)
    : resolvePath(notesPath, resolveImagePath(category, path).join('/'));
  if (path === '' || segments.length === 0 || segments[0] === '..') {
    return UNSUPPORTED_SOURCE;
  }
  return {type: 'file', remotePath: segments.join('/')};
}

function parseUrl(source, baseUrl) {
  try {
    return new URL(source, baseUrl);
  } catch {
    return null;
  }
}

function isUnderServerUrl(url, serverUrl) {
  // A web server may decode `..%2F` and so leave the server's sub-directory.
  const hasParentSegment = decodePercent(url.pathname)
    .split(/[/\\]/)
    .includes('..');
  return (
    url.href.startsWith(new URL(`${serverUrl}/`).href) && !hasParentSegment
  );
}

/**
 * Tells how to load the image link `source` of a note:
 * - `{type: 'file', remotePath}`: by WebDAV, from the root of the user's files
 * - `{type: 'server', url}`: with credentials
 * - `{type: 'external', url}`: from a third party, without credentials
 * - `{type: 'data', url}`: embedded in the link
 * - `{type: 'unsupported'}`
 */
export function resolveImageSource({
  source,
  category,
  remoteId,
  notesPath,
  serverUrl,
}) {
  if (!isUrl(source)) {
    const path = decodePercent(getLinkPath(source));
    return resolveFile(path, {category, notesPath});
  }
  if (/^data:image\//i.test(source)) {
    return {type: 'data', url: source};
  }
  const url = parseUrl(source, serverUrl);
  if (url?.protocol === 'https:' || url?.protocol === 'http:') {
    const type = isUnderServerUrl(url, serverUrl) ? 'server' : 'external';
    return {type, url: url.href};
  }
  const fileName =
    url?.protocol === 'text:' && url.searchParams.get('imageFileName');
  if (fileName && remoteId) {
    const path = `.attachments.${remoteId}/${fileName}`;
    return resolveFile(path, {category, notesPath});
  }
  return UNSUPPORTED_SOURCE;
}
