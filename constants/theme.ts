import type { ViewStyle } from 'react-native';
import { radius, size, space, stroke } from './metrics';
import { dayColors, nightColors, type Colors } from './palettes';
import { fontFamily, typeScale } from './typography';

const shared = { space, radius, stroke, size, fontFamily, type: typeScale };

export type Theme = typeof shared & { scheme: 'light' | 'dark'; colors: Colors; card: ViewStyle };

function buildTheme(scheme: Theme['scheme'], colors: Colors): Theme {
  const card: ViewStyle = {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: stroke.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  };
  return { ...shared, scheme, colors, card };
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: buildTheme('light', dayColors),
  dark: buildTheme('dark', nightColors),
};
