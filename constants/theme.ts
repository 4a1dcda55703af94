import { radius, size, space, stroke } from './metrics';
import { dayColors, nightColors, type Colors } from './palettes';
import { fontFamily, typeScale } from './typography';

const shared = { space, radius, stroke, size, fontFamily, type: typeScale };

export type Theme = typeof shared & { scheme: 'light' | 'dark'; colors: Colors };

export const themes: Record<Theme['scheme'], Theme> = {
  light: { ...shared, scheme: 'light', colors: dayColors },
  dark: { ...shared, scheme: 'dark', colors: nightColors },
};
