import { useRef, useState } from 'react';

interface FocusHandlers {
  onFocus: () => void;
  onBlur: () => void;
}

/** Whether any of the controls that share the handlers has the focus. */
export function useFocusWithin(): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined);
  return [
    isFocused,
    {
      onFocus() {
        clearTimeout(leaving.current);
        setIsFocused(true);
      },
      // One control blurs before the next is focused, and the next must still be there by then.
      onBlur() {
        leaving.current = setTimeout(() => setIsFocused(false));
      },
    },
  ];
}
