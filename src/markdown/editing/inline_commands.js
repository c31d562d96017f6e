import {
  containsRange,
  findSpansAtCursor,
  findSpansInSegment,
  getContextRange,
  isWordCharacter,
} from './inline_spans';
import {getLineAt, getSelectedSegments} from './lines';
import {
  applyEditAtCursor,
  applyEdits,
  createCursor,
  createDeletion,
  createInsertion,
  mapOffset,
} from './text_edit';

const MARKERS = {bold: '**', italic: '*', code: '`'};

function createUnwrapEdits(span) {
  return [
    createDeletion(span.start, span.contentStart),
    createDeletion(span.contentEnd, span.end),
  ];
}

/** Wraps `range` and the `spans` that overlap it in one pair of markers. */
function createWrapEdits(range, spans, marker) {
  const start = Math.min(range.start, spans[0]?.start ?? range.start);
  const end = spans.reduce((max, span) => Math.max(max, span.end), range.end);
  const unwrapEdits = spans
    .flatMap(createUnwrapEdits)
    .sort((first, second) => first.start - second.start);
  return [
    createInsertion(start, marker),
    ...unwrapEdits,
    createInsertion(end, marker),
  ];
}

/** Returns the word that `offset` is strictly inside, or an empty range. */
function findWordRange(text, line, offset) {
  const range = createCursor(offset);
  const context = getContextRange({line, ...range});
  while (
    range.start > context.start &&
    isWordCharacter(text[range.start - 1])
  ) {
    range.start -= 1;
  }
  while (range.end < context.end && isWordCharacter(text[range.end])) {
    range.end += 1;
  }
  const isInsideWord = range.start < offset && offset < range.end;
  return isInsideWord ? range : createCursor(offset);
}

// A closing marker has no effect after a space, so the space moves behind it.
function moveCursorAfterSpan(text, offset, span) {
  const content = text.slice(span.contentStart, offset);
  const start = span.contentStart + content.trimEnd().length;
  return applyEditAtCursor(text, {
    start,
    end: span.end,
    insertedText: text.slice(offset, span.end) + text.slice(start, offset),
  });
}

function toggleAtCursor(text, cursorOffset, format) {
  const line = getLineAt(text, cursorOffset);
  const offset = Math.max(cursorOffset, line.contentStart);
  const span = findSpansAtCursor(text, line, offset).find(
    candidate => candidate.format === format,
  );
  if (!span) {
    const marker = MARKERS[format];
    const wordRange = findWordRange(text, line, offset);
    return {
      text: applyEdits(text, createWrapEdits(wordRange, [], marker)),
      selection: createCursor(offset + marker.length),
    };
  }

  const isAfterContent =
    /[^\s*_]/.test(text.slice(span.contentStart, offset)) &&
    !/[^*_]/.test(text.slice(offset, span.contentEnd));
  if (isAfterContent) {
    return moveCursorAfterSpan(text, offset, span);
  }
  const edits = createUnwrapEdits(span);
  return {
    text: applyEdits(text, edits),
    selection: createCursor(mapOffset(offset, edits, 'before')),
  };
}

function createToggleEdits(text, segments, format) {
  const targets = segments.map(segment => {
    const spans = findSpansInSegment(text, segment).filter(
      span => span.format === format,
    );
    const content = trimMarkers(text, segment);
    const enclosingSpan = spans.find(span => containsRange(span, content));
    return {segment, spans, enclosingSpan};
  });
  const plainTargets = targets.filter(target => !target.enclosingSpan);
  if (plainTargets.length === 0) {
    return targets.flatMap(target => createUnwrapEdits(target.enclosingSpan));
  }
  return plainTargets.flatMap(({segment, spans}) =>
    createWrapEdits(segment, spans, MARKERS[format]),
  );
}

// A selection of `***text***` is bold, although it extends beyond the bold span.
function trimMarkers(text, range) {
  let {start, end} = range;
  while (start < end && '*_'.includes(text[start])) {
    start += 1;
  }
  while (start < end && '*_'.includes(text[end - 1])) {
    end -= 1;
  }
  return {start, end};
}

/**
 * Toggles 'bold', 'italic' or 'code' on each selected line. Without a selection
 * it acts on the word or span around the cursor; at the end of a span it moves
 * the cursor out, so that typing continues unformatted.
 */
export function toggleInlineFormat({text, selection}, format) {
  const segments = getSelectedSegments({text, selection});
  if (segments.length === 0) {
    return toggleAtCursor(text, selection.start, format);
  }
  const edits = createToggleEdits(text, segments, format);
  const start = mapOffset(segments[0].start, edits, 'after');
  const end = mapOffset(segments.at(-1).end, edits, 'before');
  return {
    text: applyEdits(text, edits),
    selection: {start, end: Math.max(start, end)},
  };
}
