import { Buffer } from 'node:buffer';
import { DATABASE_SIZE_MB } from '@/plugins/with-storage-size';
import type { KeyValueStorage } from '@/src/infrastructure/storage/storage.types';
import { StorageFaults } from './storage-faults';

export const STOCK_DATABASE_SIZE_MB = 6;

const MEBIBYTE = 1024 * 1024;
const CURSOR_WINDOW_BYTES = 2 * MEBIBYTE;

type Rows = Map<string, { value: string; bytes: number }>;

const totalBytes = (rows: Rows) => [...rows.values()].reduce((sum, row) => sum + row.bytes, 0);

/** A model of AsyncStorage 2.2's AsyncStorageModule.java: a capped table, a transaction a call. */
export class FakeAndroid {
  readonly os = 'android';
  readonly faults = new StorageFaults();
  rows: Rows = new Map();

  constructor(private readonly databaseSizeMb = DATABASE_SIZE_MB) {}

  get bytes() {
    return totalBytes(this.rows);
  }

  launch(): KeyValueStorage {
    this.faults.killed = false;
    return {
      get: async (key) => {
        if (!this.faults.allowsRead(key)) throw new Error('disk I/O error');
        const row = this.rows.get(key);
        if (row && row.bytes > CURSOR_WINDOW_BYTES) throw new Error('Row too big for CursorWindow');
        return row?.value || null;
      },
      multiSet: async (entries) => {
        if (entries.length === 0) throw new Error('Expected array of key-value pairs');
        const draft = new Map(this.rows);
        for (const [key, value] of entries) {
          this.step();
          // Half a surrogate pair does not survive the trip through UTF-8.
          draft.set(key, { value: value.toWellFormed(), bytes: Buffer.byteLength(value) });
          if (totalBytes(draft) > this.databaseSizeMb * MEBIBYTE) {
            throw new Error('database or disk is full');
          }
        }
        this.commit(draft);
      },
      remove: async (key) => {
        this.step();
        this.commit(new Map([...this.rows].filter(([rowKey]) => rowKey !== key)));
      },
    };
  }

  private step() {
    if (!this.faults.allowsWrite()) throw new Error('disk I/O error');
  }

  private commit(draft: Rows) {
    this.step();
    this.rows = draft;
  }
}
