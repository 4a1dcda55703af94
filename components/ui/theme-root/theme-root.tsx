import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { toPaperTheme } from '@/constants/library-themes';
import { themes } from '@/constants/theme';
import { AppThemeContext } from '@/hooks/use-app-theme.hook';
import { DoubleTapShield } from '../double-tap-shield/double-tap-shield';
import { Layer } from '../overlay/layer';
import { ToastHost } from '../toast-host/toast-host';
import { useStyles } from './theme-root.styles';

function CentredColumn({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <DoubleTapShield style={styles.window}>
      <View style={styles.column}>{children}</View>
    </DoubleTapShield>
  );
}

/** Follows the phone's theme, and stacks the pages, then sheets and dialogs, then toasts. */
export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar style="auto" />
      <CentredColumn>
        <PaperProvider theme={paperTheme}>
          <Layer>{children}</Layer>
        </PaperProvider>
        <ToastHost />
      </CentredColumn>
    </AppThemeContext>
  );
}
