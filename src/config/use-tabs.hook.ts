import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { TabParams } from './tabs';

export function useTabs(): NavigationProp<TabParams> {
  return useNavigation<NavigationProp<TabParams>>();
}
