import * as v from 'valibot';
import type { KeyValueStorage } from './storage.types';

export const JOURNAL_KEY = 'tw.v1.journal';

// Past 1,024 characters iOS gives a value its own file, and replaces that in one step.
const MIN_JOURNAL_LENGTH = 1025;

const journalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.tuple([v.string(), v.nullable(v.string())])),
);

type OldValue = [key: string, value: string | null];

/**
 * Makes a change all or nothing on a back end that writes key by key. The values that it replaces
 * go to a journal first, and they are the ones that count until the journal is emptied.
 * Changes must not overlap.
 */
export function withJournal(
  backEnd: KeyValueStorage,
  { oneKeyIsAtomic }: { oneKeyIsAtomic: boolean },
): KeyValueStorage {
  // Read once: after a failed write, iOS answers from a cache with what never reached the disk.
  let journal: OldValue[] | undefined;

  async function readJournal(): Promise<OldValue[]> {
    if (journal) return journal;
    const stored = v.safeParse(journalSchema, await backEnd.get(JOURNAL_KEY));
    journal ??= stored.success ? stored.output : [];
    return journal;
  }

  async function writeJournal(oldValues: OldValue[]): Promise<void> {
    await backEnd.multiSet([[JOURNAL_KEY, JSON.stringify(oldValues).padEnd(MIN_JOURNAL_LENGTH)]]);
    journal = oldValues;
  }

  async function rollBack(): Promise<void> {
    const oldValues = await readJournal();
    if (oldValues.length === 0) return;
    // Going backwards passes only through states that have already fitted in the quota.
    for (const [key, value] of [...oldValues].reverse()) {
      await (value === null ? backEnd.remove(key) : backEnd.multiSet([[key, value]]));
    }
    await writeJournal([]);
  }

  async function change(keys: string[], write: () => Promise<void>): Promise<void> {
    await rollBack();
    if (oneKeyIsAtomic && keys.length === 1) return write();

    const reads = keys.map(async (key): Promise<OldValue> => [key, await backEnd.get(key)]);
    await writeJournal(await Promise.all(reads));
    try {
      await write();
      await writeJournal([]);
    } catch (error) {
      // If this fails too, the journal still hides the change, and the next one rolls it back.
      await rollBack().catch(() => undefined);
      throw error;
    }
  }

  return {
    async get(key) {
      const oldValue = (await readJournal()).find(([oldKey]) => oldKey === key);
      return oldValue ? oldValue[1] : backEnd.get(key);
    },
    multiSet(entries) {
      const keys = entries.map(([key]) => key);
      return change(keys, () => backEnd.multiSet(entries));
    },
    remove: (key) => change([key], () => backEnd.remove(key)),
  };
}
