import times from 'lodash/times';
import {createSessionFixture} from '../../support/editor_state';

const MEBIBYTE = 1024 * 1024;

function undoAll(session) {
  let stepCount = 0;
  while (session.getSnapshot().canUndo) {
    session.undo();
    stepCount += 1;
  }
  return stepCount;
}

test('undoes typing one word at a time', () => {
  const {session, typeText, getNotation} = createSessionFixture('|');
  typeText('oat milk');

  session.undo();

  expect(getNotation()).toBe('oat |');
});

test('undoes a run of deletions at once', () => {
  const {session, pressBackspace, getNotation} = createSessionFixture('milk|');
  times(3, pressBackspace);

  session.undo();

  expect(getNotation()).toBe('milk|');
});

test('undoes an IME composition at once', () => {
  const {session, typeText, replaceBeforeCursor, getNotation} =
    createSessionFixture('|');
  typeText('にほん');
  replaceBeforeCursor(3, '日本');

  session.undo();

  expect(getNotation()).toBe('|');
});

test('undoes typing at another position separately', () => {
  const {session, typeText, getNotation} = createSessionFixture('-|');
  typeText('b');
  session.handleSelectionChange({start: 0, end: 0});
  typeText('a');

  session.undo();

  expect(getNotation()).toBe('|-b');
});

test('undoes a paste separately from the typing before it', () => {
  const {session, typeText, pasteText, getNotation} = createSessionFixture('|');
  typeText('a');
  pasteText('two words');

  session.undo();

  expect(getNotation()).toBe('a|');
});

test('restores the selection from before a command', () => {
  const {session, getNotation} = createSessionFixture('one two|');
  session.handleSelectionChange({start: 0, end: 3});
  session.toggleFormat('link');

  session.undo();

  expect(getNotation()).toBe('«one» two');
});

test('restores the cursor from after a command on redo', () => {
  const {session, getNotation} = createSessionFixture('|');
  session.toggleFormat('bold');
  session.undo();

  session.redo();

  expect(getNotation()).toBe('**|**');
});

test('discards the redo steps after a new edit', () => {
  const {session, typeText} = createSessionFixture('|');
  typeText('a');
  session.undo();

  typeText('b');

  expect(session.getSnapshot().canRedo).toBe(false);
});

test('does not record a refused edit', () => {
  const {session, note, typeText} = createSessionFixture('a|');
  note.maxLength = 1;

  typeText('b');

  expect(session.getSnapshot().canUndo).toBe(false);
});

test('keeps a step whose undo is refused', () => {
  const {session, note, pressBackspace} = createSessionFixture('ab|');
  pressBackspace();
  note.maxLength = 1;

  session.undo();

  expect(session.getSnapshot()).toMatchObject({text: 'a', canUndo: true});
});

test('keeps every small step of a 1 MB note', () => {
  const {session, typeText} = createSessionFixture(`${'x'.repeat(MEBIBYTE)}|`);

  typeText('a '.repeat(20));

  expect(undoAll(session)).toBe(20);
});

test('evicts the oldest steps when they hold too much text', () => {
  const {session} = createSessionFixture('|');

  for (const character of 'abcde') {
    session.handleTextChange(character.repeat(MEBIBYTE));
  }

  expect(undoAll(session)).toBe(2);
});
