import fc from 'fast-check';
import times from 'lodash/times';
import {compareTexts} from '../../src/markdown/comparison';

const ROW_PREFIXES = {unchanged: ' ', server: '-', local: '+'};

function formatRows(rows) {
  return rows.map(row =>
    row.type === 'collapsed'
      ? row.lineCount
      : ROW_PREFIXES[row.type] + row.text,
  );
}

function getChangedWords({text, changedRanges}) {
  return changedRanges.map(({start, end}) => text.slice(start, end));
}

/** Returns one side's lines, with a wildcard for each collapsed line. */
function getSideLines(rows, otherType) {
  return rows
    .filter(row => row.type !== otherType)
    .flatMap(row => row.text ?? times(row.lineCount, () => expect.any(String)));
}

test('lists server lines before the local lines that replace them', () => {
  const rows = compareTexts({serverText: 'a\nb\nc', localText: 'a\nB\nc\nd'});

  expect(formatRows(rows)).toEqual([' a', '-b', '+B', ' c', '+d']);
});

test('ignores line endings', () => {
  const rows = compareTexts({serverText: 'a\r\nb\r\n', localText: 'a\nc'});

  expect(formatRows(rows)).toEqual([' a', '-b', '+c']);
});

test('compares with an empty text', () => {
  const rows = compareTexts({serverText: '', localText: 'a'});

  expect(formatRows(rows)).toEqual(['+a']);
});

test('collapses unchanged lines before and after a change', () => {
  const serverText = times(11).join('\n');

  const rows = compareTexts({
    serverText,
    localText: serverText.replace('5', 'x'),
  });

  expect(formatRows(rows)).toEqual([3, ' 3', ' 4', '-5', '+x', ' 6', ' 7', 3]);
});

test('collapses unchanged lines between changes', () => {
  const serverText = times(7).join('\n');

  const rows = compareTexts({serverText, localText: `a\n${serverText}\nb`});

  expect(formatRows(rows)).toEqual(['+a', ' 0', ' 1', 3, ' 5', ' 6', '+b']);
});

test.each([
  ['Meet at 10 today', 'Meet at 11 today', [['10'], ['11']]],
  ['- [ ] milk', '- [x] milk', [['[ ]'], ['[x]']]],
  ['sow 🌱', 'sow 🌱 now', [[], [' now']]],
  ['one thing', 'another matter', [[], []]],
])(
  'marks the changed words of %j and %j',
  (serverText, localText, expected) => {
    const rows = compareTexts({serverText, localText});

    expect(rows.map(getChangedWords)).toEqual(expected);
  },
);

test('finds each change in a list of 10,000 items', () => {
  const serverText = times(10000, index => `- [ ] ${index}\n`).join('');
  const localText = serverText.replace(/\[ \](?= \d*0\n)/g, '[x]');

  const rows = compareTexts({serverText, localText});

  expect(rows.filter(row => row.type === 'local')).toHaveLength(1000);
});

test('shows every line of two texts whose diff times out', () => {
  const lines = times(20000, String);
  const reversedLines = [...lines].reverse();

  const rows = compareTexts({
    serverText: lines.join('\n'),
    localText: reversedLines.join('\n'),
  });

  expect(getSideLines(rows, 'local')).toEqual(lines);
  expect(getSideLines(rows, 'server')).toEqual(reversedLines);
});

test('puts several lines in a row when a change is very long', () => {
  const rows = compareTexts({serverText: '', localText: 'a\n'.repeat(60000)});

  expect(formatRows(rows)).toEqual(times(20000, () => '+a\na\na'));
});

describe('any two texts', () => {
  const OPTIONS = {seed: 7, numRuns: 300};
  const lines = fc.array(fc.constantFrom('', 'a', 'a b', 'c'), {
    maxLength: 20,
    size: 'max',
  });

  function compareLines(serverLines, localLines) {
    return compareTexts({
      serverText: serverLines.map(line => `${line}\r\n`).join(''),
      localText: localLines.map(line => `${line}\n`).join(''),
    });
  }

  test('give rows that account for every line in order', () => {
    fc.assert(
      fc.property(lines, lines, (serverLines, localLines) => {
        const rows = compareLines(serverLines, localLines);

        expect(serverLines).toEqual(getSideLines(rows, 'local'));
        expect(localLines).toEqual(getSideLines(rows, 'server'));
      }),
      OPTIONS,
    );
  });

  test('give rows with unique keys', () => {
    fc.assert(
      fc.property(lines, lines, (serverLines, localLines) => {
        const rows = compareLines(serverLines, localLines);

        expect(new Set(rows.map(row => row.key)).size).toBe(rows.length);
      }),
      OPTIONS,
    );
  });
});
