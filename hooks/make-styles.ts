import { StyleSheet } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useAppTheme } from './use-app-theme.hook';

/** Turns a function of the theme into a hook. Each theme's styles are built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useAppTheme();
    return (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
