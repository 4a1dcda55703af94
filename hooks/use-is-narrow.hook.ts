import { useWindowDimensions } from 'react-native';
import { NARROW_WIDTH } from '@/constants/metrics';

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
