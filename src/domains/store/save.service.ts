import type { KeyValueStorage } from '@/src/infrastructure/storage/storage.types';
import type { Library } from '../library/library.types';
import { changedEntries } from './documents';
import type { OpenedLibrary } from './load.service';

/** Resolves with whether storage now holds the library. */
export type LibraryWriter = (library: Library) => Promise<boolean>;

/** Each call is one multiSet of what storage lacks, so it also makes up for a failed one. */
export function createLibraryWriter(
  storage: KeyValueStorage,
  { stored, backups }: OpenedLibrary,
): LibraryWriter {
  return async (library) => {
    const entries = [...backups, ...changedEntries(stored, library)];
    try {
      if (entries.length > 0) await storage.multiSet(entries);
    } catch {
      return false;
    }
    stored = library;
    backups = [];
    return true;
  };
}
