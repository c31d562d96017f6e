import Color from 'color';
import {COLORS} from '../../src/theme/colors';

const MIN_CONTRAST = 4.5;

const SURFACES = [
  'background',
  'noteSurface',
  'surface',
  'surfaceVariant',
  'primaryContainer',
  'errorContainer',
];

const TOKEN_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onSurface', 'searchHighlight'],
];

describe.each(Object.entries(COLORS))('the %s theme', (theme, colors) => {
  test.each(TOKEN_PAIRS)('%s text is readable on %s', (text, surface) => {
    expect(
      Color(colors[text]).contrast(Color(colors[surface])),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
