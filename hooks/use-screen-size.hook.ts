import { useWindowDimensions } from 'react-native';
import { NARROW_WIDTH } from '@/constants/metrics';

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}

/** How much the phone's setting enlarges text. Smaller text counts as 1. */
export function useTextScale(): number {
  return Math.max(useWindowDimensions().fontScale, 1);
}
