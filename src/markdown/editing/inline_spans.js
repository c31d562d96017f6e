// A span is {format, start, contentStart, contentEnd, end}. This scanner
// approximates CommonMark, because markdown-it reports no inline offsets and
// the toolbar needs the spans at the cursor after every keystroke.

// Characters scanned on each side of a range, which bounds the work on a long line.
const CONTEXT_LENGTH = 1000;
const MAX_NESTING_DEPTH = 8;

// An escape, a code span, a link or image, or a run of emphasis markers. The lazy
// quantifier is bounded because Hermes scans to its maximum before it matches.
const TOKEN_PATTERN =
  /\\.|(`{1,3}).{1,1000}?\1|(!?)\[([^[\]]*)\]\((?:[^()]*\([^()]*\))?[^()]*\)|(\*{1,6}|_{1,6})/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;

export function isWordCharacter(character = '') {
  return WORD_CHARACTER_PATTERN.test(character);
}

function createSpan(format, contentStart, contentEnd, markerLength) {
  return {
    format,
    start: contentStart - markerLength,
    contentStart,
    contentEnd,
    end: contentEnd + markerLength,
  };
}

function createDelimiterRun(match, start) {
  const [marker] = match;
  const before = match.input[match.index - 1] ?? ' ';
  const after = match.input[match.index + marker.length] ?? ' ';
  const isUnderscore = marker[0] === '_';
  return {
    character: marker[0],
    length: marker.length,
    start,
    end: start + marker.length,
    canOpen: after.trim() !== '' && !(isUnderscore && isWordCharacter(before)),
    canClose: before.trim() !== '' && !(isUnderscore && isWordCharacter(after)),
  };
}

function canPairRuns(opener, closer) {
  // In `**a*b`, the single `*` opens italic and does not close half of `**`.
  const isAmbiguous =
    (opener.canClose || closer.canOpen) && opener.length + closer.length === 3;
  return opener.character === closer.character && !isAmbiguous;
}

function countUnpairedMarkers(run) {
  return run.end - run.start;
}

/** Pairs `closer` with `openers`, innermost first, and consumes their markers. */
function closeEmphasis(openers, closer) {
  const spans = [];
  for (const opener of openers.filter(run => canPairRuns(run, closer))) {
    const runs = [opener, closer];
    while (runs.every(run => countUnpairedMarkers(run) > 0)) {
      const span = runs.every(run => countUnpairedMarkers(run) > 1)
        ? createSpan('bold', opener.end, closer.start, 2)
        : createSpan('italic', opener.end, closer.start, 1);
      spans.push(span);
      opener.end = span.start;
      closer.start = span.end;
    }
  }
  return spans;
}

function scanSpans(fragment, fragmentStart) {
  const spans = [];
  let openers = [];
  for (const match of fragment.matchAll(TOKEN_PATTERN)) {
    const [token, backticks, imageMark, label, delimiters] = match;
    const start = fragmentStart + match.index;
    const end = start + token.length;
    if (backticks) {
      const {length} = backticks;
      spans.push(createSpan('code', start + length, end - length, length));
    } else if (label !== undefined && !imageMark) {
      const contentStart = start + 1;
      const contentEnd = contentStart + label.length;
      spans.push({format: 'link', start, contentStart, contentEnd, end});
    } else if (delimiters) {
      const run = createDelimiterRun(match, start);
      if (run.canClose) {
        spans.push(...closeEmphasis(openers, run));
      }
      openers = (run.canOpen ? [run, ...openers] : openers)
        .filter(opener => countUnpairedMarkers(opener) > 0)
        .slice(0, MAX_NESTING_DEPTH);
    }
  }
  return spans;
}

/** Returns the part of `line` that is scanned for the range [start, end). */
export function getContextRange({line, start, end}) {
  return {
    start: Math.max(line.start, start - CONTEXT_LENGTH),
    end: Math.min(line.end, end + CONTEXT_LENGTH),
  };
}

/** Returns the spans that overlap `segment` ({line, start, end}), by offset. */
export function findSpansInSegment(text, segment) {
  const {start, end} = getContextRange(segment);
  return scanSpans(text.slice(start, end), start)
    .filter(span => span.start < segment.end && span.end > segment.start)
    .sort((first, second) => first.start - second.start);
}

/** Returns the spans that enclose the cursor at `offset` in `line`. */
export function findSpansAtCursor(text, line, offset) {
  const {start, end} = getContextRange({line, start: offset, end: offset});
  // Scanning as if a letter were typed at the cursor also finds the spans that
  // are still being written, such as `**|**` and `**two |**`.
  const fragment = `${text.slice(start, offset)}x${text.slice(offset, end)}`;
  return scanSpans(fragment, start)
    .filter(span => span.contentStart <= offset && offset < span.end)
    .map(span => ({
      ...span,
      contentEnd: span.contentEnd - (span.contentEnd > offset ? 1 : 0),
      end: span.end - 1,
    }));
}

export function containsRange(outerRange, innerRange) {
  return (
    outerRange.start <= innerRange.start && innerRange.end <= outerRange.end
  );
}
