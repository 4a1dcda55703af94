import { nameKey } from './names';

/** Looser than a name: accents and the curl that a keyboard gives quotes do not count either. */
function searchKey(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export type Search<T> = (records: T[], query: string) => T[];

export function searchBy<T extends object>(textOf: (record: T) => string): Search<T> {
  // Folding a million characters on each key would be felt, so each record is folded once.
  const folded = new WeakMap<T, string>();

  return (records, query) => {
    const wanted = searchKey(query);
    if (!wanted) return records;
    return records.filter((record) => {
      const text = folded.get(record) ?? searchKey(textOf(record));
      folded.set(record, text);
      return text.includes(wanted);
    });
  };
}
