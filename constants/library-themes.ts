import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function toPaperTheme({ scheme, colors, radius, fontFamily }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius.md,
    fonts: configureFonts({
      config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.quiet,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

export function toNavigationTheme({ scheme, colors, fontFamily }: Theme): NavigationTheme {
  const regular = { fontFamily: fontFamily.regular, fontWeight: 'normal' } as const;
  const bold = { ...regular, fontFamily: fontFamily.semibold };
  return {
    dark: scheme === 'dark',
    fonts: { regular, medium: bold, bold, heavy: bold },
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
