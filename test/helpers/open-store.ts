import { createLibraryStore } from '@/src/domains/store/library.store';
import { createMemoryStorage } from '../fakes/memory-storage';

/** One launch of the store, without screens. */
export async function openStore(storage = createMemoryStorage()) {
  const toasts: string[] = [];
  const store = createLibraryStore({
    storage,
    toasts: { show: ({ title }) => toasts.push(title) },
  });
  const { load, save, saveBehind } = store.getState();
  await load();
  return {
    storage,
    toasts,
    load,
    save,
    saveBehind,
    state: store.getState,
    library: () => store.getState().library,
  };
}
