import { editSession, sessionOf, type SessionEdit } from '@/src/domains/jobs/session';
import type { Library, Session } from '@/src/domains/library/library.types';
import { activePlatform } from '@/src/domains/platforms/platform.rules';
import { useLibrary, useLibraryStore } from '@/src/domains/store/use-library.hook';

function activeId(library: Library): string {
  return activePlatform(library)?.id ?? '';
}

export function useSession<Selection>(select: (session: Session) => Selection): Selection {
  return useLibrary((library) => select(sessionOf(library, activeId(library))));
}

interface SessionAccess {
  /** The session as it is this instant, for event handlers. */
  read: () => Session;
  /** Resolves with whether the change was saved. */
  save: (edit: SessionEdit) => Promise<boolean>;
  saveBehind: (edit: SessionEdit) => void;
}

/** Stays with the platform that was active at this render, as an Undo or a late share needs. */
export function useSessionAccess(): SessionAccess {
  const platformId = useLibrary(activeId);
  const store = useLibraryStore();
  const { save, saveBehind } = store.getState();
  return {
    read: () => sessionOf(store.getState().library, platformId),
    save: async (edit) => (await save((library) => editSession(library, platformId, edit))).saved,
    saveBehind: (edit) => saveBehind(platformId, edit),
  };
}
