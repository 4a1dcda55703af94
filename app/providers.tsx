import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeRoot } from '@/components/ui/theme-root/theme-root';
import { createLibraryStore } from '@/src/domains/store/library.store';
import { LibraryStoreContext } from '@/src/domains/store/use-library.hook';
import { ServicesContext, type Services } from '@/src/infrastructure/services';

export function Providers({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [store] = useState(() => createLibraryStore(services));
  return (
    <ServicesContext value={services}>
      <LibraryStoreContext value={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeRoot>{children}</ThemeRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </LibraryStoreContext>
    </ServicesContext>
  );
}
