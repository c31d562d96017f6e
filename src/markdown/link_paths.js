import {splitPath} from '../utils/split_path';

const SCHEME_OR_HOST = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;

export function isUrl(destination) {
  return SCHEME_OR_HOST.test(destination);
}

/** Returns `destination` without its query and fragment. */
export function getLinkPath(destination) {
  // The # of a character reference such as &#32; starts no fragment.
  return destination.split(/\?|(?<!&)#/, 1)[0];
}

/**
 * Returns the segments of `path` resolved against `directory`. They start with
 * `..` when the path leaves the root of `directory`.
 */
export function resolvePath(directory, path) {
  const segments = path.startsWith('/') ? [] : splitPath(directory);
  for (const segment of splitPath(path)) {
    if (segment === '..' && segments.length > 0 && segments.at(-1) !== '..') {
      segments.pop();
    } else if (segment !== '.') {
      segments.push(segment);
    }
  }
  return segments;
}
