import fc from 'fast-check';
import {insertBlock} from '../../../src/markdown/editing/block_commands';
import {toggleFormat} from '../../../src/markdown/editing/formats';
import {insertLineBreak} from '../../../src/markdown/editing/line_commands';
import {
  createMarkdownArbitrary,
  createSelection,
} from '../../support/editor_state';

const OPTIONS = {seed: 5, numRuns: 300};

function createStateArbitrary(textArbitrary) {
  return fc
    .tuple(textArbitrary, fc.nat(), fc.option(fc.nat(), {freq: 2}))
    .map(([text, anchor, focus]) => ({
      text,
      selection: createSelection(text, [anchor, focus ?? anchor]),
    }));
}

const markdownState = createStateArbitrary(createMarkdownArbitrary(['\n']));
const plainState = createStateArbitrary(
  fc.string({unit: fc.constantFrom('word', 'я', '🌱', ' ', '\t', '\n')}),
);

function createFormatCommand(format, marginLineCount = 0) {
  return {
    name: format,
    runCommand: state => toggleFormat(state, format),
    marginLineCount,
  };
}

// `marginLineCount` is the number of lines beside the selection that a command
// may remove: the fences of a code block, or a divider.
const COMMANDS = [
  createFormatCommand('bold'),
  createFormatCommand('italic'),
  createFormatCommand('heading'),
  createFormatCommand('checklist'),
  createFormatCommand('bulletList'),
  createFormatCommand('link'),
  createFormatCommand('code', 1),
  createFormatCommand('divider', 1),
  {
    name: 'block',
    runCommand: state => insertBlock(state, '![](a.png)'),
    marginLineCount: 0,
  },
  {name: 'line break', runCommand: insertLineBreak, marginLineCount: 0},
];

function getOuterText({text, selection}, marginLineCount) {
  const skipCount = marginLineCount + 1;
  return {
    head: text
      .slice(0, selection.start)
      .split('\n')
      .slice(0, -skipCount)
      .join('\n'),
    tail: text.slice(selection.end).split('\n').slice(skipCount).join('\n'),
  };
}

describe.each(COMMANDS)('$name', ({runCommand, marginLineCount}) => {
  test('changes nothing outside the selected lines', () => {
    fc.assert(
      fc.property(markdownState, state => {
        const {head, tail} = getOuterText(state, marginLineCount);

        const {text} = runCommand(state);

        return text.startsWith(head) && text.slice(head.length).endsWith(tail);
      }),
      OPTIONS,
    );
  });

  test('returns a selection within the text', () => {
    fc.assert(
      fc.property(markdownState, state => {
        const {text, selection} = runCommand(state);

        const {start, end} = selection;
        return start >= 0 && start <= end && end <= text.length;
      }),
      OPTIONS,
    );
  });

  test('splits no surrogate pair', () => {
    fc.assert(
      fc.property(markdownState, state => {
        const {text, selection} = runCommand(state);

        return [selection.start, selection.end, text.length].every(offset =>
          text.slice(0, offset).isWellFormed(),
        );
      }),
      OPTIONS,
    );
  });
});

// In the generated markdown, `x` occurs only as the mark of a checkbox.
function getLetters(text) {
  return text.replace(/x|[^\p{L}\p{So}]/gu, '');
}

test.each(['bold', 'italic', 'code', 'heading', 'checklist', 'bulletList'])(
  'toggling %s twice restores plain text',
  format => {
    fc.assert(
      fc.property(plainState, state => {
        const {text} = toggleFormat(toggleFormat(state, format), format);

        expect(text).toBe(state.text);
      }),
      OPTIONS,
    );
  },
);

test.each(['bold', 'italic', 'heading', 'checklist', 'bulletList', 'divider'])(
  'toggling %s keeps every letter',
  format => {
    fc.assert(
      fc.property(markdownState, state => {
        const {text} = toggleFormat(state, format);

        expect(getLetters(text)).toBe(getLetters(state.text));
      }),
      OPTIONS,
    );
  },
);
