import fc from 'fast-check';
import {
  createConflictCopyTitle,
  deriveTitle,
  getBaseTitle,
  getTitleAfterEdit,
  isTitleDerived,
  sanitizeTitle,
} from '../../src/markdown/title';

describe('deriveTitle', () => {
  test.each([
    ['', 'New note'],
    [' \n\t\n', 'New note'],
    ['# ', 'New note'],
    ['- [ ] ', 'New note'],
    ['\n\n## Groceries ##\nmilk', 'Groceries'],
    ['> - [x] **Buy** _oat_ ~~cow~~ `milk`', 'Buy oat cow milk'],
    ['[Docs](https://example.com) and [[Plan|the plan]]', 'Docs and the plan'],
    ['---\ndraft: true\n---\n# Turning the heap', 'Turning the heap'],
    ['---\nBetween dividers\n---\nText', 'Between dividers'],
    ['* * *\n![Sea](sea.png)\nHoliday', 'Holiday'],
    ['![Sea][1]\n\n[1]: sea.png\n\nHoliday', 'Holiday'],
    ['```sh\n# install\n```', '# install'],
    ['| Step | Date |\n|---|---|', 'Step Date'],
    ['\ufeff#\tBread\r\nflour', 'Bread'],
    ['Bread\rflour', 'Bread'],
    ['Rye\u00a0\tbread\u0000', 'Rye bread'],
    ['Cafe\u0301 &amp; bar', 'Café & bar'],
  ])('reads %j as %j', (content, expected) => {
    expect(deriveTitle(content)).toBe(expected);
  });

  test.each([
    'C# notes',
    '#hashtag',
    '2 * 3 * 4',
    'snake_case_name',
    '-5 °C',
    '3.5 inch',
    '[draft] a <b>',
    '[x] marks the spot',
  ])('keeps the marks in %j', content => {
    expect(deriveTitle(content)).toBe(content);
  });

  test('skips an embedded image of any length', () => {
    const content = `![](data:image/png;base64,${'A'.repeat(50000)})\nScan`;

    expect(deriveTitle(content)).toBe('Scan');
  });

  test('cuts at 100 code points without splitting a surrogate pair', () => {
    const letters = 'a'.repeat(99);

    expect(deriveTitle(`${letters}🌱🌱`)).toBe(`${letters}🌱`);
  });

  test('cuts at 200 bytes', () => {
    expect(deriveTitle('語'.repeat(90))).toBe('語'.repeat(66));
  });
});

describe('isTitleDerived', () => {
  test.each([
    ['Bread', '# Bread', true],
    ['Bread (2)', '# Bread', true],
    ['Bread (3)', '# Bread (2)', true],
    ['Plan ab', 'Plan: a/b?', true],
    ['Tea  coffee', 'Tea / coffee', true],
    ['New note (4)', 'Anything', true],
    ['ref-0042', '# Bread', false],
    ['Bread', '# Bread rolls', false],
    ['Bread (conflict copy)', '# Bread', false],
    ['Shopping', '', false],
  ])('for title %j and content %j is %s', (title, content, expected) => {
    expect(isTitleDerived(title, content)).toBe(expected);
  });

  test('accepts a title that the server cut to fit its number', () => {
    expect(isTitleDerived(`${'a'.repeat(96)} (2)`, 'a'.repeat(150))).toBe(true);
  });

  test('accepts a title over 200 bytes from another client', () => {
    expect(isTitleDerived('語'.repeat(80), '語'.repeat(80))).toBe(true);
  });

  test('accepts every derived title after the server sanitises it', () => {
    const contents = fc.string({unit: 'grapheme', maxLength: 150, size: 'max'});
    const property = fc.property(contents, content =>
      isTitleDerived(sanitizeTitle(deriveTitle(content)), content),
    );

    fc.assert(property, {seed: 1, numRuns: 300});
  });
});

describe('getTitleAfterEdit', () => {
  test.each([
    ['follows the first line', 'P', 'P', 'Paint colours', 'Paint colours'],
    ['replaces the placeholder', 'New note', '', '# Seeds', 'Seeds'],
    [
      'keeps its number while the first line is unchanged',
      'Seeds (2)',
      'Seeds',
      '# Seeds\nbasil',
      'Seeds (2)',
    ],
    [
      'keeps a given title when a checkbox is toggled',
      'ref-0042',
      '# Bread\n- [ ] flour',
      '# Bread\n- [x] flour',
      'ref-0042',
    ],
    [
      'keeps a given title when the first line changes',
      'ref-0042',
      '# Bread',
      '# Rolls',
      'ref-0042',
    ],
  ])('%s', (_, title, oldContent, newContent, expected) => {
    expect(getTitleAfterEdit({title, oldContent, newContent})).toBe(expected);
  });
});

test.each([
  [' ..a*|/\\:"<>?b ', 'ab'],
  ['???', ''],
  ['one\ntwo', 'one two'],
])('sanitises the title %j to %j', (text, expected) => {
  expect(sanitizeTitle(text)).toBe(expected);
});

describe('conflict copy titles', () => {
  test('appends the suffix', () => {
    expect(createConflictCopyTitle('Plan')).toBe('Plan (conflict copy)');
  });

  test('leaves room for the suffix and a number within 100 code points', () => {
    expect(`${createConflictCopyTitle('a'.repeat(100))} (99)`).toHaveLength(
      100,
    );
  });

  test.each(['Diary', 'Diary (2)', 'a: '.repeat(33), '語'.repeat(66)])(
    'gives %j and its numbered copy the same base title',
    title => {
      const copyTitle = `${createConflictCopyTitle(title)} (2)`;

      expect(getBaseTitle(copyTitle)).toBe(getBaseTitle(title));
    },
  );
});
