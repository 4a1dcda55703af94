import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';
import type { Platform } from './library.types';
import { Refusal } from './refusal';

type Authored = Omit<Platform, 'name'>;

export function newId(): string {
  return uuid();
}

export function timestamp(): string {
  return new Date().toISOString();
}

export function newRecord<Fields extends object>(fields: Fields): Authored & Fields {
  const now = timestamp();
  return { id: newId(), isSeed: false, ...fields, createdAt: now, updatedAt: now };
}

export function requireRecord<T extends { id: string }>(records: readonly T[], id: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Refusal('That has already been deleted.');
  return record;
}

export function updateRecord<T extends Authored>(
  records: readonly T[],
  id: string,
  fields: Partial<T>,
): T[] {
  const updated = { ...requireRecord(records, id), ...fields, updatedAt: timestamp() };
  return records.map((record) => (record.id === id ? updated : record));
}

/** Returns the same array when nothing goes, so that its document is not written again. */
export function without<T>(records: T[], goes: (record: T) => boolean): T[] {
  const kept = records.filter((record) => !goes(record));
  return kept.length === records.length ? records : kept;
}

export function withoutId<T extends { id: string }>(records: T[], id: string): T[] {
  return without(records, (record) => record.id === id);
}

/** Returns the same array when no record changes, so that its document is not written again. */
export function mapRecords<T>(records: T[], change: (record: T) => T): T[] {
  const changed = records.map(change);
  return changed.every((record, index) => record === records[index]) ? records : changed;
}
