import type { StorageEntry } from '@/src/infrastructure/storage/storage.types';
import type { Library } from '../library/library.types';

export type DocumentName = keyof Library;

export const DOCUMENT_NAMES: readonly DocumentName[] = [
  'platforms',
  'inputs',
  'scripts',
  'workflowItems',
  'session',
  'meta',
];

export function documentKey(name: DocumentName): string {
  return `tw.v1.${name}`;
}

/** Texts found damaged in the same millisecond still get a key each. */
export function backupEntries(rawTexts: readonly string[]): StorageEntry[] {
  const now = Date.now();
  return rawTexts.map((raw, index) => [`tw.v1.backup.${now + index}`, raw]);
}

export function changedEntries(stored: Partial<Library>, library: Library): StorageEntry[] {
  return DOCUMENT_NAMES.filter((name) => library[name] !== stored[name]).map((name) => [
    documentKey(name),
    JSON.stringify(library[name]),
  ]);
}
