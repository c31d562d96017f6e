import {Appearance} from 'react-native';
import {createAppearance} from '../../src/services/appearance';

function mockColorScheme(initialScheme) {
  const getColorScheme = jest
    .spyOn(Appearance, 'getColorScheme')
    .mockReturnValue(initialScheme);
  jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(scheme => getColorScheme.mockReturnValue(scheme));
}

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  [null, 'light'],
])('maps the system scheme %s to the theme %s', (scheme, expectedTheme) => {
  mockColorScheme(scheme);

  expect(createAppearance().getSystemTheme()).toBe(expectedTheme);
});

test('overrides the scheme of native views', () => {
  mockColorScheme('light');

  createAppearance().setTheme('dark');

  expect(Appearance.getColorScheme()).toBe('dark');
});

test('still reports the system theme after an override', () => {
  mockColorScheme('light');
  const appearance = createAppearance();

  appearance.setTheme('dark');

  expect(appearance.getSystemTheme()).toBe('light');
});
