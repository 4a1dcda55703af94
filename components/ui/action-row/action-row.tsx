import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './action-row.styles';

/** Buttons side by side, stacking when large text leaves no room. `pinned` draws them as a bar. */
export function ActionRow({
  pinned,
  children,
}: PropsWithChildren<{ pinned?: boolean }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, pinned && styles.bar]}>{children}</View>;
}
