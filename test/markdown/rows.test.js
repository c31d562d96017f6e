import {parseRowContent} from '../../src/markdown/row_content';
import {findRowIndex, parseRows} from '../../src/markdown/rows';

const NOTE =
  '---\ndraft: true\n---\n# Plan\n\nOne\ntwo\n\n- [x] a\n  - b\n\n> c\n\n***\n```\ncode\n```\n| d | e |\n|-|-|\n| f | g |\n';

function getTexts(content, title) {
  return parseRows(content, title).map(row => parseRowContent(row).text);
}

test('makes a row of each block and list item', () => {
  expect(parseRows(NOTE).map(({type}) => type)).toEqual([
    'frontMatter',
    'heading',
    'paragraph',
    'paragraph',
    'paragraph',
    'paragraph',
    'divider',
    'code',
    'table',
  ]);
});

describe.each([
  ['LF', NOTE],
  ['CRLF', NOTE.replaceAll('\n', '\r\n')],
  ['CR', NOTE.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${NOTE}`],
])('a note with %s', (_, content) => {
  test('displays its text without marks', () => {
    expect(getTexts(content)).toEqual([
      'draft: true',
      'Plan',
      'One\ntwo',
      'a',
      'b',
      'c',
      '',
      'code',
      'd\ne\nf\ng',
    ]);
  });

  test('has rows at the offsets of their source lines', () => {
    const [, ...rows] = parseRows(content);

    const rowStarts = rows.map(({offset}) => content.slice(offset, offset + 3));

    expect(rowStarts).toEqual([
      '# P',
      'One',
      '- [',
      '  -',
      '> c',
      '***',
      '```',
      '| d',
    ]);
  });
});

test.each([
  ['raw HTML', '<b>bold</b> <script>x</script>'],
  ['typographic sequences', '"a" -- (c) ...'],
  ['an unclosed note link', '[[Plan'],
])('displays %s as typed', (_, content) => {
  expect(getTexts(content)).toEqual([content]);
});

test.each([
  ['ref-*42*', '# Bread', ['ref-*42*', 'Bread']],
  ['Bread (2)', '# Bread', ['Bread']],
  ['New note', '', ['New note']],
])(
  'adds the title %j only when %j does not say it',
  (title, content, expected) => {
    expect(getTexts(content, title)).toEqual(expected);
  },
);

test('accepts a non-breaking space after a mark, and keeps one in the text', () => {
  const content = '#\u00a0Run\n-\u00a0[\u00a0]\u00a010\u00a0km\n\n>\u00a0Go';

  expect(getTexts(content)).toEqual(['Run', '10\u00a0km', 'Go']);
});

test('keeps a row for an empty list item', () => {
  expect(getTexts('- a\n-\n- b')).toEqual(['a', '', 'b']);
});

test('displays the address of a link that holds only an image', () => {
  expect(getTexts('[![](a.png)](https://example.com)')).toEqual([
    'https://example.com',
  ]);
});

test('gives a whole list the direction of its first item', () => {
  const rows = parseRows('- [x] חלב\n- Wi-Fi\n\nText مرحبا\n\n12 مرحبا');

  expect(rows.map(row => row.isRightToLeft)).toEqual([true, true, false, true]);
});

describe('long blocks', () => {
  test('makes a row of each of 10,000 nested items', () => {
    expect(parseRows(`- list\n${'  - [ ] item\n'.repeat(10000)}`)).toHaveLength(
      10001,
    );
  });

  test.each([
    ['words', 'word '.repeat(20000)],
    ['lines', 'line\n'.repeat(20000)],
    ['emoji', `a${'🌱'.repeat(20000)}`],
  ])('divides a paragraph of %s without losing text', (_, content) => {
    const texts = getTexts(content);

    expect(texts.length).toBeGreaterThan(10);
    expect(
      texts
        .map(text => text.toWellFormed())
        .join('')
        .replace(/\s/g, ''),
    ).toBe(content.replace(/\s/g, ''));
  });

  test('divides a paragraph outside emphasis, code and links', () => {
    const content = 'a **b c d** [e f g](h "i j") `k l` _m n_ [[o p]] '.repeat(
      2000,
    );

    expect(
      getTexts(content)
        .join('')
        .search(/[*[\]`_]/),
    ).toBe(-1);
  });

  test('keeps an embedded image in one row', () => {
    const content = `![A scan](data:image/png;base64,${'A'.repeat(50000)})`;

    expect(getTexts(content)).toEqual(['']);
  });

  test('gives all chunks of a table the same column widths', () => {
    const rows = parseRows(`| a |\n|-|\n${'| b |\n'.repeat(60)}| longest |`);

    expect(rows.map(row => row.columnWidths)).toEqual([[7], [7]]);
  });

  test('starts a chunk of a paragraph at its source offset', () => {
    const content = Array.from(
      {length: 30},
      (_, index) => `line ${index}`,
    ).join('\r\n');

    expect(parseRows(content)[1].offset).toBe(content.indexOf('line 20'));
  });
});

test.each([
  [0, 0],
  [4, 0],
  [5, 2],
  [99, 2],
])('finds offset %i in row %i', (offset, expected) => {
  expect(findRowIndex(parseRows('one\n\ntwo', 'Title'), offset)).toBe(expected);
});
