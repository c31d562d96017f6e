import {Appearance} from 'react-native';

export function createAppearance() {
  // After setColorScheme, getColorScheme returns the override.
  const systemTheme = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

  return {
    getSystemTheme: () => systemTheme,
    setTheme: theme => Appearance.setColorScheme(theme),
  };
}
