import {toggleCode, toggleDivider} from './block_commands';
import {toggleInlineFormat} from './inline_commands';
import {containsRange, findSpansAtCursor} from './inline_spans';
import {toggleLineFormat} from './line_commands';
import {getLineAt, getLineFormat} from './lines';
import {toggleLink} from './link_command';

const COMMANDS = {
  bold: toggleInlineFormat,
  italic: toggleInlineFormat,
  heading: toggleLineFormat,
  checklist: toggleLineFormat,
  bulletList: toggleLineFormat,
  divider: toggleDivider,
  link: toggleLink,
  code: toggleCode,
};

/** Returns the {text, selection} that results from toggling `format`. */
export function toggleFormat(state, format) {
  return COMMANDS[format](state, format);
}

/** Returns the formats of the selection. Reads only its first line. */
export function getActiveFormats({text, selection}) {
  const line = getLineAt(text, selection.start);
  const range = {
    start: selection.start,
    end: Math.min(selection.end, line.end),
  };
  const inlineFormats = findSpansAtCursor(text, line, selection.start)
    .filter(span => containsRange(span, range))
    .map(span => span.format);
  const lineFormat = getLineFormat(line);
  return lineFormat ? [lineFormat, ...inlineFormats] : inlineFormats;
}
