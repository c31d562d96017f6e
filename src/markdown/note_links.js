import sortBy from 'lodash/sortBy';
import {foldText} from '../utils/search_text';
import {getLinkPath, isUrl, resolvePath} from './link_paths';
import {decodePercent} from './parser';
import {sanitizeTitle} from './title';

const OPENABLE_SCHEME = /^(?:https?|mailto|tel):/i;
// The file types that Nextcloud Notes lists as notes.
const NOTE_EXTENSION = /\.(?:md|markdown|txt|org|note)$/i;
const NAME_WITHOUT_EXTENSION = /(?:^|\/)[^./]+$/;
// As in `Title#Heading`, but not in `C# notes` or `Issue #12`.
const HEADING_FRAGMENT = /(?<=\S)#\S.*$/;

/**
 * Tells what a link with the token attributes `href` or `wikiTarget` opens:
 * `{url}`, `{noteLink}` for `resolveNoteLink`, or null for nothing.
 */
export function getLinkAction({href, wikiTarget}) {
  if (wikiTarget) {
    return {noteLink: {wikiTarget}};
  }
  if (OPENABLE_SCHEME.test(href)) {
    // Android matches a scheme in lower case only.
    return {url: href.replace(OPENABLE_SCHEME, scheme => scheme.toLowerCase())};
  }
  const path = decodePercent(getLinkPath(href));
  const isNotePath =
    NOTE_EXTENSION.test(path) || NAME_WITHOUT_EXTENSION.test(path);
  return isNotePath && !isUrl(href) ? {noteLink: {path}} : null;
}

/** Returns the `{title, category}` of `path`, or null outside the notes directory. */
function locatePath(path, category) {
  const segments = resolvePath(category, path.replace(NOTE_EXTENSION, ''));
  if (segments[0] === '..') {
    return null;
  }
  const names = segments.map(sanitizeTitle);
  const title = names.pop();
  return title ? {title, category: names.filter(Boolean).join('/')} : null;
}

/**
 * Returns the locations that a wiki link can mean, most likely first. A location
 * without `category` stands for every category.
 */
function locateWikiTarget(wikiTarget, category) {
  const path = wikiTarget.replace(HEADING_FRAGMENT, '');
  const wholeTitle = {title: sanitizeTitle(wikiTarget)};
  const nearby = locatePath(path, category);
  if (path.includes('/')) {
    const fromRoot = path.startsWith('.') ? nearby : locatePath(path, '');
    return {locations: [fromRoot, nearby, wholeTitle], newLocation: fromRoot};
  }
  const anywhere = nearby && {title: nearby.title};
  return {locations: [wholeTitle, anywhere], newLocation: nearby};
}

function findNote(summaries, location, currentCategory) {
  const foldedTitle = foldText(location.title);
  const candidates = summaries.filter(
    summary =>
      foldText(sanitizeTitle(summary.title)) === foldedTitle &&
      (location.category === undefined ||
        foldText(summary.category) === foldText(location.category)),
  );
  const [bestCandidate] = sortBy(candidates, [
    summary => summary.title !== location.title,
    summary => summary.category !== (location.category ?? currentCategory),
  ]);
  return bestCandidate;
}

/**
 * Resolves a `link` from a note in `category`. Returns the `{localId}` of its
 * target, or the `{title, category}` under which to create a missing one, or
 * null when no note can have that name.
 */
export function resolveNoteLink({link, summaries, category}) {
  const pathLocation = link.path && locatePath(link.path, category);
  const {locations, newLocation} = link.wikiTarget
    ? locateWikiTarget(link.wikiTarget, category)
    : {locations: [pathLocation], newLocation: pathLocation};
  for (const location of locations.filter(Boolean)) {
    const note = findNote(summaries, location, category);
    if (note) {
      return {localId: note.localId};
    }
  }
  return newLocation;
}
