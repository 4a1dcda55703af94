import type { KeyValueStorage } from '@/src/infrastructure/storage/storage.types';
import { StorageFaults } from './storage-faults';

const CHROMIUM_QUOTA = 5 * 1024 * 1024;

/** A model of AsyncStorage 2.2's src/AsyncStorage.ts over localStorage. */
export class FakeBrowser {
  readonly os = 'web';
  readonly faults = new StorageFaults();
  readonly items = new Map<string, string>();

  /** The quota counts the UTF-16 units of keys and values. */
  constructor(public quota = CHROMIUM_QUOTA) {}

  get used() {
    return [...this.items].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  launch(): KeyValueStorage {
    this.faults.killed = false;
    return {
      get: async (key) => {
        if (!this.faults.allowsRead(key)) throw new Error('SecurityError');
        return this.items.get(key) ?? null;
      },
      multiSet: async (entries) => {
        // A refused key does not stop the ones after it.
        const taken = entries.map(([key, value]) => this.setItem(key, value));
        if (taken.includes(false)) throw new Error('QuotaExceededError');
      },
      remove: async (key) => {
        if (!this.faults.allowsWrite()) throw new Error('SecurityError');
        this.items.delete(key);
      },
    };
  }

  private setItem(key: string, value: string) {
    const old = this.items.get(key);
    const growth = old === undefined ? key.length + value.length : value.length - old.length;
    const fits = growth <= 0 || this.used + growth <= this.quota;
    if (!this.faults.allowsWrite() || !fits) return false;
    this.items.set(key, value);
    return true;
  }
}
