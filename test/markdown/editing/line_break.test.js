import {insertLineBreak} from '../../../src/markdown/editing/line_commands';
import {formatState, parseState} from '../../support/editor_state';

test.each([
  ['continues a bullet list', '* a|', '* a\n* |'],
  ['continues a numbered list', '9) a|', '9) a\n10) |'],
  ['keeps leading zeros', '01. a|', '01. a\n02. |'],
  ['does not renumber later items', '1. a|\n2. b', '1. a\n2. |\n2. b'],
  ['continues a checklist unchecked', '- [x] a|', '- [x] a\n- [ ] |'],
  ['continues a nested list', '- a\n  - b|', '- a\n  - b\n  - |'],
  ['keeps tabs', '\t-\ta|', '\t-\ta\n\t-\t|'],
  ['continues a quoted list', '> 1. [ ] a|', '> 1. [ ] a\n> 2. [ ] |'],
  ['continues a quote', '> a|', '> a\n> |'],
  ['splits an item at the cursor', '- a|b', '- a\n- |b'],
  ['replaces the selection', '- a«b»', '- a\n- |'],
  ['ends a list on an empty item', '- a\n- |', '- a\n\n|'],
  ['ends a checklist on an empty item', '- [ ] |\nb', '|\nb'],
  ['ends a nested list on an empty item', '- a\n\t1. |', '- a\n\n|'],
  ['ends a quoted list and keeps the quote', '>   - |', '> |'],
  ['ends a quote on an empty line', '> a\n> |', '> a\n\n|'],
  ['adds a plain line before a marker', '|- a', '\n|- a'],
  ['adds a plain line after a divider', '- - -|', '- - -\n|'],
  ['adds a plain line after emphasis', '*a*|', '*a*\n|'],
  ['adds a plain line after a number', '1.5 kg|', '1.5 kg\n|'],
])('%s', (_, notation, expected) => {
  const state = insertLineBreak(parseState(notation));

  expect(formatState(state)).toBe(expected);
});
