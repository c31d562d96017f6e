// The editor works on text with LF line endings, and applies each edit to the
// note's source text, which keeps its own. React Native passes CR through to
// the native inputs as a character of its own, while a browser removes it.

const LINE_ENDING_PATTERN = /\r\n?|\n/g;

export function normalizeLineEndings(text) {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Returns the line ending for new lines, which is that of the first line. */
export function detectLineEnding(sourceText) {
  return sourceText[sourceText.indexOf('\n') - 1] === '\r' ? '\r\n' : '\n';
}

export function toNormalizedOffset(sourceText, sourceOffset) {
  return normalizeLineEndings(sourceText.slice(0, sourceOffset)).length;
}

/** `text` is the normalised form of `sourceText`, and `offset` is in `text`. */
export function toSourceOffset({sourceText, text}, offset) {
  if (sourceText.length === text.length) {
    return offset;
  }
  let sourceOffset = offset;
  let crlfOffset = sourceText.indexOf('\r\n');
  while (crlfOffset !== -1 && crlfOffset < sourceOffset) {
    sourceOffset += 1;
    crlfOffset = sourceText.indexOf('\r\n', crlfOffset + 2);
  }
  return sourceOffset;
}

// A command on several lines replaces them, so their endings are reused in
// order. The exception is a lone CR that could end up before an LF.
function restoreLineEndings(text, oldEndings, newEnding) {
  const [firstLine, ...otherLines] = text.split('\n');
  const parts = otherLines.map((line, index) => {
    const ending = oldEndings[index] ?? newEnding;
    return ending === '\r' && line === '' ? newEnding : ending + line;
  });
  return firstLine + parts.join('');
}

/** Converts an edit of the normalised `text` to an edit of `sourceText`. */
export function toSourceEdit({sourceText, text}, edit) {
  const start = toSourceOffset({sourceText, text}, edit.start);
  const end =
    edit.end === edit.start
      ? start
      : toSourceOffset({sourceText, text}, edit.end);

  const insertedText = edit.insertedText.includes('\n')
    ? restoreLineEndings(
        edit.insertedText,
        sourceText.slice(start, end).match(LINE_ENDING_PATTERN) ?? [],
        detectLineEnding(sourceText),
      )
    : edit.insertedText;

  // A lone CR that ends up before an LF would become one line ending with it.
  const joinsLineEndings =
    sourceText[start - 1] === '\r' &&
    (insertedText[0] ?? sourceText[end]) === '\n';
  return {
    start,
    end,
    insertedText: joinsLineEndings ? `\n${insertedText}` : insertedText,
  };
}
