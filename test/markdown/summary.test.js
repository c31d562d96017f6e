import {summarizeContent} from '../../src/markdown/summary';

test.each([
  [
    'the line after the title',
    'Groceries',
    '# Groceries\n\n- [x] **Oat** milk',
    'Oat milk',
  ],
  ['the first line under another title', 'ref-0042', '# Bread\nflour', 'Bread'],
  ['the line after a sanitised title', 'Plan B (2)', 'Plan: B\nWalk', 'Walk'],
  [
    'the second line of a conflict copy',
    'Plan (conflict copy)',
    'Plan\nWalk',
    'Walk',
  ],
  [
    'the text after an underline and an image',
    'Plan',
    'Plan\n====\n![](a.png)\nWalk',
    'Walk',
  ],
  [
    'the text after front matter',
    'Plan',
    '---\r\ntags: [a]\r\n---\r\nWalk',
    'Walk',
  ],
  ['nothing when there is only the title', 'Plan', '# Plan\n', ''],
])('uses as the excerpt %s', (_, title, content, expected) => {
  expect(summarizeContent({title, content}).excerpt).toBe(expected);
});

test('limits the excerpt of a long paragraph', () => {
  const content = `Plan\n${'word '.repeat(100000)}`;

  expect(summarizeContent({title: 'Plan', content}).excerpt).toHaveLength(140);
});

test('counts the checkboxes', () => {
  const summary = summarizeContent({
    title: 'List',
    content: '- [x] a\n- [ ] b',
  });

  expect(summary).toMatchObject({checkedCount: 1, checkboxCount: 2});
});
