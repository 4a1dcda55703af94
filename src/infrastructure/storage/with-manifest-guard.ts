import type { KeyValueStorage } from './storage.types';

const FLUSH_KEY = 'tw.v1.flush';

/**
 * iOS lists its keys in a manifest, held in memory and on disk. A failed read or write leaves the
 * two copies different, and this keeps the calls that follow from losing data over it.
 */
export function withManifestGuard(backEnd: KeyValueStorage): KeyValueStorage {
  let diskMayBeBehind = false;
  let failedFileRead: Error | undefined;

  async function guardWrite(write: () => Promise<void>): Promise<void> {
    if (failedFileRead) throw failedFileRead;
    // Only a short value is sure to make iOS save the manifest again.
    if (diskMayBeBehind) await backEnd.multiSet([[FLUSH_KEY, '1']]);
    diskMayBeBehind = true;
    await write();
    diskMayBeBehind = false;
  }

  return {
    async get(key) {
      if (failedFileRead) throw failedFileRead;
      try {
        return await backEnd.get(key);
      } catch (error) {
        // iOS forgets a key whose file it could not read. Until a restart, another read would
        // call the key absent, and a write would drop it from the disk's manifest too.
        if (error instanceof Error && 'key' in error && error.key === key) failedFileRead = error;
        throw error;
      }
    },
    multiSet: (entries) => guardWrite(() => backEnd.multiSet(entries)),
    remove: (key) => guardWrite(() => backEnd.remove(key)),
  };
}
