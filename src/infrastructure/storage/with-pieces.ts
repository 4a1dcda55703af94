import type { KeyValueStorage, StorageEntry } from './storage.types';

/** In UTF-16 units. One takes at most three bytes, which keeps a piece under 1 MB. */
export const PIECE_LENGTH = 333_333;

const HEAD = /^pieces:(\d{1,4})$/;

// Breaks JSON wherever it lands, so a document with a hole is seen as damaged.
const MISSING_PIECE = '\n[missing piece]\n';

const pieceKey = (key: string, index: number): string => `${key}#${index}`;

const pieceKeys = (key: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => pieceKey(key, index));

/** Gives no pieces for a value that can be stored as it is. */
function split(value: string): string[] {
  if (value.length <= PIECE_LENGTH && !HEAD.test(value)) return [];
  const pieces: string[] = [];
  let start = 0;
  while (start < value.length) {
    const cutsPair = (value.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PIECE_LENGTH - (cutsPair ? 1 : 0);
    pieces.push(value.slice(start, end));
    start = end;
  }
  return pieces;
}

/**
 * Android saves a value over about 2 MB and then cannot read it. This spreads a long value over
 * several rows within the back end's one transaction, and leaves their count under its key.
 */
export function withPieces(backEnd: KeyValueStorage): KeyValueStorage {
  const pieceCounts = new Map<string, number>();

  async function readHead(key: string): Promise<{ head: string | null; count: number }> {
    const head = await backEnd.get(key);
    const count = Number(head?.match(HEAD)?.[1] ?? 0);
    pieceCounts.set(key, count);
    return { head, count };
  }

  async function get(key: string): Promise<string | null> {
    const { head, count } = await readHead(key);
    if (count === 0) return head;
    const pieces = await Promise.all(pieceKeys(key, count).map((row) => backEnd.get(row)));
    return pieces.map((piece) => piece ?? MISSING_PIECE).join('');
  }

  async function multiSet(entries: readonly StorageEntry[]): Promise<void> {
    const rows = new Map<string, string>();
    const newCounts = new Map<string, number>();
    for (const [key, value] of entries) {
      const oldCount = pieceCounts.get(key) ?? (await readHead(key)).count;
      const pieces = split(value);
      // The transaction cannot delete a row, but it can empty one, which then reads as absent.
      pieceKeys(key, oldCount).forEach((row) => rows.set(row, ''));
      pieces.forEach((piece, index) => rows.set(pieceKey(key, index), piece));
      rows.set(key, pieces.length > 0 ? `pieces:${pieces.length}` : value);
      newCounts.set(key, pieces.length);
    }
    await backEnd.multiSet([...rows]);
    newCounts.forEach((count, key) => pieceCounts.set(key, count));

    // The change is saved by now, so an empty row that stays is no reason to reject it.
    for (const [row, value] of rows) {
      if (value === '') await backEnd.remove(row).catch(() => undefined);
    }
  }

  return { get, multiSet, remove: (key) => multiSet([[key, '']]) };
}
