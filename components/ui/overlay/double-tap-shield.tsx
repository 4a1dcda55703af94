import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { DOUBLE_TAP_MS } from '@/constants/metrics';
import { onOverlayClosed } from './overlay-stack';
import { useStyles } from './overlay.styles';

interface Spot {
  left: number;
  top: number;
}

/** When a tap closes an overlay, catches a second tap there before it hits what lay beneath. */
export function DoubleTapShield({ children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const lastTap = useRef<Spot>(undefined);
  const [shielded, setShielded] = useState<Spot>();

  useEffect(() => onOverlayClosed(() => setShielded(lastTap.current)), []);

  useEffect(() => {
    if (!shielded) return;
    const timer = setTimeout(() => setShielded(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shielded]);

  function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
    lastTap.current = { left: nativeEvent.pageX, top: nativeEvent.pageY };
    return false;
  }

  return (
    <View {...props} onStartShouldSetResponderCapture={noteTap}>
      {children}
      {shielded && <View collapsable={false} style={[styles.shield, shielded]} />}
    </View>
  );
}
