import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts, radius } from '@/config/theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radius.button / 2,
  fonts: configureFonts({ config: { fontFamily: fonts.body, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.ink,
    primaryContainer: colors.button,
    onPrimaryContainer: colors.text,
    secondaryContainer: colors.button,
    onSecondaryContainer: colors.text,
    background: colors.ground,
    onBackground: colors.text,
    surface: colors.panel,
    onSurface: colors.text,
    surfaceVariant: colors.well,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.record,
    inverseSurface: colors.text,
    inverseOnSurface: colors.ink,
    inversePrimary: colors.ink,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.panel,
      level2: colors.panel,
      level3: colors.panel,
      level4: colors.button,
      level5: colors.button,
    },
  },
};
