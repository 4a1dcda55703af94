export type StorageEntry = readonly [key: string, value: string];

export interface KeyValueStorage {
  /** Resolves with null for a key that was never written, and rejects when the read fails. */
  get(key: string): Promise<string | null>;
  /** Stores every entry or, when it rejects, none. */
  multiSet(entries: readonly StorageEntry[]): Promise<void>;
  remove(key: string): Promise<void>;
}
