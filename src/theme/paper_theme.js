import {MD3DarkTheme, MD3LightTheme, configureFonts} from 'react-native-paper';
import {COLORS} from './colors';
import {FONTS} from './typography';

const PAPER_FONTS = configureFonts({
  config: {fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0},
});

function createPaperTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      outline: colors.onSurfaceVariant,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, COLORS.light, COLORS.dark),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark, COLORS.light),
};
