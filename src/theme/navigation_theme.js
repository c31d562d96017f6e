import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {COLORS} from './colors';

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      background: colors.background,
      border: colors.outlineVariant,
      card: colors.background,
      notification: colors.accent,
      primary: colors.primary,
      text: colors.onSurface,
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};
