import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createRef} from 'react';
import {ScrollView, Text, View} from 'react-native';
import {MarkdownPreview} from '../../../src/components/markdown/markdown_preview';
import {FONTS} from '../../../src/theme/typography';
import {renderComponent} from '../../support/render_component';

const LONG_NOTE = Array.from(
  {length: 300},
  (_, index) => `Paragraph ${index + 1}`,
).join('\n\n');
const PARAGRAPH_200_OFFSET = LONG_NOTE.indexOf('Paragraph 200');

function renderImage({source, alt}) {
  return <View accessible aria-label={`${alt} ${source}`} role="img" />;
}

// FlashList updates its state from timers, which would otherwise outlive a test.
jest.useFakeTimers();

describe('text', () => {
  test.each([
    ['word', FONTS.regular],
    ['**word**', FONTS.bold],
    ['***word***', FONTS.boldItalic],
    ['# word', FONTS.serif],
    ['## *word*', FONTS.serifItalic],
    ['### word', FONTS.semiBold],
    ['> word', FONTS.italic],
    ['> **word**', FONTS.boldItalic],
    ['**`word`**', FONTS.monospace],
    ['```\nword\n```', FONTS.monospace],
    ['| word |\n|-|', FONTS.semiBold],
  ])('sets %j in %s', (content, fontFamily) => {
    renderComponent(<MarkdownPreview content={content} />);

    expect(screen.getByText('word')).toHaveStyle({fontFamily});
  });

  test('is selectable', () => {
    renderComponent(<MarkdownPreview content="word" />);

    expect(screen.getByText('word')).toHaveProp('selectable', true);
  });

  test('shows the title as a heading when the first line differs', () => {
    renderComponent(<MarkdownPreview content="flour" title="Bread" />);

    expect(screen.getByRole('heading', {name: 'Bread'})).toBeOnTheScreen();
  });

  test('shows the header of an empty note', () => {
    renderComponent(
      <MarkdownPreview content="" header={<Text>Travel</Text>} />,
    );

    expect(screen.getByText('Travel')).toBeOnTheScreen();
  });

  test('numbers a list from its first number', () => {
    renderComponent(<MarkdownPreview content={'9. a\n9. b'} />);

    expect(screen.getByText('10.')).toBeOnTheScreen();
  });

  test('aligns a right-to-left paragraph to the right', () => {
    renderComponent(<MarkdownPreview content="שלום" />);

    expect(screen.getByText('שלום')).toHaveStyle({textAlign: 'right'});
  });

  test('aligns a table cell as its column specifies', () => {
    renderComponent(<MarkdownPreview content={'| a |\n|:-:|\n| b |'} />);

    expect(screen.getByText('b')).toHaveStyle({textAlign: 'center'});
  });

  test.each(['```\nword\n```', '| word |\n|-|'])(
    'scrolls %j sideways',
    content => {
      renderComponent(<MarkdownPreview content={content} />);

      const scrollView = screen
        .UNSAFE_getAllByType(ScrollView)
        .find(({props}) => props.horizontal);
      expect(within(scrollView).getByText('word')).toBeOnTheScreen();
    },
  );
});

describe('links', () => {
  test('opens a web address', () => {
    const onOpenUrl = jest.fn();
    renderComponent(
      <MarkdownPreview
        content="See [docs](https://example.com)"
        onOpenUrl={onOpenUrl}
      />,
    );

    fireEvent.press(screen.getByRole('link', {name: 'docs'}));

    expect(onOpenUrl).toHaveBeenCalledWith('https://example.com');
  });

  test('opens a note link by its label', () => {
    const onOpenNoteLink = jest.fn();
    renderComponent(
      <MarkdownPreview
        content="[[Places|food]]"
        onOpenNoteLink={onOpenNoteLink}
      />,
    );

    fireEvent.press(screen.getByRole('link', {name: 'food'}));

    expect(onOpenNoteLink).toHaveBeenCalledWith({wikiTarget: 'Places'});
  });

  test('shows a link with another scheme as plain text', () => {
    renderComponent(<MarkdownPreview content="[scan](intent://scan)" />);

    expect(screen.getByText('scan')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('images', () => {
  test('passes the source and description to renderImage', () => {
    renderComponent(
      <MarkdownPreview
        content={'![The *sea*][1]\n\n[1]: sea.png'}
        renderImage={renderImage}
      />,
    );

    expect(
      screen.getByRole('img', {name: 'The sea sea.png'}),
    ).toBeOnTheScreen();
  });

  test('continues emphasis in a new text element after an image', () => {
    renderComponent(
      <MarkdownPreview
        content="**before ![](a.png) after**"
        renderImage={renderImage}
      />,
    );

    expect(screen.getByText('after')).toHaveStyle({fontFamily: FONTS.bold});
  });
});

describe('checklists', () => {
  const CHECKLIST = '- [x] **Oat** milk\n- [ ] Lemons';

  test('names a checkbox by its text', () => {
    renderComponent(<MarkdownPreview content={CHECKLIST} />);

    expect(screen.getByRole('checkbox', {name: 'Oat milk'})).toBeChecked();
  });

  test('strikes checked text through', () => {
    renderComponent(<MarkdownPreview content={CHECKLIST} />);

    expect(screen.getByText('Oat milk')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  test('reports the source offset to the latest onToggleCheckbox', () => {
    const onToggleCheckbox = jest.fn();
    renderComponent(
      <MarkdownPreview content={CHECKLIST} onToggleCheckbox={jest.fn()} />,
    );
    screen.rerender(
      <MarkdownPreview
        content={CHECKLIST}
        onToggleCheckbox={onToggleCheckbox}
      />,
    );

    fireEvent.press(screen.getByRole('checkbox', {name: 'Lemons'}));

    expect(onToggleCheckbox).toHaveBeenCalledWith(CHECKLIST.indexOf(' ]'));
  });

  test('disables checkboxes without onToggleCheckbox', () => {
    renderComponent(<MarkdownPreview content={CHECKLIST} />);

    expect(screen.getByRole('checkbox', {name: 'Lemons'})).toBeDisabled();
  });

  test('re-renders only the row whose checkbox changed', () => {
    const renderImageSpy = jest.fn(renderImage);
    const createPreview = state => (
      <MarkdownPreview
        content={`- [${state}] ![](a.png)\n- [ ] ![](b.png)`}
        onToggleCheckbox={jest.fn()}
        renderImage={renderImageSpy}
      />
    );
    renderComponent(createPreview(' '));
    renderImageSpy.mockClear();

    screen.rerender(createPreview('x'));

    expect(renderImageSpy.mock.calls).toEqual([[{source: 'a.png', alt: ''}]]);
  });
});

describe('scrolling', () => {
  test('mounts only the start of a long note', () => {
    renderComponent(<MarkdownPreview content={LONG_NOTE} />);

    expect(screen.getAllByText(/Paragraph/).length).toBeLessThan(30);
  });

  test('starts at the block of initialOffset', () => {
    const ref = createRef();

    renderComponent(
      <MarkdownPreview
        content={LONG_NOTE}
        initialOffset={PARAGRAPH_200_OFFSET + 5}
        ref={ref}
      />,
    );

    expect(ref.current.getFirstVisibleOffset()).toBe(PARAGRAPH_200_OFFSET);
  });

  test('scrolls to the block of a source offset', () => {
    const ref = createRef();
    renderComponent(<MarkdownPreview content={LONG_NOTE} ref={ref} />);

    act(() => ref.current.scrollToOffset(PARAGRAPH_200_OFFSET));

    expect(screen.getByText('Paragraph 200')).toBeOnTheScreen();
  });

  test('reports offset 0 for an empty note', () => {
    const ref = createRef();

    renderComponent(<MarkdownPreview content="" ref={ref} />);

    expect(ref.current.getFirstVisibleOffset()).toBe(0);
  });
});
