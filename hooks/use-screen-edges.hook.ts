import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

interface ScreenEdges {
  top: number;
  /** The home bar's height, or 0 while the keyboard covers it. */
  bottom: number;
  keyboard: number;
}

// The library's own state counts a closing keyboard as open, so a sheet would open in mid-air.
const useKeyboardHeight = create<number>(() => 0);
KeyboardEvents.addListener('keyboardWillShow', ({ height }) => useKeyboardHeight.setState(height));
KeyboardEvents.addListener('keyboardWillHide', () => useKeyboardHeight.setState(0));

export function useScreenEdges(): ScreenEdges {
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  return { top, bottom: keyboard > 0 ? 0 : bottom, keyboard };
}
