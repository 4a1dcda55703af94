import type { KeyValueStorage } from '@/src/infrastructure/storage/storage.types';
import { StorageFaults } from './storage-faults';

export const MANIFEST_FILE = 'manifest.json';

const INLINE_LENGTH = 1024;
const IN_FILE = null;

type Manifest = Map<string, string | typeof IN_FILE>;

const readError = (key: string) =>
  Object.assign(new Error('Failed to read storage file.'), { key });

/** A model of AsyncStorage 2.2's ios/RNCAsyncStorage.mm. Each file is replaced in one step. */
export class FakeIos {
  readonly os = 'ios';
  readonly faults = new StorageFaults();
  readonly files = new Map<string, string>();
  manifest: Manifest = new Map();

  launch(): KeyValueStorage {
    this.faults.killed = false;
    return new IosProcess(this);
  }
}

class IosProcess implements KeyValueStorage {
  private readonly cache = new Map<string, string>();
  private loadedManifest?: Manifest;

  constructor(private readonly disk: FakeIos) {}

  async get(key) {
    const listed = this.manifest.get(key);
    const value = listed === IN_FILE ? (this.cache.get(key) ?? this.readFile(key)) : listed;
    return value || null;
  }

  async multiSet(entries) {
    if (entries.length === 0) throw new Error('Expected array of key-value pairs');
    const { manifest, disk } = this;
    const errors: Error[] = [];
    let changedManifest = false;
    for (const [key, value] of entries) {
      if (value.length <= INLINE_LENGTH) {
        this.removeFile(key);
        manifest.set(key, value);
        changedManifest = true;
        continue;
      }
      // The cache takes the value even when its file could not be written.
      this.cache.set(key, value);
      if (disk.faults.allowsWrite()) {
        disk.files.set(key, value);
        changedManifest ||= manifest.get(key) !== IN_FILE;
        manifest.set(key, IN_FILE);
      } else {
        errors.push(new Error('Failed to write value.'));
      }
    }
    if (changedManifest) errors.push(...this.writeManifest());
    if (errors.length > 0) throw errors;
  }

  async remove(key) {
    this.removeFile(key);
    const [error] = this.manifest.delete(key) ? this.writeManifest() : [];
    if (error) throw error;
  }

  private get manifest() {
    if (this.loadedManifest) return this.loadedManifest;
    if (!this.disk.faults.allowsRead(MANIFEST_FILE)) throw readError(MANIFEST_FILE);
    return (this.loadedManifest = new Map(this.disk.manifest));
  }

  private writeManifest() {
    if (!this.disk.faults.allowsWrite()) return [new Error('Failed to write manifest file.')];
    this.disk.manifest = new Map(this.manifest);
    return [];
  }

  private readFile(key) {
    const readable = this.disk.faults.allowsRead(key);
    const value = readable ? this.disk.files.get(key) : undefined;
    if (value === undefined) this.manifest.delete(key);
    else this.cache.set(key, value);
    if (!readable) throw readError(key);
    return value;
  }

  // The source ignores an error here.
  private removeFile(key) {
    if (this.manifest.get(key) !== IN_FILE) return;
    if (this.disk.faults.allowsWrite()) this.disk.files.delete(key);
    this.cache.delete(key);
  }
}
