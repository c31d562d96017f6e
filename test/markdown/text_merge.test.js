import fc from 'fast-check';
import times from 'lodash/times';
import {mergeTexts} from '../../src/markdown/text_merge';

test.each([
  ['distant changes', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['neighbouring changes', 'a\nb', 'A\nb', 'a\nB', 'A\nB'],
  ['a change and a line after it', 'a', 'A', 'a\nb', 'A\nb'],
  ['a deletion and a change', 'a\nb\nc', 'b\nc', 'a\nb\nC', 'b\nC'],
  ['the same change once', 'a\nb', 'a\nb\nc', 'A\nb\nc', 'A\nb\nc'],
  ['CRLF texts', 'a\r\nb', 'a\r\nB', 'a\r\nb\r\nc', 'a\r\nB\r\nc'],
  ['mixed endings', 'a\r\nb\nc', 'A\r\nb\nc', 'a\r\nb\nC', 'A\r\nb\nC'],
  ['a new final line ending', 'a\nb', 'a\nb\n', 'A\nb', 'A\nb\n'],
  ['to an empty text', 'a', '', 'a', ''],
])('merges %s', (_, baseText, serverText, localText, expected) => {
  expect(mergeTexts({baseText, serverText, localText})).toBe(expected);
});

test.each([
  ['both change a line', 'Meet at 9', 'Meet at 10', 'Meet at 11'],
  ['one deletes a line that the other changes', 'a\nb', 'a', 'a\nB'],
  ['both add lines at one position', 'a\n', 'a\nb\n', 'a\nc\n'],
  ['both delete neighbouring lines', 'a\nb\n', 'a\n', 'b\n'],
  ['a text has too many lines', 'a\n', 'A\n', `a${'\n'.repeat(50001)}`],
])('returns null when %s', (_, baseText, serverText, localText) => {
  expect(mergeTexts({baseText, serverText, localText})).toBeNull();
});

test('merges a note of 10,000 paragraphs', () => {
  const baseText = times(10000, index => `Paragraph ${index}\n\n`).join('');

  const mergedText = mergeTexts({
    baseText,
    serverText: `first\n${baseText}`,
    localText: `${baseText}last`,
  });

  expect(mergedText).toBe(`first\n${baseText}last`);
});

describe('any changes', () => {
  const OPTIONS = {seed: 7, numRuns: 300};
  const baseLines = fc.array(fc.constantFrom('\n', 'a\n', 'b\r\n', 'c\n'));
  const changes = fc.array(
    fc.record({index: fc.nat(10), deleteCount: fc.nat(2), addCount: fc.nat(2)}),
    {maxLength: 3},
  );

  function applyChanges(lines, changeList, side) {
    const result = [...lines];
    changeList.forEach(({index, deleteCount, addCount}, changeIndex) => {
      const addedLines = times(
        addCount,
        lineIndex => `${side} ${changeIndex}.${lineIndex}\n`,
      );
      result.splice(index, deleteCount, ...addedLines);
    });
    return result.join('');
  }

  test('that merge keep the lines that either side added, in order', () => {
    fc.assert(
      fc.property(
        baseLines,
        changes,
        changes,
        (lines, serverChanges, localChanges) => {
          const serverText = applyChanges(lines, serverChanges, 'server');
          const localText = applyChanges(lines, localChanges, 'local');

          const text = mergeTexts({
            baseText: lines.join(''),
            serverText,
            localText,
          });

          fc.pre(text !== null);
          expect(text.match(/^server.*/gm)).toEqual(
            serverText.match(/^server.*/gm),
          );
          expect(text.match(/^local.*/gm)).toEqual(
            localText.match(/^local.*/gm),
          );
        },
      ),
      OPTIONS,
    );
  });

  test("on one side alone merge to that side's bytes", () => {
    const text = fc.string({unit: fc.constantFrom('a', 'b', '\n', '\r\n')});

    fc.assert(
      fc.property(text, text, (baseText, localText) => {
        const mergedText = mergeTexts({
          baseText,
          serverText: baseText,
          localText,
        });

        expect(mergedText).toBe(localText);
      }),
      OPTIONS,
    );
  });
});
