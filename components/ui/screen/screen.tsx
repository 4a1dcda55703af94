import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../crash-guard/crash-guard';
import { useStyles } from './screen.styles';

/** Wraps each tab: keeps it clear of the status bar, and keeps a crash from the other tabs. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, !isFocused && styles.behind, { paddingTop: top }]}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}
