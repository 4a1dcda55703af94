import type { AccessibilityProps } from 'react-native';

export function buttonSemantics(
  label: string,
  selected?: boolean,
): AccessibilityProps & { 'aria-pressed'?: boolean } {
  return {
    role: 'button',
    'aria-label': label,
    // Browsers read the first of these, and phones the second.
    'aria-pressed': selected,
    accessibilityState: { selected },
  };
}
