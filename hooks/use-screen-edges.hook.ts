import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ScreenEdges {
  top: number;
  /** The home bar's height, or 0 while the keyboard covers it. */
  bottom: number;
  keyboard: number;
}

export function useScreenEdges(): ScreenEdges {
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return { top, bottom: keyboard > 0 ? 0 : bottom, keyboard };
}
