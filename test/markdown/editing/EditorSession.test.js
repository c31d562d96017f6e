import fc from 'fast-check';
import {
  createMarkdownArbitrary,
  createSelection,
  createSessionFixture,
  parseState,
} from '../../support/editor_state';

describe('typing', () => {
  test('leaves the selection to the input', () => {
    const {session} = createSessionFixture('a|');

    session.handleTextChange('ab');

    expect(session.getSnapshot().requestedSelection).toBeUndefined();
  });

  test('continues and ends a list', () => {
    const {typeText, getNotation} = createSessionFixture('|');

    typeText('- [ ] milk\neggs\n\nend');

    expect(getNotation()).toBe('- [ ] milk\n- [ ] eggs\n\nend|');
  });

  test('does not continue a list from the blank line below it', () => {
    const {typeText, getNotation} = createSessionFixture('- a\n|\nb');

    typeText('\n');

    expect(getNotation()).toBe('- a\n\n|\nb');
  });

  test('continues a list when no selection was reported', () => {
    const {session, getNotation} = createSessionFixture('- a\nb|');

    session.handleTextChange('- a\n\nb');

    expect(getNotation()).toBe('- a\n- |\nb');
  });

  test('does not continue a list on a paste', () => {
    const {pasteText, getNotation} = createSessionFixture('- |');

    pasteText('a\n');

    expect(getNotation()).toBe('- a\n|');
  });

  test('restores the text and the cursor when an edit is refused', () => {
    const {note, pasteText, getNotation} = createSessionFixture('a|bc');
    note.maxLength = 3;

    pasteText('x');

    expect(getNotation()).toBe('a|bc');
  });

  test('moves a selection out of a surrogate pair', () => {
    const {session, getNotation} = createSessionFixture('a🌱|');

    session.handleSelectionChange({start: 2, end: 2});

    expect(getNotation()).toBe('a|🌱');
  });
});

describe('line endings', () => {
  test.each([
    ['types CRLF in a CRLF note', 'a\r\nb|', '\nc', 'a\r\nb\r\nc'],
    ['continues a CRLF list', '- a|\r\nb', '\nc', '- a\r\n- c\r\nb'],
    ['ends a CRLF list', '- a\r\n- |\r\nb', '\n', '- a\r\n\r\n\r\nb'],
    ['keeps mixed endings', 'a\nb\r\nc|\rd', '!', 'a\nb\r\nc!\rd'],
  ])('%s', (_, notation, typedText, expected) => {
    const {note, typeText} = createSessionFixture(notation);

    typeText(typedText);

    expect(note.content).toBe(expected);
  });

  test('deletes CRLF with one Backspace', () => {
    const {note, pressBackspace} = createSessionFixture('a\r\n|b\r\n');

    pressBackspace();

    expect(note.content).toBe('ab\r\n');
  });

  test('keeps the ending of each line that a command changes', () => {
    const {session, note} = createSessionFixture('a\r\nb\nc|');
    session.handleSelectionChange({start: 0, end: 5});

    session.toggleFormat('bulletList');

    expect(note.content).toBe('- a\r\n- b\n- c');
  });

  test("gives pasted lines the note's ending", () => {
    const {note, pasteText} = createSessionFixture('a\n|');

    pasteText('b\r\nc');

    expect(note.content).toBe('a\nb\nc');
  });

  test('counts CRLF as two in the cursor offset', () => {
    const {session} = createSessionFixture('a\r\nb\r\n|c');

    expect(session.getCursorOffset()).toBe(6);
  });
});

describe('a remote change', () => {
  test.each([
    ['above', 'a\nb|c', 'new\na\nb|c'],
    ['below', 'a|b', 'a|b\nnew'],
    ['below the last line', 'ab|', 'ab|\nnew'],
    ['above and below', 'a\nb|c\nd', 'first\nb|c\nlast'],
    ['directly above', 'a\n|b', 'a\nnew\n|b'],
    ['earlier in the line', 'Meet at 9 to|day', 'Meet at 10 to|day'],
    ['that removes everything', 'a\nb|', '|'],
  ])('%s keeps the cursor at the same text', (_, notation, expected) => {
    const {session, getNotation} = createSessionFixture(notation);

    session.replaceText(parseState(expected).text);

    expect(getNotation()).toBe(expected);
  });

  test('survives keystrokes that the input made before adopting it', () => {
    const {session, getNotation} = createSessionFixture('Meet at 9\nBring|');
    session.replaceText('Meet at 10\nBring');

    session.handleTextChange('Meet at 9\nBring ');
    session.handleSelectionChange({start: 16, end: 16});
    session.handleTextChange('Meet at 9\nBring t');

    expect(getNotation()).toBe('Meet at 10\nBring t|');
  });

  test('can be deleted by the user', () => {
    const {session, note, replaceBeforeCursor} = createSessionFixture('|end');
    session.replaceText('a remote end');

    replaceBeforeCursor('remote '.length, '');

    expect(note.content).toBe('a end');
  });

  test('is not reverted by undo', () => {
    const {session, typeText, getNotation} = createSessionFixture('a|');
    typeText('b');
    session.replaceText('remote\nab');

    session.undo();

    expect(getNotation()).toBe('remote\nab|');
  });

  test('is ignored when it equals the current text', () => {
    const {session, typeText} = createSessionFixture('a\r\n|');
    typeText('b');
    const expected = session.getSnapshot();

    session.replaceText('a\r\nb');

    expect(session.getSnapshot()).toEqual(expected);
  });
});

describe('any sequence of edits', () => {
  const OPTIONS = {seed: 5, numRuns: 300};
  const sourceText = createMarkdownArbitrary(['\n', '\r\n', '\r']);
  const actions = fc.array(
    fc.oneof(
      fc.record({range: fc.tuple(fc.nat(), fc.nat())}),
      fc.record({text: fc.constantFrom('', 'a', ' ', '\n', '🌱', 'x\r\ny')}),
      fc.record({
        format: fc.constantFrom('bold', 'checklist', 'code', 'divider'),
      }),
    ),
  );

  function runActions(content, actionList) {
    const fixture = createSessionFixture(`${content}|`);
    const {session, pasteText} = fixture;
    for (const {range, text, format} of actionList) {
      if (range) {
        session.handleSelectionChange(
          createSelection(session.getSnapshot().text, range),
        );
      } else if (format) {
        session.toggleFormat(format);
      } else {
        pasteText(text);
      }
    }
    return fixture;
  }

  test('reports the text that the input shows', () => {
    fc.assert(
      fc.property(sourceText, actions, (content, actionList) => {
        const {session, note} = runActions(content, actionList);

        expect(note.content.replace(/\r\n?/g, '\n')).toBe(
          session.getSnapshot().text,
        );
      }),
      OPTIONS,
    );
  });

  test('is undone to the original bytes', () => {
    fc.assert(
      fc.property(sourceText, actions, (content, actionList) => {
        const {session, note} = runActions(content, actionList);

        actionList.forEach(() => session.undo());

        expect(note.content).toBe(content);
      }),
      OPTIONS,
    );
  });

  test('is redone to the edited bytes', () => {
    fc.assert(
      fc.property(sourceText, actions, (content, actionList) => {
        const {session, note} = runActions(content, actionList);
        const expected = note.content;
        actionList.forEach(() => session.undo());

        actionList.forEach(() => session.redo());

        expect(note.content).toBe(expected);
      }),
      OPTIONS,
    );
  });
});

test.each([
  ['- [ ] milk|', '\n- [ ] eggs', '- [ ] milk\n- [ ] eggs|'],
  ['1. mix|', '\n2. bake', '1. mix\n2. bake|'],
  ['- April|', '\n1. May', '- April\n- 1. May|'],
])(
  'after %j, typing %j repeats no list marker',
  (notation, typedText, expected) => {
    const {getNotation, typeText} = createSessionFixture(notation);

    typeText(typedText);

    expect(getNotation()).toBe(expected);
  },
);
