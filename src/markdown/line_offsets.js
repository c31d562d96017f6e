/** Returns the offset at which each line of `content` starts. */
export function getLineOffsets(content) {
  const lineBreak = /\r\n?|\n/g;
  const offsets = [0];
  while (lineBreak.test(content)) {
    offsets.push(lineBreak.lastIndex);
  }
  return offsets;
}
