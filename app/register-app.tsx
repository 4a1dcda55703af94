import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/src/infrastructure/services';
import { Root } from './root';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Root services={services} />);
}
