/** Soft hyphens, zero-width spaces and direction marks, as the inside of a character class. */
export const UNSEEN_MARKS = '\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069';

/** Lengths count code points, so an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function firstCharacters(text: string, count: number): string {
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}

export function excerpt(text: string, count: number): string {
  const start = firstCharacters(text, count);
  return start.replace(/\s+/g, ' ').trim() + (start === text ? '' : '…');
}

export function withPlainLineEnds(text: string): string {
  return text.replace(/\r\n?|[\u2028\u2029]/g, '\n');
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function pluralise(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function quoteAll(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

/** "A, B and 3 more" */
export function listFirst(names: readonly string[], count: number): string {
  const rest = names.length - count;
  return names.slice(0, count).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}
