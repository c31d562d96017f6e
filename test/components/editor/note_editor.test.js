import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, Text, TextInput} from 'react-native';
import {NoteEditor} from '../../../src/components/editor/note_editor';
import {renderComponent} from '../../support/render_component';

function renderEditor(overrides) {
  const props = {
    ref: createRef(),
    initialText: '',
    onChangeText: jest.fn(),
    onCursorChange: jest.fn(),
    onHistoryChange: jest.fn(),
    onInsertImage: jest.fn(),
    ...overrides,
  };
  renderComponent(<NoteEditor {...props} />);
  return props;
}

function getInput() {
  return screen.getByLabelText('Note text');
}

function selectRange(start, end) {
  fireEvent(getInput(), 'selectionChange', {
    nativeEvent: {selection: {start, end}},
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

test('opens with the cursor at the initial offset', () => {
  renderEditor({initialText: 'a\r\nb', initialCursorOffset: 3});

  expect(getInput()).toHaveProp('selection', {start: 2, end: 2});
});

test('reports no change when the user only moves the cursor', () => {
  const {onChangeText} = renderEditor({initialText: 'a\r\nb'});

  selectRange(0, 0);

  expect(onChangeText).not.toHaveBeenCalled();
});

test('reports the cursor offset in the stored text', () => {
  const {onCursorChange} = renderEditor({initialText: 'a\r\nb'});

  selectRange(2, 2);

  expect(onCursorChange).toHaveBeenLastCalledWith(3);
});

test("reports typed text with the note's line endings", async () => {
  const {onChangeText} = renderEditor({initialText: 'a\r\nb'});

  await userEvent.type(getInput(), '\nc');

  expect(onChangeText).toHaveBeenLastCalledWith('a\r\nb\r\nc');
});

test('does not control the selection during typing', async () => {
  renderEditor();

  await userEvent.type(getInput(), 'a');

  expect(getInput().props.selection).toBeUndefined();
});

test('continues a checklist on Return', async () => {
  renderEditor({initialText: '- [x] Lemons'});

  await userEvent.type(getInput(), '\nRye');

  expect(getInput()).toHaveDisplayValue('- [x] Lemons\n- [ ] Rye');
});

test('keeps the cursor after a new marker when the input reports the old cursor', () => {
  renderEditor({initialText: '- a'});

  fireEvent.changeText(getInput(), '- a\n');
  selectRange(4, 4);

  expect(getInput()).toHaveProp('selection', {start: 6, end: 6});
});

test('restores the text when onChangeText refuses an edit', () => {
  renderEditor({initialText: 'short', onChangeText: () => false});

  fireEvent.changeText(getInput(), 'short and long');

  expect(getInput()).toHaveDisplayValue('short');
});

test('calls the latest onChangeText', () => {
  const props = renderEditor();
  const onChangeText = jest.fn();
  screen.rerender(<NoteEditor {...props} onChangeText={onChangeText} />);

  fireEvent.changeText(getInput(), 'a');

  expect(onChangeText).toHaveBeenCalledWith('a');
});

test.each([
  ['Bold', '**Rye**'],
  ['Italic', '*Rye*'],
  ['Heading', '# Rye'],
  ['Checklist item', '- [ ] Rye'],
  ['Divider', 'Rye\n\n---\n'],
  ['Bullet list', '- Rye'],
  ['Link', '[Rye]()'],
  ['Code', '`Rye`'],
])('applies %s to the selection', (name, expected) => {
  const {onChangeText} = renderEditor({initialText: 'Rye'});
  selectRange(0, 3);

  pressButton(name);

  expect(onChangeText).toHaveBeenLastCalledWith(expected);
});

test('marks the format at the cursor as selected', () => {
  renderEditor({initialText: '# Groceries\n- [ ] Rye'});

  selectRange(4, 4);

  expect(screen.getByRole('button', {selected: true})).toHaveAccessibleName(
    'Heading',
  );
});

test('asks for an image', () => {
  const {onInsertImage} = renderEditor();

  pressButton('Insert image');

  expect(onInsertImage).toHaveBeenCalledWith();
});

test('inserts blocks in order within one render', () => {
  const {ref, onChangeText} = renderEditor();

  act(() => {
    ref.current.insertBlock('![](a.png)');
    ref.current.insertBlock('![](b.png)');
  });

  expect(onChangeText).toHaveBeenLastCalledWith('![](a.png)\n\n![](b.png)\n');
});

test('reports the text after undo and redo', () => {
  const {ref, onChangeText} = renderEditor({initialText: 'a'});
  fireEvent.changeText(getInput(), 'ab');

  act(() => ref.current.undo());
  act(() => ref.current.redo());

  expect(onChangeText.mock.calls).toEqual([['ab'], ['a'], ['ab']]);
});

test('reports the history only when undo or redo becomes available or unavailable', async () => {
  const {ref, onHistoryChange} = renderEditor();

  await userEvent.type(getInput(), 'Rye');
  act(() => ref.current.undo());

  expect(onHistoryChange.mock.calls).toEqual([
    [{canUndo: true, canRedo: false}],
    [{canUndo: false, canRedo: true}],
  ]);
});

test('shows a remote change without reporting it', () => {
  const {ref, onChangeText} = renderEditor({initialText: 'Meet at 9'});

  act(() => ref.current.replaceText('Meet at 10'));

  expect(getInput()).toHaveDisplayValue('Meet at 10');
  expect(onChangeText).not.toHaveBeenCalled();
});

test('keeps the cursor at the same text after a remote change', () => {
  const {ref} = renderEditor({initialText: 'Plan', initialCursorOffset: 2});

  act(() => ref.current.replaceText('New\nPlan'));

  expect(getInput()).toHaveProp('selection', {start: 6, end: 6});
});

test('shows the live preview without remounting the input', () => {
  const props = renderEditor();
  const {instance} = screen.UNSAFE_getByType(TextInput);

  screen.rerender(<NoteEditor {...props} livePreview={<Text>Preview</Text>} />);

  expect(screen.getByText('Preview')).toBeVisible();
  expect(screen.UNSAFE_getByType(TextInput).instance).toBe(instance);
});

describe('when the keyboard shrinks the input', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('scrolls to the cursor once on iOS, and leaves it to the system on Android', () => {
    renderEditor({initialText: 'Plan'});
    const setSelection = jest.fn();
    Object.assign(screen.UNSAFE_getByType(TextInput).instance, {setSelection});

    for (const height of [700, 550, 400]) {
      fireEvent(getInput(), 'layout', {nativeEvent: {layout: {height}}});
    }
    act(() => jest.runOnlyPendingTimers());

    expect(setSelection.mock.calls).toEqual(
      Platform.select({ios: [[4, 4]], android: []}),
    );
  });
});
