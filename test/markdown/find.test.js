import {findMatches} from '../../src/markdown/find';
import {parseRowContent} from '../../src/markdown/row_content';
import {parseRows} from '../../src/markdown/rows';

test.each([
  [
    'a word across emphasis',
    'un**believ**able',
    'unbelievable',
    ['unbelievable'],
  ],
  [
    'text in every kind of block',
    '# Tea\n- TEA\n```\ntea\n```\n| téa |\n|-|',
    'tea',
    ['Tea', 'TEA', 'tea', 'téa'],
  ],
  [
    'a phrase, and not its words elsewhere',
    'night train, day train',
    'night train',
    ['night train'],
  ],
  [
    'the words of a phrase that does not occur',
    'train by night',
    'night train',
    ['train', 'night'],
  ],
  ['nothing when one word is missing', 'train by day', 'night train', []],
  ['nothing in marks', '- [x] **a**', 'x', []],
  ['nothing in a link destination', '[a](https://example.com)', 'example', []],
  ['nothing across table cells', '| a | b |\n|-|-|', 'ab', []],
  ['nothing for a blank query', 'a b', ' ', []],
])('finds %s', (_, content, query, expected) => {
  const rows = parseRows(content);

  const matches = findMatches(rows, query);

  const matchedTexts = matches.map(({rowIndex, start, end}) =>
    parseRowContent(rows[rowIndex]).text.slice(start, end),
  );
  expect(matchedTexts).toEqual(expected);
});
