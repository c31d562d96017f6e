// An edit is {start, end, insertedText}: it replaces the range [start, end).
// An editor state is {text, selection: {start, end}}, with LF line endings.

export function createCursor(offset) {
  return {start: offset, end: offset};
}

export function createInsertion(offset, insertedText) {
  return {start: offset, end: offset, insertedText};
}

export function createDeletion(start, end) {
  return {start, end, insertedText: ''};
}

export function isInsideSurrogatePair(text, offset) {
  return text.codePointAt(offset - 1) > 0xffff;
}

/** `edits` must be sorted by offset and must not overlap. */
export function applyEdits(text, edits) {
  const parts = [];
  let offset = 0;
  for (const edit of edits) {
    parts.push(text.slice(offset, edit.start), edit.insertedText);
    offset = edit.end;
  }
  parts.push(text.slice(offset));
  return parts.join('');
}

/** Returns the state after `edit`, with the cursor after the inserted text. */
export function applyEditAtCursor(text, edit) {
  return {
    text: applyEdits(text, [edit]),
    selection: createCursor(edit.start + edit.insertedText.length),
  };
}

/**
 * Returns the position of `offset` after `edits`. `bias` ('before' or 'after')
 * selects the side of text that is inserted at `offset` or replaces it.
 */
export function mapOffset(offset, edits, bias) {
  let shift = 0;
  let sourceOffset = offset;
  for (const {start, end, insertedText} of edits) {
    if (start > offset || (start === offset && bias === 'before')) {
      break;
    }
    if (offset < end && bias === 'before') {
      return start + shift;
    }
    sourceOffset = Math.max(offset, end);
    shift += insertedText.length - (end - start);
  }
  return sourceOffset + shift;
}

// Bisection keeps the comparison in native code. A loop over the characters of
// a 1 MB note takes longer than a frame on Hermes.
function findMatchLength(maxLength, isRangeEqual) {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isRangeEqual(low, middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function sliceFromEnd(text, from, to) {
  return text.slice(text.length - to, text.length - from);
}

/**
 * Returns the smallest edit of whole code points that turns `oldText` into
 * `newText`. In repeated characters several edits fit: the one that ends at
 * `cursorOffset` in `oldText` is preferred, and otherwise the first.
 */
export function findEdit(oldText, newText, cursorOffset) {
  const maxLength = Math.min(oldText.length, newText.length);
  const maxPrefixLength = findMatchLength(
    maxLength,
    (from, to) => oldText.slice(from, to) === newText.slice(from, to),
  );
  const maxSuffixLength = findMatchLength(
    maxLength,
    (from, to) =>
      sliceFromEnd(oldText, from, to) === sliceFromEnd(newText, from, to),
  );

  const lengthAfterCursor = oldText.length - cursorOffset;
  const canEndAtCursor =
    lengthAfterCursor <= maxSuffixLength &&
    maxPrefixLength + lengthAfterCursor >= maxLength;
  const suffixLength = canEndAtCursor ? lengthAfterCursor : maxSuffixLength;

  let start = Math.min(maxPrefixLength, maxLength - suffixLength);
  let end = oldText.length - suffixLength;
  if (isInsideSurrogatePair(oldText, start)) {
    start -= 1;
  }
  if (isInsideSurrogatePair(oldText, end)) {
    end += 1;
  }
  const newEnd = end + newText.length - oldText.length;
  return {start, end, insertedText: newText.slice(start, newEnd)};
}
