import { createStore, type StoreApi } from 'zustand';
import type { Services } from '@/src/infrastructure/services';
import { editSession, type SessionEdit } from '../jobs/session';
import { EMPTY_LIBRARY } from '../library/empty-library';
import type { Edit, Library } from '../library/library.types';
import { Refusal, type FieldErrors } from '../library/refusal';
import type { DocumentName } from './documents';
import { openLibrary, type LoadFailure } from './load.service';
import { createLibraryWriter, type LibraryWriter } from './save.service';

interface SaveResult {
  saved: boolean;
  /** For the form to show. Any other reason for not saving has been shown as a toast. */
  errors?: FieldErrors;
}

export interface LibraryState {
  status: 'loading' | 'ready' | LoadFailure;
  library: Library;
  damaged: DocumentName[];
  load(): Promise<void>;
  /** Shows the change only once storage has it. */
  save(edit: Edit): Promise<SaveResult>;
  /** Shows the change at once and writes it afterwards, as typing needs. */
  saveBehind(platformId: string, edit: SessionEdit): void;
  acknowledgeDamage(): void;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore({
  storage,
  toasts,
}: Pick<Services, 'storage' | 'toasts'>): LibraryStore {
  // Until the library has opened, nothing may be written over it.
  let write: LibraryWriter = async () => false;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let catchUpIsWaiting = false;
  let catchUpIsFailing = false;

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const turn = lastTurn.then(task, task);
    lastTurn = turn;
    return turn;
  }

  function reportFailedWrite(): void {
    toasts.show({ tone: 'problem', title: "Couldn't save" });
  }

  return createStore<LibraryState>((set, get) => {
    async function commit(edit: Edit): Promise<SaveResult> {
      const before = get().library;
      const after = edit(before);
      if (!(await write(after))) {
        reportFailedWrite();
        return { saved: false };
      }
      catchUpIsFailing = false;
      // Keys typed during the write came before the change appeared, so it applies on top of them.
      const latest = get().library;
      set({ library: latest === before ? after : { ...after, session: edit(latest).session } });
      return { saved: true };
    }

    async function catchUp(): Promise<void> {
      catchUpIsWaiting = false;
      const failed = !(await write(get().library));
      if (failed && !catchUpIsFailing) reportFailedWrite();
      catchUpIsFailing = failed;
    }

    function explainRefusal(error: unknown): SaveResult {
      if (!(error instanceof Refusal)) throw error;
      if (!error.fields) toasts.show({ tone: 'problem', title: error.message });
      return { saved: false, errors: error.fields };
    }

    return {
      status: 'loading',
      library: EMPTY_LIBRARY,
      damaged: [],

      load: () =>
        inTurn(async () => {
          if (get().status === 'ready') return;
          const opened = await openLibrary(storage);
          if (typeof opened === 'string') return set({ status: opened });
          write = createLibraryWriter(storage, opened);
          set({ status: 'ready', library: opened.library, damaged: opened.damaged });
          await catchUp();
        }),

      save: (edit) => inTurn(() => commit(edit).catch(explainRefusal)),

      saveBehind(platformId, edit) {
        set({ library: editSession(get().library, platformId, edit) });
        if (catchUpIsWaiting) return;
        catchUpIsWaiting = true;
        void inTurn(catchUp);
      },

      acknowledgeDamage: () => set({ damaged: [] }),
    };
  });
}
