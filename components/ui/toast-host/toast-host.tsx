import type { ReactNode } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { size, space } from '@/constants/metrics';
import { useScreenEdges } from '@/hooks/use-screen-edges.hook';
import { ToastCard } from './toast-card';

const CARDS: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  card: ({ isVisible, props, hide }) => isVisible && <ToastCard {...props} onDone={hide} />,
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

// The tab bar and the two bars that can be pinned above it.
const BOTTOM_BARS_HEIGHT = size.tabBar + 2 * (size.target + space.md);

export function ToastHost(): ReactNode {
  const { top, bottom, keyboard } = useScreenEdges();
  return (
    <Toast
      config={CARDS}
      swipeable={false}
      // Except on iOS, the library would slide it in on the JavaScript thread.
      animationConfig={AT_ONCE}
      topOffset={top + space.sm}
      // The library's own keyboard handling covers iOS only.
      avoidKeyboard={false}
      bottomOffset={Math.max(keyboard, bottom + BOTTOM_BARS_HEIGHT) + space.sm}
    />
  );
}
