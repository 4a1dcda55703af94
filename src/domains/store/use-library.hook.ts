import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Library } from '../library/library.types';
import type { LibraryState, LibraryStore } from './library.store';

export const LibraryStoreContext = createContext<LibraryStore | null>(null);

export function useLibraryStore(): LibraryStore {
  const store = useContext(LibraryStoreContext);
  if (!store) throw new Error('useLibraryStore needs a LibraryStoreContext above it');
  return store;
}

/** Renders again only when the selection changes, compared one level deep. */
export function useLibrary<Selection>(select: (library: Library) => Selection): Selection {
  return useStore(
    useLibraryStore(),
    useShallow((state) => select(state.library)),
  );
}

export function useSave(): LibraryState['save'] {
  return useLibraryStore().getState().save;
}
