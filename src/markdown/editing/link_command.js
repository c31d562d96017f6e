import {findSpansAtCursor, findSpansInSegment} from './inline_spans';
import {getLineAt, getSelectedSegments} from './lines';
import {
  applyEditAtCursor,
  applyEdits,
  createCursor,
  mapOffset,
} from './text_edit';

const URL_PATTERN = /^(?:https?:\/\/|mailto:|tel:)\S+$/i;

function getLinkParts(text, span) {
  const urlStart = span.contentEnd + ']('.length;
  const urlEnd = span.end - ')'.length;
  return {
    label: text.slice(span.contentStart, span.contentEnd),
    url: text.slice(urlStart, urlEnd),
    urlStart,
    urlEnd,
  };
}

function createUnlinkEdit(text, span) {
  const {label, url} = getLinkParts(text, span);
  return {start: span.start, end: span.end, insertedText: label || url};
}

/** Leaves the cursor in the empty part of the first link. */
function addLinks(text, ranges) {
  const edits = ranges.map(({start, end}) => {
    const content = text.slice(start, end);
    const isUrl = URL_PATTERN.test(content);
    return {
      start,
      end,
      insertedText: isUrl ? `[](${content})` : `[${content}]()`,
    };
  });
  const [{start, insertedText}] = edits;
  const cursorIndex = insertedText.startsWith('[]')
    ? '['.length
    : insertedText.length - ')'.length;
  return {
    text: applyEdits(text, edits),
    selection: createCursor(start + cursorIndex),
  };
}

function toggleLinkAtCursor(text, cursorOffset) {
  const line = getLineAt(text, cursorOffset);
  const offset = Math.max(cursorOffset, line.contentStart);
  const span = findSpansAtCursor(text, line, offset).find(isLink);
  if (!span) {
    return addLinks(text, [createCursor(offset)]);
  }
  const {label, url, urlStart, urlEnd} = getLinkParts(text, span);
  if (label && offset === span.contentEnd) {
    return {text, selection: createCursor(url ? span.end : urlStart)};
  }
  if (url && offset === urlEnd) {
    return {text, selection: createCursor(span.end)};
  }
  return applyEditAtCursor(text, createUnlinkEdit(text, span));
}

function isLink(span) {
  return span.format === 'link';
}

/**
 * Removes the links in the selection, or makes each selected line a link. At
 * the end of a link's label or URL it moves the cursor to what is typed next.
 */
export function toggleLink({text, selection}) {
  const segments = getSelectedSegments({text, selection});
  if (segments.length === 0) {
    return toggleLinkAtCursor(text, selection.start);
  }
  const edits = segments
    .flatMap(segment => findSpansInSegment(text, segment).filter(isLink))
    .map(span => createUnlinkEdit(text, span));
  if (edits.length === 0) {
    return addLinks(text, segments);
  }
  return {
    text: applyEdits(text, edits),
    selection: {
      start: mapOffset(selection.start, edits, 'before'),
      end: mapOffset(selection.end, edits, 'after'),
    },
  };
}
