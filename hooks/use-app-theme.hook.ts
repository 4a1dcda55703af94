import { createContext, useContext } from 'react';
import { themes, type Theme } from '@/constants/theme';

export const AppThemeContext = createContext<Theme>(themes.light);

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}
