import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { fontFiles } from '@/constants/typography';
import { useLibraryStore } from '@/src/domains/store/use-library.hook';
import { DamageDialog } from './damage-dialog';

/** Holds the splash screen until fonts and the library are in, and explains one that will not open. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const store = useLibraryStore();
  const { load } = store.getState();
  const status = useStore(store, (state) => state.status);
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const isWaiting = status === 'loading' || !(fontsLoaded || fontError);

  useEffect(() => {
    void load();
  }, [load]);

  useEffect(() => {
    if (!isWaiting) hideSplashScreen();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (status === 'unreadable') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't open your scripts"
        help="Nothing has been changed. If this keeps happening, close the app and open it again."
        action={{ label: 'Try again', onPress: load }}
      />
    );
  }
  if (status === 'newer') {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        title="Update Tellstep"
        help="Your scripts were saved by a newer version of the app. They are untouched, and will open there."
      />
    );
  }
  return (
    <>
      {children}
      <DamageDialog />
    </>
  );
}
