import {getUtf8ByteCount, normalizeContent} from './note_text';

const MAX_NAME_BYTES = 250;
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTER = /[*|/\\:"<>?\u0000-\u001f]/;
// The server reserves these extensions for partial uploads.
const RESERVED_SUFFIX = /\.(?:part|filepart)$/i;

/** Tells whether `path` is `ancestorPath` or one of its sub-categories. */
export function isInCategory(path, ancestorPath) {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

export function replaceCategoryPrefix(path, oldPath, newPath) {
  return isInCategory(path, oldPath)
    ? newPath + path.slice(oldPath.length)
    : path;
}

export function joinCategoryPath(parentPath, name) {
  return parentPath ? `${parentPath}/${name}` : name;
}

export function getParentPath(path) {
  return path.split('/').slice(0, -1).join('/');
}

export function getCategoryName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function normalizeCategoryName(text) {
  return normalizeContent(text).trim().normalize('NFC');
}

/** Returns why the server would not keep the name `text`, or null. */
export function validateCategoryName(text) {
  const name = normalizeCategoryName(text);
  if (name === '') {
    return {code: 'empty'};
  }
  const invalidMatch = INVALID_CHARACTER.exec(name);
  if (invalidMatch) {
    return {code: 'invalidCharacter', character: invalidMatch[0]};
  }
  if (name.startsWith('.')) {
    return {code: 'leadingDot'};
  }
  if (RESERVED_SUFFIX.test(name)) {
    return {code: 'reservedSuffix'};
  }
  return getUtf8ByteCount(name) > MAX_NAME_BYTES ? {code: 'tooLong'} : null;
}

/** Returns the top-level nodes. A node's `noteCount` includes its children. */
export function buildCategoryTree(summaries, localCategories) {
  const root = {children: []};
  const nodesByPath = new Map([['', root]]);

  function addPath(path, noteCount) {
    if (path === '') {
      return root;
    }
    const parent = addPath(getParentPath(path), noteCount);
    if (!nodesByPath.has(path)) {
      const name = getCategoryName(path);
      nodesByPath.set(path, {path, name, noteCount: 0, children: []});
      parent.children.push(nodesByPath.get(path));
    }
    const node = nodesByPath.get(path);
    node.noteCount += noteCount;
    return node;
  }

  const noteCounts = new Map();
  summaries.forEach(({category}) =>
    noteCounts.set(category, (noteCounts.get(category) ?? 0) + 1),
  );
  noteCounts.forEach((count, path) => addPath(path, count));
  localCategories.forEach(path => addPath(path, 0));
  const collator = new Intl.Collator(undefined, {numeric: true});
  nodesByPath.forEach(node =>
    node.children.sort((a, b) => collator.compare(a.name, b.name)),
  );
  return root.children;
}
