import type { KeyValueStorage, StorageEntry } from '@/src/infrastructure/storage/storage.types';
import type { Library } from '../library/library.types';
import { timestamp } from '../library/records';
import { addStarterSet } from '../starter-set/starter-set.rules';
import { backupEntries, DOCUMENT_NAMES, documentKey, type DocumentName } from './documents';
import { isFromNewerRelease, parseDocuments, type RawDocuments } from './parse-documents';

export interface OpenedLibrary {
  library: Library;
  /** The documents that need no writing. */
  stored: Partial<Library>;
  /** The raw text of each damaged document, to be written before anything replaces it. */
  backups: StorageEntry[];
  damaged: DocumentName[];
}

export type LoadFailure = 'unreadable' | 'newer';

async function readDocuments(storage: KeyValueStorage): Promise<RawDocuments> {
  const documents: RawDocuments = new Map();
  await Promise.all(
    DOCUMENT_NAMES.map(async (name) => {
      const raw = await storage.get(documentKey(name));
      if (raw !== null) documents.set(name, raw);
    }),
  );
  return documents;
}

function hasRecords({ platforms, inputs, scripts, workflowItems }: Library): boolean {
  return [platforms, inputs, scripts, workflowItems].some((records) => records.length > 0);
}

/** A library that lost its meta document is no first launch, and gets only a new date. */
function seedOnce(library: Library, isDamaged: boolean): Library {
  if (library.meta.seededAt !== null) return library;
  const dated = { ...library, meta: { ...library.meta, seededAt: timestamp() } };
  return isDamaged || hasRecords(library) ? dated : addStarterSet(dated);
}

/** Only reads. Whatever needs writing is left to the first save. */
export async function openLibrary(storage: KeyValueStorage): Promise<OpenedLibrary | LoadFailure> {
  const documents = await readDocuments(storage).catch(() => undefined);
  if (!documents) return 'unreadable';
  if (isFromNewerRelease(documents)) return 'newer';

  const { library, damaged } = parseDocuments(documents);
  const stored: Partial<Library> = { ...library };
  for (const name of damaged.keys()) delete stored[name];

  return {
    library: seedOnce(library, damaged.size > 0),
    stored,
    backups: backupEntries([...damaged.values()]),
    damaged: [...damaged.keys()],
  };
}
