import {insertBlock} from '../../../src/markdown/editing/block_commands';
import {
  getActiveFormats,
  toggleFormat,
} from '../../../src/markdown/editing/formats';
import {formatState, parseState} from '../../support/editor_state';

const FORMAT_CASES = {
  bold: [
    ['opens an empty pair', 'For |', 'For **|**'],
    ['removes an empty pair', 'For **|**', 'For |'],
    ['removes an empty pair that is alone on its line', '**|**', '|'],
    ['wraps the selection', 'a «big» day', 'a **«big»** day'],
    ['leaves selected spaces outside', 'a« big »day', 'a **«big»** day'],
    ['wraps the word around the cursor', 'a b|ig, day', 'a **b|ig**, day'],
    ['wraps a word in another script', 'при|вет мир', '**при|вет** мир'],
    ['wraps an emoji whole', '«🌱»', '**«🌱»**'],
    ['unwraps the selection', 'a **«big»** day', 'a «big» day'],
    ['unwraps a selection with its markers', 'a «**big**» day', 'a «big» day'],
    ['unwraps the span around the cursor', '**a b|ig day**', 'a b|ig day'],
    ['unwraps underscores', '__b|ig__', 'b|ig'],
    ['keeps italic when it unwraps', '«***big***»', '«*big*»'],
    ['leaves the span at its end', '**big|**', '**big**|'],
    ['moves a trailing space out of the span', '**big |**', '**big** |'],
    [
      'absorbs bold text in the selection',
      '«a **big** day»',
      '**«a big day»**',
    ],
    ['skips a list marker', '|- one', '- **|**one'],
    [
      'wraps each line after its prefix',
      '«- [ ] one\n\n# two»',
      '- [ ] **«one**\n\n# **two»**',
    ],
    ['unwraps several lines', '**«one**\n**two»**', '«one\ntwo»'],
  ],
  italic: [
    ['wraps the selection', '«big»', '*«big»*'],
    ['adds to bold', '**«big»**', '***«big»***'],
    ['keeps bold when it unwraps', '***«big»***', '**«big»**'],
    ['opens inside an empty bold pair', 'a **|**', 'a ***|***'],
    ['leaves a span nested in bold', '**a*b|***', '**a*b*|**'],
    ['ignores an asterisk bullet', '* «one»', '* *«one»*'],
    ['ignores underscores in a word', 'a_«b»_c', 'a_*«b»*_c'],
  ],
  code: [
    ['wraps the selection', 'run «ls»', 'run `«ls»`'],
    ['unwraps the span around the cursor', 'run `l|s`', 'run l|s'],
    ['fences several lines', 'a\n«b\nc»\nd', 'a\n```\n«b\nc»\n```\nd'],
    ['removes the fences around the selection', '```js\n«b\nc»\n```', '«b\nc»'],
    ['removes selected fences', '«```\nb\n```»', '«b»'],
  ],
  link: [
    ['opens an empty link', 'see |', 'see [|]()'],
    ['removes an empty link', 'see [|]()', 'see |'],
    ['makes the selection the label', '«map»', '[map](|)'],
    ['makes a selected URL the target', '«https://a.b»', '[|](https://a.b)'],
    ['restores the label of a link without a URL', '[map](|)', 'map|'],
    ['restores the URL of a link without a label', '[|](tel:1)', 'tel:1|'],
    ['moves from the label to the URL', '[map|]()', '[map](|)'],
    ['leaves a finished link', '[map](tel:1|)', '[map](tel:1)|'],
    ['removes a link whose URL has brackets', '[m|ap](a_(b)) c', 'map| c'],
    ['removes the selected link', '«[map](tel:1)»', '«map»'],
    ['links each line', '«- a\n- b»', '- [a](|)\n- [b]()'],
  ],
  heading: [
    ['starts on an empty line', '|', '# |'],
    ['marks the current line', 'a\nTi|tle\nb', 'a\n# Ti|tle\nb'],
    ['removes any level', '### Ti|tle', 'Ti|tle'],
    ['does not take a hashtag for a heading', '#tag|', '# #tag|'],
  ],
  checklist: [
    ['starts on an empty line', 'a\n|', 'a\n- [ ] |'],
    ['keeps the marker and indent of a list item', '\t* a|', '\t* [ ] a|'],
    ['keeps the number of a list item', '2. a|', '2. [ ] a|'],
    ['stays inside a quote', '> a|', '> - [ ] a|'],
    ['removes a checked item', '- [x] a|', 'a|'],
    [
      'keeps checked items in a mixed selection',
      '- [x] «a\nb»',
      '- [x] «a\n- [ ] b»',
    ],
  ],
  bulletList: [
    ['skips blank lines', '«a\n\nb»', '- «a\n\n- b»'],
    ['removes every marker', '- «a\n  * b»', '«a\n  b»'],
    ['replaces a checkbox', '* [ ] a|', '* a|'],
    ['replaces a number', '1. a|', '- a|'],
    ['excludes a line at whose start the selection ends', '«a\n»b', '- «a\n»b'],
  ],
  divider: [
    ['follows a blank line, or it would make a heading', 'a|', 'a\n\n---\n|'],
    ['removes the divider at the cursor', 'a\n\n* *| *\nb', 'a\n\n|b'],
    ['removes the divider that was just inserted', 'a\n\n---\n|', 'a\n\n|'],
  ],
};

describe.each(Object.entries(FORMAT_CASES))('%s', (format, cases) => {
  test.each(cases)('%s', (_, notation, expected) => {
    const state = toggleFormat(parseState(notation), format);

    expect(formatState(state)).toBe(expected);
  });
});

describe('insertBlock', () => {
  test.each([
    ['fills an empty note', '|', 'BLOCK\n|'],
    ['does not split a line', 'o|ne\ntwo', 'one\n\nBLOCK\n|\ntwo'],
    ['reuses a blank line below', 'one|\n\ntwo', 'one\n\nBLOCK\n|\ntwo'],
    ['keeps a blank line above', 'one\n|', 'one\n\nBLOCK\n|'],
    ['precedes a line that starts at the cursor', '|one', 'BLOCK\n|\none'],
    ['keeps the selected text', '«one»', 'one\n\nBLOCK\n|'],
    [
      'follows a line that is selected with its ending',
      '«one\n»',
      'one\n\nBLOCK\n|',
    ],
  ])('%s', (_, notation, expected) => {
    const state = insertBlock(parseState(notation), 'BLOCK');

    expect(formatState(state)).toBe(expected);
  });
});

describe('getActiveFormats', () => {
  test.each([
    ['plain|', []],
    ['# Ti|tle', ['heading']],
    ['- [ ] **Rye|**', ['checklist', 'bold']],
    ['> * ***«both»***', ['bulletList', 'bold', 'italic']],
    ['**|**', ['bold']],
    ['**two |**', ['bold']],
    ['**done**|', []],
    ['**one** | **two**', []],
    ['**one\nt|wo**', []],
    ['2 * 3| * 4', []],
    ['\\*a|\\*', []],
    ['`**a|**`', ['code']],
    ['[m|ap](a)', ['link']],
    ['![m|ap](a)', []],
    ['---|', ['divider']],
  ])('finds the formats in %j', (notation, expected) => {
    expect(getActiveFormats(parseState(notation))).toEqual(expected);
  });
});
