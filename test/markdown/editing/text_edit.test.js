import fc from 'fast-check';
import {applyEdits, findEdit} from '../../../src/markdown/editing/text_edit';

test('finds an edit that turns any text into any other', () => {
  const text = fc.string({unit: fc.constantFrom('a', '\n', '🌱', '🌲')});

  fc.assert(
    fc.property(text, text, fc.nat(), (oldText, newText, number) => {
      const edit = findEdit(oldText, newText, number % (oldText.length + 1));

      expect(applyEdits(oldText, [edit])).toBe(newText);
    }),
    {seed: 5, numRuns: 300},
  );
});

test.each([
  ['high', '\u{1F331}', '\u{1F332}'],
  ['low', '\u{1F331}', '\u{1F731}'],
])(
  'replaces a whole pair that keeps its %s surrogate',
  (_, oldText, newText) => {
    expect(findEdit(oldText, newText, 0)).toEqual({
      start: 0,
      end: 2,
      insertedText: newText,
    });
  },
);

test('places an insertion among repeated characters at the cursor', () => {
  expect(findEdit('aaa', 'aaaa', 2)).toMatchObject({start: 2, end: 2});
});

test('places a deletion among repeated characters before the cursor', () => {
  expect(findEdit('aaa', 'aa', 2)).toMatchObject({start: 1, end: 2});
});
