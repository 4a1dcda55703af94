import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { currentJob } from '@/src/domains/jobs/session';
import { isStale } from '@/src/domains/jobs/staleness';
import { useLibraryStore } from '@/src/domains/store/use-library.hook';
import { useSessionAccess } from './use-session.hook';

const CHECK_EVERY_MS = 1000;

export function useJobIsStale(): boolean {
  const store = useLibraryStore();
  const session = useSessionAccess();

  const subscribe = useCallback(
    (check: () => void) => {
      const unsubscribe = store.subscribe(check);
      const timer = setInterval(check, CHECK_EVERY_MS);
      // Timers sleep with the app.
      const waking = AppState.addEventListener('change', check);
      return () => {
        unsubscribe();
        clearInterval(timer);
        waking.remove();
      };
    },
    [store],
  );

  return useSyncExternalStore(subscribe, () => isStale(currentJob(session.read())));
}
