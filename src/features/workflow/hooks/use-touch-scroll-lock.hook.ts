import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** A touch browser turns a drag into a scroll unless each move is cancelled. Phones need nothing. */
export function useTouchScrollLock(): (locked: boolean) => void {
  const isLocked = useRef(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const cancelWhileLocked = (event: TouchEvent): void => {
      if (isLocked.current && event.cancelable) event.preventDefault();
    };
    // The listener must be there before the touch begins, or its moves cannot be cancelled.
    document.addEventListener('touchmove', cancelWhileLocked, { passive: false });
    return () => document.removeEventListener('touchmove', cancelWhileLocked);
  }, []);

  return (locked) => void (isLocked.current = locked);
}
