import { libraryEntries } from '../helpers/generate-library';

/** Storage in memory that can be told to fail, or to hold a write until it is released. */
export function createMemoryStorage(library = {}) {
  const storage = {
    data: new Map<string, string>(libraryEntries(library)),
    /** The keys of each multiSet that was attempted. */
    writes: [] as string[][],
    failingWrites: 0,
    failingReads: false,
    gate: Promise.resolve(),

    failNextWrite(count = 1) {
      storage.failingWrites = count;
    },
    holdWrites() {
      let release;
      storage.gate = new Promise((resolve) => (release = resolve));
      return release;
    },
    document: (name: string) => JSON.parse(storage.data.get(`tw.v1.${name}`) ?? 'null'),

    async get(key) {
      if (storage.failingReads) throw new Error('The read failed');
      return storage.data.get(key) ?? null;
    },
    async multiSet(entries) {
      storage.writes.push(entries.map(([key]) => key));
      await storage.gate;
      if (storage.failingWrites > 0) {
        storage.failingWrites -= 1;
        throw new Error('The write failed');
      }
      for (const [key, value] of entries) storage.data.set(key, value);
    },
    async remove(key) {
      storage.data.delete(key);
    },
  };
  return storage;
}
