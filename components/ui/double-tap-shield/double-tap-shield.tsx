import { useEffect, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '@/constants/metrics';
import { useStyles } from './double-tap-shield.styles';

interface Spot {
  left: number;
  top: number;
}

const useTaps = create<{ last?: Spot; shielded?: Spot }>(() => ({}));

/** Covers the spot of the last tap for a moment, so that a second tap there does nothing. */
export function catchSecondTap(): void {
  useTaps.setState(({ last }) => ({ shielded: last }));
}

function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
  useTaps.setState({ last: { left: nativeEvent.pageX, top: nativeEvent.pageY } });
  return false;
}

export function DoubleTapShield({ children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const shielded = useTaps((taps) => taps.shielded);

  useEffect(() => {
    if (!shielded) return;
    const timer = setTimeout(() => useTaps.setState({ shielded: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shielded]);

  return (
    <View {...props} onStartShouldSetResponderCapture={noteTap}>
      {children}
      {shielded && <View collapsable={false} style={[styles.shield, shielded]} />}
    </View>
  );
}
