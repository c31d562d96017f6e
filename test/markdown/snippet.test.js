import {createSnippet} from '../../src/markdown/snippet';

test.each([
  [
    'keeps a line whose match is visible',
    'Intro\n- [ ] Draft the **plan** today',
    'plan',
    'Draft the plan today',
  ],
  [
    'cuts at a word before a late match',
    'We agreed to move the capacity planning to Thursday',
    'plan',
    '…the capacity planning to Thursday',
  ],
  [
    'keeps half as many wide characters',
    `${'あ'.repeat(20)}東京へ`,
    '東京',
    `…${'あ'.repeat(7)}東京へ`,
  ],
  ['keeps the original spelling', 'Große Straße', 'strasse', 'Große Straße'],
  ['keeps marks inside code', '```\n# plan *b*\n```', 'plan', '# plan *b*'],
  [
    'skips a match in a link destination',
    '[Docs](https://example.com/plan)\nThe plan',
    'plan',
    'The plan',
  ],
  ['returns null without a match', 'Groceries', 'plan', null],
])('%s', (_, content, word, expected) => {
  expect(createSnippet(content, [word])).toBe(expected);
});

test('skips the line that repeats a matching title', () => {
  const content = '# Release plan\nThe plan is late';

  expect(createSnippet(content, ['plan'], 'Release plan')).toBe(
    'The plan is late',
  );
});

test('finds a match in a first line after the end of the title', () => {
  const content = `${'word '.repeat(40)}needle`;

  const snippet = createSnippet(content, ['needle'], content.slice(0, 99));

  expect(snippet).toBe('…word word needle');
});

test('finds a match at the end of a long paragraph', () => {
  const content = `${'**wörd** '.repeat(20000)}the needle`;

  expect(createSnippet(content, ['needle'])).toBe('…wörd the needle');
});
