import fc from 'fast-check';
import {
  countCheckboxes,
  toggleCheckbox,
  uncheckAll,
} from '../../src/markdown/checkboxes';
import {parseRows} from '../../src/markdown/rows';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 300};

const lines = fc
  .tuple(
    fc.constantFrom('', '', '  ', '\t', '> ', '- ', '\ufeff'),
    fc.constantFrom(
      '- [ ] a',
      '* [x] 🌱 [ ]',
      '1. [X] b',
      '- [\u00a0] c',
      '- [ ]',
      '-',
      '[x] d',
      '```',
      '---',
      'key: [x]',
      '',
    ),
    fc.constantFrom('\n', '\r\n', '\r'),
  )
  .map(parts => parts.join(''));
const contents = fc.array(lines).map(parts => parts.join(''));

function getCheckboxes(content) {
  return parseRows(content)
    .filter(row => row.hasCheckbox)
    .map(row => row.containers.at(-1).checkbox);
}

test.each([
  ['- [ ] a\n  + [x] b\n1) [X] c\n> - [ ] d', 4],
  ['-\t[\u00a0]\u00a0a', 1],
  ['- [ ]', 1],
  ['```\n- [ ] a\n```', 0],
  ['```\n\na\n\n- [ ] b\n\n```\n\nc\n\n- [ ] d', 1],
  ['- a\n\n    - [ ] b\n\nc\n\n    - [ ] d', 1],
  ['    - [ ] a', 0],
  ['---\ntasks:\n- [ ] a\n---', 0],
  ['[ ] a\n- b [ ] c\n- [x](https://example.com)\n- \\[ ] d', 0],
])('counts the checkboxes in %j', (content, expected) => {
  expect(countCheckboxes(content).checkboxCount).toBe(expected);
});

test('counts the same checkboxes that the preview shows', () => {
  const property = fc.property(contents, content => {
    const checkboxes = getCheckboxes(content);

    expect(countCheckboxes(content)).toEqual({
      checkboxCount: checkboxes.length,
      checkedCount: checkboxes.filter(({isChecked}) => isChecked).length,
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

describe('toggleCheckbox', () => {
  test('changes exactly one character', () => {
    const property = fc.property(contents, content => {
      for (const {offset, isChecked} of getCheckboxes(content)) {
        const expected = content.split('');
        expected[offset] = isChecked ? ' ' : 'x';

        expect(toggleCheckbox(content, offset)).toBe(expected.join(''));
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('inverts that checkbox and no other', () => {
    const property = fc.property(contents, content => {
      const checkboxes = getCheckboxes(content);
      checkboxes.forEach(({offset, isChecked}, index) => {
        const expected = checkboxes.with(index, {
          offset,
          isChecked: !isChecked,
        });

        expect(getCheckboxes(toggleCheckbox(content, offset))).toEqual(
          expected,
        );
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('ignores an offset that is no longer inside a checkbox', () => {
    expect(toggleCheckbox('New first line\n- [ ] a', 3)).toBe(
      'New first line\n- [ ] a',
    );
  });
});

test('unchecks every checkbox, and keeps code and line endings', () => {
  const content = '- [x] a [x]  \r\n\t- [X] b\r```\n- [x] c\n```';

  expect(uncheckAll(content)).toBe(
    '- [ ] a [x]  \r\n\t- [ ] b\r```\n- [x] c\n```',
  );
});
