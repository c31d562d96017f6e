import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {FindBar} from '../../../src/components/markdown/find_bar';
import {MarkdownPreview} from '../../../src/components/markdown/markdown_preview';
import {useFind} from '../../../src/components/markdown/use_find';
import {COLORS} from '../../../src/theme/colors';
import {renderComponent} from '../../support/render_component';

const NOTE = '# Tea time\n\nGreen **tea** or black TEA';

function FindableNote({content = NOTE, initialQuery, onClose}) {
  const find = useFind(initialQuery);
  return (
    <>
      <FindBar find={find} onClose={onClose} />
      <MarkdownPreview
        activeMatchIndex={find.activeMatchIndex}
        content={content}
        findQuery={find.query}
        onMatchCountChange={find.setMatchCount}
      />
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Find in note'), query);
}

// FlashList reports its first layout from a timer.
jest.useFakeTimers();

test('counts the matches of the typed query', () => {
  renderComponent(<FindableNote />);

  typeQuery('tea');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('highlights the active match more strongly than the others', () => {
  renderComponent(<FindableNote initialQuery="tea" />);

  pressButton('Next match');

  expect(screen.getByText('tea')).toHaveStyle({
    backgroundColor: COLORS.light.accent,
  });
  expect(screen.getByText('TEA')).toHaveStyle({
    backgroundColor: COLORS.light.searchHighlight,
  });
});

test('wraps from the first match to the last', () => {
  renderComponent(<FindableNote initialQuery="tea" />);

  pressButton('Previous match');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('returns to the first match when the query changes', () => {
  renderComponent(<FindableNote initialQuery="te" />);
  pressButton('Next match');

  typeQuery('tea');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('returns to the first match when new content removes the active one', () => {
  renderComponent(<FindableNote initialQuery="tea" />);
  pressButton('Previous match');

  screen.rerender(<FindableNote content="One tea" />);

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('says that nothing matches and disables the arrows', () => {
  renderComponent(<FindableNote initialQuery="coffee" />);

  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Next match'})).toBeDisabled();
});

test('starts a long note at the match of the initial query', () => {
  const content = `${'Filler\n\n'.repeat(300)}The needle`;
  renderComponent(<FindableNote content={content} initialQuery="needle" />);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByText('The needle')).toBeOnTheScreen();
});

test.each([
  ['code', `    ${'word '.repeat(20)}needle`],
  ['a table', `${'| a wide column '.repeat(4)}| needle |\n|-|-|-|-|-|`],
])('scrolls %s sideways to the active match', (_, content) => {
  renderComponent(<FindableNote content={content} />);
  const scrollView = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(({props}) => props.horizontal);
  fireEvent(scrollView, 'contentSizeChange', 1000, 40);

  typeQuery('needle');

  const [{x}] = scrollView.instance.scrollTo.mock.lastCall;
  expect(x).toBeGreaterThan(400);
});

test('calls onClose from the close button', () => {
  const onClose = jest.fn();
  renderComponent(<FindableNote onClose={onClose} />);

  pressButton('Close find');

  expect(onClose).toHaveBeenCalled();
});
